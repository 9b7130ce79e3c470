import { randomBytes, randomUUID } from 'node:crypto';
import { smallSalon } from '@salon/sandbox/small-salon';
import { startTestServer } from '@salon/sandbox/test-server';
import { afterAll, expect, test, vi } from 'vitest';
import { changed } from '@/offline/effect';
import { guestCreation, guestEdit } from '@/offline/guest-changes';
import { retryDelayMs } from '@/offline/sender';
import { firstOf, gate, Phone } from './phone';

const server = await startTestServer();
afterAll(() => server.close());

async function atTheGuest() {
  const salon = await smallSalon(server);
  const phone = await Phone.signedIn(server.url, salon.provider);
  const params = { id: salon.guest.id };
  await phone.read('getGuest', { params });
  const shown = () => phone.shown('getGuest', { params });
  return {
    ...salon,
    phone,
    params,
    shown,
    stored: () => salon.desk.api.getGuest({ params }),
    edit: (values, options?) => phone.account.save(guestEdit(shown(), values), options),
    /** As an editor saves: the raw text, from the text that it saved last. */
    autosave: (lastName, base) =>
      phone.account.save({
        route: 'updateGuest',
        input: { params, body: { lastName, base: { lastName: base } } },
        label: 'Type a name',
        effects: [changed('guest', shown(), { lastName })],
        merge: true,
      }),
  };
}

test('a phone and notes changed offline merge with the desk’s e-mail, and never flash back', async () => {
  const { phone, desk, params, shown, stored, edit } = await atTheGuest();
  phone.goOffline();
  await edit({ phone: '+1 415 555 0199' });
  await edit({ notes: 'Allergic to PPD' });
  await desk.api.updateGuest({ params, body: { email: 'new@example.com' } });

  const seen = new Set();
  const look = () => seen.add(shown().notes);
  phone.account.outbox.state.subscribe(look);
  phone.account.cache.subscribe(look);
  await phone.reconnect();

  const all = { phone: '+1 415 555 0199', notes: 'Allergic to PPD', email: 'new@example.com' };
  expect(await stored()).toMatchObject(all);
  expect(shown()).toMatchObject(all);
  expect([...seen]).toEqual(['Allergic to PPD']);
  expect(phone.changes).toEqual([]);
});

test('an answer that was overtaken by a confirmed change does not undo it', async () => {
  const { phone, params, edit } = await atTheGuest();
  const [answered, delivered] = [gate(), gate()];
  phone.beforeReply = (name) => name === 'getGuest' && (answered.open(), delivered.opened);
  const slowRead = phone.read('getGuest', { params });
  await answered.opened;
  await edit({ notes: 'Newer' });
  await phone.account.sender.flush();
  delivered.open();
  expect((await slowRead).notes).toBe('Newer');
});

test('a confirmed change is still shown after a restart without a network', async () => {
  const { phone, shown, edit } = await atTheGuest();
  await edit({ notes: 'Confirmed' });
  await phone.account.sender.flush();
  phone.goOffline();
  await phone.launch();
  expect(phone.changes).toEqual([]);
  expect(shown().notes).toBe('Confirmed');
});

test.each([408, 429, 500, 503, 'dropped', 'replyLost'])(
  '%s is retried, in order, and counted',
  async (fault) => {
    const { phone, stored, edit } = await atTheGuest();
    phone.goOffline();
    await edit({ notes: 'First' });
    await edit({ notes: 'Second' });
    phone.fault = (name) => (name === 'updateGuest' ? fault : undefined);
    await phone.reconnect();
    phone.goOffline();
    await phone.launch();
    expect(phone.changes.map((change) => change.attempts > 0)).toEqual([true, false]);

    phone.fault = () => undefined;
    await phone.reconnect();
    expect(phone.changes).toEqual([]);
    expect((await stored()).notes).toBe('Second');
  },
);

test('retries come by themselves, ever further apart, up to a minute', async () => {
  expect([1, 2, 3, 7, 5_000].map(retryDelayMs)).toEqual([1_000, 2_000, 4_000, 60_000, 60_000]);
  const { phone, stored, edit } = await atTheGuest();
  phone.fault = firstOf(['updateGuest'], 503);
  await edit({ notes: 'Eventually' });
  await vi.waitFor(async () => expect((await stored()).notes).toBe('Eventually'), 30_000);
});

test('a change that keeps failing can be set aside, and is applied once if it had arrived after all', async () => {
  const { phone, desk, params, stored, edit } = await atTheGuest();
  phone.goOffline();
  await edit({ notes: 'Stuck' });
  await edit({ phone: '555 0100' });
  phone.fault = (_name, input) => (input?.body?.notes ? 'replyLost' : undefined);
  await phone.reconnect();
  await phone.account.outbox.setAside(phone.changes[0]);
  await phone.reconnect();
  expect((await stored()).phone).toBe('555 0100');
  expect(phone.changes).toMatchObject([{ refusal: { code: 'set_aside' } }]);

  await desk.api.updateGuest({ params, body: { notes: 'Changed since' } });
  phone.fault = () => undefined;
  await phone.account.outbox.retry(phone.changes[0]);
  await phone.reconnect();
  expect(phone.changes).toEqual([]);
  expect((await stored()).notes).toBe('Changed since');
});

test('a refusal holds back only the changes that depend on it', async () => {
  const { phone, desk, params, shown, stored, edit } = await atTheGuest();
  phone.goOffline();
  await edit({ notes: 'Mine' });
  await edit({ notes: 'Mine, longer' });
  await edit({ phone: '555 0100' });
  await desk.api.updateGuest({ params, body: { notes: 'Theirs' } });
  await phone.reconnect();

  expect(await stored()).toMatchObject({ notes: 'Theirs', phone: '555 0100' });
  expect(phone.changes).toMatchObject([
    { refusal: { code: 'edit_conflict', details: { stored: { notes: 'Theirs' } } } },
    { attempts: 0 },
  ]);
  expect(shown().phone).toBe('555 0100');
});

test('a refusal that the screen is waiting for is thrown, and the change withdrawn', async () => {
  const { phone, desk, params, edit } = await atTheGuest();
  await desk.api.updateGuest({ params, body: { notes: 'Theirs' } });
  await expect(edit({ notes: 'Mine' }, { awaitVerdict: true })).rejects.toMatchObject({
    code: 'edit_conflict',
  });
  expect(phone.changes).toEqual([]);

  phone.goOffline();
  await edit({ notes: 'Mine' }, { awaitVerdict: true });
  expect(phone.changes).toHaveLength(1);
});

test('autosaves join while unattempted, and never once attempted', async () => {
  const { phone, guest, stored, autosave } = await atTheGuest();
  phone.goOffline();
  await autosave('A', guest.lastName);
  await autosave('Ab', 'A');
  expect(phone.changes).toMatchObject([
    { payload: { body: { lastName: 'Ab', base: { lastName: guest.lastName } } } },
  ]);

  phone.fault = firstOf(['updateGuest'], 'replyLost');
  await phone.reconnect();
  phone.goOffline();
  await autosave('Abc', 'Ab');
  expect(phone.changes).toHaveLength(2);
  await phone.launch();
  await autosave('Abcd', 'Abc');
  await phone.reconnect();
  expect(phone.changes).toEqual([]);
  expect((await stored()).lastName).toBe('Abcd');
});

test('autosave never conflicts with the form in which the server stored it', async () => {
  const { phone, guest, stored, autosave } = await atTheGuest();
  const [sent, delivered] = [gate(), gate()];
  phone.beforeReply = () => (sent.open(), delivered.opened);
  await autosave('De  ', guest.lastName);
  await sent.opened;
  await autosave('De  la ', 'De  ');
  expect(phone.changes).toHaveLength(2);
  delivered.open();
  await phone.account.sender.flush();
  await autosave('De  la Cruz', 'De  la ');
  await phone.account.sender.flush();

  expect(
    phone.sent
      .filter(({ name }) => name === 'updateGuest')
      .map(({ input }) => input.body.base.lastName),
  ).toEqual([guest.lastName, 'De', 'De la']);
  expect((await stored()).lastName).toBe('De la Cruz');
});

test('when the device is full the cache gives way first, and a change that cannot be saved says so', async () => {
  const { phone, business, edit } = await atTheGuest();
  await phone.read('listEmployees');
  await phone.read('searchGuests', { query: {} });
  await phone.account.disk.flush();
  phone.goOffline();
  phone.capacity = [...phone.stored.values()].join('').length;
  expect(phone.keysOn('cache')).toHaveLength(3);

  await edit({ notes: 'Fits once the cache is gone' });
  expect(phone.keysOn('cache')).toEqual([]);
  const tooMuch = guestCreation(
    { firstName: 'Ana', notes: randomBytes(4_000).toString('hex') },
    { id: randomUUID(), businessId: business.id },
  );
  await expect(phone.account.save(tooMuch)).rejects.toThrow(
    'Not saved: this device is out of space',
  );
  expect(phone.changes).toHaveLength(1);
  await phone.launch();
  expect(phone.changes).toHaveLength(1);
});
