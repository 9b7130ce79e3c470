import assert from 'node:assert/strict';
import { getInvoice } from '../../src/checkout/invoices';

// These checks run 10,000 times, so they use `assert`, which is far cheaper than `expect`.
// The sums here are written out again on purpose: using the product's own would prove nothing.

const total = (rows, valueOf = (row) => row.amount) =>
  rows.reduce((sum, row) => sum + valueOf(row), 0);
const halfUp = (amount, basisPoints) => Math.floor((amount * basisPoints + 5_000) / 10_000);
const lineAmount = ({ qty, unitPrice, discount }) => qty * unitPrice - discount;

/** The product never looks these rows up by invoice, and a scan at each step would add up. */
export async function indexBooks(server) {
  const { schema } = server.services.database.engine.root;
  for (const table of ['earningLines', 'dayBook'])
    await schema.createIndex(`${table}_audit`).on(table).column('invoiceId').execute();
}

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
  assert(charges.length <= 1, 'charges for one payment');
  if (requests.some(({ state }) => state !== 'closed')) return;
  if (payment.disagreement)
    return assert(payment.settledByHand, 'a disagreement with no settlement by hand');

  const reversed = payment.status === 'voided' && payment.reversal !== 'outside';
  const expected = payment.status === 'failed' ? [] : [[payment.amount, reversed]];
  assert.deepEqual(
    charges.map((charge) => [charge.amount, charge.reversed]),
    expected,
    'ledger',
  );
}

export function checkBooks(world, { invoice, requests, earnings, dayBook }) {
  const subtotal = total(invoice.items, lineAmount);
  const paid = total(invoice.payments.filter(({ status }) => status === 'succeeded'));
  const tax = halfUp(subtotal, Math.round(invoice.taxRate * 100));
  assert.equal(invoice.total, subtotal + tax + invoice.tip, 'total');
  assert(paid <= invoice.total, 'overpaid');
  if (invoice.total > 0) assert.equal(invoice.status === 'paid', paid === invoice.total, 'paid up');
  if (invoice.status === 'voided') assert.equal(paid, 0, 'paid on a discarded invoice');

  const inFlight = invoice.payments.filter(
    ({ status, reversal }) => status === 'pending' || reversal === 'pending',
  );
  assert(inFlight.length <= 1, 'payments in flight');
  assert.deepEqual(
    requests.filter(({ state }) => state === 'waiting').map(({ paymentId }) => paymentId),
    inFlight.map(({ id }) => id),
    'waiting requests',
  );
  for (const payment of invoice.payments.filter(({ method }) => method !== 'cash')) {
    const own = requests.filter(({ paymentId }) => paymentId === payment.id);
    checkLedger(world, payment, own);
  }

  assert.deepEqual(
    world.providers.map(({ id }) => total(earnings.filter(({ employeeId }) => employeeId === id))),
    impliedEarnings(world, invoice),
    'earnings',
  );
  assert.equal(total(dayBook.filter(({ kind }) => kind !== 'sale')), paid, 'takings');
  assert.equal(
    total(dayBook.filter(({ kind }) => kind === 'sale')),
    invoice.status === 'paid' ? invoice.total : 0,
    'sales',
  );
}
