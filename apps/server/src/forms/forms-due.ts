import { formsDueFor, type SignedForm } from '@salon/core/forms/due';
import type { AppointmentRecord } from '@salon/core/scheduling/booking';
import { isOpen } from '@salon/core/scheduling/status';
import { statement } from '../db/business-queries';
import type { Reading } from '../db/database';
import { together } from '../db/together';

/** Intake first, as a guest fills them in. */
const templatesInOrder = statement((db) =>
  db.from('formTemplates').selectAll().orderBy('kind', 'desc').orderBy('id'),
);

const signedBy = statement((db, { guestIds }: { guestIds: string[] }) =>
  db
    .from('formSubmissions')
    .select(['guestId', 'templateId', 'appointmentId'])
    .where('guestId', 'in', guestIds),
);

/** Tells the forms due for each of these appointments, after two queries however many there are. */
export async function formsDueAmong(
  { db }: Reading,
  appointments: readonly AppointmentRecord[],
): Promise<(appointment: AppointmentRecord) => string[]> {
  const guestIds = appointments.filter(isOpen).map(({ guestId }) => guestId);
  if (guestIds.length === 0) return () => [];
  const [templates, submissions] = await together([
    db.rows(templatesInOrder, {}),
    db.rows(signedBy, { guestIds }),
  ]);
  const signed = new Map<string, SignedForm[]>(guestIds.map((id) => [id, []]));
  for (const submission of submissions) signed.get(submission.guestId)?.push(submission);
  return (appointment) =>
    formsDueFor(appointment, templates, signed.get(appointment.guestId) ?? []);
}
