import { expect } from 'vitest';
import { getInvoice } from '../../src/checkout/invoices';

// The sums here are written out again on purpose: using the product's own would prove nothing.

const total = (rows, valueOf = (row) => row.amount) =>
  rows.reduce((sum, row) => sum + valueOf(row), 0);
const halfUp = (amount, basisPoints) => Math.floor((amount * basisPoints + 5_000) / 10_000);
const lineAmount = ({ qty, unitPrice, discount }) => qty * unitPrice - discount;

/** An invoice and all that hangs on it, from one snapshot. */
export function readBooks({ server, salon }, invoiceId) {
  return server.services.database.read(salon.business.id, async (scope) => {
    const invoice = await getInvoice(scope, invoiceId);
    const rows = (table, column, values) =>
      values.length ? scope.db.from(table).selectAll().where(column, 'in', values).execute() : [];
    const paymentIds = invoice.payments.map(({ id }) => id);
    return {
      invoice,
      requests: await rows('terminalRequests', 'paymentId', paymentIds),
      earnings: await rows('earningLines', 'invoiceId', [invoiceId]),
      dayBook: await rows('dayBook', 'invoiceId', [invoiceId]),
    };
  });
}

/** What each provider should have from an invoice. */
export function impliedEarnings({ providers }, invoice) {
  const services = invoice.items.filter(({ kind }) => kind === 'service');
  const tipped = [...new Set(services.map(({ providerId }) => providerId))];
  return providers.map(({ id, commissionRate }) => {
    if (invoice.status !== 'paid' || !tipped.includes(id)) return 0;
    const theirs = services.filter(({ providerId }) => providerId === id);
    const tip = Math.floor(invoice.tip / tipped.length);
    const remainder = tipped[0] === id ? invoice.tip % tipped.length : 0;
    return (
      total(theirs, (line) => halfUp(lineAmount(line), commissionRate * 100)) + tip + remainder
    );
  });
}

/** The terminals' ledgers against one card payment. Only a manager's word may differ, and it shows. */
function checkLedger({ terminals }, payment, requests) {
  const charges = terminals.flatMap(({ ledger }) =>
    ledger.filter(({ paymentId }) => paymentId === payment.id),
  );
  expect(charges.length, 'charges for one payment').toBeLessThanOrEqual(1);
  if (requests.some(({ state }) => state !== 'closed')) return;
  if (payment.disagreement) return expect(payment.settledByHand).toBe(true);

  const reversed = payment.status === 'voided' && payment.reversal !== 'outside';
  const expected = payment.status === 'failed' ? [] : [[payment.amount, reversed]];
  expect(charges.map((charge) => [charge.amount, charge.reversed])).toEqual(expected);
}

export function checkBooks(world, { invoice, requests, earnings, dayBook }) {
  const subtotal = total(invoice.items, lineAmount);
  const paid = total(invoice.payments.filter(({ status }) => status === 'succeeded'));
  const tax = halfUp(subtotal, Math.round(invoice.taxRate * 100));
  expect(invoice.total, 'total').toBe(subtotal + tax + invoice.tip);
  expect(paid, 'paid').toBeLessThanOrEqual(invoice.total);
  if (invoice.total > 0) expect(invoice.status === 'paid', 'paid up').toBe(paid === invoice.total);
  if (invoice.status === 'voided') expect(paid, 'paid on a discarded invoice').toBe(0);

  const inFlight = invoice.payments.filter(
    ({ status, reversal }) => status === 'pending' || reversal === 'pending',
  );
  expect(inFlight.length, 'payments in flight').toBeLessThanOrEqual(1);
  expect(
    requests.filter(({ state }) => state === 'waiting').map(({ paymentId }) => paymentId),
  ).toEqual(inFlight.map(({ id }) => id));
  for (const payment of invoice.payments.filter(({ method }) => method !== 'cash')) {
    const own = requests.filter(({ paymentId }) => paymentId === payment.id);
    checkLedger(world, payment, own);
  }

  expect(
    world.providers.map(({ id }) => total(earnings.filter(({ employeeId }) => employeeId === id))),
    'earnings',
  ).toEqual(impliedEarnings(world, invoice));
  expect(total(dayBook.filter(({ kind }) => kind !== 'sale')), 'takings').toBe(paid);
  expect(total(dayBook.filter(({ kind }) => kind === 'sale')), 'sales').toBe(
    invoice.status === 'paid' ? invoice.total : 0,
  );
}
