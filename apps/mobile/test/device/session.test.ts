import { HOUR_MS, MINUTE_MS, toInstant } from '@salon/core/time/calendar';
import { signInAs, smallSalon } from '@salon/sandbox/small-salon';
import { startTestServer } from '@salon/sandbox/test-server';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { guestEdit } from '@/offline/guest-changes';
import { changesLeftBehind, discardRefusedOf, sendOnBehalf } from '@/offline/other-authors';
import { NoAnswer } from '@/services/errors';
import { firstOf, Phone } from './phone';

const server = await startTestServer();
afterAll(() => server.close());
afterEach(() => {
  server.travelTo(toInstant(Date.now()));
  vi.restoreAllMocks();
});

const userOf = (phone) => phone.session.state.getState().user;
const refreshes = (phone) => phone.sent.filter(({ name }) => name === 'refresh');
const expireAccessTokens = () => server.travelTo(toInstant(Date.now() + 20 * MINUTE_MS));

async function withWaitingNote() {
  const salon = await smallSalon(server);
  const phone = await Phone.signedIn(server.url, salon.provider);
  const params = { id: salon.guest.id };
  await phone.read('getGuest', { params });
  phone.goOffline();
  await phone.account.save(guestEdit(salon.guest, { notes: 'Sensitive scalp' }));
  await phone.account.disk.flush();
  const storedNotes = async () =>
    (await (await signInAs(server.url, salon.desk.username)).api.getGuest({ params })).notes;
  return { ...salon, phone, params, storedNotes };
}

test('three requests that get 401 together share one refresh, and all succeed', async () => {
  const { desk, business } = await smallSalon(server);
  const phone = await Phone.signedIn(server.url, desk);
  expireAccessTokens();
  const answers = await Promise.all([1, 2, 3].map(() => phone.session.call('getBusiness')));
  expect(answers).toEqual([business, business, business]);
  expect(refreshes(phone)).toHaveLength(1);
});

test('a lost refresh reply signs nobody out, and is retried after a restart', async () => {
  const { desk, business } = await smallSalon(server);
  const phone = await Phone.signedIn(server.url, desk);
  expireAccessTokens();
  phone.fault = firstOf(['refresh'], 'replyLost');
  await expect(phone.session.call('getBusiness')).rejects.toBeInstanceOf(NoAnswer);
  await phone.launch();
  expect(await phone.session.call('getBusiness')).toEqual(business);
});

test('a note queued 13 idle hours ago is kept, hidden from a colleague, and sent when its author returns', async () => {
  const { phone, provider, desk, params, storedNotes } = await withWaitingNote();
  phone.clockOffsetMs = 13 * HOUR_MS;
  await phone.launch();
  expect(phone.session.state.getState()).toMatchObject({
    user: null,
    notice: expect.stringContaining('12 hours'),
  });
  expect(phone.secrets.has('session')).toBe(false);
  expect(phone.keysOn('cache')).toEqual([]);
  expect(await changesLeftBehind(phone.device)).toEqual([
    { author: { id: provider.id, name: provider.name }, count: 1, unreadable: 0 },
  ]);

  await phone.reconnect();
  await phone.signIn(desk);
  await phone.reconnect();
  expect(phone.changes).toEqual([]);
  expect((await phone.read('getGuest', { params })).notes).toBe('');

  await phone.session.signOut();
  await phone.signIn(provider);
  await phone.reconnect();
  expect(await storedNotes()).toBe('Sensitive scalp');
  expect(await changesLeftBehind(phone.device)).toEqual([]);
});

test('touches keep a session alive, and background traffic does not', async () => {
  const { desk } = await smallSalon(server);
  const phone = await Phone.signedIn(server.url, desk);
  phone.clockOffsetMs = 11 * HOUR_MS;
  await phone.session.touch();
  phone.clockOffsetMs = 22 * HOUR_MS;
  await phone.launch();
  expireAccessTokens();
  await phone.session.call('getBusiness');
  expect(refreshes(phone)[0].input.body.idleSeconds).toBeGreaterThanOrEqual(11 * 3600);

  phone.clockOffsetMs = 23.1 * HOUR_MS;
  await phone.session.touch();
  expect(userOf(phone)).toBeNull();
});

test('sign-out first tries to send, then wipes the cache and the tokens', async () => {
  const { phone, storedNotes } = await withWaitingNote();
  phone.fault = firstOf(['updateGuest'], 503);
  await phone.reconnect();
  expect(phone.changes).toHaveLength(1);
  await phone.session.signOut();
  expect(await storedNotes()).toBe('Sensitive scalp');
  expect(phone.keysOn('')).toEqual([]);
  expect([...phone.secrets.keys()]).toEqual(['key']);
});

test('a 401 pauses the outbox: the change is neither counted nor sent to review', async () => {
  const { phone, provider, manager, storedNotes } = await withWaitingNote();
  const setActive = (active) =>
    manager.api.updateEmployee({ params: { id: provider.id }, body: { active } });
  await setActive(false);
  await phone.reconnect();
  expect(userOf(phone)).toBeNull();

  await setActive(true);
  phone.fault = (name) => (name === 'updateGuest' ? new Promise(() => {}) : undefined);
  await phone.signIn(provider);
  expect(phone.changes).toMatchObject([{ attempts: 0 }]);
  expect(phone.changes[0].refusal).toBeUndefined();
  phone.fault = () => undefined;
  await phone.launch();
  await phone.reconnect();
  expect(await storedNotes()).toBe('Sensitive scalp');
});

test('a manager sends changes on behalf of their author, on the record', async () => {
  const { phone, provider, manager, business, storedNotes } = await withWaitingNote();
  await phone.session.signOut();
  await phone.reconnect();
  await phone.signIn(manager);
  expect(await sendOnBehalf(phone.account, provider.id)).toEqual([]);
  expect(await storedNotes()).toBe('Sensitive scalp');
  const entries = await server.services.database.read(business.id, ({ db }) =>
    db.from('auditEntries').selectAll().where('action', '=', 'sent_on_behalf').execute(),
  );
  expect(entries).toMatchObject([{ employeeId: manager.id, subjectId: provider.id }]);
});

test('what is refused on behalf of an author stays until someone discards it', async () => {
  const { phone, provider, manager, params } = await withWaitingNote();
  await manager.api.updateGuest({ params, body: { notes: 'Prefers mornings' } });
  await phone.session.signOut();
  await phone.reconnect();
  await phone.signIn(manager);
  const left = await sendOnBehalf(phone.account, provider.id);
  expect(left).toMatchObject([{ refusal: { code: 'edit_conflict' } }]);
  await discardRefusedOf(phone.device, provider.id);
  expect(await changesLeftBehind(phone.device)).toEqual([]);
});

test('a reply that outlasts the manager’s session leaves the author’s newer change alone', async () => {
  const { phone, provider, manager, params, storedNotes } = await withWaitingNote();
  await phone.session.signOut();
  await phone.reconnect();
  await phone.signIn(manager);
  phone.beforeReply = async (name) => {
    if (name !== 'updateGuest') return;
    phone.beforeReply = () => undefined;
    await phone.session.signOut();
    await phone.signIn(provider);
    await phone.account.sender.flush();
    const guest = await phone.read('getGuest', { params });
    phone.goOffline();
    await phone.account.save(guestEdit(guest, { notes: 'Patch test first' }));
  };
  await sendOnBehalf(phone.account, provider.id);
  await phone.launch();
  await phone.reconnect();
  expect(await storedNotes()).toBe('Patch test first');
});

test('when the secure store throws at launch, Sign-in appears and nothing is lost', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  const { phone, storedNotes } = await withWaitingNote();
  await phone.launch(
    (device) => (device.secureStore.get = () => Promise.reject(new Error('busy'))),
  );
  expect(phone.session.state.getState()).toMatchObject({ restoring: false, user: null });
  await phone.launch();
  await phone.reconnect();
  expect(await storedNotes()).toBe('Sensitive scalp');
});

test('changes whose key is gone are erased only when a person chooses so', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  const { phone, provider } = await withWaitingNote();
  phone.secrets.clear();
  await phone.launch();
  await phone.reconnect();
  await expect(phone.signIn(provider)).rejects.toMatchObject({ code: 'key_missing' });
  expect(phone.session.state.getState().locked).toBe(true);
  expect(phone.keysOn('outbox')).toHaveLength(1);
  await phone.session.eraseDevice();
  await phone.signIn(provider);
  expect(phone.changes).toEqual([]);
});

test('a restart at the moment that a sign-in shows finds its user still signed in', async () => {
  const { desk } = await smallSalon(server);
  const phone = new Phone(server.url);
  await phone.launch();
  await new Promise((resolve) => {
    const stop = phone.session.state.subscribe(({ user }) => {
      if (!user) return;
      stop();
      resolve(phone.launch());
    });
    void phone.signIn(desk);
  });
  expect(phone.account.profile.employee.id).toBe(desk.id);
});
