import { randomUUID } from 'node:crypto';
import { assertInvoiceAllows } from '@salon/core/checkout/invoice-actions';
import { tenderFor } from '@salon/core/checkout/tender';
import type { Payment } from '@salon/core/contract/payments';
import { conflict } from '@salon/core/refusal';
import { together } from '../db/together';
import type { Args, WriteScope } from '../http/handler';
import { lockOwnInvoice, paymentAt, withPayments, type StoredInvoice } from './invoices';
import { paymentSucceeded } from './payment-results';
import type { InvoicePayment } from './payments';
import type { PaymentRow } from './tables';

type Request = Args<'takePayment'>['body'];

const NOTHING_KNOWN_YET = {
  readerId: null,
  providerRef: null,
  entryMode: null,
  cardBrand: null,
  cardLast4: null,
  approvalCode: null,
  receiptLines: [],
  signatureId: null,
  failureReason: null,
  reversal: null,
  reversalFailure: null,
  voidReason: null,
  overdueAt: null,
  settledByHand: false,
  disagreement: null,
  settledAt: null,
} satisfies Partial<PaymentRow>;

export const PAYMENT_CANCELLED = 'payment_cancelled';

/** Keeps a payment and the cancelling of its id apart, before either knows of an invoice. */
export function lockPaymentId(scope: WriteScope, id: string): Promise<void> {
  return scope.lock('request', `payment:${id}`);
}

/** The payment that this very request already made, if any. */
async function earlierPayment(
  { db, now }: WriteScope,
  invoiceId: string,
  { id, method, amount }: Request,
): Promise<Payment | undefined> {
  const [withdrawn, earlier] = await together([
    db.find('withdrawnPayments', id),
    db.find('payments', id),
  ]);
  if (withdrawn) {
    throw conflict(PAYMENT_CANCELLED, 'This payment was cancelled, and nothing was charged');
  }
  if (!earlier) return undefined;
  const isSame =
    earlier.invoiceId === invoiceId &&
    earlier.method === method &&
    (amount === undefined || amount === earlier.askedAmount);
  if (!isSame) throw conflict('payment_id_reused', 'That id belongs to a different payment');
  return paymentAt(now, earlier);
}

async function insertPending(
  scope: WriteScope,
  invoice: StoredInvoice,
  request: Request,
): Promise<InvoicePayment> {
  const tender = tenderFor(invoice.balance, request);
  const row: PaymentRow = {
    ...NOTHING_KNOWN_YET,
    ...tender,
    id: request.id ?? randomUUID(),
    businessId: invoice.businessId,
    invoiceId: invoice.id,
    centerId: invoice.centerId,
    position: invoice.payments.length,
    method: request.method,
    askedAmount: tender.amount,
    status: 'pending',
    signatureRequired: invoice.requireSignature,
    createdAt: scope.now,
  };
  await scope.db.insert('payments', row);
  const payment = paymentAt(scope.now, row);
  return { invoice: withPayments(invoice, [...invoice.payments, payment]), payment };
}

/** Hands a new, pending card or wallet payment to a reader. A refusal leaves no payment behind. */
export type StartCardPayment = (scope: WriteScope, pending: InvoicePayment) => Promise<Payment>;

export async function takePayment(
  scope: WriteScope,
  { params, body }: Args<'takePayment'>,
  startCard: StartCardPayment,
): Promise<Payment> {
  if (body.id) await lockPaymentId(scope, body.id);
  const invoice = await lockOwnInvoice(scope, params.id);
  const earlier = await earlierPayment(scope, invoice.id, body);
  if (earlier) return scope.repeated(earlier);

  assertInvoiceAllows('pay', invoice);
  const pending = await insertPending(scope, invoice, body);
  if (body.method === 'cash') return paymentSucceeded(scope, pending);
  return startCard(scope, pending);
}
