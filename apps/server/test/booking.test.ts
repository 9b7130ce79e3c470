import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DAY, salonWithBook, serverAtNow } from './book';
import { expectRefusal } from './harness';

const server = await serverAtNow();
const expectBusy = (call) =>
  expectRefusal(call, 409, 'provider_busy', 'Provider busy at this time');

describe('booking', () => {
  test('acceptance 4: a provider booked 10:00 to 11:00 cannot be booked at 10:30', async () => {
    const { book, at, day, otherProvider } = await salonWithBook(server);
    expect(await book('10:00')).toMatchObject({
      start: '2027-02-23T15:00:00.000Z',
      end: at('11:00'),
      status: 'booked',
      guestName: 'Zoë D’Ávila',
      serviceName: 'Haircut',
      providerName: 'Ana Reyes',
      newGuest: true,
    });
    await expectBusy(book('10:30'));
    await expectBusy(book('9:15'));
    await book('11:00');
    await book('9:00');
    await book('10:30', { providerId: otherProvider.id });
    expect(await day()).toHaveLength(4);
  });

  test('a conflict is reported before a start off the grid', async () => {
    const { book, manager, params, desk, request } = await salonWithBook(server);
    await manager.api.updateCenter({ params, body: { slotMinutes: 20 } });
    await book('10:00');
    await expectBusy(book('10:30'));
    await expectRefusal(book('12:30'), 422, 'off_grid');
    const body = request('13:00', { start: '2027-02-23T18:00:30Z' });
    await expectRefusal(desk.api.createAppointment({ body }), 422, 'off_grid');
    await book('12:40');
  });

  test('changing the slot length moves no booking and does not freeze it', async () => {
    const { book, manager, params, patch, at, otherProvider } = await salonWithBook(server);
    const booked = await book('10:15');
    await manager.api.updateCenter({ params, body: { slotMinutes: 30 } });
    const changed = await patch(booked, { providerId: otherProvider.id, notes: 'Running late' });
    expect(changed).toMatchObject({ start: at('10:15'), providerId: otherProvider.id });
  });

  test('a cancelled appointment frees its slot, and a no-show holds it', async () => {
    const { book, patch } = await salonWithBook(server);
    await patch(await book('10:00'), { status: 'cancelled', cancelReason: 'Ill' });
    await patch(await book('10:00'), { status: 'no_show' });
    await expectBusy(book('10:00'));
  });

  test('conflicts hold across centers, and show as busy times without the guest', async () => {
    const { book, manager, provider, center, desk, params, request, at } =
      await salonWithBook(server);
    const body = { name: 'Uptown', timezone: 'America/Chicago' };
    const uptown = await manager.api.createCenter({ body });
    await manager.api.updateEmployee({
      params: { id: provider.id },
      body: { centerIds: [center.id, uptown.id] },
    });
    const trim = await manager.api.createCatalogItem({
      params: { id: uptown.id },
      body: { kind: 'service', name: 'Trim', price: 100, durationMinutes: 30 },
    });
    const there = request('10:00', { centerId: uptown.id, serviceId: trim.id });
    await expectRefusal(desk.api.createAppointment({ body: there }), 403);
    const { id } = await manager.api.createAppointment({ body: there });
    await expectBusy(book('9:30'));
    const busy = await desk.api.listBusyTimes({ params, query: { date: DAY } });
    expect(busy.items).toEqual([
      { id, providerId: provider.id, start: at('10:00'), end: at('10:30') },
    ]);
    await expectRefusal(desk.api.getAppointment({ params: { id } }), 403);
    const agenda = (staff) =>
      staff.api.listProviderAppointments({ params: { id: provider.id }, query: {} });
    expect((await agenda(desk)).items).toEqual([]);
    expect((await agenda(provider)).items).toMatchObject([{ id }]);
  });

  test('a start in the past is allowed, and one that crosses midnight shows on both days', async () => {
    const { book, day } = await salonWithBook(server);
    const late = await book('23:30', { date: '2026-11-03' });
    await book('23:00', { date: '2026-11-04' });
    expect(await day('2026-11-03')).toMatchObject([{ id: late.id }]);
    expect(await day('2026-11-04')).toHaveLength(2);
    expect(await day('2026-11-05')).toEqual([]);
  });

  test('two devices at 10:00 and 10:30 at once: exactly one is saved', async () => {
    const { book, day } = await salonWithBook(server);
    await Promise.allSettled([book('10:00'), book('10:30')]);
    expect(await day()).toHaveLength(1);
  });

  test('50 racing bookings give one winner', async () => {
    const { desk, request, day } = await salonWithBook(server);
    const times = ['10:00', '10:15', '10:30', '10:45'];
    const replies = await Promise.all(
      Array.from({ length: 50 }, (_, n) =>
        desk.api.send('createAppointment', { body: request(times[n % 4]) }),
      ),
    );
    expect(replies.filter(({ status }) => status === 201)).toHaveLength(1);
    expect(replies.filter(({ body }) => body.code === 'provider_busy')).toHaveLength(49);
    expect(await day()).toHaveLength(1);
  });

  test('racing moves into one slot give one winner', async () => {
    const { book, patch, at, day } = await salonWithBook(server);
    const booked = await Promise.all([1, 2, 3, 4, 5, 6].map((hour) => book(`${hour}:00`)));
    await Promise.allSettled(booked.map((each) => patch(each, { start: at('12:00') })));
    expect((await day()).filter(({ start }) => start === at('12:00'))).toHaveLength(1);
  });

  test('a create sent again, even at once, answers 200 and changes nothing', async () => {
    const { desk, request, day } = await salonWithBook(server);
    const body = request('10:00', { id: randomUUID() });
    const replies = await Promise.all(
      [1, 2, 3].map(() => desk.api.send('createAppointment', { body })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect(await day()).toMatchObject([{ id: body.id }]);
  });

  test('only an offered service, a bookable provider and a known guest can be booked', async () => {
    const { book, product, desk, manager, service } = await salonWithBook(server);
    const other = await salonWithBook(server);
    await expectRefusal(book('10:00', { serviceId: product.id }), 422, 'not_a_service');
    await expectRefusal(book('10:00', { providerId: desk.id }), 422, 'provider_unavailable');
    await expectRefusal(book('10:00', { guestId: other.guest.id }), 404);
    await expectRefusal(book('10:00', { providerId: other.provider.id }), 404);
    await expectRefusal(book('10:00', { rebookedFromId: (await other.book('9:00')).id }), 404);
    await expectRefusal(book('10:00', { start: 'tomorrow' }), 400);
    await manager.api.updateCatalogItem({ params: { id: service.id }, body: { active: false } });
    await expectRefusal(book('10:00'), 422, 'item_unavailable');
  });

  test('a history comes latest first, and an agenda soonest first, page by page', async () => {
    const { book, desk, guest, provider, at } = await salonWithBook(server);
    for (const date of ['2026-12-01', '2027-02-01', '2027-02-02', '2027-03-01'])
      await book('9:00', { date });
    const history = (query) => desk.api.listGuestAppointments({ params: { id: guest.id }, query });
    const first = await history({ limit: 3 });
    expect(first.items[0].start).toBe(at('9:00', '2027-03-01'));
    expect(await history({ cursor: first.nextCursor })).toMatchObject({
      items: [{ start: at('9:00', '2026-12-01') }],
      nextCursor: null,
    });
    const agenda = await provider.api.listProviderAppointments({
      params: { id: provider.id },
      query: { to: '2027-02-02' },
    });
    expect(agenda.items.map(({ start }) => start)).toEqual([
      at('9:00', '2027-02-01'),
      at('9:00', '2027-02-02'),
    ]);
  });
});

describe('status', () => {
  test("follows the spec's flow only", async () => {
    const { book, patch } = await salonWithBook(server);
    const booked = await book('10:00');
    const refused = (body) => expectRefusal(patch(booked, body), 409, 'invalid_status');
    await refused({ status: 'in_service' });
    await refused({ status: 'completed' });
    expect((await patch(booked, { status: 'checked_in' })).checkedInAt).not.toBeNull();
    await refused({ status: 'booked' });
    await refused({ status: 'no_show' });
    await refused({ status: 'cancelled', cancelReason: 'Left' });
    expect((await patch(booked, { status: 'in_service' })).startedAt).not.toBeNull();
    await refused({ status: 'completed' });
  });

  test('a step already passed is told apart from a refusal, and changes nothing', async () => {
    const { book, patch } = await salonWithBook(server);
    const booked = await book('10:00');
    const checkIn = { status: 'checked_in', base: { status: 'booked' } };
    await patch(booked, checkIn);
    await patch(booked, checkIn);
    const started = await patch(booked, { status: 'in_service' });
    await expect(patch(booked, checkIn)).rejects.toMatchObject({
      status: 409,
      code: 'step_passed',
      details: { current: started },
    });
    const cancelled = await patch(await book('12:00'), {
      status: 'cancelled',
      cancelReason: 'Ill',
    });
    await expectRefusal(patch(cancelled, checkIn), 409, 'edit_conflict');
  });

  test('cancelling needs a reason, keeps the first, and is final', async () => {
    const { book, patch, at } = await salonWithBook(server);
    const booked = await book('10:00');
    await expectRefusal(patch(booked, { status: 'cancelled' }), 422, 'reason_required');
    await expectRefusal(patch(booked, { status: 'cancelled', cancelReason: '  ' }), 400);
    await expectRefusal(patch(booked, { cancelReason: 'Ill' }), 422, 'reason_required');
    await patch(booked, { status: 'cancelled', cancelReason: 'Ill' });
    const again = await patch(booked, { status: 'cancelled', cancelReason: 'Away' });
    expect(again.cancelReason).toBe('Ill');
    await expectRefusal(patch(booked, { status: 'booked' }), 409, 'invalid_status');
    await expectRefusal(patch(booked, { start: at('12:00') }), 409, 'appointment_closed');
  });

  test('edits of different fields merge, and of the same field conflict', async () => {
    const { book, patch, at } = await salonWithBook(server);
    const booked = await book('10:00');
    await patch(booked, { start: at('10:30'), base: { start: booked.start } });
    const noted = await patch(booked, { notes: 'Tea', base: { notes: '' } });
    expect(noted).toMatchObject({ start: at('10:30'), end: at('11:30'), notes: 'Tea' });
    await expectRefusal(
      patch(booked, { start: at('14:00'), base: { start: booked.start } }),
      409,
      'edit_conflict',
    );
  });
});

describe('a provider', () => {
  test('books with anyone, but sees and changes only their own', async () => {
    const { book, patch, day, request, provider, otherProvider: ben } = await salonWithBook(server);
    const own = await book('10:00', { providerId: ben.id });
    const anas = await ben.api.createAppointment({ body: request('10:00', { notes: 'Private' }) });
    const params = { id: anas.id };
    expect(await day(DAY, ben)).toMatchObject([{ id: own.id }]);
    await expectRefusal(patch(anas, { status: 'checked_in' }, ben), 403);
    await expectRefusal(ben.api.getAppointment({ params }), 403);
    await expectRefusal(ben.api.getVisit({ params }), 403);
    await expectRefusal(ben.api.undoCheckIn({ params }), 403);
    await expectRefusal(ben.api.addTime({ params, body: { minutes: 10 } }), 403);
    await expectRefusal(ben.api.getRebookOptions({ params, query: {} }), 403);
    await expectRefusal(
      ben.api.listProviderAppointments({ params: { id: provider.id }, query: {} }),
      403,
    );
    const history = await ben.api.listGuestAppointments({
      params: { id: anas.guestId },
      query: {},
    });
    expect(history.items.map(({ notes }) => notes)).toEqual(['', '']);
  });

  test("cannot read a colleague's booking by repeating its id", async () => {
    const { book, request, otherProvider: ben } = await salonWithBook(server);
    const { id } = await book('10:00', { notes: 'Private' });
    const stranger = await ben.api.createGuest({ body: { firstName: 'Kim' } });
    const guess = request('12:00', { id, guestId: stranger.id });
    await expectRefusal(ben.api.createAppointment({ body: guess }), 409, 'already_exists');
    await expectRefusal(
      ben.api.createVisit({ body: { id, appointments: [guess] } }),
      409,
      'already_exists',
    );
    expect((await ben.api.createAppointment({ body: request('10:00', { id }) })).notes).toBe('');
  });
});

test("another business's appointment does not exist", async () => {
  const { id } = await (await salonWithBook(server)).book('10:00');
  const { manager, patch, book } = await salonWithBook(server);
  await expectRefusal(manager.api.getAppointment({ params: { id } }), 404);
  await expectRefusal(manager.api.getVisit({ params: { id } }), 404);
  await expectRefusal(manager.api.getRebookOptions({ params: { id }, query: {} }), 404);
  await expectRefusal(patch({ id }, { notes: 'x' }), 404);
  await expectRefusal(book('10:00', { id }), 409, 'already_exists');
});
