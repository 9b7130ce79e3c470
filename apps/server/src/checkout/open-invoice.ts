import { randomUUID } from 'node:crypto';
import { assertCan } from '@salon/core/access/permissions';
import { totalsOf } from '@salon/core/checkout/totals';
import { isBillable, type VisitBill } from '@salon/core/checkout/visit-lines';
import type { Invoice } from '@salon/core/contract/invoices';
import { fullName } from '@salon/core/guests/name';
import { brokenRule, conflict, malformed } from '@salon/core/refusal';
import { sql } from 'kysely';
import { assertWorksAt, getOwnCenter } from '../business/centers';
import { statement } from '../db/business-queries';
import { together } from '../db/together';
import { getGuest } from '../guests/guests';
import type { Args, WriteScope } from '../http/handler';
import type { AppointmentRow } from '../scheduling/tables';
import { appointmentsOfVisit, getAppointmentRow } from '../scheduling/visits';
import { describeLine } from './describe-edit';
import { findVisitInvoice, getOwnInvoice, withPayments, type StoredInvoice } from './invoices';
import { recordEvent } from './timeline';
import { billFor, linkAppointments, NOTHING_BILLED } from './visit-invoice';

type Sale = Pick<Invoice, 'centerId' | 'guestId' | 'appointmentId' | 'visitId'> & { id?: string };

export interface LockedVisit {
  appointment: AppointmentRow;
  appointments: AppointmentRow[];
  invoice: StoredInvoice | undefined;
}

const lastNumberAt = statement((db, { centerId }: { centerId: string }) =>
  db
    .from('invoices')
    .select('number')
    .where('centerId', '=', centerId)
    .orderBy('number', 'desc')
    .limit(sql.lit(1)),
);

/** Every other new sale of the center waits from here until the commit, so it is read last. */
async function numberAndTerms(
  scope: WriteScope,
  centerId: string,
): Promise<Pick<StoredInvoice, 'number' | 'currency' | 'taxRate'>> {
  const { db } = scope;
  await scope.lock('center', centerId);
  const [[last], business] = await together([db.rows(lastNumberAt, { centerId }), db.business()]);
  if (last) return { ...business, number: last.number + 1 };
  // The first invoice fixes the currency, so it waits out a change that saw none.
  await scope.lock('business', db.businessId);
  return { ...(await db.business()), number: 1 };
}

async function createInvoice(
  scope: WriteScope,
  { id = randomUUID(), ...sale }: Sale,
  bill: VisitBill,
): Promise<StoredInvoice> {
  const { db, actor, now } = scope;
  const [guest, { timezone, requireSignature }] = await together([
    sale.guestId ? getGuest(scope, sale.guestId) : null,
    getOwnCenter(scope, sale.centerId),
  ]);
  const guestName = guest && fullName(guest);
  const { number, currency, taxRate } = await numberAndTerms(scope, sale.centerId);
  const row = {
    ...sale,
    ...bill,
    ...totalsOf(bill.items, taxRate),
    id,
    businessId: db.businessId,
    number,
    status: 'open' as const,
    currency,
    taxRate,
    settlementId: null,
    createdBy: actor.id,
    createdAt: now,
    closedAt: null,
  };
  await db.insert('invoices', row);
  const lines = bill.items.map((line) => describeLine(line, currency)).join(', ');
  await recordEvent(scope, row, lines ? `Opened the invoice with ${lines}` : 'Opened the invoice');
  return withPayments({ ...row, guestName, timezone, requireSignature }, []);
}

/** The visit of an appointment, for a caller who may ring it up. */
export async function lockOwnVisit(scope: WriteScope, appointmentId: string): Promise<LockedVisit> {
  const found = await getAppointmentRow(scope, appointmentId);
  assertWorksAt(scope, found.centerId);
  await scope.lock('visit', found.visitId);
  const appointments = await appointmentsOfVisit(scope, found.visitId);
  assertCan(
    scope.actor,
    'invoices',
    appointments.map(({ providerId }) => providerId),
  );
  return {
    appointment: appointments.find(({ id }) => id === appointmentId) ?? found,
    appointments,
    invoice: await findVisitInvoice(scope, found.visitId),
  };
}

export async function createVisitInvoice(
  scope: WriteScope,
  { appointment, appointments }: LockedVisit,
  id?: string,
): Promise<StoredInvoice> {
  if (!appointments.some(isBillable)) {
    throw conflict('appointment_closed', 'This visit did not take place. Start a new sale instead');
  }
  const { centerId, guestId, visitId } = appointment;
  const invoice = await createInvoice(
    scope,
    { id, centerId, guestId, visitId, appointmentId: appointment.id },
    await billFor(scope, NOTHING_BILLED, appointments),
  );
  await linkAppointments(scope, appointments, invoice.id);
  return invoice;
}

export async function openInvoice(
  scope: WriteScope,
  { body }: Args<'openInvoice'>,
): Promise<Invoice> {
  const { id, guestId, appointmentId } = body;
  const earlier = await scope.db.find('invoices', id);
  if (earlier) return scope.repeated(await getOwnInvoice(scope, earlier.id));

  if (appointmentId) {
    const visit = await lockOwnVisit(scope, appointmentId);
    const booked = visit.appointment;
    const { centerId = booked.centerId } = body;
    if (centerId !== booked.centerId || (guestId ?? booked.guestId) !== booked.guestId) {
      throw brokenRule('visit_mismatch', 'That appointment is for another guest or center');
    }
    return visit.invoice ? scope.repeated(visit.invoice) : createVisitInvoice(scope, visit, id);
  }

  const { centerId } = body;
  if (!centerId) throw malformed('centerId: Name a center', { field: 'centerId' });
  const sale = { id, centerId, guestId, appointmentId, visitId: null };
  return createInvoice(scope, sale, NOTHING_BILLED);
}
