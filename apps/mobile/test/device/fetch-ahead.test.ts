import { newGuest } from '@salon/core/contract/guests';
import { limits } from '@salon/core/limits';
import { createGuest } from '@salon/server/guests/save-guest';
import { smallSalon } from '@salon/sandbox/small-salon';
import { startTestServer } from '@salon/sandbox/test-server';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { listenLive } from '@/services/live';
import { bookElsewhere, dayInput, timeOf } from './changes';
import { gate, Phone } from './phone';

const server = await startTestServer();
const usualBudget = limits.deviceCacheBytes;
afterAll(() => server.close());
afterEach(() => Object.assign(limits, { deviceCacheBytes: usualBudget }));

async function salonWithPhone(role = 'desk') {
  const salon = await smallSalon(server);
  const { center } = salon;
  const phone = await Phone.signedIn(server.url, salon[role]);
  const book = (guest, daysOn, provider = salon.provider) =>
    bookElsewhere(salon, timeOf(salon, daysOn, 10), { guest, provider });
  const round = () => phone.account.ahead.round(center, new AbortController().signal);
  const coldStartOffline = async () => {
    await phone.account.disk.flush();
    phone.goOffline();
    await phone.launch();
  };
  const search = (q) => phone.shown('searchGuests', { query: { q } }).items;
  return { ...salon, salon, phone, book, round, coldStartOffline, search };
}

test('from a cold start offline: two weeks of schedule, their guests and notes, and the 2,000 latest guests', async () => {
  const { salon, phone, manager, center, guest, book, round, coldStartOffline, search } =
    await salonWithPhone();
  const [past, yesterday, far] = [
    await book(guest, -60),
    await book(guest, -1),
    await book(guest, 14),
  ];
  await manager.api.updateTreatmentRecord({
    params: { id: past.id },
    body: { noteHtml: '<p>6N</p>' },
  });
  await server.services.database.write(salon.business.id, async (scope) => {
    for (let index = 0; index < 2_000; index++) {
      const body = newGuest.parse({ firstName: `Batch${index % 40}x`, lastName: `Guest${index}` });
      await createGuest(scope, { body });
    }
  });
  await round();
  await coldStartOffline();

  expect(phone.shown('listDayAppointments', dayInput(salon, -1)).items).toMatchObject([
    { id: yesterday.id },
  ]);
  expect(phone.shown('listBusyTimes', dayInput(salon, 14)).items).toMatchObject([{ id: far.id }]);
  expect(phone.shown('getAppointment', { params: { id: far.id } }).start).toBe(far.start);
  expect(
    phone.shown('listGuestTreatments', { params: { id: guest.id }, query: {} }).items,
  ).toMatchObject([{ noteHtml: '<p>6N</p>' }]);
  expect(
    phone.shown('listCatalog', { params: { id: center.id }, query: { q: 'arg' } }).items,
  ).toMatchObject([{ name: 'Argan oil' }]);
  expect(phone.shown('listEmployees').items).toHaveLength(4);

  expect(search('batch')).toHaveLength(2_000);
  expect(search('batch2x')).toHaveLength(50);
  // She is older than the 2,000, and on the device because she is on the schedule.
  for (const q of ['4155550142', '555 0142', 'zoe', "d'avila", 'davila zoe']) {
    expect(search(q)).toMatchObject([{ firstName: 'Zoë', lastName: 'D’Ávila' }]);
  }
}, 240_000);

test('a live notice costs a few requests, and puts a new booking and its guest on the device', async () => {
  const { salon, phone, manager, book, round, coldStartOffline, search } = await salonWithPhone();
  await round();
  const { cache, ahead } = phone.account;
  const [joined, told] = [gate(), gate()];
  const stop = listenLive({
    serverUrl: server.url,
    token: () => phone.session.freshToken(),
    onJoined: joined.open,
    onNotices: (notices) => {
      cache.invalidate(notices.map(({ entity }) => entity));
      ahead.hear(notices);
      if (notices.some(({ entity }) => entity === 'appointment')) told.open();
    },
  });
  await joined.opened;
  const appointment = await book(await manager.api.createGuest({ body: { firstName: 'Noor' } }), 9);
  await told.opened;
  stop();
  phone.sent.length = 0;
  await round();
  expect(phone.sent.length).toBeLessThanOrEqual(4);

  await coldStartOffline();
  expect(phone.shown('listDayAppointments', dayInput(salon, 9)).items).toMatchObject([
    { id: appointment.id },
  ]);
  expect(search('noor')).toHaveLength(1);
});

test('a provider is given only their own guests, and loses an appointment that moves to a colleague', async () => {
  const { salon, phone, manager, provider, otherProvider, guest, book, round } =
    await salonWithPhone('provider');
  const own = await book(guest, 2);
  await book(await manager.api.createGuest({ body: { firstName: 'Noor' } }), 3, otherProvider);
  expect((await provider.api.listDayGuests(dayInput(salon, 3))).items).toEqual([]);
  await round();
  expect(phone.shown('listDayGuests', dayInput(salon, 2)).items).toMatchObject([{ id: guest.id }]);

  await manager.api.updateAppointment({
    params: { id: own.id },
    body: { providerId: otherProvider.id },
  });
  phone.account.ahead.hear([{ entity: 'appointment', id: own.id }]);
  await round();
  expect(phone.shown('listDayAppointments', dayInput(salon, 2)).items).toEqual([]);
});

test('over its budget, the cache lets go of far days before today', async () => {
  const { salon, phone, guest, round, coldStartOffline } = await salonWithPhone();
  await round();
  Object.assign(limits, { deviceCacheBytes: 5_000 });
  await phone.read('getGuest', { params: { id: guest.id } });
  await coldStartOffline();
  expect(
    phone
      .keysOn('cache')
      .map((key) => phone.stored.get(key))
      .join('').length,
  ).toBeLessThanOrEqual(5_000);
  expect(phone.shown('listDayAppointments', dayInput(salon, 0))).toBeDefined();
  expect(phone.shown('listDayAppointments', dayInput(salon, 14))).toBeUndefined();
});

test('a cache of another version, or a damaged answer, costs nothing but itself', async () => {
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => {});
  const { phone, desk, coldStartOffline } = await salonWithPhone();
  await phone.read('listEmployees');
  await phone.read('getBusiness');
  await phone.account.disk.flush();
  phone.stored.set(`vault/${desk.id}/cache0/old`, 'AAAA');
  phone.stored.set(
    phone.keysOn('cache').find((key) => key.includes('getBusiness')),
    'AAAA',
  );
  await coldStartOffline();
  expect(phone.keysOn('cache0')).toEqual([]);
  expect(phone.shown('getBusiness')).toBeUndefined();
  expect(phone.shown('listEmployees').items).toHaveLength(4);
  warn.mockRestore();
});

test('a refetch keeps as many pages as were shown', async () => {
  const { phone, manager } = await salonWithPhone();
  for (const firstName of ['Ada', 'Bea', 'Cy', 'Di'])
    await manager.api.createGuest({ body: { firstName } });
  const input = { query: { limit: 2 } };
  const names = (page) => page.items.map(({ firstName }) => firstName).join(' ');
  await phone.read('searchGuests', input);
  await phone.account.cache.loadMore({ name: 'searchGuests', input });
  expect(names(phone.shown('searchGuests', input))).toBe('Ada Bea Cy Di');
  await manager.api.createGuest({ body: { firstName: 'Al' } });
  expect(names(await phone.read('searchGuests', input))).toBe('Ada Al Bea Cy');
});
