import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { expectRefusal } from './harness';
import { salonWithTill, serverWithClock, TODAY } from './till';

const server = await serverWithClock();
const TOMORROW = '2027-01-07';
const fulfilled = (results) => results.filter(({ status }) => status === 'fulfilled');

describe('cash', () => {
  test('acceptance 7: paying marks the invoice paid, completes the visit and shows the earnings', async () => {
    const { book, bill, tip, cash, reread, visitOf, earnings } = await salonWithTill(server);
    const booking = await book('10:00');
    const invoice = await tip(await bill(booking), 500);
    expect(await cash(invoice)).toMatchObject({ status: 'succeeded', amount: 6000, change: 0 });
    expect(await reread(invoice)).toMatchObject({ status: 'paid', amountPaid: 6000, balance: 0 });
    expect(await visitOf(booking)).toMatchObject([{ status: 'completed' }]);
    expect(await earnings()).toMatchObject({
      date: TODAY,
      lines: [
        {
          kind: 'commission',
          serviceName: 'Haircut',
          commissionRate: 40,
          guestName: 'Zoë D’Ávila',
        },
        { kind: 'tip' },
      ],
      commission: 2000,
      tips: 500,
      total: 2500,
      week: [0, 0, 2500, 0, 0, 0, 0].map((total) => ({ total })),
    });
  });

  test('100.00 tendered for 63.40 pays 63.40 and gives 36.60 back', async () => {
    const { sale, cash, product } = await salonWithTill(server, { taxRate: 0 });
    const invoice = await sale([product, { unitPrice: 6340 }]);
    expect(await cash(invoice, { tendered: 10000 })).toMatchObject({
      amount: 6340,
      tendered: 10000,
      change: 3660,
    });
  });

  test('a payment is more than zero and at most the balance; a part leaves it open', async () => {
    const { sale, cash, reread, earnings, tip, service } = await salonWithTill(server);
    await expectRefusal(cash(await sale()), 422, 'invoice_empty');
    const invoice = await sale([service]);
    await expectRefusal(cash(invoice, { amount: 0 }), 422, 'invalid_amount');
    await expectRefusal(cash(invoice, { amount: 5501 }), 422, 'over_balance');
    await expectRefusal(cash(invoice, { amount: 500, tendered: 499 }), 422, 'tendered_too_little');
    await cash(invoice, { tendered: 2000 });
    expect(await reread(invoice)).toMatchObject({ status: 'open', balance: 3500 });
    expect((await earnings()).lines).toEqual([]);
    await cash(invoice);
    await expectRefusal(cash(invoice, { amount: 1 }), 409, 'invoice_closed');
    await expectRefusal(tip(invoice, 100), 409, 'invoice_closed');
  });

  test('a card without a reader is refused and leaves no payment', async () => {
    const { sale, cash, reread, service } = await salonWithTill(server);
    const invoice = await sale([service]);
    const card = cash(invoice, { method: 'card' });
    await expectRefusal(card, 409, 'reader_not_connected', 'Reader not connected');
    expect((await reread(invoice)).payments).toEqual([]);
  });
});

describe('never twice', () => {
  test('one id is one payment, sent at once or after a restart', async () => {
    const { sale, cash, reread, earnings, desk, service, of } = await salonWithTill(server);
    const invoice = await sale([service]);
    const body = { id: randomUUID(), method: 'cash', amount: 5500 };
    const send = async () => (await desk.api.send('takePayment', { ...of(invoice), body })).status;
    expect((await Promise.all([send(), send(), send()])).sort()).toEqual([200, 200, 201]);
    await server.restart();
    await expect.poll(send).toBe(200);
    expect((await reread(invoice)).payments).toHaveLength(1);
    expect((await earnings()).total).toBe(2000);

    const reused = (call) => expectRefusal(call, 409, 'payment_id_reused');
    await reused(cash(invoice, { ...body, amount: 100 }));
    await reused(cash(invoice, { ...body, method: 'card' }));
    await reused(cash(await sale([service]), body));
  });

  test('of desks that take the balance at once, one succeeds', async () => {
    const { book, bill, cash, reread, earnings } = await salonWithTill(server);
    const invoice = await bill(await book('10:00'));
    const results = await Promise.allSettled(
      [1, 2, 3, 4].map(() => cash(invoice, { amount: 5500 })),
    );
    expect(fulfilled(results)).toHaveLength(1);
    expect((await reread(invoice)).amountPaid).toBe(5500);
    expect((await earnings()).lines).toHaveLength(1);
  });

  test('a payment that races a cancellation never leaves money on a discarded invoice', async () => {
    const { book, bill, cash, patch, reread, visitOf } = await salonWithTill(server);
    for (const time of ['10:00', '11:00', '12:00', '13:00']) {
      const booking = await book(time);
      const invoice = await bill(booking);
      const cancel = patch(booking, { status: 'cancelled', cancelReason: 'Ill' });
      expect(fulfilled(await Promise.allSettled([cancel, cash(invoice)]))).toHaveLength(1);
      const { status, amountPaid } = await reread(invoice);
      expect([
        ['paid', 5500, 'completed'],
        ['voided', 0, 'cancelled'],
      ]).toContainEqual([status, amountPaid, (await visitOf(booking))[0].status]);
    }
  });

  test('cancelling an unknown id refuses it from then on, even in a race', async () => {
    const { sale, cash, reread, desk, service, of } = await salonWithTill(server);
    const invoice = await sale([service]);
    const late = { id: randomUUID() };
    await expectRefusal(desk.api.getPayment(of(late)), 404, 'not_found');
    await expectRefusal(desk.api.cancelPayment(of(late)), 404, 'payment_cancelled');
    await expectRefusal(cash(invoice, late), 409, 'payment_cancelled');

    let taken = 0;
    for (let round = 0; round < 5; round += 1) {
      const body = { id: randomUUID(), amount: 100 };
      const [pay, cancel] = await Promise.allSettled([
        cash(invoice, body),
        desk.api.cancelPayment(of(body)),
      ]);
      expect(cancel.status).toBe(pay.status);
      if (pay.status === 'fulfilled') taken += 100;
    }
    expect((await reread(invoice)).amountPaid).toBe(taken);
  });
});

describe('without a last payment', () => {
  test('a zero total closes only on request, and completes the visit', async () => {
    const { book, bill, editLine, cash, sale, visitOf, summary, desk, of } =
      await salonWithTill(server);
    const booking = await book('10:00');
    const invoice = await bill(booking);
    await expectRefusal(desk.api.closeInvoice(of(invoice)), 422, 'balance_due');
    await expectRefusal(desk.api.closeInvoice(of(await sale())), 422, 'invoice_empty');
    const free = await editLine(invoice, 0, { unitPrice: 4500, discount: 4500 });
    expect(free).toMatchObject({ total: 0, status: 'open' });
    await expectRefusal(cash(invoice), 422, 'nothing_due');
    expect((await desk.api.closeInvoice(of(invoice))).status).toBe('paid');
    expect(await visitOf(booking)).toMatchObject([{ status: 'completed' }]);
    expect((await summary()).paidInvoices).toMatchObject([{ id: invoice.id, amount: 0 }]);
  });

  test('an edit cannot go below what is paid, and settles when it lands on it', async () => {
    const { sale, cash, removeLine, earnings, service, product } = await salonWithTill(server);
    const invoice = await sale([service], [product]);
    await cash(invoice, { amount: 5500 });
    await expectRefusal(removeLine(invoice, 0), 422, 'below_amount_paid');
    expect(await removeLine(invoice, 1)).toMatchObject({ status: 'paid', balance: 0 });
    expect((await earnings()).total).toBe(2000);
  });
});

describe('earnings', () => {
  test('commission is on discounted services only, at the rate of the day', async () => {
    const { sale, cash, earnings, service, product, manager, provider, of } =
      await salonWithTill(server);
    await cash(await sale([service, { unitPrice: 10000, discount: 1000 }], [product]));
    await manager.api.updateEmployee({ ...of(provider), body: { commissionRate: 10 } });
    expect((await earnings()).lines).toMatchObject([
      { amount: 3600, soldFor: 9000, commissionRate: 40 },
    ]);
  });

  test('a 10.01 tip for three providers is 3.35, 3.33 and 3.33', async () => {
    const salon = await salonWithTill(server);
    const { sale, tip, cash, earnings, service, provider, otherProvider, manager } = salon;
    const order = [otherProvider, provider, otherProvider, manager];
    await cash(
      await tip(await sale(...order.map(({ id }) => [service, { providerId: id }])), 1001),
    );
    const days = await Promise.all([otherProvider, provider, manager].map((who) => earnings(who)));
    expect(days.map(({ tips }) => tips)).toEqual([335, 333, 333]);
  });

  test("are dated by the center's clock", async () => {
    const salon = await salonWithTill(server, { timezone: 'America/Los_Angeles' });
    const { sale, cash, earnings, service, provider } = salon;
    server.travelTo('2027-01-16T02:30:00Z');
    await cash(await sale([service]));
    expect(await earnings()).toMatchObject({ date: '2027-01-15', total: 2000 });
    expect((await earnings(provider, '2027-01-16')).total).toBe(0);
  });
});

describe('voids', () => {
  test('pay, void, pay again: the day shows 42.00, 0.00, then 42.00', async () => {
    const salon = await salonWithTill(server);
    const { book, bill, editLine, tip, cash, voidPayment, reread, earnings, visitOf } = salon;
    const booking = await book('10:00');
    const invoice = await tip(await editLine(await bill(booking), 0, { unitPrice: 8000 }), 1000);
    const payment = await cash(invoice);
    expect((await earnings()).total).toBe(4200);
    expect(await salon.manager.api.previewVoid(salon.of(payment))).toMatchObject({
      earnings: [{ employeeName: 'Ana Reyes', amount: -4200 }],
    });

    await Promise.all([voidPayment(payment), voidPayment(payment)]);
    expect(await reread(invoice)).toMatchObject({ status: 'open', balance: 9800, closedAt: null });
    expect(await visitOf(booking)).toMatchObject([{ status: 'completed' }]);
    expect((await earnings()).total).toBe(0);

    await cash(invoice);
    const { total, lines } = await earnings();
    expect(total).toBe(4200);
    expect(lines.map(({ amount }) => amount)).toEqual([3200, 1000, -3200, -1000, 3200, 1000]);
  });

  test('need a manager and a reason', async () => {
    const { sale, cash, voidPayment, desk, product, of } = await salonWithTill(server);
    const payment = await cash(await sale([product]));
    await expectRefusal(desk.api.voidPayment({ ...of(payment), body: { reason: 'Oops' } }), 403);
    await expectRefusal(voidPayment(payment, '  '), 400);
  });

  test('of both parts of a split take the earnings back once', async () => {
    const { sale, cash, voidPayment, earnings, summary, service } = await salonWithTill(server);
    const invoice = await sale([service]);
    for (const part of [await cash(invoice, { amount: 500 }), await cash(invoice)])
      await voidPayment(part);
    expect((await earnings()).lines.map(({ amount }) => amount)).toEqual([2000, -2000]);
    expect(await summary()).toMatchObject({
      takings: { total: 0 },
      tax: 0,
      voids: { count: 2, total: 5500 },
      paidInvoices: [],
    });
  });

  test('count on their own date, and leave a past day as it was', async () => {
    const salon = await salonWithTill(server);
    const { sale, tip, cash, voidPayment, earnings, summary, service, product, provider } = salon;
    const invoice = await tip(await sale([service]), 500);
    const payment = await cash(invoice, { tendered: 10000 });
    const unpaid = await sale([product]);
    const { openInvoices, ...figures } = await summary();
    expect(openInvoices).toMatchObject([{ id: unpaid.id, amount: 2200 }]);
    expect(figures).toMatchObject({
      takings: { cash: 6000, card: 0, wallet: 0, total: 6000 },
      cashExpected: 6000,
      tax: 500,
      tips: 500,
      providers: [{ name: 'Ana Reyes', commission: 2000, tips: 500, total: 2500 }],
      paidInvoices: [{ id: invoice.id, amount: 6000 }],
    });

    server.travelTo(`${TOMORROW}T15:00:00Z`);
    await voidPayment(payment);
    await tip(invoice, 0);
    expect(await summary(TODAY)).toMatchObject(figures);
    expect((await earnings(provider, TODAY)).total).toBe(2500);
    expect((await earnings()).total).toBe(-2500);
    expect(await summary()).toMatchObject({
      date: TOMORROW,
      cashExpected: -6000,
      tax: -500,
      tips: -500,
      voids: { count: 1, total: 6000 },
    });
  });
});

describe('memberships', () => {
  test('need a named guest, start when paid, and expire after their term', async () => {
    const { addMembership, add, cash, desk, center, guest, of } = await salonWithTill(server);
    const club = await addMembership(1);
    const held = async () => (await desk.api.listMemberships(of(guest))).items;
    const walkIn = await desk.api.openInvoice({ body: { centerId: center.id } });
    const name = (guestId) => desk.api.updateInvoice({ ...of(walkIn), body: { guestId } });
    await expectRefusal(add(walkIn, club), 422, 'guest_required');
    expect((await name(guest.id)).guestName).toBe('Zoë D’Ávila');
    await add(walkIn, club, { qty: 2 });
    await expectRefusal(name(null), 422, 'guest_required');
    expect(await held()).toEqual([]);

    await cash(walkIn);
    server.travelTo('2027-03-06T04:00:00Z');
    expect(await held()).toMatchObject([
      { startDate: TODAY, endDate: '2027-03-05', status: 'active' },
    ]);
    server.travelTo('2027-03-06T05:00:00Z');
    expect(await held()).toMatchObject([{ status: 'expired' }]);
  });

  test('are cancelled by a void or a manager, and start afresh when paid again', async () => {
    const salon = await salonWithTill(server);
    const { addMembership, sale, cash, voidPayment, desk, manager, guest, of } = salon;
    const invoice = await sale([await addMembership(null)]);
    const payment = await cash(invoice);
    expect((await manager.api.previewVoid(of(payment))).memberships).toEqual(['Blowout club']);
    await voidPayment(payment);
    await cash(invoice);
    const { items } = await desk.api.listMemberships(of(guest));
    expect(items).toMatchObject([{ status: 'active', endDate: null }, { status: 'cancelled' }]);
    await expectRefusal(desk.api.cancelMembership(of(items[0])), 403);
    await manager.api.cancelMembership(of(items[0]));
    expect((await desk.api.listMemberships(of(guest))).items[0].status).toBe('cancelled');
  });
});
