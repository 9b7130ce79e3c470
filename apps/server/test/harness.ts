import { startTestServer } from '@salon/sandbox/test-server';
import { afterAll, expect } from 'vitest';

/** One real server for a test file. Each test makes its own business on it. */
export async function serverForFile(options?, environment?) {
  const server = await startTestServer(options, environment);
  afterAll(() => server.close());
  return server;
}

export function expectRefusal(
  call: Promise<unknown>,
  status: number,
  code?: string,
  message?: string | RegExp,
) {
  return expect(call).rejects.toMatchObject({
    status,
    ...(code && { code }),
    ...(message && {
      message: typeof message === 'string' ? message : expect.stringMatching(message),
    }),
  });
}
