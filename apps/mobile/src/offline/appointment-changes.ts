import type { Appointment } from '@salon/core/contract/appointments';
import { editBetween } from '@salon/core/edits/edit';
import { draftExtraTime, extraTimeName } from '@salon/core/scheduling/booking';
import {
  assertTransition,
  checkedInOf,
  followersOf,
  statusFields,
  statusRules,
  UNDONE_CHECK_IN,
  type StatusStep,
} from '@salon/core/scheduling/status';
import type { Instant } from '@salon/core/time/calendar';
import { formatDateTime, formatDuration } from '@salon/core/time/display';
import type { Input } from '@/services/route-types';
import { changed, created } from './effect';
import type { NewChange, PendingChange } from './pending-change';

export type Some<Item> = readonly [Item, ...Item[]];

/** The same change to `chosen` and to the others that go with it. */
function changedAlike(
  chosen: Appointment,
  rows: readonly Appointment[],
  fields: Partial<Appointment>,
): NewChange['effects'] {
  const others = rows.filter(({ id }) => id !== chosen.id);
  return [
    changed('appointment', chosen, fields),
    ...others.map((row) => changed('appointment', row, fields)),
  ];
}

function requestFor(row: Appointment): Input<'createAppointment'>['body'] {
  const { id, centerId, guestId, providerId, serviceId, start, notes, rebookedFromId } = row;
  return { id, centerId, guestId, providerId, serviceId, start, notes, rebookedFromId };
}

function bookingLabel({ guestName, serviceName, start }: Appointment, zone: string): string {
  return `Book ${guestName} for ${serviceName}, ${formatDateTime(start, zone, 'short')}`;
}

function moveLabel({ guestName, providerName, start }: Appointment, zone: string): string {
  return `Move ${guestName} to ${formatDateTime(start, zone, 'short')} with ${providerName}`;
}

/** The label of a refused booking or move, once its first appointment has another time. */
export function retimedLabel(change: PendingChange, first: Appointment, zone: string): string {
  return (change.op === 'create' ? bookingLabel : moveLabel)(first, zone);
}

export function visitBooking(
  visit: Some<Appointment>,
  zone: string,
): NewChange<'createAppointment'> | NewChange<'createVisit'> {
  const [first, ...rest] = visit;
  const label = bookingLabel(first, zone);
  const effects: NewChange['effects'] = [
    created('appointment', first),
    ...rest.map((row) => created('appointment', row)),
  ];
  if (rest.length === 0) {
    return { route: 'createAppointment', input: { body: requestFor(first) }, label, effects };
  }
  const appointments = visit.map((row) => ({ ...requestFor(row), leadId: row.leadId }));
  const body = { id: first.visitId, appointments };
  return { route: 'createVisit', input: { body }, label, effects };
}

/** `moved` holds the appointments as they will be. */
export function visitMove(moved: Some<Appointment>, zone: string): NewChange<'moveVisit'> {
  const [first, ...rest] = moved;
  const effectOf = (row: Appointment): NewChange['effects'][0] => {
    const { start, end, providerId, providerName } = row;
    return changed('appointment', row, { start, end, providerId, providerName });
  };
  const moves = moved.map(({ id, start, providerId }) => ({ id, start, providerId }));
  return {
    route: 'moveVisit',
    input: { params: { id: first.visitId }, body: { moves } },
    label: moveLabel(first, zone),
    effects: [effectOf(first), ...rest.map(effectOf)],
  };
}

export function statusChange(
  visit: readonly Appointment[],
  chosen: Appointment,
  step: StatusStep,
  now: Instant,
): NewChange<'updateAppointment'> {
  assertTransition(chosen.status, step.status);
  return {
    route: 'updateAppointment',
    input: { params: { id: chosen.id }, body: step },
    label: `Mark ${chosen.guestName} as ${statusRules[step.status].label}`,
    effects: changedAlike(chosen, followersOf(visit, chosen, step), statusFields(step, now)),
  };
}

export function checkInUndoing(
  visit: readonly Appointment[],
  chosen: Appointment,
): NewChange<'undoCheckIn'> {
  return {
    route: 'undoCheckIn',
    input: { params: { id: chosen.id } },
    label: `Undo the check-in of ${chosen.guestName}`,
    effects: changedAlike(chosen, checkedInOf(visit), UNDONE_CHECK_IN),
  };
}

export function extraTimeBooking(
  visit: readonly Appointment[],
  chosen: Appointment,
  { id, minutes }: { id: string; minutes: number },
  now: Instant,
): NewChange<'addTime'> {
  // Only the server knows the extra-time service. Its answer corrects the id.
  const record = draftExtraTime(visit, chosen, { id, minutes, serviceId: chosen.serviceId }, now);
  const row = { ...chosen, ...record, serviceName: extraTimeName(minutes), formsDue: [] };
  return {
    route: 'addTime',
    input: { params: { id: chosen.id }, body: { id, minutes } },
    label: `Add ${formatDuration(minutes)} for ${chosen.guestName}`,
    effects: [created('appointment', row)],
  };
}

export type AppointmentValues = Partial<Pick<Appointment, 'notes' | 'serviceId' | 'returnInWeeks'>>;

/** Null when nothing differs. `following` is what the server will derive from the values. */
export function appointmentEdit(
  original: Appointment,
  values: AppointmentValues,
  following: Partial<Appointment> = {},
): NewChange<'updateAppointment'> | null {
  const edit = editBetween<AppointmentValues>(original, values);
  if (!edit) return null;
  const { base, ...fields } = edit;
  return {
    route: 'updateAppointment',
    input: { params: { id: original.id }, body: edit },
    label: `Edit the appointment of ${original.guestName}`,
    effects: [changed('appointment', original, { ...fields, ...following })],
  };
}
