import { randomUUID } from 'node:crypto';
import { smallSalon } from '@salon/sandbox/small-salon';
import { serveDemoReaders } from '@salon/sandbox/terminal/demo-reader';
import { pairStandIn, resultOf } from '@salon/sandbox/terminal/pair-stand-in';
import { startTestServer } from '@salon/sandbox/test-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { cardTill } from './card';
import { expectRefusal, serverForFile } from './harness';

const server = await serverForFile();
server.travelTo('2027-01-15T15:00:00Z');

it('acceptance 7: a card that succeeds pays the invoice, completes the visit and earns', async () => {
  const { salon, terminal, earnings } = await cardTill(server);
  const { api } = salon.desk;
  const appointment = await api.createAppointment({
    body: {
      centerId: salon.center.id,
      guestId: salon.guest.id,
      providerId: salon.provider.id,
      serviceId: salon.service.id,
      start: '2027-01-15T15:00:00Z',
    },
  });
  const params = { id: (await api.openInvoice({ body: { appointmentId: appointment.id } })).id };
  await api.updateInvoice({ params, body: { tip: 500 } });

  const started = await api.takePayment({ params, body: { method: 'card' } });
  expect(started).toMatchObject({ status: 'pending', amount: 6000, readerId: terminal.readerId });
  expect(await resultOf(api, started)).toMatchObject({
    status: 'succeeded',
    cardBrand: 'Mastercard',
    cardLast4: '0010',
    approvalCode: '123456',
    providerRef: terminal.ledger[0].transactionId,
  });
  expect(terminal.ledger).toMatchObject([{ paymentId: started.id, amount: 6000, currency: 'USD' }]);
  expect(await api.getInvoice({ params })).toMatchObject({ status: 'paid', balance: 0 });
  expect((await api.getAppointment({ params: { id: appointment.id } })).status).toBe('completed');
  expect(await earnings()).toMatchObject({ commission: 2000, tips: 500, total: 2500 });
});

describe('what the guest does', () => {
  it.each([
    ['card', 'swipe', 'swipe'],
    ['card', 'dip', 'dip'],
    ['card', 'tap', 'tap'],
    ['card', 'wallet', 'wallet'],
    ['wallet', 'tap', 'wallet'],
    ['wallet', 'dip', 'dip'],
  ])('records a %s payment made by %s as %s', async (method, by, entryMode) => {
    const { terminal, pay } = await cardTill(server);
    terminal.payments.push({ does: 'approve', by });
    expect(await pay({ method })).toMatchObject({ status: 'succeeded', method, entryMode });
  });

  it.each([
    [{ does: 'decline', reason: 'Expired Card' }, 'Expired Card'],
    [{ does: 'decline', reason: 'Card 5413 3300 0000 0010 blocked' }, 'Card … blocked'],
    [{ does: 'cancel' }, 'Cancelled on the reader'],
    [{ does: 'busy' }, 'The reader is busy. Finish what is on its screen, then try again'],
  ])('fails %o with its reason, and allows another try', async (script, failureReason) => {
    const { terminal, pay, invoice, timeline } = await cardTill(server);
    terminal.payments.push(script);
    expect(await pay()).toMatchObject({ status: 'failed', failureReason });
    expect(await invoice()).toMatchObject({ status: 'open', balance: 5500 });
    expect((await pay()).status).toBe('succeeded');
    expect(terminal.ledger).toHaveLength(1);
    expect(await timeline()).toContain(`Card payment of $55.00 failed: ${failureReason}`);
  });

  it('takes a lesser approval for what it is, and still knows the request again', async () => {
    const { terminal, pay, invoice } = await cardTill(server);
    terminal.payments.push({ does: 'approve', amount: 1999 });
    const request = { id: randomUUID(), amount: 5500 };
    expect(await pay(request)).toMatchObject({ status: 'succeeded', amount: 1999 });
    expect(await pay(request)).toMatchObject({ status: 'succeeded', amount: 1999 });
    expect(await invoice()).toMatchObject({ status: 'open', balance: 3501 });
    expect(terminal.ledger).toHaveLength(1);
  });

  it('never overpays an invoice when the terminal adds an amount of its own', async () => {
    const { terminal, pay, invoice } = await cardTill(server);
    terminal.payments.push({ does: 'approve', amount: 6000 });
    expect((await pay()).disagreement).toMatch(/charged \$5\.00 more/);
    expect(await invoice()).toMatchObject({ status: 'paid', amountPaid: 5500 });
  });

  it.each(['JPY', 'KWD'])('charges the exact amount in %s', async (currency) => {
    const { terminal, pay } = await cardTill(server, { currency });
    expect(await pay({ amount: 1005 })).toMatchObject({ status: 'succeeded', amount: 1005 });
    expect(terminal.ledger).toMatchObject([{ amount: 1005, currency }]);
  });
});

describe('while a payment is pending', () => {
  it('nothing else touches its invoice or its reader', async () => {
    const { salon, terminal, api, params, prompt, start, newSale } = await cardTill(server);
    const other = { id: (await newSale()).id };
    const payment = await prompt();
    await expectRefusal(start(), 409, 'payment_pending');
    await expectRefusal(start({ method: 'cash' }), 409, 'payment_pending');
    await expectRefusal(api.updateInvoice({ params, body: { tip: 1 } }), 409, 'payment_pending');
    const second = api.takePayment({ params: other, body: { method: 'card' } });
    await expectRefusal(second, 409, 'reader_busy', /invoice 1/);
    await expectRefusal(
      api.removeReader({ params: { id: terminal.readerId } }),
      409,
      'reader_busy',
    );
    expect((await api.getInvoice({ params: other })).payments).toEqual([]);
    expect((await api.getReaderStatus()).readers).toMatchObject([{ connected: true, busy: true }]);

    terminal.play({ does: 'approve' });
    expect((await resultOf(salon.desk.api, payment)).status).toBe('succeeded');
    expect((await api.getReaderStatus()).readers).toMatchObject([{ busy: false }]);
  });

  it('Cancel stops the terminal', async () => {
    const { terminal, api, prompt } = await cardTill(server);
    const { id } = await prompt();
    expect(await resultOf(api, await api.cancelPayment({ params: { id } }))).toMatchObject({
      status: 'failed',
      failureReason: 'Payment cancelled',
    });
    expect(terminal.play({ does: 'approve' })).toBe(false);
  });

  it('an approval may still win over Cancel', async () => {
    const { terminal, api, prompt } = await cardTill(server);
    const { id } = await prompt({ does: 'hang' });
    expect((await api.cancelPayment({ params: { id } })).status).toBe('pending');
    terminal.play({ does: 'approve' });
    expect((await resultOf(api, { id })).status).toBe('succeeded');
  });

  it('of racing desks, one charges', async () => {
    const { terminal, api, start, invoice } = await cardTill(server);
    const results = await Promise.allSettled(Array.from({ length: 6 }, () => start()));
    const started = results.filter(({ status }) => status === 'fulfilled');
    expect(started).toHaveLength(1);
    await resultOf(api, started[0].value);
    expect((await invoice()).payments).toHaveLength(1);
    expect(terminal.ledger).toHaveLength(1);
  });
});

describe('the choice of reader', () => {
  it('refuses a card while the reader is disconnected, and leaves no payment', async () => {
    const { terminal, start, pay, invoice } = await cardTill(server);
    terminal.unplug();
    await expectRefusal(start(), 409, 'reader_not_connected', 'Reader not connected');
    expect((await invoice()).payments).toEqual([]);
    terminal.plugIn();
    expect((await pay()).status).toBe('succeeded');
  });

  it('is asked for only when several are connected', async () => {
    const { salon, terminal, start, pay } = await cardTill(server);
    const second = await pairStandIn(salon, { name: 'Back room' });
    onTestFinished(() => second.close());
    await expectRefusal(start(), 422, 'reader_required');
    await pay({ readerId: second.readerId, amount: 500 });
    second.unplug();
    await expectRefusal(start({ readerId: second.readerId }), 409, 'reader_not_connected');
    await pay();
    expect(second.ledger).toMatchObject([{ amount: 500 }]);
    expect(terminal.ledger).toMatchObject([{ amount: 5000 }]);
  });

  it("never reaches another business's", async () => {
    const [ours, theirs] = [await cardTill(server), await cardTill(server)];
    await expectRefusal(ours.start({ readerId: theirs.terminal.readerId }), 404);
  });
});

describe('a void', () => {
  it('is a reversal, and paying again earns afresh', async () => {
    const { terminal, pay, startVoid, voidIt, invoice, earnings } = await cardTill(server);
    const payment = await pay();
    expect(await startVoid(payment)).toMatchObject({ status: 'succeeded', reversal: 'pending' });
    expect(await voidIt(payment)).toMatchObject({
      status: 'voided',
      reversal: 'requested',
      voidReason: 'Wrong guest',
    });
    expect(await invoice()).toMatchObject({ status: 'open', balance: 5500 });
    expect((await earnings()).total).toBe(0);
    await pay();
    expect((await earnings()).total).toBe(2000);
    expect(terminal.ledger).toMatchObject([{ reversed: true }, { reversed: false }]);
  });

  it('may be recorded as refunded outside only once the terminal has refused', async () => {
    const { terminal, pay, voidIt, invoice, timeline } = await cardTill(server);
    const payment = await pay();
    await expectRefusal(voidIt(payment, { refundedOutside: true }), 409, 'reversal_not_tried');
    terminal.reversals.push({ does: 'refuse' });
    expect(await voidIt(payment)).toMatchObject({
      status: 'succeeded',
      reversal: 'refused',
      reversalFailure: 'This payment cannot be reversed',
    });
    expect((await invoice()).status).toBe('paid');
    expect(await voidIt(payment, { refundedOutside: true })).toMatchObject({
      status: 'voided',
      reversal: 'outside',
    });
    expect(await timeline()).toContain('Refunded outside the app');
    expect(terminal.ledger).toMatchObject([{ reversed: false }]);
  });

  it('is refused while the reader is away or unpaired, and works once it is back', async () => {
    const { salon, terminal, api, pay, voidIt } = await cardTill(server);
    const payment = await pay();
    terminal.unplug();
    expect((await voidIt(payment)).reversalFailure).toBe('Reader not connected');
    await api.removeReader({ params: { id: terminal.readerId } });
    expect((await voidIt(payment)).reversalFailure).toMatch(/no longer paired/);
    terminal.plugIn();
    await api.addReader({ body: { ...terminal.pairing, centerId: salon.center.id, name: 'Desk' } });
    expect(await voidIt(payment)).toMatchObject({ status: 'voided', reversalFailure: null });
  });
});

it('the demo gives each center one stand-in, whose guest can be played', async () => {
  const demo = await startTestServer({ extend: serveDemoReaders });
  onTestFinished(() => demo.close());
  const { desk, center, product } = await smallSalon(demo);
  const { api } = desk;
  const before = await api.getReaderStatus();
  await demo.restart();
  expect(await api.getReaderStatus()).toEqual(before);
  expect(before.readers).toMatchObject([{ standIn: true, connected: true }]);

  const params = { id: (await api.openInvoice({ body: { centerId: center.id } })).id };
  await api.addLine({ params, body: { catalogItemId: product.id } });
  const play = { params: { id: before.readers[0].id }, body: { play: 'half' } };
  await expectRefusal(api.playCard(play), 409, 'not_waiting');
  const payment = await api.takePayment({ params, body: { method: 'card' } });
  await api.playCard(play);
  expect(await resultOf(api, payment)).toMatchObject({ status: 'succeeded', amount: 1100 });
});
