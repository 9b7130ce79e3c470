import { notFound } from '@salon/core/refusal';
import type { Reading, Writing } from '../db/database';
import type { ReadScope, WriteScope } from '../http/handler';
import {
  getOwnInvoice,
  lockInvoice,
  lockOwnInvoice,
  paymentAt,
  withPayments,
  type StoredInvoice,
  type StoredPayment,
} from './invoices';
import type { PaymentRow } from './tables';

export interface InvoicePayment {
  invoice: StoredInvoice;
  payment: StoredPayment;
}

export type PaymentFields = Partial<Omit<PaymentRow, 'id' | 'businessId' | 'invoiceId'>>;

async function withItsInvoice(
  { db }: Reading,
  id: string,
  load: (invoiceId: string) => Promise<StoredInvoice>,
): Promise<InvoicePayment> {
  const found = await db.find('payments', id);
  const invoice = found && (await load(found.invoiceId));
  const payment = invoice?.payments.find((candidate) => candidate.id === id);
  if (!invoice || !payment) throw notFound('Payment');
  return { invoice, payment };
}

export function getOwnPayment(scope: ReadScope, id: string): Promise<InvoicePayment> {
  return withItsInvoice(scope, id, (invoiceId) => getOwnInvoice(scope, invoiceId));
}

/** A payment as it stands under its invoice's lock. */
export function lockPayment(scope: Writing, id: string): Promise<InvoicePayment> {
  return withItsInvoice(scope, id, (invoiceId) => lockInvoice(scope, invoiceId));
}

export function lockOwnPayment(scope: WriteScope, id: string): Promise<InvoicePayment> {
  return withItsInvoice(scope, id, (invoiceId) => lockOwnInvoice(scope, invoiceId));
}

/** Stores fields of a locked payment. A change of `status` belongs to `payment-results`. */
export async function changePayment(
  scope: Writing,
  { invoice, payment }: InvoicePayment,
  fields: PaymentFields,
): Promise<InvoicePayment> {
  await scope.db.change('payments', payment.id, fields);
  scope.announce('invoice', invoice.id, invoice.centerId);
  const changed = paymentAt(scope.now, { ...payment, ...fields });
  const payments = invoice.payments.map((other) => (other.id === payment.id ? changed : other));
  return { invoice: withPayments(invoice, payments), payment: changed };
}
