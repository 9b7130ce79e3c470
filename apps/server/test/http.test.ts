import { smallSalon } from '@salon/sandbox/small-salon';
import { expect, it, vi } from 'vitest';
import { serverForFile } from './harness';
import { listen } from './live';

const server = await serverForFile();
const { desk } = await smallSalon(server);

it('describes itself without a token', async () => {
  expect(await (await fetch(`${server.url}/health`)).json()).toEqual({ status: 'ok' });
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  expect(
    paths['/guests/{id}'].patch.requestBody.content['application/json'].schema.properties,
  ).toHaveProperty('base');
});

it.each([
  ['broken JSON', '/guests', 'application/json', '{"a":', 400],
  ['no body', '/guests', 'application/json', '', 400],
  ['a list', '/guests', 'application/json', '[]', 400],
  ['deep nesting', '/guests', 'application/json', '['.repeat(100_000) + ']'.repeat(100_000), 400],
  ['another type', '/guests', 'text/plain', 'hello', 400],
  [
    'a huge body',
    '/guests',
    'application/json',
    JSON.stringify({ notes: 'x'.repeat(2_200_000) }),
    413,
  ],
  ['a broken URL', '/guests/%zz', 'application/json', '{}', 400],
  ['an unknown route', '/nothing', 'application/json', '{}', 404],
])('answers %s with a code and a message', async (_, path, type, body, status) => {
  const headers = { authorization: `Bearer ${desk.accessToken}`, 'content-type': type };
  const response = await fetch(server.url + path, { method: 'POST', headers, body });
  expect(response.status).toBe(status);
  expect(await response.json()).toMatchObject({
    code: expect.any(String),
    message: expect.any(String),
  });
});

it('tells devices of changes in their own business only', async () => {
  const other = await smallSalon(server);
  const [ours, theirs] = await Promise.all([
    listen(server.url, desk.accessToken),
    listen(server.url, other.desk.accessToken),
  ]);
  const ourGuest = await desk.api.createGuest({ body: { firstName: 'Ines' } });
  const theirGuest = await other.desk.api.createGuest({ body: { firstName: 'Omar' } });
  await vi.waitFor(() => expect(theirs).toEqual([{ entity: 'guest', id: theirGuest.id }]), 10_000);
  expect(ours).toEqual([{ entity: 'guest', id: ourGuest.id }]);
});

it('turns away a socket without a valid token', async () => {
  await expect(listen(server.url, 'wrong')).rejects.toThrow('Sign in to continue');
});
