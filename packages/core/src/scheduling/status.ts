import type { Appointment, AppointmentStatus } from '../contract/appointments';
import { brokenRule, conflict } from '../refusal';
import type { Instant } from '../time/calendar';
import { withDependents, type Linked } from './links';

interface StatusRule {
  label: string;
  /** What staff may set. `completed` is in no list: it comes only from payment. */
  next: readonly AppointmentStatus[];
  /** The steps that lie behind it. */
  passed: readonly AppointmentStatus[];
  /** The field that records when it was reached. */
  stamp: 'createdAt' | 'checkedInAt' | 'startedAt' | 'closedAt';
}

export const statusRules: Record<AppointmentStatus, StatusRule> = {
  booked: {
    label: 'Booked',
    next: ['checked_in', 'cancelled', 'no_show'],
    passed: [],
    stamp: 'createdAt',
  },
  checked_in: { label: 'Checked in', next: ['in_service'], passed: [], stamp: 'checkedInAt' },
  in_service: { label: 'In service', next: [], passed: ['checked_in'], stamp: 'startedAt' },
  completed: {
    label: 'Completed',
    next: [],
    passed: ['checked_in', 'in_service'],
    stamp: 'closedAt',
  },
  cancelled: { label: 'Cancelled', next: [], passed: [], stamp: 'closedAt' },
  no_show: { label: 'No-show', next: [], passed: [], stamp: 'closedAt' },
};

/** The statuses that payment completes. */
export const openStatuses = ['booked', 'checked_in', 'in_service'] as const;

/** The reason that "No-show, free the slot" cancels with. */
export const NO_SHOW_REASON = 'No-show';

/** The code of the refusal that the outbox counts as done. Its `details.current` is the record. */
export const STEP_PASSED = 'step_passed';

type HasStatus = Pick<Appointment, 'status'>;

export function isOpen({ status }: HasStatus): boolean {
  return openStatuses.some((open) => open === status);
}

/** Cancelled or a no-show: the service will not be given. */
export function isDropped({ status }: HasStatus): boolean {
  return status === 'cancelled' || status === 'no_show';
}

export function hasPassed(current: AppointmentStatus, step: AppointmentStatus): boolean {
  return statusRules[current].passed.includes(step);
}

export function assertTransition(from: AppointmentStatus, to: AppointmentStatus): void {
  if (statusRules[from].next.includes(to)) return;
  const [fromLabel, toLabel] = [statusRules[from].label, statusRules[to].label];
  throw conflict(
    'invalid_status',
    to === 'completed'
      ? 'An appointment is completed by paying its invoice'
      : `An appointment cannot go from ${fromLabel} to ${toLabel}`,
  );
}

export function assertOpen(appointment: HasStatus): void {
  if (!isOpen(appointment)) {
    const { label } = statusRules[appointment.status];
    throw conflict('appointment_closed', `This appointment is marked ${label} and cannot change`);
  }
}

export interface StatusStep {
  status: AppointmentStatus;
  cancelReason?: string | null;
}

export type StatusFields = HasStatus &
  Partial<Pick<Appointment, 'cancelReason' | StatusRule['stamp']>>;

/** The fields that a step sets. */
export function statusFields({ status, cancelReason }: StatusStep, now: Instant): StatusFields {
  const fields = { status, [statusRules[status].stamp]: now };
  if (status !== 'cancelled') return fields;
  if (!cancelReason) {
    throw brokenRule('reason_required', 'Give a reason for cancelling', { field: 'cancelReason' });
  }
  return { ...fields, cancelReason };
}

/**
 * The appointments of a visit that take a step together with `chosen`, itself included. The guest
 * arrives, or fails to, for the whole visit. Cancelling a service takes its follow-on and extra
 * time along, and starting it takes its extra time.
 */
export function followersOf<Row extends Linked & HasStatus>(
  visit: readonly Row[],
  chosen: Row,
  { status, cancelReason }: StatusStep,
): Row[] {
  const wholeVisit =
    status === 'checked_in' ||
    status === 'no_show' ||
    (status === 'cancelled' && cancelReason === NO_SHOW_REASON);
  const linked = wholeVisit
    ? visit
    : withDependents(visit, chosen, status === 'in_service' ? 'extra_time' : undefined);
  return linked.filter((row) => statusRules[row.status].next.includes(status));
}

export const UNDONE_CHECK_IN = { status: 'booked', checkedInAt: null } as const;

/** The appointments that undoing a check-in puts back, with `UNDONE_CHECK_IN`. */
export function checkedInOf<Row extends HasStatus>(visit: readonly Row[]): Row[] {
  if (visit.some(({ status }) => hasPassed(status, 'checked_in'))) {
    throw conflict('invalid_status', 'This visit has started, so its check-in cannot be undone');
  }
  return visit.filter(({ status }) => status === 'checked_in');
}
