import type { TreatmentRecord } from '@salon/core/contract/treatments';
import { forbidden, notFound } from '@salon/core/refusal';
import { blankRecord, canWriteRecord, leadOf } from '@salon/core/treatments/record';
import type { Reading } from '../db/database';
import { pageFrom, pastCursor } from '../db/paging';
import { getGuest } from '../guests/guests';
import type { Answer, Args, ReadScope, WriteScope } from '../http/handler';
import type { AppointmentRow } from '../scheduling/tables';
import { appointmentsOfVisit, getAppointmentRow } from '../scheduling/visits';
import type { PhotoRow, TreatmentTables } from './tables';

/** The appointment that owns the record which `appointmentId` opens, and the rest of its visit. */
export async function locateRecord(
  scope: Reading,
  appointmentId: string,
): Promise<{ lead: AppointmentRow; visit: AppointmentRow[] }> {
  const appointment = await getAppointmentRow(scope, appointmentId);
  const visit = await appointmentsOfVisit(scope, appointment.visitId);
  return { lead: leadOf(appointment, visit), visit };
}

export async function writableLead(scope: ReadScope, id: string): Promise<AppointmentRow> {
  const { lead, visit } = await locateRecord(scope, id);
  if (!canWriteRecord(scope.actor, lead.id, visit))
    throw forbidden('Only the provider of this visit or a manager can change its record');
  return lead;
}

/** Locks a record for a change. It is made if need be, so no queued change waits for a create. */
export async function lockRecord(
  scope: WriteScope,
  appointmentId: string,
): Promise<TreatmentTables['treatmentRecords'] & { isNew: boolean }> {
  const { db } = scope;
  const { id, guestId } = await writableLead(scope, appointmentId);
  await scope.lock('record', id);
  scope.announce('treatmentRecord', id);
  const stored = await db.find('treatmentRecords', id);
  if (stored) return { ...stored, isNew: false };
  const row = { id, guestId, noteHtml: '', noteSavedAt: null };
  await db.insert('treatmentRecords', row);
  return { ...row, businessId: db.businessId, isNew: true };
}

export async function getPhoto({ db }: Reading, recordId: string, id: string): Promise<PhotoRow> {
  const photo = await db.find('photos', id);
  if (photo?.recordId !== recordId) throw notFound('Photo');
  return photo;
}

/** The records of these appointments, latest first. */
export async function recordsOf({ db }: Reading, ids: string[]): Promise<TreatmentRecord[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .from('appointments')
    .innerJoin('employees', 'employees.id', 'appointments.providerId')
    .innerJoin('catalogItems', 'catalogItems.id', 'appointments.serviceId')
    .leftJoin('treatmentRecords', 'treatmentRecords.id', 'appointments.id')
    .select(['appointments.id', 'appointments.guestId', 'providerId', 'serviceId', 'start'])
    .select(['employees.name as providerName', 'catalogItems.name as serviceName', 'noteHtml'])
    .where('appointments.id', 'in', ids)
    .orderBy('start', 'desc')
    .orderBy('appointments.id', 'desc')
    .execute();
  const photos = await db
    .from('photos')
    .selectAll()
    .where('recordId', 'in', ids)
    .orderBy('takenAt')
    .execute();
  const retaken = new Set(photos.map(({ replacesId }) => replacesId));
  return rows.map((row) => {
    const own = photos.filter(({ id, recordId }) => recordId === row.id && !retaken.has(id));
    return {
      ...blankRecord(row),
      noteHtml: row.noteHtml ?? '',
      photos: own.filter(({ withdrawal }) => !withdrawal),
      withdrawals: own.flatMap(({ id, withdrawal }) =>
        withdrawal ? { photoId: id, ...withdrawal } : [],
      ),
    };
  });
}

export async function getRecord(scope: Reading, appointmentId: string): Promise<TreatmentRecord> {
  const { lead } = await locateRecord(scope, appointmentId);
  const [record] = await recordsOf(scope, [lead.id]);
  return record!;
}

export async function listGuestTreatments(
  scope: Reading,
  { params, query }: Args<'listGuestTreatments'>,
): Promise<Answer<'listGuestTreatments'>> {
  await getGuest(scope, params.id);
  const rows = await scope.db
    .from('treatmentRecords')
    .innerJoin('appointments', 'appointments.id', 'treatmentRecords.id')
    .select(['appointments.id', 'start'])
    .where('treatmentRecords.guestId', '=', params.id)
    .where(pastCursor(query.cursor, ['start', 'appointments.id'], 'desc'))
    .orderBy('start', 'desc')
    .orderBy('appointments.id', 'desc')
    .limit(query.limit + 1)
    .execute();
  const { items, nextCursor } = pageFrom(rows, query.limit, ({ start, id }) => [start, id]);
  const ids = items.map(({ id }) => id);
  return { items: await recordsOf(scope, ids), nextCursor };
}
