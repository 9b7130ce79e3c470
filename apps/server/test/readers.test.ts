import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import path from 'node:path';
import { emptySalon } from '@salon/sandbox/small-salon';
import { pairStandIn } from '@salon/sandbox/terminal/pair-stand-in';
import { StandInTerminal } from '@salon/sandbox/terminal/stand-in-terminal';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { localAddressOf, parseEndpoint } from '../src/readers/local-address';
import { KEY_FILE, Vault } from '../src/secrets/vault';
import { expectRefusal, serverForFile } from './harness';

const server = await serverForFile({ readerTimings: { watchMs: 60_000 } });
const terminal = await StandInTerminal.start();
const stranger = await StandInTerminal.start();
afterAll(() => Promise.all([terminal.close(), stranger.close()]));

const pair = ({ manager, center }, changes = {}) =>
  manager.api.addReader({
    body: { ...terminal.pairing, centerId: center.id, name: 'Desk', ...changes },
  });
const statusAt = ({ manager, center }) =>
  manager.api.getReaderStatus({ query: { centerId: center.id } });

describe('pairing', () => {
  it('shows a paired reader as connected, without its key, until it is removed', async () => {
    const salon = await emptySalon(server);
    expect(await statusAt(salon)).toEqual({ connected: false, readers: [] });
    const reader = await pair(salon);
    expect(reader).toEqual({
      id: expect.any(String),
      centerId: salon.center.id,
      name: 'Desk',
      poiId: terminal.pairing.poiId,
      connected: true,
      busy: false,
      problem: null,
      standIn: false,
    });
    expect(await statusAt(salon)).toEqual({ connected: true, readers: [reader] });
    await salon.manager.api.removeReader({ params: { id: reader.id } });
    expect(await statusAt(salon)).toEqual({ connected: false, readers: [] });
  });

  it.each([
    ['another root', { rootCertificate: stranger.pairing.rootCertificate }, /certificate/],
    ['another terminal ID', { poiId: 'V400m-123456789' }, /certificate/],
    ['a test terminal paired as live', { environment: 'live' }, /certificate/],
    ['a wrong passphrase', { passphrase: 'not it' }, /passphrase/],
  ])('does not trust %s, and pairing again mends it', async (_, changes, problem) => {
    const salon = await emptySalon(server);
    expect(await pair(salon, changes)).toMatchObject({
      connected: false,
      problem: expect.stringMatching(problem),
    });
    expect((await pair(salon)).connected).toBe(true);
  });

  it('keeps one reader for a terminal, at one center', async () => {
    const salon = await emptySalon(server);
    const id = randomUUID();
    await pair(salon, { id });
    expect(await pair(salon, { id, name: 'Repeat' })).toMatchObject({ id, name: 'Desk' });
    expect(await pair(salon, { name: 'Renewed' })).toMatchObject({ id, name: 'Renewed' });
    const center = await salon.manager.api.createCenter({ body: { name: 'B', timezone: 'UTC' } });
    await expectRefusal(pair({ ...salon, center }), 409, 'reader_paired_elsewhere');
  });

  it('takes an address and a certificate as people paste them', async () => {
    const salon = await emptySalon(server);
    const { host, port, rootCertificate } = terminal.pairing;
    const pasted = {
      host: ` https://${host}:${port}/nexo/ `,
      port: undefined,
      rootCertificate: rootCertificate.replaceAll('\n', ' '),
    };
    expect((await pair(salon, pasted)).connected).toBe(true);
    await expectRefusal(pair(salon, { rootCertificate: 'hello' }), 400, undefined, /BEGIN/);
  });

  it('is for managers of that business', async () => {
    const [salon, other] = [await emptySalon(server), await emptySalon(server)];
    const { id } = await pair(salon);
    const desk = await salon.hire('Dana Cole', 'front_desk');
    await expectRefusal(pair({ ...salon, manager: desk }), 403);
    await expectRefusal(desk.api.removeReader({ params: { id } }), 403);
    await expectRefusal(other.manager.api.removeReader({ params: { id } }), 404);
    await expectRefusal(statusAt({ ...salon, manager: other.manager }), 404);
  });

  it('stores the passphrase sealed, under a key that only its owner can read', async () => {
    const salon = await emptySalon(server);
    const { id } = await pair(salon);
    await server.restart();
    const { database, config } = server.services;
    const row = await database.read(salon.business.id, ({ db }) => db.find('readers', id));
    expect(JSON.stringify(row)).not.toContain(terminal.pairing.passphrase);
    expect(new Vault(Buffer.alloc(32)).open(row.sealedPassphrase)).toBeNull();
    expect(statSync(path.join(config.DATA_DIR, KEY_FILE)).mode & 0o777).toBe(0o600);
    expect((await statusAt(salon)).connected).toBe(true);
  });

  it('does not serve the control of the demo', async () => {
    const salon = await emptySalon(server);
    const { id } = await pair(salon);
    const play = salon.manager.api.playCard({ params: { id }, body: { play: 'tap' } });
    await expectRefusal(play, 404, 'not_found', 'Route not found');
  });
});

it('announces, unasked, that a reader went away and came back', async () => {
  const salon = await emptySalon(server);
  const own = await pairStandIn(salon);
  const heard = [];
  server.services.database.onCommit((all) =>
    heard.push(...all.filter(({ id }) => id === own.readerId)),
  );
  own.unplug();
  await vi.waitUntil(() => heard.length === 1, 30_000);
  expect((await statusAt(salon)).connected).toBe(false);
  own.plugIn();
  await vi.waitUntil(() => heard.length === 2, 30_000);
  expect((await statusAt(salon)).connected).toBe(true);
  await own.close();
});

// The resolver is a function of the test's own, and nothing connects: no packet is sent.
describe("a reader's address", () => {
  const resolving =
    (...addresses) =>
    async () =>
      addresses.map((address) => ({ address, family: address.includes(':') ? 6 : 4 }));

  it.each(['127.0.0.1', '10.1.2.3', '172.31.0.9', '192.168.1.20', '::1', 'fd12:3456::1'])(
    'may be %s',
    async (address) => expect(await localAddressOf('reader', resolving(address))).toBe(address),
  );

  it.each([
    '203.0.113.7',
    '172.32.0.1',
    '169.254.1.1',
    '0.0.0.0',
    '2001:db8::1',
    '::ffff:cb00:7107',
  ])('may not be %s', (address) =>
    expectRefusal(localAddressOf('reader', resolving(address)), 422, 'reader_not_local'),
  );

  it('is the local one when a name has several', async () => {
    expect(await localAddressOf('reader', resolving('2001:db8::1', '10.0.0.5'))).toBe('10.0.0.5');
  });

  it('must exist', () => {
    const nowhere = () => Promise.reject(new Error('ENOTFOUND'));
    return expectRefusal(localAddressOf('reader', nowhere), 422, 'reader_host_unknown');
  });

  it('is read with or without a port', () => {
    expect(parseEndpoint('till.local', 8443)).toEqual({ host: 'till.local', port: 8443 });
    expect(parseEndpoint('https://[fd00::5]:443', 8443)).toEqual({ host: 'fd00::5', port: 443 });
    expect(() => parseEndpoint('front desk', 8443)).toThrow(/address/);
  });
});
