import type { Appointment } from '../contract/appointments';
import { addMinutes, type Instant } from '../time/calendar';
import { holdsSlot } from './conflict';
import type { Placement } from './layout';
import { lengthenedBy, withDependents } from './links';
import { extentOf } from './spans';
import { assertOpen } from './status';

/** An appointment as it is stored, without the names and marks that an answer adds. */
export type AppointmentRecord = Omit<
  Appointment,
  'guestName' | 'serviceName' | 'providerName' | 'newGuest' | 'formsDue'
>;

export type BookingDetails = Pick<Appointment, 'centerId' | 'guestId'> &
  Partial<Pick<Appointment, 'notes' | 'rebookedFromId'>>;

export function bookedRecord(
  booking: Placement & BookingDetails & Pick<Appointment, 'id' | 'visitId' | 'leadId'>,
  now: Instant,
): AppointmentRecord {
  return {
    notes: '',
    rebookedFromId: null,
    ...booking,
    status: 'booked',
    invoiceId: null,
    cancelReason: null,
    returnInWeeks: null,
    createdAt: now,
    checkedInAt: null,
    startedAt: null,
    closedAt: null,
  };
}

/**
 * The records of a new visit, which also serve as the `appointments` of `POST /visits`. The visit
 * has the id of its first appointment, and that one carries the notes.
 */
export function draftVisit(
  placements: readonly Placement[],
  { notes = '', ...details }: BookingDetails,
  now: Instant,
  newId: () => string,
): AppointmentRecord[] {
  const records: AppointmentRecord[] = [];
  for (const placement of placements) {
    const id = newId();
    const links = {
      id,
      visitId: records[0]?.id ?? id,
      leadId: placement.kind === 'follow_on' ? (records.at(-1)?.id ?? null) : null,
      notes: records.length === 0 ? notes : '',
    };
    records.push(bookedRecord({ ...placement, ...details, ...links }, now));
  }
  return records;
}

/** A record that joins `lead` in its visit, as far along as `lead` is. */
export function linkedRecord(
  lead: AppointmentRecord,
  placement: Placement & { id: string },
  now: Instant,
): AppointmentRecord {
  const { centerId, guestId, visitId, status, invoiceId, checkedInAt, startedAt } = lead;
  const record = bookedRecord({ ...placement, centerId, guestId, visitId, leadId: lead.id }, now);
  return { ...record, status, invoiceId, checkedInAt, startedAt };
}

export function extraTimeName(minutes: number): string {
  return `Extra time (${minutes} min)`;
}

/** Extra time starts as its service, or the extra time before it, ends: on the grid or not. */
export function draftExtraTime(
  visit: readonly AppointmentRecord[],
  chosen: AppointmentRecord,
  { id, serviceId, minutes }: { id: string; serviceId: string; minutes: number },
  now: Instant,
): AppointmentRecord {
  const lead = lengthenedBy(visit, chosen);
  assertOpen(lead);
  const { end: start } = extentOf(withDependents(visit, lead, 'extra_time').filter(holdsSlot));
  const span = { start, end: addMinutes(start, minutes) };
  const { providerId } = lead;
  return linkedRecord(lead, { id, serviceId, providerId, kind: 'extra_time', ...span }, now);
}
