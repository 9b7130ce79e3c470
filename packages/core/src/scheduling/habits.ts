import type { Appointment } from '../contract/appointments';
import { limits } from '../limits';
import { addMinutes, DAY_MS, type Instant } from '../time/calendar';
import { DEFAULT_REBOOK_WEEKS } from './rebook-options';
import { byStart } from './spans';
import { isDropped, isOpen } from './status';

type Past = Pick<Appointment, 'start' | 'status' | 'kind'>;

/** In weeks: the provider's "back in N weeks", and the guest's own rhythm. */
export interface Intervals {
  advised: number | null;
  rhythm: number | null;
}

const WEEK_MINUTES = 7 * 24 * 60;
const RECENT_INTERVALS = 6;
/** One interval is chance; two begin to be a habit. */
const FEWEST_INTERVALS = 2;
/** A return within days is a touch-up or the rest of the same visit. */
const SAME_VISIT_DAYS = 4;

/** "Usually every N weeks": the median of a guest's recent intervals, so one holiday is ignored. */
export function rhythmWeeks(history: readonly Past[]): number | null {
  const intervals: number[] = [];
  let previous: number | undefined;
  for (const { start } of history.filter(({ status }) => status === 'completed').sort(byStart)) {
    const day = Date.parse(start) / DAY_MS;
    if (previous !== undefined && day - previous < SAME_VISIT_DAYS) continue;
    if (previous !== undefined) intervals.push(day - previous);
    previous = day;
  }
  if (intervals.length < FEWEST_INTERVALS) return null;
  const recent = intervals.slice(-RECENT_INTERVALS).sort((a, b) => a - b);
  const middle = recent.slice(Math.ceil(recent.length / 2) - 1, Math.floor(recent.length / 2) + 1);
  const days = middle.reduce((sum, interval) => sum + interval) / middle.length;
  return Math.min(limits.rebookWeeks, Math.round(days / 7));
}

export function formatEvery(weeks: number): string {
  return weeks === 1 ? 'every week' : `every ${weeks} weeks`;
}

export function formatWeeks(weeks: number): string {
  return weeks === 1 ? '1 week' : `${weeks} weeks`;
}

/** The provider's "back in N weeks" for a visit. Of several, the soonest. */
export function advisedWeeks(visit: readonly Pick<Appointment, 'returnInWeeks'>[]): number | null {
  const advised = visit.flatMap(({ returnInWeeks }) => returnInWeeks ?? []);
  return advised.length > 0 ? Math.min(...advised) : null;
}

/** The latest appointment for the service that a guest books most: it names the provider too. */
export function usualBooking<Row extends Past & Pick<Appointment, 'serviceId'>>(
  history: readonly Row[],
): Row | undefined {
  const latestFirst = history
    .filter((row) => row.kind === 'service' && !isDropped(row))
    .sort((a, b) => byStart(b, a));
  const times = ({ serviceId }: Row): number =>
    latestFirst.filter((row) => row.serviceId === serviceId).length;
  return [...latestFirst].sort((a, b) => times(b) - times(a))[0];
}

/** The first appointment of each visit still to come, soonest first, apart from one visit. */
export function upcomingVisits<Row extends Past & Pick<Appointment, 'visitId'>>(
  history: readonly Row[],
  now: Instant,
  exceptVisitId?: string,
): Row[] {
  return history
    .filter((row) => isOpen(row) && row.start > now && row.visitId !== exceptVisitId)
    .sort(byStart)
    .filter((row, index, all) => all.findIndex(({ visitId }) => visitId === row.visitId) === index);
}

/**
 * The interval to offer first: the provider's advice, or else the default. A guest who is already
 * past their own rhythm is not made to wait for the default.
 */
export function openingWeeks(
  { advised, rhythm }: Intervals,
  lastVisitAt: Instant,
  now: Instant,
): number {
  const isOverdue = rhythm !== null && dueAfter(lastVisitAt, rhythm) < now;
  return advised ?? (isOverdue ? rhythm : DEFAULT_REBOOK_WEEKS);
}

export function dueAfter(lastVisitAt: Instant, weeks: number): Instant {
  return addMinutes(lastVisitAt, weeks * WEEK_MINUTES);
}
