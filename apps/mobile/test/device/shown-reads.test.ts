import { smallSalon } from '@salon/sandbox/small-salon';
import { startTestServer } from '@salon/sandbox/test-server';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { holdBackgroundWork } from '@/offline/pace';
import { bookElsewhere, booking, dayInput, timeOf } from './changes';
import { gate, Phone } from './phone';

const server = await startTestServer();
afterAll(() => server.close());

const eventually = (check) => vi.waitFor(check, { timeout: 20_000 });

/** A desk whose screen shows tomorrow, which has one appointment at noon. */
async function watchingTomorrow({ covered = false } = {}) {
  const salon = await smallSalon(server);
  const book = (hour) => bookElsewhere(salon, timeOf(salon, 1, hour));
  await book(12);
  const phone = await Phone.signedIn(server.url, salon.desk);
  const day = phone.account.shown.of('listDayAppointments', dayInput(salon, 1));
  const onChange = vi.fn();
  onTestFinished(day.watch({ onChange, isCovered: () => covered }));
  await eventually(() => expect(day.current().status).toBe('ready'));
  onChange.mockClear();
  const rows = () => day.current().data.items;
  const requests = () => phone.sent.filter(({ name }) => name === 'listDayAppointments').length;
  return { salon, phone, book, day, onChange, rows, requests };
}

test('screens that show the same request share one answer and one fetch', async () => {
  const { salon, phone, day, requests } = await watchingTomorrow();
  const second = phone.account.shown.of('listDayAppointments', dayInput(salon, 1));
  onTestFinished(second.watch({ onChange() {}, isCovered: () => false }));
  expect(second.current()).toBe(day.current());
  expect(requests()).toBe(1);
});

test('a screen that opens refreshes an old answer that another already shows', async () => {
  const { salon, phone, book, day, rows } = await watchingTomorrow({ covered: true });
  await book(9);
  const request = { name: 'listDayAppointments', input: dayInput(salon, 1) };
  phone.account.cache.put(request, day.current().data, Date.now() - 60_000);
  onTestFinished(day.watch({ onChange() {}, isCovered: () => false }));
  await eventually(() => expect(rows()).toHaveLength(2));
});

test('a fresh answer that says nothing new redraws nothing', async () => {
  const { day, onChange, requests } = await watchingTomorrow();
  await day.current().refetch();
  expect(requests()).toBe(2);
  expect(onChange).not.toHaveBeenCalled();
});

test('an earlier booking leaves the rows after it the same objects', async () => {
  const { book, day, rows } = await watchingTomorrow();
  const [noon] = rows();
  const morning = await book(9);
  await day.current().refetch();
  expect(rows().map(({ id }) => id)).toEqual([morning.id, noon.id]);
  expect(rows()[1]).toBe(noon);
});

test('a covered screen is kept current too', async () => {
  const { phone, book, rows } = await watchingTomorrow({ covered: true });
  await book(9);
  phone.account.cache.invalidate(['appointment']);
  await eventually(() => expect(rows()).toHaveLength(2));
});

test('a change made while a read waits for its turn costs no second request', async () => {
  const { phone, book, day, rows, requests } = await watchingTomorrow();
  const release = holdBackgroundWork();
  const refetched = day.current().refetch();
  await book(9);
  phone.account.cache.invalidate(['appointment']);
  release();
  await refetched;
  await new Promise((resolve) => setTimeout(resolve, 300));
  expect(rows()).toHaveLength(2);
  expect(requests()).toBe(2);
});

test('a change made while an answer travels is fetched after it', async () => {
  const { phone, book, day, rows } = await watchingTomorrow();
  const [answered, delivery] = [gate(), gate()];
  phone.beforeReply = () => {
    answered.open();
    return delivery.opened;
  };
  void day.current().refetch();
  await answered.opened;
  await book(9);
  phone.account.cache.invalidate(['appointment']);
  delivery.open();
  await eventually(() => expect(rows()).toHaveLength(2));
});

test('a record that waits to be created is shown, and asked for only once the server has it', async () => {
  const { salon, phone, rows } = await watchingTomorrow();
  const { appointment, change } = booking(salon, salon.guest, timeOf(salon, 1, 9));
  phone.goOffline();
  await phone.account.save(change);
  const detail = phone.account.shown.of('getAppointment', { params: { id: appointment.id } });
  onTestFinished(detail.watch({ onChange() {}, isCovered: () => false }));
  expect(rows()).toHaveLength(2);
  expect(detail.current().data.id).toBe(appointment.id);

  phone.sent.length = 0;
  await phone.reconnect();
  await eventually(() =>
    expect(phone.sent.map(({ name }) => name)).toEqual(['health', change.route, 'getAppointment']),
  );
});

test('offline, a day that is not on the device shows the bookings that wait for it, as partial', async () => {
  const { salon, phone } = await watchingTomorrow();
  const { appointment, change } = booking(salon, salon.guest, timeOf(salon, 28, 9));
  phone.goOffline();
  await phone.account.disk.whenRestored();
  await phone.account.save(change);
  const read = (name, daysOn) => phone.account.shown.of(name, dayInput(salon, daysOn)).current();
  expect(read('listDayAppointments', 28)).toMatchObject({
    partial: true,
    data: { items: [{ id: appointment.id }] },
  });
  expect(read('listDayAppointments', 29).status).toBe('offline');
  expect(read('listBusyTimes', 28).status).toBe('offline');
});
