import { randomUUID } from 'node:crypto';
import { passTime } from '../card';

// Each step acts on a view of an invoice that may be stale, as a desk does. A refusal is a fair
// answer to any of them; what matters is what the books say afterwards.

const ENDINGS = ['approve', 'approve', 'approve', 'approve', 'decline', 'cancel'];

function ending(chance, asked) {
  const does = chance.pick(ENDINGS);
  const amount = chance.percent(15) ? 1 + chance.below(asked) : undefined;
  return { does, amount, by: chance.pick(['swipe', 'dip', 'tap', 'wallet']) };
}

function mishap(chance) {
  return chance.percent(30) ? chance.pick(['drop', 'silence', 'missed', 'unprotected']) : undefined;
}

function offer(chance, { balance }, method) {
  const amount = chance.percent(40) ? 1 + chance.below(balance + 1) : balance;
  return { id: randomUUID(), method, amount };
}

function cardOffer({ chance, invoice, terminals }) {
  const terminal = chance.pick(terminals);
  // A lesser amount is left to `guestActs`, which can see what the terminal was asked for.
  const does = chance.pick([...ENDINGS, 'wait', 'wait', 'hang', 'busy']);
  terminal.payments.splice(0, Infinity, { does, mishap: mishap(chance) });
  return {
    ...offer(chance, invoice, chance.pick(['card', 'wallet'])),
    readerId: terminal.readerId,
  };
}

function pay({ desk, invoice, sent }, body) {
  const request = { params: { id: invoice.id }, body };
  sent.push(request);
  return desk.takePayment(request);
}

const lineOf = ({ chance, invoice }) => ({
  id: invoice.id,
  itemId: chance.pick(invoice.items)?.id ?? randomUUID(),
});

/** Mostly one that suits the step, and now and then any at all. */
function paymentOf({ chance, invoice }, suits) {
  const suited = chance.percent(90) ? invoice.payments.filter(suits) : invoice.payments;
  return chance.pick(suited) ?? { id: randomUUID() };
}

/** Name: [weight, step]. These can also race each other. */
export const deskSteps = {
  addLine: [
    10,
    ({ chance, desk, invoice, catalog, providers }) =>
      desk.addLine({
        params: { id: invoice.id },
        body: { catalogItemId: chance.pick(catalog).id, providerId: chance.pick(providers).id },
      }),
  ],
  changeLine: [
    7,
    (at) => {
      const { below, pick } = at.chance;
      const body = pick([
        { qty: 1 + below(3) },
        { unitPrice: below(9_000) },
        { discount: below(3_000) },
        { providerId: pick(at.providers).id },
      ]);
      return at.desk.updateLine({ params: lineOf(at), body });
    },
  ],
  removeLine: [3, (at) => at.desk.removeLine({ params: lineOf(at) })],
  tip: [
    6,
    ({ chance, desk, invoice }) => {
      const landsOnPaid = Math.max(0, invoice.tip - invoice.balance);
      const tip = chance.percent(25) ? landsOnPaid : chance.below(2_500);
      return desk.updateInvoice({ params: { id: invoice.id }, body: { tip } });
    },
  ],
  cash: [7, (at) => pay(at, offer(at.chance, at.invoice, 'cash'))],
  card: [18, (at) => pay(at, cardOffer(at))],
  retry: [
    5,
    ({ chance, desk, sent }) => sent.length && desk.takePayment(chance.pick(sent.slice(-10))),
  ],
  /** The device hears nothing, and its Cancel travels beside the payment and a retry. */
  giveUp: [
    3,
    async (at) => {
      const body = cardOffer(at);
      const cancel = () => at.desk.cancelPayment({ params: { id: body.id } });
      const calls = [() => pay(at, body), () => pay(at, body)];
      calls.splice(at.chance.below(3), 0, cancel);
      await Promise.all(calls.map((call) => at.attempt(call)));
    },
  ],
  cancel: [
    3,
    (at) => {
      const { id } = paymentOf(at, ({ status }) => status === 'pending');
      return at.desk.cancelPayment({ params: { id } });
    },
  ],
  void: [
    9,
    (at) => {
      const { id, readerId, reversal } = paymentOf(at, ({ status }) => status === 'succeeded');
      const does = at.chance.percent(25) ? 'refuse' : 'accept';
      const terminal = at.terminals.find((each) => each.readerId === readerId);
      terminal?.reversals.splice(0, Infinity, { does, mishap: mishap(at.chance) });
      const refundedOutside = at.chance.percent(reversal === 'refused' ? 70 : 5);
      return at.manager.voidPayment({ params: { id }, body: { reason: 'Oops', refundedOutside } });
    },
  ],
  close: [1, ({ desk, invoice }) => desk.closeInvoice({ params: { id: invoice.id } })],
  discard: [1, ({ manager, invoice }) => manager.discardInvoice({ params: { id: invoice.id } })],
  changeVisit: [
    2,
    ({ chance, desk, invoice, providers }) =>
      invoice.appointmentId &&
      desk.updateAppointment({
        params: { id: invoice.appointmentId },
        body: chance.pick([
          { providerId: chance.pick(providers).id },
          { status: 'cancelled', cancelReason: 'Left' },
        ]),
      }),
  ],
};

export const otherSteps = {
  guestActs: [
    9,
    ({ chance, terminals }) => {
      const terminal = chance.pick(terminals.filter(({ waitingFor }) => waitingFor));
      terminal?.play(ending(chance, terminal.waitingFor.amount));
    },
  ],
  network: [
    3,
    ({ chance, terminals }) =>
      terminals.forEach((terminal) => (chance.percent(15) ? terminal.unplug() : terminal.plugIn())),
  ],
  /** The manager may well be wrong. */
  settleByHand: [
    3,
    ({ chance, server, manager, invoice }) => {
      const silent = invoice.payments.find(
        ({ status, reversal }) => status === 'pending' || reversal === 'pending',
      );
      if (!silent) return undefined;
      if (chance.percent(70)) passTime(server, 11);
      const body = { outcome: chance.pick(['succeeded', 'failed']), reason: 'No answer' };
      return manager.settlePayment({ params: { id: silent.id }, body });
    },
  ],
};
