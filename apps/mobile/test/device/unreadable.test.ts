import { blankRecord } from '@salon/core/treatments/record';
import { smallSalon } from '@salon/sandbox/small-salon';
import { startTestServer } from '@salon/sandbox/test-server';
import { afterAll, expect, test, vi } from 'vitest';
import { guestEdit } from '@/offline/guest-changes';
import { changesLeftBehind, discardUnreadableOf, sendOnBehalf } from '@/offline/other-authors';
import { booking, photoAddition, timeOf } from './changes';
import { Phone } from './phone';

const server = await startTestServer();
afterAll(() => server.close());
vi.spyOn(console, 'warn').mockImplementation(() => {});

const DAMAGE = {
  'one changed byte': (text) => (text[0] === 'A' ? 'B' : 'A') + text.slice(1),
  'a cut-off end': (text) => text.slice(0, 9),
  'no bytes at all': () => '',
};

/** A provider's phone, offline, with a booking that the server has. */
async function offlineAtTheChair() {
  const salon = await smallSalon(server);
  const phone = await Phone.signedIn(server.url, salon.provider);
  const { appointment, change } = booking(salon, salon.guest, timeOf(salon, 1, 10));
  await phone.account.save(change);
  await phone.account.sender.flush();
  phone.goOffline();
  const { api } = salon.manager;
  return {
    ...salon,
    phone,
    edit: (values) => phone.account.save(guestEdit(salon.guest, values)),
    takePhoto: () => phone.account.save(photoAddition(blankRecord(appointment))),
    storedGuest: () => api.getGuest({ params: { id: salon.guest.id } }),
    storedPhotos: async () =>
      (await api.getTreatmentRecord({ params: { id: appointment.id } })).photos,
    /** Spoils a stored value, and gives the way to mend it. Mending fails if it was touched. */
    spoil(name, damage = DAMAGE['one changed byte']) {
      const key = `vault/${salon.provider.id}/${name}`;
      const whole = phone.stored.get(key);
      phone.stored.set(key, damage(whole));
      return () => {
        expect(phone.stored.get(key)).toBe(damage(whole));
        phone.stored.set(key, whole);
      };
    },
  };
}

test.each(Object.entries(DAMAGE))(
  'a change with %s lets its author in, and the others are sent',
  async (_, damage) => {
    const { phone, provider, edit, spoil, storedGuest } = await offlineAtTheChair();
    await edit({ notes: 'Lost' });
    await edit({ phone: '555 0100' });
    await phone.session.signOut();
    spoil('outbox1/1', damage);

    await phone.reconnect();
    await phone.signIn(provider);
    await phone.account.sender.flush();
    expect(await storedGuest()).toMatchObject({ notes: '', phone: '555 0100' });
    expect(phone.account.outbox.unreadable).toEqual(['1']);
    expect(phone.keysOn('outbox')).toHaveLength(1);
  },
);

test('a change that is unreadable for a while keeps its place and its photo', async () => {
  const { phone, takePhoto, spoil, storedPhotos } = await offlineAtTheChair();
  await takePhoto();
  const ownFiles = [...phone.files.keys()];
  await takePhoto();
  const mend = spoil('outbox1/1');
  await phone.launch();
  await phone.reconnect();
  await takePhoto();
  await phone.account.sender.flush();
  expect(await storedPhotos()).toHaveLength(2);
  expect([...phone.files.keys()]).toEqual(ownFiles);

  mend();
  await phone.account.outbox.readAgain();
  await phone.account.sender.flush();
  expect(await storedPhotos()).toHaveLength(3);
  expect([phone.account.outbox.unreadable, phone.keysOn('outbox')]).toEqual([[], []]);
  expect(phone.files.size).toBe(0);
});

test('discarding takes only what still cannot be read, with its files', async () => {
  const { phone, takePhoto, spoil, storedPhotos } = await offlineAtTheChair();
  for (let count = 0; count < 3; count++) await takePhoto();
  spoil('outbox1/1');
  let busy = true;
  await phone.launch(({ storage }) => {
    const { get } = storage;
    storage.get = (key) =>
      busy && key.endsWith('outbox1/2')
        ? Promise.reject(new Error('database is locked'))
        : get(key);
  });
  expect(phone.account.outbox.unreadable).toHaveLength(2);

  busy = false;
  await phone.account.outbox.discardUnreadable();
  expect(phone.account.outbox.unreadable).toEqual([]);
  expect(phone.files.size).toBe(2);
  await phone.reconnect();
  expect(await storedPhotos()).toHaveLength(2);
  expect(phone.keysOn('outbox')).toEqual([]);
});

test('a damaged photo is kept, and once set aside holds up nothing', async () => {
  const { phone, edit, takePhoto, storedGuest } = await offlineAtTheChair();
  const logged = vi.spyOn(console, 'error').mockImplementation(() => {});
  await takePhoto();
  await edit({ notes: 'Behind it' });
  for (const bytes of phone.files.values()) bytes[20] ^= 1;
  await phone.reconnect();
  expect(logged).toHaveBeenCalledWith('Sending failed', expect.any(Error));

  await phone.account.outbox.setAside(phone.changes[0]);
  await phone.reconnect();
  expect((await storedGuest()).notes).toBe('Behind it');
  expect([phone.changes.length, phone.files.size]).toEqual([1, 1]);
});

test('an unreadable kept value hides no other, and is not written over until someone chooses', async () => {
  const { phone, spoil } = await offlineAtTheChair();
  for (const name of ['reader', 'payment', 'draft']) await phone.account.kept.set(name, 'first');
  const mend = spoil('kept1/payment');
  spoil('kept1/draft');
  await phone.launch();
  const { kept } = phone.account;
  expect(kept.state.getState()).toEqual({ reader: 'first' });
  await expect(kept.set('payment', 'second')).rejects.toThrow('See Needs review');

  mend();
  await kept.readAgain();
  expect(kept.unreadable).toEqual(['draft']);
  await kept.discardUnreadable();
  await kept.set('draft', 'second');
  await phone.launch();
  expect(phone.account.kept.state.getState()).toEqual({
    reader: 'first',
    payment: 'first',
    draft: 'second',
  });
});

test('a damaged session asks for the password, and nothing more', async () => {
  const { phone, provider, spoil } = await offlineAtTheChair();
  spoil('kept1/session');
  await phone.launch();
  expect(phone.session.state.getState().user).toBeNull();
  await phone.reconnect();
  await phone.signIn(provider);
  expect(phone.account.kept.unreadable).toEqual([]);
});

test('a manager sends what can be read of a colleague’s changes, and may discard the rest', async () => {
  const { phone, provider, manager, edit, takePhoto, spoil, storedGuest } =
    await offlineAtTheChair();
  await takePhoto();
  await edit({ notes: 'Readable' });
  await phone.session.signOut();
  spoil('outbox1/1');
  expect(await changesLeftBehind(phone.device)).toEqual([
    { author: { id: provider.id, name: provider.name }, count: 2, unreadable: 1 },
  ]);

  await phone.reconnect();
  await phone.signIn(manager);
  await sendOnBehalf(phone.account, provider.id);
  expect((await storedGuest()).notes).toBe('Readable');
  expect(await changesLeftBehind(phone.device)).toMatchObject([
    { author: { id: provider.id }, count: 1, unreadable: 1 },
  ]);
  expect(phone.files.size).toBe(1);

  await discardUnreadableOf(phone.device, provider.id);
  expect(await changesLeftBehind(phone.device)).toEqual([]);
  expect(phone.files.size).toBe(0);
});
