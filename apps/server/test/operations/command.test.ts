import { once } from 'node:events';
import { statSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { apiClient } from '@salon/sandbox/api-client';
import { spawnServer } from '@salon/sandbox/server-process';
import { TEST_PASSWORD } from '@salon/sandbox/small-salon';
import { expect, it, onTestFinished, vi } from 'vitest';
import { salonOn, storageOn } from './processes';

async function start(environment) {
  const server = await spawnServer(environment);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

it.each([
  [{ PORT: 'eighty' }, 'PORT must be a number'],
  [{ HOST: '0.0.0.0' }, 'clear text'],
  [{ TLS_CERT: 'cert.pem' }, 'must be set together'],
  [{ TLS_CERT: 'cert.pem', TLS_KEY: 'key.pem' }, 'not a usable pair'],
  [{ TRUST_PROXY: 'yes' }, 'TRUST_PROXY must list'],
  [{ DATABASE_URL: 'mysql://localhost/salon' }, 'must start with postgres://'],
  [{ DATABASE_URL: 'postgres://salon:secret@127.0.0.1:1/salon' }, 'Cannot open the database'],
  [{ DATA_DIR: '/dev/null/data' }, 'Cannot open the database'],
])('stops with one line on %j', async (settings, words) => {
  const { message } = await start({ ...(await storageOn('SQLite')), ...settings }).catch(
    (error) => error,
  );
  expect(message.trim().split('\n')).toEqual([expect.stringContaining(words)]);
  expect(message).not.toContain('secret');
});

it.each(['SQLite', 'PostgreSQL'])('stops with one line on a busy port, on %s', async (kind) => {
  const environment = await storageOn(kind);
  const { port } = new URL((await start(environment)).url);
  await expect(start({ ...environment, PORT: port })).rejects.toThrow(
    new Error(`Port ${port} is in use. Stop what uses it, or set PORT\n`),
  );
});

it('keeps its data and key from other users of the machine', async () => {
  const DATA_DIR = path.join((await storageOn('SQLite')).DATA_DIR, 'new');
  await start({ DATA_DIR });
  const modes = ['.', 'secret.key', 'salon.sqlite', 'salon.sqlite-wal'].map(
    (name) => statSync(path.join(DATA_DIR, name)).mode & 0o777,
  );
  expect(modes).toEqual([0o700, 0o600, 0o600, 0o600]);
});

it('lets a request finish after SIGTERM', async () => {
  const environment = await storageOn('SQLite');
  const server = await start(environment);
  const { desk } = await salonOn(server, environment);
  const headers = {
    authorization: `Bearer ${desk.accessToken}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${server.url}/guests`, { method: 'POST', headers });
  await once(slow, 'continue');

  const stopped = server.stop();
  await vi.waitFor(
    () => expect(apiClient(server.url).health()).rejects.toThrow('fetch failed'),
    10_000,
  );
  const [response] = await once(slow.end('{"firstName":"Ines"}'), 'response');
  expect([response.statusCode, JSON.parse(await text(response)).firstName]).toEqual([201, 'Ines']);
  await stopped;
  expect(server.child.exitCode).toBe(0);
});

it('logs no password, token or note', async () => {
  const environment = await storageOn('SQLite');
  const server = await start({ ...environment, LOG_LEVEL: 'info' });
  const { desk, guest } = await salonOn(server, environment);
  await desk.api.send('signIn', { body: { username: desk.username, password: 'mistyped secret' } });
  await desk.api.updateGuest({ params: guest, body: { notes: 'pregnant' } });
  await desk.api.send('updateGuest', { params: guest, body: { notes: ['pregnant'] } });
  await desk.api.searchGuests({ query: { q: 'davila' } });
  await server.stop();
  for (const secret of [
    TEST_PASSWORD,
    'mistyped',
    desk.accessToken,
    desk.refreshToken,
    'pregnant',
    'davila',
  ]) {
    expect(server.output()).not.toContain(secret);
  }
});
