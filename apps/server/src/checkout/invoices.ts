import { assertCan, can } from '@salon/core/access/permissions';
import { awaitsSignature, invoiceOwners, isInFlight } from '@salon/core/checkout/invoice-actions';
import { amountPaidBy } from '@salon/core/checkout/totals';
import type { Center } from '@salon/core/contract/business';
import type { Invoice } from '@salon/core/contract/invoices';
import type { Payment } from '@salon/core/contract/payments';
import { notFound } from '@salon/core/refusal';
import type { Instant } from '@salon/core/time/calendar';
import type { SelectQueryBuilder } from 'kysely';
import { assertWorksAt } from '../business/centers';
import type { Reading, Writing } from '../db/database';
import type { Tables } from '../db/tables';
import { joinedName } from '../guests/guests';
import type { ReadScope, WriteScope } from '../http/handler';
import { appointmentsOfVisit } from '../scheduling/visits';
import type { InvoiceRow, PaymentRow } from './tables';

// What the contract does not name is stripped from an answer, so use cases return these as is.
export type StoredPayment = PaymentRow & Payment;
export type StoredInvoice = InvoiceHead & Omit<Invoice, 'payments'> & { payments: StoredPayment[] };

/** A row with what the till needs to know of its guest and its center. */
type InvoiceHead = InvoiceRow &
  Pick<Invoice, 'guestName'> &
  Pick<Center, 'timezone' | 'requireSignature'>;

type InvoiceQuery = SelectQueryBuilder<Tables, 'invoices', object>;

export function paymentAt(now: Instant, row: PaymentRow): StoredPayment {
  return { ...row, overdue: isInFlight(row) && row.overdueAt !== null && row.overdueAt <= now };
}

export function withPayments(invoice: InvoiceHead, payments: StoredPayment[]): StoredInvoice {
  const amountPaid = amountPaidBy(payments);
  return {
    ...invoice,
    payments,
    amountPaid,
    balance: invoice.total - amountPaid,
    signatureMissing: payments.some((paid) => paid.signatureRequired && awaitsSignature(paid)),
  };
}

/** The invoices that `narrow` picks, whole, in two queries however many there are. */
export async function findInvoices(
  { db, now }: Reading,
  narrow: (all: InvoiceQuery) => InvoiceQuery,
): Promise<StoredInvoice[]> {
  const rows = await narrow(db.from('invoices'))
    .innerJoin('centers', 'centers.id', 'invoices.centerId')
    .leftJoin('guests', 'guests.id', 'invoices.guestId')
    .selectAll('invoices')
    .select(['timezone', 'requireSignature', 'firstName', 'lastName'])
    .execute();
  if (rows.length === 0) return [];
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
  return rows.map((row) =>
    withPayments(
      { ...row, guestName: joinedName(row) },
      payments.filter(({ invoiceId }) => invoiceId === row.id).map((paid) => paymentAt(now, paid)),
    ),
  );
}

export async function getInvoice(scope: Reading, id: string): Promise<StoredInvoice> {
  const [invoice] = await findInvoices(scope, (all) => all.where('invoices.id', '=', id));
  if (!invoice) throw notFound('Invoice');
  return invoice;
}

/** A sale with nothing on it, as a mis-tapped "New sale" leaves. Nobody is waiting to pay it. */
export function isBlankSale(invoice: Pick<Invoice, 'status' | 'visitId' | 'items'>): boolean {
  return invoice.status === 'open' && invoice.visitId === null && invoice.items.length === 0;
}

/** Blank sales are left out. */
export async function openInvoicesAt(scope: Reading, centerId: string): Promise<StoredInvoice[]> {
  const open = await findInvoices(scope, (all) =>
    all.where('centerId', '=', centerId).where('status', '=', 'open'),
  );
  // Sorted here, as ordering in the query would draw SQLite to the index of every number.
  return open.filter((invoice) => !isBlankSale(invoice)).sort((a, b) => a.number - b.number);
}

/** The one invoice of a visit that has not been discarded. */
export async function findVisitInvoice(
  scope: Reading,
  visitId: string,
): Promise<StoredInvoice | undefined> {
  const [live] = await findInvoices(scope, (all) =>
    all.where('visitId', '=', visitId).where('status', '!=', 'voided'),
  );
  return live;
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
