import { assertInvoiceAllows } from '@salon/core/checkout/invoice-actions';
import type { Invoice } from '@salon/core/contract/invoices';
import type { Args, WriteScope } from '../http/handler';
import { appointmentsOfVisit, changeAppointments } from '../scheduling/visits';
import { lockOwnInvoice, type StoredInvoice } from './invoices';
import { settleInvoice } from './settlement';
import { recordEvent, type TillScope } from './timeline';

export async function closeInvoice(
  scope: WriteScope,
  { params }: Args<'closeInvoice'>,
): Promise<Invoice> {
  const invoice = await lockOwnInvoice(scope, params.id);
  if (invoice.status === 'paid' && invoice.total === 0) return invoice;
  assertInvoiceAllows('close', invoice);
  return settleInvoice(scope, invoice);
}

/** Its visit, if it has one, gets a new invoice when it next needs one. */
export async function markDiscarded(
  scope: TillScope,
  invoice: StoredInvoice,
  event: string,
): Promise<StoredInvoice> {
  const discarded = { status: 'voided', closedAt: scope.now } as const;
  await scope.db.change('invoices', invoice.id, discarded);
  await recordEvent(scope, invoice, event);
  if (invoice.visitId) {
    const appointments = await appointmentsOfVisit(scope, invoice.visitId);
    await changeAppointments(scope, appointments, { invoiceId: null });
  }
  return { ...invoice, ...discarded };
}

export async function discardInvoice(
  scope: WriteScope,
  { params }: Args<'discardInvoice'>,
): Promise<Invoice> {
  const invoice = await lockOwnInvoice(scope, params.id);
  if (invoice.status === 'voided') return invoice;
  assertInvoiceAllows('discard', invoice);
  return markDiscarded(scope, invoice, 'Discarded the invoice');
}
