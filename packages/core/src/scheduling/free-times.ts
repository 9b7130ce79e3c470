import type { FreeStart, ProviderHours } from '../contract/availability';
import { addMinutes, minutesBetween, type Instant } from '../time/calendar';
import { wallTimeOf, type Span } from '../time/zone';
import { findConflict, holdsSlot, type Held } from './conflict';
import { nextSlot, snapDown, snapUp, type Grid } from './grid';
import { openSpansAround } from './hours';
import { layOutVisit, providersOf, type Placement, type VisitStep } from './layout';
import { byStart, covers, later, overlaps, subtractSpans } from './spans';

/** What is known of the providers' time: from the database, or from a device's cache. */
export interface Diary {
  grid: Grid;
  busy: readonly Held[];
  hours: readonly ProviderHours[];
}

export interface Opening extends FreeStart {
  /** How many stretches it would leave that are too short to sell. */
  uselessGaps: number;
  /** Free only because its provider has set no hours, at a time when few salons are open. */
  atNight: boolean;
}

const SHORTEST_USEFUL_GAP_MINUTES = 30;
export const DAYTIME = { fromMinute: 8 * 60, toMinute: 20 * 60 };

export function isNight(minuteOfDay: number): boolean {
  return minuteOfDay < DAYTIME.fromMinute || minuteOfDay >= DAYTIME.toMinute;
}

/** The time whose bookings decide which starts within `range` are free. */
export function diaryRange(steps: readonly VisitStep[], range: Span, grid: Grid): Span {
  const longest = steps.reduce(
    (sum, { minutes, followOn, alongsideAtMinute = 0 }) =>
      sum +
      alongsideAtMinute +
      minutes +
      (followOn ? followOn.gapMinutes + followOn.minutes : 0) +
      4 * grid.slotMinutes,
    0,
  );
  return {
    start: addMinutes(range.start, -SHORTEST_USEFUL_GAP_MINUTES),
    end: addMinutes(range.end, longest + SHORTEST_USEFUL_GAP_MINUTES),
  };
}

function freeSpans({ grid, busy, hours }: Diary, providerId: string, range: Span): Span[] {
  const own = hours.find((each) => each.providerId === providerId);
  const taken = busy.filter(
    (held) => held.providerId === providerId && holdsSlot(held) && overlaps(held, range),
  );
  return subtractSpans(openSpansAround(own, range, grid.timezone), taken);
}

/** Null when the visit does not fit. Less than a slot cannot be helped, so it does not count. */
function uselessGapsOf(
  placements: readonly Placement[],
  free: ReadonlyMap<string, Span[]>,
  grid: Grid,
): number | null {
  let count = 0;
  for (const placement of placements) {
    const room = free.get(placement.providerId)?.find((span) => covers(span, placement));
    if (!room) return null;
    count += [
      minutesBetween(room.start, placement.start),
      minutesBetween(placement.end, room.end),
    ].filter((gap) => gap >= grid.slotMinutes && gap < SHORTEST_USEFUL_GAP_MINUTES).length;
  }
  return placements.length > 1 && findConflict(placements, []) ? null : count;
}

/** How much later a visit must start for each part to have room. Infinite if one never has. */
function minutesUntilRoom(
  placements: readonly Placement[],
  free: ReadonlyMap<string, Span[]>,
): number {
  const waits = placements.map(({ providerId, start, end }) => {
    const length = minutesBetween(start, end);
    const room = free
      .get(providerId)
      ?.find((span) => span.end >= end && minutesBetween(span.start, span.end) >= length);
    return room ? minutesBetween(start, room.start) : Infinity;
  });
  return Math.max(0, ...waits);
}

/** The starts within `range`, in order, at which a whole visit is free and within hours. */
export function openingsIn(
  diary: Diary,
  steps: readonly VisitStep[],
  range: Span,
  { limit = Infinity, daytimeOnly = false } = {},
): Opening[] {
  const { grid } = diary;
  const [first] = steps;
  if (!first) return [];
  const around = diaryRange(steps, range, grid);
  const free = new Map(providersOf(steps).map((id) => [id, freeSpans(diary, id, around)]));
  const hasHours = diary.hours.some((own) => own.providerId === first.providerId && own.shifts);
  const openings: Opening[] = [];
  let start = range.start;
  for (const room of free.get(first.providerId) ?? []) {
    if (!overlaps(room, range)) continue;
    const lastStart = addMinutes(room.end, -first.minutes);
    if (start > lastStart) continue;
    start = snapUp(later(room.start, start), grid);
    for (; start <= lastStart && start < range.end; start = nextSlot(start, grid)) {
      const atNight = !hasHours && isNight(wallTimeOf(start, grid.timezone).minute);
      if (atNight && daytimeOnly) continue;
      const placements = layOutVisit(steps, start, grid);
      const uselessGaps = uselessGapsOf(placements, free, grid);
      if (uselessGaps !== null) {
        openings.push({ start, providerId: first.providerId, uselessGaps, atNight });
        if (openings.length >= limit) return openings;
        continue;
      }
      // The jump falls short by the loop's own step, and by the slot that a clock change can add.
      const jump = minutesUntilRoom(placements, free) - 2 * grid.slotMinutes;
      if (jump === Infinity) return openings;
      if (jump > 0) start = snapDown(addMinutes(start, jump), grid);
    }
  }
  return openings;
}

/** The part of a visit whose provider would be in two places at once, whenever it started. */
export function clashWithin(
  steps: readonly VisitStep[],
  from: Instant,
  grid: Grid,
): Held | undefined {
  return findConflict(layOutVisit(steps, snapUp(from, grid), grid), []);
}

/** "First available": the earliest starts not at night, each with the first of `plans` that is free then. */
export function firstFreeStarts(
  diary: Diary,
  plans: readonly (readonly VisitStep[])[],
  range: Span,
  limit: number,
): FreeStart[] {
  let best: Opening[] = [];
  for (const steps of plans) {
    if (clashWithin(steps, range.start, diary.grid)) continue;
    // Once the list is full, only an earlier start can get onto it.
    const end: Instant = best[limit - 1]?.start ?? range.end;
    const listed = new Set(best.map(({ start }) => start));
    const openings = openingsIn(
      diary,
      steps,
      { start: range.start, end },
      { limit, daytimeOnly: true },
    ).filter(({ start }) => !listed.has(start));
    best = [...best, ...openings].sort(byStart).slice(0, limit);
  }
  return best.map(({ start, providerId }) => ({ start, providerId }));
}
