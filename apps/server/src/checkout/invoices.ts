import { assertCan, can } from '@salon/core/access/permissions';
import { awaitsSignature, invoiceOwners, isInFlight } from '@salon/core/checkout/invoice-actions';
import { amountPaidBy } from '@salon/core/checkout/totals';
import type { Invoice } from '@salon/core/contract/invoices';
import type { Payment } from '@salon/core/contract/payments';
import { fullName } from '@salon/core/guests/name';
import { notFound } from '@salon/core/refusal';
import type { Instant } from '@salon/core/time/calendar';
import { assertWorksAt } from '../business/centers';
import type { Reading, Writing } from '../db/database';
import type { ReadScope, WriteScope } from '../http/handler';
import { appointmentsOfVisit } from '../scheduling/visits';
import type { InvoiceRow, PaymentRow } from './tables';

// What the contract does not name is stripped from an answer, so use cases return these as is.
export type StoredPayment = PaymentRow & Payment;
export type StoredInvoice = InvoiceRow & Omit<Invoice, 'payments'> & { payments: StoredPayment[] };

export function paymentAt(now: Instant, row: PaymentRow): StoredPayment {
  return { ...row, overdue: isInFlight(row) && row.overdueAt !== null && row.overdueAt <= now };
}

export function withPayments(
  invoice: InvoiceRow & Pick<Invoice, 'guestName'>,
  payments: StoredPayment[],
): StoredInvoice {
  const amountPaid = amountPaidBy(payments);
  return {
    ...invoice,
    payments,
    amountPaid,
    balance: invoice.total - amountPaid,
    signatureMissing: payments.some((paid) => paid.signatureRequired && awaitsSignature(paid)),
  };
}

/** Invoices with their payments and guests' names, in two queries however many there are. */
export async function invoicesFrom(
  { db, now }: Reading,
  rows: readonly InvoiceRow[],
): Promise<StoredInvoice[]> {
  if (rows.length === 0) return [];
  const guests = await db.findAll(
    'guests',
    rows.flatMap(({ guestId }) => guestId ?? []),
  );
  const payments = await db
    .from('payments')
    .selectAll()
    .where(
      'invoiceId',
      'in',
      rows.map(({ id }) => id),
    )
    .orderBy('position')
    .execute();
  const names = new Map(guests.map((guest) => [guest.id, fullName(guest)]));
  return rows.map((row) =>
    withPayments(
      { ...row, guestName: names.get(row.guestId ?? '') ?? null },
      payments.filter(({ invoiceId }) => invoiceId === row.id).map((paid) => paymentAt(now, paid)),
    ),
  );
}

export async function getInvoice(scope: Reading, id: string): Promise<StoredInvoice> {
  const [invoice] = await invoicesFrom(scope, await scope.db.findAll('invoices', [id]));
  if (!invoice) throw notFound('Invoice');
  return invoice;
}

export async function openInvoicesAt(scope: Reading, centerId: string): Promise<StoredInvoice[]> {
  const rows = await scope.db
    .from('invoices')
    .selectAll()
    .where('centerId', '=', centerId)
    .where('status', '=', 'open')
    .execute();
  return invoicesFrom(
    scope,
    rows.sort((a, b) => a.number - b.number),
  );
}

/** The one invoice of a visit that has not been discarded. */
export async function findVisitInvoice(
  scope: Reading,
  visitId: string,
): Promise<StoredInvoice | undefined> {
  const rows = await scope.db
    .from('invoices')
    .selectAll()
    .where('visitId', '=', visitId)
    .where('status', '!=', 'voided')
    .execute();
  return (await invoicesFrom(scope, rows))[0];
}

/** Every change of money starts here. A visit's invoice shares the lock of its appointments. */
export async function lockInvoice(scope: Writing, id: string): Promise<StoredInvoice> {
  const found = await scope.db
    .from('invoices')
    .select('visitId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!found) throw notFound('Invoice');
  await (found.visitId ? scope.lock('visit', found.visitId) : scope.lock('invoice', id));
  return getInvoice(scope, id);
}

/** A provider reaches their own sales, and the invoice of any visit that they have a part in. */
export async function assertReaches(scope: ReadScope, invoice: Invoice): Promise<void> {
  if (can(scope.actor, 'invoices', invoiceOwners(invoice))) return;
  const visit = invoice.visitId ? await appointmentsOfVisit(scope, invoice.visitId) : [];
  assertCan(
    scope.actor,
    'invoices',
    visit.map(({ providerId }) => providerId),
  );
}

/** Once it is paid, an invoice is part of the guest's history, which every center shares. */
export async function getOwnInvoice(scope: ReadScope, id: string): Promise<StoredInvoice> {
  const invoice = await getInvoice(scope, id);
  if (invoice.status !== 'paid') assertWorksAt(scope, invoice.centerId);
  await assertReaches(scope, invoice);
  return invoice;
}

export async function lockOwnInvoice(scope: WriteScope, id: string): Promise<StoredInvoice> {
  const invoice = await lockInvoice(scope, id);
  assertWorksAt(scope, invoice.centerId);
  await assertReaches(scope, invoice);
  return invoice;
}

export async function hasInvoices({ db }: Reading): Promise<boolean> {
  const centerIds = db.from('centers').select('id');
  const any = db.from('invoices').select('id').where('centerId', 'in', centerIds).limit(1);
  return (await any.executeTakeFirst()) !== undefined;
}
