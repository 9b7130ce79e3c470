import { formsDueFor, type SignedForm } from '@salon/core/forms/due';
import { isOpen } from '@salon/core/scheduling/status';
import type { Reading } from '../db/database';
import type { AppointmentRow } from '../scheduling/tables';

/** Tells the forms due for each of these appointments, after two queries however many there are. */
export async function formsDueAmong(
  { db }: Reading,
  appointments: readonly AppointmentRow[],
): Promise<(appointment: AppointmentRow) => string[]> {
  const guestIds = appointments.filter(isOpen).map(({ guestId }) => guestId);
  if (guestIds.length === 0) return () => [];
  // Intake first, as a guest fills them in.
  const templates = await db
    .from('formTemplates')
    .selectAll()
    .orderBy('kind', 'desc')
    .orderBy('id')
    .execute();
  const submissions = await db
    .from('formSubmissions')
    .select(['guestId', 'templateId', 'appointmentId'])
    .where('guestId', 'in', guestIds)
    .execute();
  const signed = new Map<string, SignedForm[]>(guestIds.map((id) => [id, []]));
  for (const submission of submissions) signed.get(submission.guestId)?.push(submission);
  return (appointment) =>
    formsDueFor(appointment, templates, signed.get(appointment.guestId) ?? []);
}
