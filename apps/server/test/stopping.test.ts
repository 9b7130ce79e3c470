import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { smallSalon } from '@salon/sandbox/small-salon';
import { startTestServer } from '@salon/sandbox/test-server';
import { expect, it, vi } from 'vitest';

it('answers what is under way, and waits for no connection that its client keeps open', async () => {
  const server = await startTestServer();
  const { desk } = await smallSalon(server);
  const { hostname, port } = new URL(server.url);
  const [unused, busy] = [connect(Number(port), hostname), connect(Number(port), hostname)];
  const body = '{"firstName":"Ines"}';
  busy.write(
    `POST /guests HTTP/1.1\r\nHost: salon\r\nAuthorization: Bearer ${desk.accessToken}\r\nExpect: 100-continue\r\n` +
      `Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n`,
  );
  await once(busy, 'readable');

  // With the clock stopped, the end of the grace period cannot be what closes them.
  const clock = vi.spyOn(performance, 'now').mockReturnValue(0);
  const closed = server.close().finally(() => clock.mockRestore());
  expect(await text(unused)).toBe('');
  busy.write(body);
  expect(await text(busy)).toContain('201 Created');
  await closed;
});

it.runIf(process.env.TEST_DATABASE_URL)('sends its last live updates to PostgreSQL', async () => {
  const server = await startTestServer();
  const { database } = server.services;
  await database.write('business', async ({ announce }) => {
    for (let center = 0; center < 50; center += 1) announce('appointment', 'id', `${center}`);
  });
  expect(database.engine.pool.waitingCount).toBeGreaterThan(0);
  await server.close();
  expect(database.engine.pool.waitingCount).toBe(0);
});
