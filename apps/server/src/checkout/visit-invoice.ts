import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { editInvoice } from '@salon/core/checkout/edit-invoice';
import { paymentInFlight } from '@salon/core/checkout/invoice-actions';
import { billVisit, type VisitBill } from '@salon/core/checkout/visit-lines';
import { conflict, notFound } from '@salon/core/refusal';
import { isDropped } from '@salon/core/scheduling/status';
import type { CatalogRow } from '../catalog/tables';
import type { Reading, Writing } from '../db/database';
import type { AppointmentRow } from '../scheduling/tables';
import { appointmentsOfVisit, changeAppointments } from '../scheduling/visits';
import { markDiscarded } from './close-invoice';
import { saveEdit } from './edit-invoice';
import { findVisitInvoice } from './invoices';
import type { TillScope } from './timeline';

export const NOTHING_BILLED: VisitBill = { items: [], billed: {} };

export async function billFor(
  { db }: Reading,
  bill: VisitBill,
  appointments: readonly AppointmentRow[],
): Promise<VisitBill> {
  const services = await db.findAll(
    'catalogItems',
    appointments.map(({ serviceId }) => serviceId),
  );
  const serviceOf = (serviceId: string): CatalogRow => {
    const service = services.find(({ id }) => id === serviceId);
    if (!service) throw notFound('Service');
    return service;
  };
  return billVisit(bill, appointments, serviceOf, randomUUID);
}

/** Points a visit's appointments at its invoice, apart from those that will not take place. */
export async function linkAppointments(
  scope: Writing,
  appointments: readonly AppointmentRow[],
  liveInvoiceId: string,
): Promise<void> {
  for (const appointment of appointments) {
    const invoiceId = isDropped(appointment) ? null : liveInvoiceId;
    if (appointment.invoiceId !== invoiceId)
      await changeAppointments(scope, [appointment], { invoiceId });
  }
}

/**
 * Brings a visit's unpaid lines up to date, after its appointments were saved. It may change
 * their `invoiceId`, or complete them when the total lands on what is paid: read them again.
 */
export async function syncVisitInvoice(scope: TillScope, visitId: string): Promise<void> {
  await scope.lock('visit', visitId);
  const invoice = await findVisitInvoice(scope, visitId);
  if (invoice?.status !== 'open') return;

  const appointments = await appointmentsOfVisit(scope, visitId);
  await linkAppointments(scope, appointments, invoice.id);
  const { items, billed } = await billFor(scope, invoice, appointments);
  if (isDeepStrictEqual(billed, invoice.billed)) return;

  await scope.db.change('invoices', invoice.id, { billed });
  const saved = await saveEdit(scope, invoice, editInvoice(invoice, { items }));
  if (items.length === 0) await markDiscarded(scope, saved, 'Discarded, as nothing is left on it');
}

export async function assertCheckInUndoable(scope: Reading, visitId: string): Promise<void> {
  const invoice = await findVisitInvoice(scope, visitId);
  if (!invoice) return;
  if (invoice.amountPaid > 0 || paymentInFlight(invoice)) {
    throw conflict('invoice_in_use', 'This visit has a payment, so its check-in cannot be undone');
  }
  if (invoice.items.some(({ addedAsUpgrade }) => addedAsUpgrade)) {
    throw conflict('invoice_in_use', 'Remove the upgrade from the invoice to undo this check-in');
  }
}
