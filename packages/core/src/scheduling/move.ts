import type { Appointment } from '../contract/appointments';
import { brokenRule } from '../refusal';
import { addMinutes, minutesBetween, type Instant } from '../time/calendar';
import type { Span } from '../time/zone';
import { snapUp, type Grid } from './grid';
import { lengthenedBy, withDependents, type Linked } from './links';
import { byStart, later } from './spans';
import { assertOpen, isOpen } from './status';

type Movable = Linked & Pick<Appointment, 'start' | 'end' | 'providerId' | 'status'>;

export function startingAt<Row extends Span>(row: Row, start: Instant): Row {
  return { ...row, start, end: addMinutes(start, minutesBetween(row.start, row.end)) };
}

/** `rows` by start, with extra time straight after its service and with the same provider. */
export function withExtraTimeAttached<Row extends Movable>(rows: readonly Row[]): Row[] {
  const tails = new Map(rows.map((row) => [row.id, row]));
  return [...rows].sort(byStart).map((row) => {
    const tail = row.kind === 'extra_time' && row.leadId && tails.get(row.leadId);
    if (!tail || !row.leadId) return row;
    const attached = { ...startingAt(row, tail.end), providerId: tail.providerId };
    tails.set(row.leadId, attached);
    return attached;
  });
}

/** Shifts each row, keeping the order of those that snapping would push into one another. */
function shifted<Row extends Movable>(
  rows: readonly Row[],
  anchorId: string,
  minutes: number,
  grid: Grid,
): Row[] {
  const done: { before: Row; after: Row }[] = [];
  for (const before of [...rows].sort(byStart)) {
    const plain = addMinutes(before.start, minutes);
    const earliest = done
      .filter((other) => other.before.end <= before.start)
      .map((other) => other.after.end)
      .reduce(later, plain);
    const exact = minutes === 0 || before.id === anchorId || before.kind === 'extra_time';
    done.push({ before, after: startingAt(before, exact ? plain : snapUp(earliest, grid)) });
  }
  return done.map(({ after }) => after);
}

/**
 * The appointments that move when `chosen` goes to another time or provider, as they will be:
 * the whole visit, or only that service with its follow-on and extra time. All shift alike, and
 * those that shared its provider get the new one.
 */
export function planMove<Row extends Movable>(
  visit: readonly Row[],
  chosen: Row,
  to: { start: Instant; providerId: string },
  grid: Grid,
  reach: 'visit' | 'service' = 'visit',
): Row[] {
  assertOpen(chosen);
  const anchor = lengthenedBy(visit, chosen);
  const moving = (reach === 'visit' ? visit : withDependents(visit, anchor)).filter(isOpen);
  const minutes = minutesBetween(chosen.start, to.start);
  const moved = shifted(moving, chosen.id, minutes, grid).map((row) =>
    row.providerId === chosen.providerId ? { ...row, providerId: to.providerId } : row,
  );
  return withExtraTimeAttached(moved);
}

/** A follow-on can be moved by itself, but never ahead of the service that it finishes. */
export function assertFollowOnsFollow(visit: readonly Movable[]): void {
  const open = visit.filter(isOpen);
  const isEarly = ({ kind, leadId, start }: Movable): boolean =>
    kind === 'follow_on' && open.some(({ id, end }) => id === leadId && start < end);
  if (open.some(isEarly)) {
    throw brokenRule('follow_on_too_early', 'A follow-on cannot start before its service ends', {
      field: 'start',
    });
  }
}
