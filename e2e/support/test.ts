import path from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { smallSalon, TEST_PASSWORD, type SmallSalon } from '@salon/sandbox/small-salon';
import { startTestServer, type TestServer } from '@salon/sandbox/test-server';

export { expect };

export const webDir = path.resolve(import.meta.dirname, '../../dist/web');

/** The server and the stand-in terminal share a process with the test, which a busy machine can stall. */
const PATIENT = { connectMs: 30_000, queryMs: 30_000, sendWithinMs: 30_000 };

/** Each worker has a real server, and each test a business of its own on it. */
export const test = base.extend<{ salon: SmallSalon }, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startTestServer({ webDir, readerTimings: PATIENT });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  salon: async ({ server }, use) => use(await smallSalon(server)),
  page: async ({ page }, use) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.stack));
    await use(page);
    expect(crashes).toEqual([]);
  },
});

export async function signIn(
  page: Page,
  { username }: { username: string },
  password = TEST_PASSWORD,
) {
  await page.goto('/app/');
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByLabel('Username')).toBeHidden();
}
