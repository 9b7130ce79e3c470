import { can, type Person } from '../access/permissions';
import type { Appointment } from '../contract/appointments';
import type { Phase, Photo, TreatmentRecord } from '../contract/treatments';
import { limits } from '../limits';
import { Refusal } from '../refusal';

export const phaseLabels: Record<Phase, string> = { before: 'Before', after: 'After' };

type Link = Pick<Appointment, 'id' | 'leadId' | 'providerId'>;

/** The appointment whose record this one shares: a follow-on or extra time opens its lead's. */
export function leadOf<Row extends Link>(appointment: Row, visit: readonly Row[]): Row {
  const others = visit.filter(({ id }) => id !== appointment.id);
  const lead = others.find(({ id }) => id === appointment.leadId);
  return lead ? leadOf(lead, others) : appointment;
}

/** A provider writes a record if she does its service, or a part that follows on from it. */
export function canWriteRecord(person: Person, recordId: string, visit: readonly Link[]): boolean {
  const parts = visit.filter((appointment) => leadOf(appointment, visit).id === recordId);
  return can(
    person,
    'writeTreatments',
    parts.map(({ providerId }) => providerId),
  );
}

export function blankRecord(
  appointment: Pick<
    Appointment,
    'id' | 'guestId' | 'providerId' | 'providerName' | 'serviceId' | 'serviceName' | 'start'
  >,
): TreatmentRecord {
  const { id, guestId, providerId, providerName, serviceId, serviceName, start } = appointment;
  const visit = { guestId, providerId, providerName, serviceId, serviceName, start };
  return { id, appointmentId: id, ...visit, noteHtml: '', photos: [], withdrawals: [] };
}

/** Befores first, each phase in the order taken, without any whose retake is still on its way. */
export function photosOf({ photos }: TreatmentRecord, phase?: Phase): Photo[] {
  const retaken = new Set(photos.map(({ replacesId }) => replacesId));
  return photos
    .filter((photo) => !retaken.has(photo.id) && photo.phase === (phase ?? photo.phase))
    .sort((a, b) => b.phase.localeCompare(a.phase) || a.takenAt.localeCompare(b.takenAt));
}

export function lacksCopy({ marks, annotatedPath }: Photo): boolean {
  return marks.length > 0 && annotatedPath === null;
}

/** Said at the shutter, rather than after a long upload. */
export function assertPhotoBytes(count: number): void {
  if (count > limits.photoBytes)
    throw new Refusal(413, 'too_large', `A photo can be at most ${limits.photoBytes / 2 ** 20} MB`);
}
