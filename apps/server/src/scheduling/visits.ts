import type { AppointmentRecord } from '@salon/core/scheduling/booking';
import type { Reading, Writing } from '../db/database';
import type { AppointmentRow } from './tables';

/** The linked appointments of a visit, by start, cancelled ones included. */
export async function appointmentsOfVisit(
  { db }: Reading,
  visitId: string,
): Promise<AppointmentRow[]> {
  return db
    .from('appointments')
    .selectAll()
    .where('visitId', '=', visitId)
    .orderBy('start')
    .orderBy('id')
    .execute();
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
