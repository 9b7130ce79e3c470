import { localDateOf } from '@salon/core/time/zone';
import { orderedId } from '../db/ordered-id';
import { reverseEarnings, writeEarnings } from '../earnings/record-earnings';
import { cancelSoldMemberships, startMemberships } from '../memberships/memberships';
import { completeVisit } from '../scheduling/complete-visit';
import { enterInDayBook } from './day-book';
import type { StoredInvoice } from './invoices';
import { recordEvent, type TillScope } from './timeline';

/** One becoming-paid of an invoice. Paying again after a void is another. */
export interface Settlement {
  id: string;
  date: string;
  invoice: StoredInvoice;
}

/**
 * The only way an invoice becomes paid: by a payment, by an edit that lands on what is paid, or
 * by closing a zero total. Everything that follows from it happens in the same transaction.
 */
export async function settleInvoice(
  scope: TillScope,
  invoice: StoredInvoice,
): Promise<StoredInvoice> {
  const { total, tax, tip } = invoice;
  const date = localDateOf(scope.now, invoice.timezone);
  const settlement = { id: orderedId(), date, invoice };
  const paid = { status: 'paid', closedAt: scope.now, settlementId: settlement.id } as const;
  await scope.db.change('invoices', invoice.id, paid);
  await enterInDayBook(scope, invoice, { date, kind: 'sale', amount: total, tax, tip });
  await writeEarnings(scope, settlement);
  await startMemberships(scope, settlement);
  if (invoice.visitId) await completeVisit(scope, invoice.visitId);
  await recordEvent(scope, invoice, total === 0 ? 'Closed with nothing due' : 'Paid in full');
  return { ...invoice, ...paid };
}

/** Takes a settlement back, on today's date. The visit stays completed: it did take place. */
export async function reopenInvoice(
  scope: TillScope,
  { id, date, invoice }: Settlement,
  reason: string,
): Promise<void> {
  const { total, tax, tip } = invoice;
  await scope.db.change('invoices', invoice.id, {
    status: 'open',
    closedAt: null,
    settlementId: null,
  });
  await enterInDayBook(scope, invoice, {
    date,
    kind: 'sale',
    amount: -total,
    tax: -tax,
    tip: -tip,
  });
  await reverseEarnings(scope, id, date, reason);
  await cancelSoldMemberships(scope, id);
  await recordEvent(scope, invoice, 'The invoice is open again');
}
