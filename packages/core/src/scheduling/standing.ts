import type { StandingTurn } from '../contract/rebooking';
import { daysBetween, type Instant } from '../time/calendar';
import { localDateOf } from '../time/zone';
import { snapNearest, type Grid } from './grid';
import { weeksLater } from './rebook-options';

export const DEFAULT_STANDING_VISITS = 6;

/** Half a week, so that the choices for one visit of a weekly series never meet the next one's. */
export const NEARBY_DAYS = 3;

/** The wanted times of a standing booking: every `weeks` from `start`, less those gone by. */
export function standingTargets(
  start: Instant,
  { weeks, count }: { weeks: number; count: number },
  now: Instant,
  zone: string,
): Instant[] {
  let first = 1;
  while (weeksLater(start, first * weeks, zone) < now) first += 1;
  return Array.from({ length: count }, (_, turn) =>
    weeksLater(start, (first + turn) * weeks, zone),
  );
}

export interface PreviewedTurn extends StandingTurn {
  state: 'free' | 'clash' | 'booked';
  /** What will be booked. Null for a turn that is booked already, skipped, or has no room. */
  start: Instant | null;
  /** The visit that the guest already has around then. */
  bookedAt?: Instant;
}

/**
 * What a standing booking would do at one turn. A clash takes its best alternative, unless staff
 * have picked another, or null to skip it. A week in which the guest is booked is left alone.
 */
export function previewTurn(
  turn: StandingTurn,
  picked: Instant | null | undefined,
  bookedStarts: readonly Instant[],
  grid: Grid,
): PreviewedTurn {
  const dateOf = (instant: Instant): string => localDateOf(instant, grid.timezone);
  const bookedAt = bookedStarts.find(
    (start) => Math.abs(daysBetween(dateOf(start), dateOf(turn.target))) <= NEARBY_DAYS,
  );
  if (bookedAt) return { ...turn, state: 'booked', start: null, bookedAt };
  const starts = turn.options.map(({ start }) => start);
  const best = starts[0] ?? null;
  if (best === snapNearest(turn.target, grid)) return { ...turn, state: 'free', start: best };
  const start = picked === null ? null : (starts.find((each) => each === picked) ?? best);
  return { ...turn, state: 'clash', start };
}
