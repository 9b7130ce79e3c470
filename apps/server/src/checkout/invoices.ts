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
import { statement, type Query } from '../db/business-queries';
import type { Reading, Writing } from '../db/database';
import type { Tables } from '../db/tables';
import { together } from '../db/together';
import { joinedName, type JoinedName } from '../guests/guests';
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

type JoinedInvoice = Omit<InvoiceHead, 'guestName'> & JoinedName;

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

/** Whole rows of the invoices that a query picks, each with its center and its guest. */
export function selectInvoices(picked: InvoiceQuery): Query<JoinedInvoice> {
  return picked
    .innerJoin('centers', 'centers.id', 'invoices.centerId')
    .leftJoin('guests', 'guests.id', 'invoices.guestId')
    .selectAll('invoices')
    .select(['timezone', 'requireSignature', 'firstName', 'lastName']);
}

const invoiceById = statement((db, { id }: { id: string }) =>
  selectInvoices(db.from('invoices').where('invoices.id', '=', id)),
);

const liveInvoiceOfVisit = statement((db, { visitId }: { visitId: string }) =>
  selectInvoices(
    db.from('invoices').where('visitId', '=', visitId).where('status', '!=', 'voided'),
  ),
);

const openAtCenter = statement((db, { centerId }: { centerId: string }) =>
  selectInvoices(db.from('invoices').where('centerId', '=', centerId).where('status', '=', 'open')),
);

const paymentsOf = statement((db, { invoiceIds }: { invoiceIds: string[] }) =>
  db.from('payments').selectAll().where('invoiceId', 'in', invoiceIds).orderBy('position'),
);

function wholeInvoice(now: Instant, row: JoinedInvoice, payments: PaymentRow[]): StoredInvoice {
  return withPayments(
    { ...row, guestName: joinedName(row) },
    payments.filter(({ invoiceId }) => invoiceId === row.id).map((paid) => paymentAt(now, paid)),
  );
}

/** Gives rows of `selectInvoices` their payments, in one query however many there are. */
export async function wholeInvoices(
  { db, now }: Reading,
  rows: JoinedInvoice[],
): Promise<StoredInvoice[]> {
  if (rows.length === 0) return [];
  const payments = await db.rows(paymentsOf, { invoiceIds: rows.map(({ id }) => id) });
  return rows.map((row) => wholeInvoice(now, row, payments));
}

export async function getInvoice({ db, now }: Reading, id: string): Promise<StoredInvoice> {
  const [[row], payments] = await together([
    db.rows(invoiceById, { id }),
    db.rows(paymentsOf, { invoiceIds: [id] }),
  ]);
  if (!row) throw notFound('Invoice');
  return wholeInvoice(now, row, payments);
}

/** A sale with nothing on it, as a mis-tapped "New sale" leaves. Nobody is waiting to pay it. */
export function isBlankSale(invoice: Pick<Invoice, 'status' | 'visitId' | 'items'>): boolean {
  return invoice.status === 'open' && invoice.visitId === null && invoice.items.length === 0;
}

/** Blank sales are left out. */
export async function openInvoicesAt(scope: Reading, centerId: string): Promise<StoredInvoice[]> {
  const open = await wholeInvoices(scope, await scope.db.rows(openAtCenter, { centerId }));
  // Sorted here, as ordering in the query would draw SQLite to the index of every number.
  return open.filter((invoice) => !isBlankSale(invoice)).sort((a, b) => a.number - b.number);
}

/** The one invoice of a visit that has not been discarded. */
export async function findVisitInvoice(
  scope: Reading,
  visitId: string,
): Promise<StoredInvoice | undefined> {
  const [live] = await wholeInvoices(scope, await scope.db.rows(liveInvoiceOfVisit, { visitId }));
  return live;
}

const visitOfInvoice = statement((db, { id }: { id: string }) =>
  db.from('invoices').select('visitId').where('id', '=', id),
);

/** Every change of money starts here. A visit's invoice shares the lock of its appointments. */
export async function lockInvoice(scope: Writing, id: string): Promise<StoredInvoice> {
  const [found] = await scope.db.rows(visitOfInvoice, { id });
  if (!found) throw notFound('Invoice');
  await (found.visitId ? scope.lock('visit', found.visitId) : scope.lock('invoice', id));
  return getInvoice(scope, id);
}

/** A provider reaches their own sales, and the invoice of any visit that they have a part in. */
async function assertReaches(scope: ReadScope, invoice: Invoice): Promise<void> {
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
