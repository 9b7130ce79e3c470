import { isCovered } from '@salon/core/checkout/edit-invoice';
import { paymentLabel } from '@salon/core/checkout/payment-label';
import { formatMoney } from '@salon/core/money/currency';
import { localDateOf } from '@salon/core/time/zone';
import { enterInDayBook } from './day-book';
import type { StoredPayment } from './invoices';
import { changePayment, type InvoicePayment, type PaymentFields } from './payments';
import { reopenInvoice, settleInvoice } from './settlement';
import { recordEvent, type TillScope } from './timeline';

// The three ends of a payment, for every method. The caller holds the invoice's lock and has
// checked the payment's status under it.

/** "Card (Visa ending 4242) payment of $72.00", to begin a sentence of the timeline. */
export function describePayment({ invoice, payment }: InvoicePayment): string {
  return `${paymentLabel(payment)} payment of ${formatMoney(payment.amount, invoice.currency)}`;
}

function successDetail({ invoice, payment }: InvoicePayment): string {
  const money = (minor: number): string => formatMoney(minor, invoice.currency);
  if (payment.amount < payment.askedAmount) return ` (${money(payment.askedAmount)} was asked)`;
  if (!payment.tendered || !payment.change) return '';
  return ` (${money(payment.tendered)} tendered, ${money(payment.change)} change)`;
}

/** `fields` are what the terminal told: a lesser `amount`, the card, its references. */
export async function paymentSucceeded(
  scope: TillScope,
  pending: InvoicePayment,
  fields: PaymentFields = {},
): Promise<StoredPayment> {
  const taken = await changePayment(scope, pending, {
    ...fields,
    status: 'succeeded',
    settledAt: scope.now,
  });
  const { invoice, payment } = taken;
  const date = localDateOf(scope.now, invoice.timezone);
  await enterInDayBook(scope, invoice, { date, kind: payment.method, amount: payment.amount });
  await recordEvent(scope, invoice, `${describePayment(taken)} succeeded${successDetail(taken)}`);
  if (isCovered(invoice)) await settleInvoice(scope, invoice);
  return payment;
}

export async function paymentFailed(
  scope: TillScope,
  pending: InvoicePayment,
  fields: PaymentFields & { failureReason: string },
): Promise<StoredPayment> {
  const failed = await changePayment(scope, pending, {
    ...fields,
    status: 'failed',
    settledAt: scope.now,
  });
  const text = `${describePayment(failed)} failed: ${fields.failureReason}`;
  await recordEvent(scope, failed.invoice, text);
  return failed.payment;
}

export async function paymentVoided(
  scope: TillScope,
  succeeded: InvoicePayment,
  fields: PaymentFields & { voidReason: string },
): Promise<StoredPayment> {
  const voided = await changePayment(scope, succeeded, { ...fields, status: 'voided' });
  const { invoice, payment } = voided;
  const date = localDateOf(scope.now, invoice.timezone);
  await enterInDayBook(scope, invoice, { date, kind: payment.method, amount: -payment.amount });
  await recordEvent(scope, invoice, `${describePayment(voided)} voided: ${fields.voidReason}`);
  if (invoice.settlementId) {
    await reopenInvoice(scope, { id: invoice.settlementId, date, invoice }, fields.voidReason);
  }
  return payment;
}
