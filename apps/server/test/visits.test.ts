import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { salonWithBook, serverAtNow } from './book';
import { expectRefusal } from './harness';

const server = await serverAtNow();
const statuses = (visit) => visit.map(({ status }) => status);

/** Colour with Ana at 10:00 and its finish at 11:30, then a haircut with Ben at 12:00. */
async function bigVisit() {
  const salon = await salonWithBook(server);
  const { desk, request, addColour, otherProvider } = salon;
  const appointments = [
    request('10:00', { serviceId: (await addColour()).id }),
    request('12:00', { providerId: otherProvider.id }),
  ];
  const visit = await desk.api.createVisit({ body: { appointments } });
  const [colour, finish, cut] = visit.appointments;
  return { ...salon, colour, finish, cut };
}

describe('a service with a follow-on', () => {
  test('books both, the second at the first slot after the gap, and the gap is bookable', async () => {
    const { book, addColour, addService, visitOf, at } = await salonWithBook(server);
    const lead = await book('10:00', { serviceId: (await addColour()).id });
    expect(await visitOf(lead)).toMatchObject([
      { kind: 'service', start: at('10:00'), end: at('10:45') },
      { kind: 'follow_on', leadId: lead.id, start: at('11:30'), end: at('12:00') },
    ]);
    await expectRefusal(book('10:45'), 409, 'provider_busy');
    await book('10:45', { serviceId: (await addService('Fringe', 45)).id });
  });

  test('books neither when the follow-on has no room', async () => {
    const { book, addColour, day } = await salonWithBook(server);
    await book('11:45');
    await expectRefusal(book('10:00', { serviceId: (await addColour()).id }), 409, 'provider_busy');
    expect(await day()).toHaveLength(1);
  });

  test("keeps the device's ids, and is not doubled by a repeat or an unlinked follow-on", async () => {
    const { desk, request, addColour, day } = await salonWithBook(server);
    const colour = await addColour();
    const pair = (date, linked) => {
      const lead = request('10:00', { date, id: randomUUID(), serviceId: colour.id });
      const links = { date, id: randomUUID(), leadId: linked ? lead.id : null };
      return [lead, request('11:30', { ...links, serviceId: colour.followOnServiceId })];
    };
    for (const [date, linked] of [
      ['2027-03-01', true],
      ['2027-03-02', false],
    ]) {
      const body = { id: randomUUID(), appointments: pair(date, linked) };
      const [lead, next] = body.appointments;
      expect((await desk.api.send('createVisit', { body })).status).toBe(201);
      expect((await desk.api.send('createVisit', { body })).status).toBe(200);
      expect(await day(date)).toMatchObject([
        { id: lead.id, visitId: body.id },
        { id: next.id, visitId: body.id, kind: 'follow_on', leadId: lead.id },
      ]);
    }
  });

  test('gains and loses its follow-on when the service changes', async () => {
    const { book, patch, addColour, visitOf, service, at } = await salonWithBook(server);
    const booked = await book('10:00');
    expect((await patch(booked, { serviceId: (await addColour()).id })).end).toBe(at('10:45'));
    expect(await visitOf(booked)).toMatchObject([{}, { kind: 'follow_on', start: at('11:30') }]);
    await patch(booked, { serviceId: service.id, start: at('11:00') });
    expect(await visitOf(booked)).toMatchObject([
      { end: at('12:00'), status: 'booked' },
      { status: 'cancelled', cancelReason: 'Service changed' },
    ]);
  });
});

describe('a visit', () => {
  test('is saved whole or not at all, for one guest', async () => {
    const { desk, request, day } = await salonWithBook(server);
    const kim = await desk.api.createGuest({ body: { firstName: 'Kim' } });
    const id = randomUUID();
    const attempt = (...appointments) => desk.api.createVisit({ body: { appointments } });
    await expectRefusal(attempt(request('10:00'), request('10:30')), 409, 'provider_busy');
    await expectRefusal(attempt(request('10:00'), request('11:05')), 422, 'off_grid');
    await expectRefusal(
      attempt(request('10:00'), request('11:00', { guestId: kim.id })),
      422,
      'invalid_visit',
    );
    await expectRefusal(
      attempt(request('10:00', { id }), request('11:00', { id })),
      422,
      'invalid_visit',
    );
    await expectRefusal(attempt(request('10:00', { id, leadId: id })), 422, 'invalid_visit');
    expect(await day()).toEqual([]);
  });

  test('checks in together, undoes together, and starts service by service', async () => {
    const { colour, cut, patch, visitOf, desk } = await bigVisit();
    await patch(cut, { status: 'checked_in' });
    expect(statuses(await visitOf(cut))).toEqual(['checked_in', 'checked_in', 'checked_in']);
    const undone = await desk.api.undoCheckIn({ params: { id: colour.id } });
    expect(undone.checkedInAt).toBeNull();
    expect(statuses(await visitOf(cut))).toEqual(['booked', 'booked', 'booked']);
    await patch(cut, { status: 'checked_in' });
    await patch(colour, { status: 'in_service' });
    expect(statuses(await visitOf(cut))).toEqual(['in_service', 'checked_in', 'checked_in']);
    await expectRefusal(desk.api.undoCheckIn({ params: { id: cut.id } }), 409, 'invalid_status');
  });

  test('loses only a cancelled service and its follow-on, and completes the rest', async () => {
    const { colour, cut, patch, visitOf, complete, desk } = await bigVisit();
    await patch(colour, { status: 'cancelled', cancelReason: 'Allergy' });
    await complete(cut);
    expect(statuses(await visitOf(cut))).toEqual(['cancelled', 'cancelled', 'completed']);
    expect((await desk.api.getGuest({ params: { id: cut.guestId } })).lastVisitAt).toBe(cut.start);
  });

  test.each([[{ status: 'no_show' }], [{ status: 'cancelled', cancelReason: 'No-show' }]])(
    'is missed as a whole: %j',
    async (step) => {
      const { colour, patch, visitOf } = await bigVisit();
      await patch(colour, step);
      expect(await visitOf(colour)).toMatchObject([step, step, step]);
    },
  );

  test('keeps a follow-on behind its service when one appointment moves', async () => {
    const { colour, finish, patch, visitOf, at } = await bigVisit();
    await patch(colour, { start: at('9:30') });
    expect((await visitOf(colour)).map(({ start }) => start)).toEqual([
      at('9:30'),
      at('11:00'),
      at('12:00'),
    ]);
    await expectRefusal(patch(finish, { start: at('8:00') }), 422, 'follow_on_too_early');
  });

  test('moves whole or not at all, even over its own old times', async () => {
    const { colour, finish, cut, desk, provider, book, visitOf, at } = await bigVisit();
    const move = (times, staff = desk) =>
      staff.api.moveVisit({
        params: { id: colour.visitId },
        body: {
          moves: [colour, finish, cut].map(({ id, providerId }, n) => ({
            id,
            providerId,
            start: at(times[n]),
          })),
        },
      });
    await book('14:00', { providerId: cut.providerId });
    await expectRefusal(move(['11:30', '13:00', '13:30']), 409, 'provider_busy');
    await expectRefusal(move(['11:00', '12:30', '13:00'], provider), 403);
    expect(await visitOf(cut)).toEqual([colour, finish, cut]);
    const { appointments } = await move(['11:00', '12:30', '13:00']);
    expect(appointments.map(({ end }) => end)).toEqual([at('11:45'), at('13:00'), at('14:00')]);
  });
});

describe('extra time', () => {
  test('is a linked appointment that holds the slot, follows its service and is not listed', async () => {
    const { book, desk, patch, visitOf, at, params, otherProvider } = await salonWithBook(server);
    const booked = await book('10:00');
    const add = (body) => desk.api.addTime({ params: { id: booked.id }, body });
    const id = randomUUID();
    await add({ id, minutes: 10 });
    expect(await add({ id, minutes: 10 })).toMatchObject({
      kind: 'extra_time',
      serviceName: 'Extra time (10 min)',
      start: at('11:00'),
      end: at('11:10'),
    });
    expect((await add({ minutes: 10 })).end).toBe(at('11:20'));
    await expectRefusal(book('11:15'), 409, 'provider_busy');
    await book('11:30');
    await expectRefusal(add({ minutes: 15 }), 409, 'provider_busy');

    await patch(booked, { start: at('14:00'), providerId: otherProvider.id });
    await patch(booked, { status: 'checked_in' });
    await patch(booked, { status: 'in_service' });
    const shared = { providerId: otherProvider.id, status: 'in_service' };
    expect(await visitOf(booked)).toMatchObject(
      ['15:00', '15:10', '15:20'].map((end) => ({ ...shared, end: at(end) })),
    );
    const catalog = await desk.api.listCatalog({ params, query: { archived: 'include' } });
    expect(catalog.items.map(({ name }) => name)).toEqual(['Argan oil', 'Haircut']);
  });

  test('cannot be added to a visit that is over', async () => {
    const { book, desk, complete } = await salonWithBook(server);
    const booked = await book('10:00');
    await complete(booked);
    const adding = desk.api.addTime({ params: { id: booked.id }, body: { minutes: 15 } });
    await expectRefusal(adding, 409, 'appointment_closed');
  });
});

describe('the unpaid invoice of a visit', () => {
  async function billedVisit() {
    const salon = await bigVisit();
    const { desk, center, guest, cut } = salon;
    const body = { centerId: center.id, guestId: guest.id, appointmentId: cut.id };
    const { id } = await desk.api.openInvoice({ body });
    return { ...salon, invoiceId: id, invoice: () => desk.api.getInvoice({ params: { id } }) };
  }

  test('follows a change of provider or service, and has no line for extra time', async () => {
    const { cut, patch, invoice, addService, manager, desk } = await billedVisit();
    await desk.api.addTime({ params: { id: cut.id }, body: { minutes: 15 } });
    await patch(cut, { providerId: manager.id, serviceId: (await addService('Restyle', 90)).id });
    expect((await invoice()).items).toMatchObject([
      { name: 'Colour' },
      { name: 'Finish' },
      { name: 'Restyle', unitPrice: 8000, providerId: manager.id },
    ]);
  });

  test('loses cancelled lines, and is discarded with the last', async () => {
    const { colour, cut, patch, invoice } = await billedVisit();
    await patch(colour, { status: 'cancelled', cancelReason: 'Allergy' });
    expect(await invoice()).toMatchObject({ status: 'open', items: [{ name: 'Haircut' }] });
    await patch(cut, { status: 'cancelled', cancelReason: 'Left' });
    expect((await invoice()).status).toBe('voided');
  });

  test('stops a check-in being undone once it has an upgrade', async () => {
    const { cut, patch, desk, product, invoiceId } = await billedVisit();
    await patch(cut, { status: 'checked_in' });
    const body = { catalogItemId: product.id, addedAsUpgrade: true };
    await desk.api.addLine({ params: { id: invoiceId }, body });
    await expectRefusal(desk.api.undoCheckIn({ params: { id: cut.id } }), 409, 'invoice_in_use');
  });
});
