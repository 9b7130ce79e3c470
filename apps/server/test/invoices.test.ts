import { randomUUID } from 'node:crypto';
import { pairStandIn } from '@salon/sandbox/terminal/pair-stand-in';
import { describe, expect, onTestFinished, test } from 'vitest';
import { keepHouse } from '../src/operations/housekeeping';
import { expectRefusal } from './harness';
import { salonWithTill, serverWithClock, TODAY } from './till';

const server = await serverWithClock();

describe('totals', () => {
  test('acceptance 5: a 50.00 service, 10% tax and a 5.00 tip come to 60.00', async () => {
    const { sale, tip, service } = await salonWithTill(server);
    expect(await tip(await sale([service]), 500)).toMatchObject({
      subtotal: 5000,
      tax: 500,
      tip: 500,
      total: 6000,
      balance: 6000,
    });
  });

  test('110.00 at 4.35% has 4.79 of tax', async () => {
    const { sale, service } = await salonWithTill(server, { taxRate: 4.35 });
    expect((await sale([service, { unitPrice: 11000 }])).tax).toBe(479);
  });

  test('a discount never exceeds its line, whichever field moves', async () => {
    const { sale, add, editLine, reread, product } = await salonWithTill(server);
    const line = { qty: 2, unitPrice: 1200 };
    const invoice = await sale([product, { ...line, discount: 2000 }]);
    const refused = (call) => expectRefusal(call, 422, 'discount_too_large');
    await refused(add(invoice, product, { ...line, discount: 2401 }));
    await refused(editLine(invoice, 0, { qty: 1 }));
    await refused(editLine(invoice, 0, { unitPrice: 999 }));
    expect(await reread(invoice)).toEqual(invoice);
  });

  test('refuses quantities and amounts out of range', async () => {
    const { sale, add, tip, product, service } = await salonWithTill(server);
    const invoice = await sale([service]);
    for (const qty of [-1, 0, 100])
      await expectRefusal(add(invoice, product, { qty }), 422, 'invalid_quantity');
    for (const line of [{ qty: 1.5 }, { discount: -1 }])
      await expectRefusal(add(invoice, product, line), 400);
    await expectRefusal(
      add(invoice, product, { qty: 2, unitPrice: 1e11 }),
      422,
      'amount_too_large',
    );
    await expectRefusal(tip(invoice, 1e11), 422, 'amount_too_large');
  });

  test('keeps the name, price and tax rate of the sale, and fixes the currency', async () => {
    const { sale, add, manager, service, product, of } = await salonWithTill(server);
    await manager.api.updateBusiness({ body: { currency: 'EUR' } });
    const invoice = await sale([service]);
    await manager.api.updateCatalogItem({ ...of(service), body: { name: 'Cut', price: 9000 } });
    await manager.api.updateBusiness({ body: { taxRate: 25, currency: 'EUR' } });
    expect(await add(invoice, product)).toMatchObject({
      items: [{ name: 'Haircut', unitPrice: 5000 }, { name: 'Argan oil' }],
      tax: 700,
    });
    const change = manager.api.updateBusiness({ body: { currency: 'JPY' } });
    await expectRefusal(change, 422, 'currency_fixed');
  });

  test('a tip needs a service, and leaves with the last one', async () => {
    const { sale, tip, removeLine, product, service } = await salonWithTill(server);
    await expectRefusal(tip(await sale([product]), 500), 422, 'tip_without_service');
    const tipped = await tip(await sale([service], [product]), 500);
    expect(await removeLine(tipped, 0)).toMatchObject({ tip: 0, total: 2200 });
  });
});

describe('lines', () => {
  test('a service always has a provider who takes bookings', async () => {
    const { sale, add, editLine, service, desk, otherProvider } = await salonWithTill(server);
    const unnamed = { providerId: undefined };
    await expectRefusal(sale([service, unnamed]), 422, 'provider_required');
    await expectRefusal(sale([service, { providerId: desk.id }]), 422, 'provider_unavailable');
    const invoice = await sale([service, { providerId: otherProvider.id }]);
    await expectRefusal(editLine(invoice, 0, { providerId: null }), 422, 'provider_required');
    expect((await add(invoice, service, unnamed)).items[1].providerId).toBe(otherProvider.id);
  });

  test('a repeated create changes nothing, and a stale edit is refused', async () => {
    const { desk, center, product, editLine, of } = await salonWithTill(server);
    const opening = { body: { id: randomUUID(), centerId: center.id } };
    const adding = { ...of(opening.body), body: { id: randomUUID(), catalogItemId: product.id } };
    for (const status of [201, 200]) {
      expect((await desk.api.send('openInvoice', opening)).status).toBe(status);
      expect((await desk.api.send('addLine', adding)).status).toBe(status);
    }
    const invoice = await desk.api.getInvoice(of(opening.body));
    expect(invoice).toMatchObject({ number: 1, guestId: null, items: [{ qty: 1 }] });
    await editLine(invoice, 0, { qty: 2, base: { qty: 1 } });
    await expectRefusal(editLine(invoice, 0, { qty: 3, base: { qty: 1 } }), 409, 'edit_conflict');
  });

  test('desks that work at once lose no line and share no number', async () => {
    const { sale, add, reread, product } = await salonWithTill(server);
    const sales = await Promise.all(Array.from({ length: 6 }, () => sale()));
    expect(sales.map(({ number }) => number).sort()).toEqual([1, 2, 3, 4, 5, 6]);
    await Promise.all(sales.map(() => add(sales[0], product)));
    expect((await reread(sales[0])).subtotal).toBe(12000);
  });

  test('the timeline tells who did what', async () => {
    const salon = await salonWithTill(server);
    const { sale, editLine, tip, cash, voidPayment, service, otherProvider, desk, of } = salon;
    const invoice = await sale([service]);
    await editLine(invoice, 0, { unitPrice: 6500, providerId: otherProvider.id });
    await tip(invoice, 1000);
    await voidPayment(await cash(invoice, { tendered: 10000 }));
    const { items } = await desk.api.listInvoiceEvents(of(invoice));
    expect(items.map(({ employeeName, text }) => `${employeeName}: ${text}`)).toEqual([
      'Dana Cole: Opened the invoice',
      'Dana Cole: Added Haircut for $50.00',
      'Dana Cole: Changed Haircut: price from $50.00 to $65.00, provider to Ben Okafor',
      'Dana Cole: Set the tip to $10.00',
      'Dana Cole: Cash payment of $81.50 succeeded ($100.00 tendered, $18.50 change)',
      'Dana Cole: Paid in full',
      'Mara Quinn: Cash payment of $81.50 voided: Wrong guest',
      'Mara Quinn: The invoice is open again',
    ]);
  });
});

describe("a visit's invoice", () => {
  test('is one, however many desks ask at once, and holds the booked services', async () => {
    const { book, bill, addColour, visitOf } = await salonWithTill(server);
    const visit = await visitOf(await book('10:00', { serviceId: (await addColour()).id }));
    const invoices = await Promise.all([...visit, ...visit].map((booking) => bill(booking)));
    expect(new Set(invoices.map(({ id }) => id)).size).toBe(1);
    expect(invoices[0].items).toMatchObject([{ name: 'Colour' }, { name: 'Finish' }]);
    for (const { invoiceId } of await visitOf(visit[0])) expect(invoiceId).toBe(invoices[0].id);
  });

  test('keeps what the till changed when the schedule changes something else', async () => {
    const salon = await salonWithTill(server);
    const { desk, request, bill, editLine, removeLine, patch, reread, otherProvider } = salon;
    const { appointments } = await desk.api.createVisit({
      body: { appointments: [request('10:00'), request('11:00')] },
    });
    const invoice = await bill(appointments[0]);
    await editLine(invoice, 0, { unitPrice: 7000 });
    await removeLine(invoice, 1);
    for (const booking of appointments) await patch(booking, { providerId: otherProvider.id });
    expect((await reread(invoice)).items).toMatchObject([
      { unitPrice: 7000, providerId: otherProvider.id },
    ]);
  });

  test('holds back a cancellation that would take it below what is paid', async () => {
    const { book, bill, cash, patch, visitOf } = await salonWithTill(server);
    const booking = await book('10:00');
    await cash(await bill(booking), { amount: 2000 });
    const cancel = patch(booking, { status: 'cancelled', cancelReason: 'Ill' });
    await expectRefusal(cancel, 422, 'below_amount_paid');
    expect(await visitOf(booking)).toMatchObject([{ status: 'booked' }]);
  });

  test('holds its visit still while a card is being taken, apart from the time', async () => {
    const salon = await salonWithTill(server);
    const { book, bill, cash, patch, at, otherProvider, desk, of } = salon;
    const terminal = await pairStandIn(salon);
    onTestFinished(() => terminal.close());
    terminal.payments.push({ does: 'wait' });
    const booking = await patch(await book('10:00'), { status: 'checked_in' });
    await cash(await bill(booking), { method: 'card' });
    await expectRefusal(patch(booking, { providerId: otherProvider.id }), 409, 'payment_pending');
    await expectRefusal(desk.api.undoCheckIn(of(booking)), 409, 'invoice_in_use');
    expect((await patch(booking, { start: at('11:00') })).start).toBe(at('11:00'));
  });

  test('can be discarded by a manager while unpaid, and is then made afresh', async () => {
    const { book, bill, cash, voidPayment, manager, desk, of } = await salonWithTill(server);
    const booking = await book('10:00');
    const invoice = await bill(booking);
    const part = await cash(invoice, { amount: 100 });
    await expectRefusal(desk.api.discardInvoice(of(invoice)), 403);
    await expectRefusal(manager.api.discardInvoice(of(invoice)), 409, 'invoice_has_payments');
    await voidPayment(part);
    expect((await manager.api.discardInvoice(of(invoice))).status).toBe('voided');
    await expectRefusal(cash(invoice), 409, 'invoice_closed');
    expect(await bill(booking)).toMatchObject({ number: 2, status: 'open', total: 5500 });
  });

  test('is not opened for a cancelled visit or for another guest', async () => {
    const { book, bill, patch, desk } = await salonWithTill(server);
    const booking = await book('10:00');
    const other = await desk.api.createGuest({ body: { firstName: 'Mia' } });
    const mixed = desk.api.openInvoice({ body: { appointmentId: booking.id, guestId: other.id } });
    await expectRefusal(mixed, 422, 'visit_mismatch');
    await patch(booking, { status: 'cancelled', cancelReason: 'Ill' });
    await expectRefusal(bill(booking), 409, 'appointment_closed');
  });
});

describe('upgrades', () => {
  test('acceptance 8: a product joins an in-service visit as an upgrade, and not a completed one', async () => {
    const { book, patch, cash, add, provider, product, of } = await salonWithTill(server);
    const booking = await book('10:00');
    const upgrade = (id = randomUUID()) =>
      provider.api.addUpgrade({ ...of(booking), body: { id, catalogItemId: product.id } });
    await expectRefusal(upgrade(), 409, 'upgrade_not_allowed');
    await patch(booking, { status: 'checked_in' });
    await patch(booking, { status: 'in_service' });
    const invoice = await upgrade();
    expect(invoice.items).toMatchObject([
      { name: 'Haircut', addedAsUpgrade: false },
      { name: 'Argan oil', addedAsUpgrade: true, providerId: provider.id },
    ]);
    expect((await add(invoice, product, { addedAsUpgrade: true })).items).toHaveLength(3);

    await cash(invoice);
    await expectRefusal(upgrade(), 409, 'upgrade_not_allowed', /new sale/);
    expect((await upgrade(invoice.items[1].id)).items).toHaveLength(3);
  });

  test('need an appointment', async () => {
    const { sale, product } = await salonWithTill(server);
    await expectRefusal(sale([product, { addedAsUpgrade: true }]), 422, 'invalid_upgrade');
  });
});

describe('the checkout queue', () => {
  test("holds today's arrivals and every open invoice, each once", async () => {
    const salon = await salonWithTill(server);
    const { book, patch, bill, sale, cash, product, desk, otherProvider, params } = salon;
    const queue = async (staff = desk) => (await staff.api.listCheckoutQueue({ params })).items;
    server.travelTo('2026-12-01T15:00:00Z');
    const old = await sale([product]);
    await cash(old, { amount: 200 });
    server.travelTo('2027-01-06T15:00:00Z');
    await book('15:00', { date: TODAY });
    const arrived = await book('10:00', { date: TODAY, providerId: otherProvider.id });
    await patch(arrived, { status: 'checked_in' });

    const entry = {
      id: arrived.visitId,
      stage: 'checked_in',
      balance: 5500,
      itemNames: ['Haircut'],
    };
    expect(await queue()).toMatchObject([
      { invoiceId: old.id, stage: 'part_paid', balance: 2000 },
      { ...entry, invoiceId: null, guestName: 'Zoë D’Ávila' },
    ]);
    const invoice = await bill(arrived);
    expect(await queue(otherProvider)).toMatchObject([{ ...entry, invoiceId: invoice.id }]);
    await cash(invoice);
    expect(await queue()).toMatchObject([{ invoiceId: old.id }]);
  });

  test('leaves out a sale with nothing on it, which is discarded after a week', async () => {
    const { sale, reread, summary, product, desk, params } = await salonWithTill(server);
    const [blank, begun] = [await sale(), await sale([product])];
    const { items } = await desk.api.listCheckoutQueue({ params });
    expect(items).toMatchObject([{ invoiceId: begun.id }]);
    expect((await summary()).openInvoices).toMatchObject([{ id: begun.id }]);

    server.travelTo('2027-01-14T15:00:00Z');
    const sales = [blank, begun, await sale()];
    await keepHouse(server.services);
    const statuses = (await Promise.all(sales.map(reread))).map(({ status }) => status);
    expect(statuses).toEqual(['voided', 'open', 'open']);
  });
});

describe('history', () => {
  test('pages the paid invoices of a guest, and picks what sells', async () => {
    const salon = await salonWithTill(server);
    const { sale, cash, desk, provider, manager, guest, service, product, params, of } = salon;
    await cash(await sale([product, { qty: 3 }]));
    await cash(await sale([service]));
    await sale([service, { qty: 9 }]);
    const page = (cursor?) =>
      provider.api.listPurchases({ ...of(guest), query: { limit: 1, cursor } });
    const first = await page();
    expect(first.items).toMatchObject([{ number: 2, payments: [{ amount: 5500 }] }]);
    expect(await page(first.nextCursor)).toMatchObject({
      items: [{ number: 1 }],
      nextCursor: null,
    });

    const picks = () => desk.api.listQuickPicks({ params, query: { guestId: guest.id } });
    expect(await picks()).toEqual({
      boughtBefore: [service.id, product.id],
      mostSold: [product.id, service.id],
    });
    await manager.api.updateCatalogItem({ ...of(product), body: { active: false } });
    expect((await picks()).mostSold).toEqual([service.id]);
  });
});

describe('access', () => {
  test('a provider reaches only their own visits and sales', async () => {
    const salon = await salonWithTill(server);
    const { book, bill, cash, provider, otherProvider, center, product, of } = salon;
    const booking = await book('10:00');
    await expectRefusal(bill(booking, otherProvider), 403);
    const invoice = await bill(booking, provider);
    const payment = await cash(invoice, { amount: 100 });
    const { api } = otherProvider;
    await Promise.all(
      [
        api.getInvoice(of(invoice)),
        api.listInvoiceEvents(of(invoice)),
        api.getReceipt(of(invoice)),
        api.addLine({ ...of(invoice), body: { catalogItemId: product.id } }),
        api.takePayment({ ...of(invoice), body: { method: 'cash' } }),
        api.getPayment(of(payment)),
        api.cancelPayment(of(payment)),
        api.getEarnings(of(provider)),
        api.getDaySummary(of(center)),
      ].map((call) => expectRefusal(call, 403)),
    );
    const own = await api.openInvoice({ body: { centerId: center.id } });
    expect((await api.getInvoice(of(own))).createdBy).toBe(otherProvider.id);
  });

  test('an open invoice stays in its center, and everything in its business', async () => {
    const { manager, desk, sale, add, cash, of, product } = await salonWithTill(server);
    const north = await manager.api.createCenter({ body: { name: 'North', timezone: 'UTC' } });
    const there = await manager.api.openInvoice({ body: { centerId: north.id } });
    await expectRefusal(desk.api.getInvoice(of(there)), 403);
    await expectRefusal(add(there, product), 403);

    const invoice = await sale([product]);
    const payment = await cash(invoice, { amount: 100 });
    const stranger = await salonWithTill(server);
    await expectRefusal(stranger.reread(invoice), 404);
    await expectRefusal(stranger.cash(invoice), 404);
    await expectRefusal(stranger.voidPayment(payment), 404);
    await expectRefusal(stranger.sale([product]), 404);
  });
});
