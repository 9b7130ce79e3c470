import { assertCan } from '@salon/core/access/permissions';
import { notFound } from '@salon/core/refusal';
import type { AppointmentRecord } from '@salon/core/scheduling/booking';
import { isOpen } from '@salon/core/scheduling/status';
import { assertWorksAt } from '../business/centers';
import { statement } from '../db/business-queries';
import type { Reading, Writing } from '../db/database';
import type { ReadScope, WriteScope } from '../http/handler';
import type { AppointmentRow } from './tables';

export async function getAppointmentRow({ db }: Reading, id: string): Promise<AppointmentRow> {
  const appointment = await db.find('appointments', id);
  if (!appointment) throw notFound('Appointment');
  return appointment;
}

export function assertOwn(scope: ReadScope, appointment: AppointmentRecord): void {
  assertWorksAt(scope, appointment.centerId);
  assertCan(scope.actor, 'appointments', [appointment.providerId]);
}

/** A visit that is over is the guest's history, which all staff may read and rebook from. */
export function assertMaySeeVisit(scope: ReadScope, visit: readonly AppointmentRecord[]): void {
  const open = visit.find(isOpen);
  if (!open) return;
  assertWorksAt(scope, open.centerId);
  const providerIds = visit.map(({ providerId }) => providerId);
  assertCan(scope.actor, 'appointments', providerIds);
}

const visitById = statement((db, { visitId }: { visitId: string }) =>
  db.from('appointments').selectAll().where('visitId', '=', visitId).orderBy('start').orderBy('id'),
);

/** The linked appointments of a visit, by start, cancelled ones included. */
export function appointmentsOfVisit({ db }: Reading, visitId: string): Promise<AppointmentRow[]> {
  return db.rows(visitById, { visitId });
}

/** Sets the same fields on each of `rows`, and tells the devices. */
export async function changeAppointments(
  scope: Writing,
  rows: readonly Pick<AppointmentRecord, 'id' | 'centerId'>[],
  fields: Partial<AppointmentRecord>,
): Promise<void> {
  for (const { id, centerId } of rows) {
    await scope.db.change('appointments', id, fields);
    scope.announce('appointment', id, centerId);
  }
}

/** An appointment that the caller may change, and its visit, as they stand under the lock. */
export async function lockAppointment(
  scope: WriteScope,
  id: string,
): Promise<{ appointment: AppointmentRow; visit: AppointmentRow[] }> {
  const found = await getAppointmentRow(scope, id);
  await scope.lock('visit', found.visitId);
  const visit = await appointmentsOfVisit(scope, found.visitId);
  const appointment = visit.find((row) => row.id === id) ?? found;
  assertOwn(scope, appointment);
  return { appointment, visit };
}
