import { defineConfig } from 'vitest/config';

// Whole server processes: killed, cut off from PostgreSQL, out of disk, and freshly installed.
export default defineConfig({
  test: {
    include: ['apps/server/test/operations/*.test.ts'],
    // One of them stops the PostgreSQL server that all of them use.
    fileParallelism: false,
    testTimeout: 180_000,
    hookTimeout: 60_000,
  },
});
