import { randomUUID } from 'node:crypto';
import { minutesBetween } from '@salon/core/time/calendar';
import { daySpan } from '@salon/core/time/zone';
import { blankRecord } from '@salon/core/treatments/record';
import { smallSalon } from '@salon/sandbox/small-salon';
import { startTestServer } from '@salon/sandbox/test-server';
import { afterAll, expect, test } from 'vitest';
import { statusChange } from '@/offline/appointment-changes';
import { guestCreation, guestEdit } from '@/offline/guest-changes';
import {
  keepingBoth,
  keepingMine,
  keepingTheirs,
  nearestFreeStarts,
  retimed,
  unplacedOf,
} from '@/offline/review';
import {
  bookElsewhere,
  booking,
  dayInput,
  dayOf,
  jpeg,
  noteEdit,
  now,
  photoAddition,
  timeOf,
} from './changes';
import { firstOf, Phone } from './phone';

const server = await startTestServer();
afterAll(() => server.close());

async function atWork() {
  const salon = await smallSalon(server);
  const phone = await Phone.signedIn(server.url, salon.provider);
  const day = dayInput(salon, 1);
  const bookAtDesk = (hour) => bookElsewhere(salon, timeOf(salon, 1, hour));
  const stored = async () => (await salon.desk.api.listDayAppointments(day)).items;
  await phone.read('listDayAppointments', day);
  phone.goOffline();
  const newGuest = () =>
    guestCreation({ firstName: 'Noor' }, { id: randomUUID(), businessId: salon.business.id });
  return { ...salon, salon, phone, day, bookAtDesk, stored, newGuest, save: phone.account.save };
}

const checkIn = (appointment) =>
  statusChange([appointment], appointment, { status: 'checked_in' }, now());

test('a new guest and her booking, each first reply lost, are one guest and one appointment', async () => {
  const { salon, phone, desk, day, stored, newGuest, save } = await atWork();
  const creation = newGuest();
  const { appointment, change } = booking(salon, creation.guest, timeOf(salon, 1, 10));
  await save(creation);
  await save(change);
  expect(phone.shown('listDayAppointments', day).items).toEqual([appointment]);

  phone.fault = firstOf(['createGuest', 'createAppointment'], 'replyLost');
  for (let round = 0; round < 3; round++) await phone.reconnect();
  expect(phone.sent.filter(({ name }) => name.startsWith('create'))).toHaveLength(4);
  expect(phone.changes).toEqual([]);
  expect((await desk.api.searchGuests({ query: { q: 'noor' } })).items).toHaveLength(1);
  expect(await stored()).toMatchObject([{ id: appointment.id, guestId: creation.guest.id }]);
  expect(phone.shown('listDayAppointments', day).items).toEqual(await stored());
});

test('a clash goes to review with the nearest free times, and the rest of the visit follows the choice', async () => {
  const { salon, phone, center, guest, day, bookAtDesk, stored, save } = await atWork();
  const { appointment, change } = booking(salon, guest, timeOf(salon, 1, 10.5));
  await save(change);
  await save(checkIn(appointment));
  await bookAtDesk(10);
  await phone.reconnect();
  const [refused] = phone.changes;
  expect(phone.changes).toMatchObject([
    { refusal: { message: 'Provider busy at this time' } },
    { attempts: 0 },
  ]);

  const diary = { grid: center, hours: [], busy: (await phone.read('listBusyTimes', day)).items };
  const starts = nearestFreeStarts(
    unplacedOf(refused),
    diary,
    daySpan(dayOf(salon, 1), center.timezone),
    5,
  );
  expect(starts).toEqual([9, 11, 11.25, 11.5, 11.75].map((hour) => timeOf(salon, 1, hour)));

  await phone.account.outbox.retry(
    retimed(refused, minutesBetween(appointment.start, starts[1]), ''),
  );
  await phone.reconnect();
  expect(phone.changes).toEqual([]);
  expect((await stored())[1]).toMatchObject({
    id: appointment.id,
    start: starts[1],
    status: 'checked_in',
  });
});

test('discarding a refused booking takes along what belonged to it, files included, and nothing else', async () => {
  const { salon, phone, guest, bookAtDesk, stored, save } = await atWork();
  const clashing = booking(salon, guest, timeOf(salon, 1, 10));
  await save(clashing.change);
  await save(photoAddition(blankRecord(clashing.appointment)));
  await save(booking(salon, guest, timeOf(salon, 1, 14)).change);
  await bookAtDesk(10);
  await phone.reconnect();
  expect(await stored()).toHaveLength(2);
  expect([phone.changes.length, phone.files.size]).toEqual([2, 1]);

  await phone.account.outbox.discard(phone.changes[0]);
  expect([phone.changes.length, phone.files.size]).toEqual([0, 0]);
});

test('a status step that the desk has already passed counts as done', async () => {
  const { phone, desk, bookAtDesk, stored, save } = await atWork();
  const appointment = await bookAtDesk(10);
  await save(checkIn(appointment));
  for (const status of ['checked_in', 'in_service']) {
    await desk.api.updateAppointment({ params: { id: appointment.id }, body: { status } });
  }
  await phone.reconnect();
  expect(phone.changes).toEqual([]);
  expect(await stored()).toMatchObject([{ status: 'in_service' }]);
});

test.each([
  ['mine', keepingMine, 'Mine'],
  ['theirs', keepingTheirs, 'Theirs'],
  ['both', keepingBoth, 'Theirs\n\nMine'],
])(
  'keeping %s settles an edit conflict, and the other fields of the edit still arrive',
  async (_, keep, notes) => {
    const { phone, desk, guest, save } = await atWork();
    const params = { id: guest.id };
    await save(guestEdit(guest, { notes: 'Mine', phone: '555 0100' }));
    await desk.api.updateGuest({ params, body: { notes: 'Theirs' } });
    await phone.reconnect();
    await phone.account.outbox.retry(keep(phone.changes[0]));
    await phone.reconnect();
    expect(phone.changes).toEqual([]);
    expect(await desk.api.getGuest({ params })).toMatchObject({ notes, phone: '555 0100' });
  },
);

test('an uploaded photo leaves no copy, and a failed upload keeps its file, encrypted', async () => {
  const { phone, desk, bookAtDesk, save } = await atWork();
  const record = blankRecord(await bookAtDesk(10));
  const params = { id: record.id };
  await save(noteEdit(record, '<p>6N, 20 vol</p>'));
  await save(photoAddition(record));
  expect(Buffer.from([...phone.files.values()][0]).includes(jpeg.subarray(0, 16))).toBe(false);

  phone.fault = (name) => (name === 'addPhoto' ? 503 : undefined);
  await phone.reconnect();
  await phone.launch();
  expect(phone.files.size).toBe(1);

  phone.fault = firstOf(['addPhoto'], 'replyLost');
  await phone.read('getTreatmentRecord', { params });
  for (let round = 0; round < 2; round++) await phone.reconnect();
  const stored = await desk.api.getTreatmentRecord({ params });
  expect(stored).toMatchObject({ noteHtml: '<p>6N, 20 vol</p>', photos: [{ width: 40 }] });
  expect(phone.shown('getTreatmentRecord', { params })).toEqual(stored);
  expect(phone.files.size).toBe(0);

  await phone.account.save(photoAddition(stored, new TextEncoder().encode('not a picture')));
  await phone.reconnect();
  expect(phone.changes[0].refusal).toBeDefined();
  expect(phone.files.size).toBe(1);
});

test('work at the till waits for the queued changes that it names', async () => {
  const { phone, center, newGuest, save } = await atWork();
  const creation = newGuest();
  await save(creation);
  phone.fault = firstOf(['createGuest'], 503);
  await phone.reconnect();
  const invoice = await phone.account.write('openInvoice', {
    body: { centerId: center.id, guestId: creation.guest.id },
  });
  expect(invoice.guestName).toBe('Noor');
});
