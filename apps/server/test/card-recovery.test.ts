import { randomUUID } from 'node:crypto';
import { apiClient } from '@salon/sandbox/api-client';
import { resultOf } from '@salon/sandbox/terminal/pair-stand-in';
import { startTestServer } from '@salon/sandbox/test-server';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startServer } from '../src/server';
import { cardTill, passTime, until } from './card';
import { expectRefusal, serverForFile } from './harness';

const server = await serverForFile({
  readerTimings: { pollMs: 50, followUpMs: 50, sendWithinMs: 60_000, paymentMs: 80_000 },
});
server.travelTo('2027-01-15T15:00:00Z');

/** Waits until the server has kept asking after a request, so an answer has been weighed. */
async function askedAgain(terminal) {
  const react = vi.spyOn(terminal, 'react');
  await until(
    () => react.mock.calls.filter(([asked]) => asked.TransactionStatusRequest).length > 2,
  );
  react.mockRestore();
}

/** Answers a payment in the terminal's place, so that the terminal never learns of it. */
function interceptPayment(terminal, reaction) {
  const react = terminal.react.bind(terminal);
  return new Promise((intercepted) => {
    terminal.react = async (request) => {
      if (!request.PaymentRequest) return react(request);
      intercepted();
      return reaction;
    };
  });
}

/** Commits a request that no process picks up, as if the server had died just then. */
async function strand(begin) {
  const wake = vi.spyOn(server.services.readers.worker, 'wake').mockImplementation(() => {});
  onTestFinished(() => wake.mockRestore());
  return begin();
}

const settle = (api, { id }, outcome) =>
  api.settlePayment({ params: { id }, body: { outcome, reason: 'Checked the slip' } });

describe('a lost reply', () => {
  it('72.00 succeeds, the reply is lost, all restarts and staff retry: one charge', async () => {
    const { terminal, api, newSale, earnings } = await cardTill(server, { taxRate: 0 });
    const params = { id: (await newSale({ unitPrice: 7200 })).id };
    const body = { id: randomUUID(), method: 'card', amount: 7200 };
    terminal.payments.push({ does: 'approve', mishap: 'silence' });
    await api.takePayment({ params, body });
    await until(() => terminal.ledger.length);
    await server.restart();

    expect((await api.send('takePayment', { params, body })).status).toBe(200);
    await expectRefusal(api.takePayment({ params, body: { method: 'card' } }), 409);
    expect(await resultOf(api, body)).toMatchObject({ status: 'succeeded', cardLast4: '0010' });
    expect((await api.getInvoice({ params })).payments).toHaveLength(1);
    expect(terminal.ledger).toMatchObject([{ amount: 7200 }]);
    expect((await earnings()).lines).toMatchObject([{ amount: 2880 }]);
  });

  it.each([
    [{ does: 'approve', mishap: 'drop' }, 'succeeded', 1],
    [{ does: 'decline', mishap: 'drop' }, 'failed', 0],
    [{ does: 'approve', mishap: 'missed' }, 'failed', 0],
  ])('after %o is asked for, never sent again', async (script, status, charges) => {
    const { terminal, pay, timeline } = await cardTill(server);
    terminal.payments.push(script);
    expect((await pay()).status).toBe(status);
    expect(terminal.ledger).toHaveLength(charges);
    expect(await timeline()).toContain('Card payment of $55.00 started on Front desk reader');
  });

  it('is what an approval without protection counts as', async () => {
    const { terminal, pay } = await cardTill(server);
    const body = { Response: { Result: 'Success' } };
    void interceptPayment(terminal, { body, mishap: 'unprotected' });
    expect((await pay()).status).toBe('failed');
  });

  it('to a reversal locks the invoice until it is recovered', async () => {
    const { terminal, api, pay, start, startVoid } = await cardTill(server);
    const payment = await pay({ amount: 1000 });
    terminal.reversals.push({ does: 'accept', mishap: 'silence' });
    await startVoid(payment);
    await until(() => terminal.ledger[0].reversed);
    await expectRefusal(start({ method: 'cash' }), 409, 'payment_pending');
    await server.restart();
    expect(await resultOf(api, payment)).toMatchObject({ status: 'voided', reversal: 'requested' });
  });
});

it('a timeout is not a decline', async () => {
  const hasty = await startTestServer({ readerTimings: { paymentMs: 50, pollMs: 50 } });
  onTestFinished(() => hasty.close());
  const { terminal, api, prompt, reread } = await cardTill(hasty);
  const payment = await prompt({ does: 'hang' });
  await askedAgain(terminal);
  expect((await reread(payment)).status).toBe('pending');
  terminal.play({ does: 'approve' });
  expect((await resultOf(api, payment)).status).toBe('succeeded');
});

describe('after a restart', () => {
  it('the guest can still pay, or staff can still cancel', async () => {
    const [paying, leaving] = [await cardTill(server), await cardTill(server)];
    const [paid, left] = [await paying.prompt(), await leaving.prompt()];
    await server.restart();
    paying.terminal.play({ does: 'approve' });
    await leaving.api.cancelPayment({ params: { id: left.id } });
    expect((await resultOf(paying.api, paid)).status).toBe('succeeded');
    expect((await resultOf(leaving.api, left)).failureReason).toBe('Payment cancelled');
  });

  it('a payment that was never sent is sent, but only before its deadline', async () => {
    const [early, late] = [await cardTill(server), await cardTill(server)];
    const tooLate = await strand(late.start);
    passTime(server, 61);
    const inTime = await early.start();
    await server.restart();
    expect((await resultOf(early.api, inTime)).status).toBe('succeeded');
    expect((await resultOf(late.api, tooLate)).failureReason).toMatch(/never reached/);
    expect(late.terminal.ledger).toEqual([]);
  });

  it('a payment that was cancelled before it was sent is never sent', async () => {
    const { terminal, api, start, pay } = await cardTill(server);
    const { id } = await strand(start);
    expect((await api.cancelPayment({ params: { id } })).status).toBe('failed');
    await server.restart();
    const next = await pay();
    expect(terminal.ledger).toMatchObject([{ paymentId: next.id }]);
  });

  it('"not found" is believed only once no sender could be on its way', async () => {
    const { terminal, api, start, reread } = await cardTill(server);
    const intercepted = interceptPayment(terminal, { mishap: 'silence' });
    const payment = await start();
    await intercepted;
    await server.restart();
    await askedAgain(terminal);
    expect((await reread(payment)).status).toBe('pending');
    passTime(server);
    expect((await resultOf(api, payment)).failureReason).toMatch(/never reached/);
  });

  it('"not found" is never believed of a payment that the terminal once had', async () => {
    const { terminal, prompt, reread } = await cardTill(server);
    const payment = await prompt();
    await server.restart();
    await askedAgain(terminal);
    terminal.react = async () => ({
      body: { Response: { Result: 'Failure', ErrorCondition: 'NotFound' } },
    });
    passTime(server);
    await askedAgain(terminal);
    expect(await reread(payment)).toMatchObject({ status: 'pending', overdue: true });
  });
});

it('two servers on one database send each payment once, and either can cancel it', async () => {
  const { salon, terminal, params, prompt, pay, invoice } = await cardTill(server);
  const second = await startServer(
    { ...server.services.config, PORT: 0 },
    { now: server.services.database.now, readerTimings: { pollMs: 20 } },
  );
  onTestFinished(() => second.close());
  const elsewhere = apiClient(second.url, salon.manager.accessToken);
  const { id } = await prompt();
  expect(
    (await resultOf(elsewhere, await elsewhere.cancelPayment({ params: { id } }))).status,
  ).toBe('failed');
  for (let part = 0; part < 5; part += 1) {
    await pay({ amount: 550 });
    const body = { method: 'card', amount: 550 };
    await resultOf(elsewhere, await elsewhere.takePayment({ params, body }));
  }
  expect(terminal.ledger).toHaveLength(10);
  expect(await invoice()).toMatchObject({ status: 'paid', amountPaid: 5500 });
});

describe('settling by hand', () => {
  async function silentTill() {
    const till = await cardTill(server);
    const payment = await till.prompt();
    till.terminal.unplug();
    passTime(server);
    const disagreement = () => until(async () => (await till.reread(payment)).disagreement);
    return { ...till, payment, disagreement };
  }

  it('is for a manager, once the payment is overdue', async () => {
    const { salon, terminal, api, prompt, reread, invoice, timeline } = await cardTill(server);
    const payment = await prompt();
    terminal.unplug();
    await expectRefusal(settle(api, payment, 'succeeded'), 409, 'not_overdue');
    passTime(server);
    expect(await reread(payment)).toMatchObject({ status: 'pending', overdue: true });
    await expectRefusal(settle(salon.desk.api, payment, 'succeeded'), 403);
    const settled = await settle(api, payment, 'succeeded');
    expect(settled).toMatchObject({ status: 'succeeded', settledByHand: true, overdue: false });
    expect(await settle(api, payment, 'succeeded')).toEqual(settled);
    await expectRefusal(settle(api, payment, 'failed'), 409, 'already_settled');
    expect((await invoice()).status).toBe('paid');
    expect((await timeline()).join('\n')).toMatch(/Settled by hand.*Checked the slip/);
  });

  it('gains the card, and can be reversed, once the terminal agrees', async () => {
    const { terminal, api, payment, reread, voidIt } = await silentTill();
    terminal.play({ does: 'approve' });
    await settle(api, payment, 'succeeded');
    expect((await voidIt(payment)).reversalFailure).toBe('No reader has confirmed this payment');
    terminal.plugIn();
    await until(async () => (await reread(payment)).cardLast4);
    expect(await voidIt(payment)).toMatchObject({ status: 'voided', disagreement: null });
  });

  it('as failed stops the terminal from taking a card later', async () => {
    const { terminal, api, payment, reread, timeline } = await silentTill();
    await settle(api, payment, 'failed');
    terminal.plugIn();
    await until(async () => (await timeline()).at(-1).includes('confirmed'));
    expect(terminal.waitingFor).toBeNull();
    expect(await reread(payment)).toMatchObject({ status: 'failed', disagreement: null });
  });

  it.each([
    ['failed', { does: 'approve' }, /did charge \$55\.00/],
    ['succeeded', { does: 'decline' }, /did not charge the \$55\.00/],
    ['succeeded', { does: 'approve', amount: 2000 }, /charged \$20\.00, not the \$55\.00/],
  ])('as %s shows the manager a later %o', async (outcome, ending, text) => {
    const { salon, terminal, api, payment, reread, disagreement } = await silentTill();
    terminal.play(ending);
    await settle(api, payment, outcome);
    await server.restart();
    terminal.plugIn();
    expect(await disagreement()).toMatch(text);
    expect((await reread(payment)).status).toBe(outcome);
    const summary = await api.getDaySummary({ params: { id: salon.center.id }, query: {} });
    expect(summary.disagreements).toMatchObject([{ paymentId: payment.id }]);
  });

  it('frees an invoice whose reversal was never answered', async () => {
    const { terminal, api, pay, startVoid, reread } = await cardTill(server);
    const payment = await pay();
    terminal.reversals.push({ does: 'accept', mishap: 'silence' });
    await startVoid(payment);
    await until(() => terminal.ledger[0].reversed);
    terminal.unplug();
    passTime(server);
    expect(await settle(api, payment, 'failed')).toMatchObject({
      status: 'succeeded',
      reversal: 'refused',
    });
    terminal.plugIn();
    expect(await until(async () => (await reread(payment)).disagreement)).toMatch(/did reverse/);
  });
});
