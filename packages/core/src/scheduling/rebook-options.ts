import type { FreeStart } from '../contract/availability';
import { addDays, daysBetween, minutesBetween, type Instant } from '../time/calendar';
import { daySpan, instantAt, localDateOf, wallTimeOf, type Span } from '../time/zone';
import { isNight, openingsIn, type Diary, type Opening } from './free-times';
import { snapNearest } from './grid';
import type { VisitStep } from './layout';
import { byStart, later } from './spans';

export const DEFAULT_REBOOK_WEEKS = 4;
export const REBOOK_WEEK_CHOICES = [2, 4, 6, 8, 12] as const;
export const REBOOK_OPTIONS = 3;

/** How many days to either side to search. A full book or a long leave widens it, up to a year. */
export const REBOOK_SEARCH_DAYS = [3, 21, 366] as const;

// Ranking counts in minutes from the wanted time of day.
const DAY_AWAY_COST = 180;
const USELESS_GAP_COST = 45;
const NIGHT_COST = 7 * DAY_AWAY_COST;

// Three starts a quarter of an hour apart would be one choice, not three.
const MINUTES_APART = 60;
const OPTIONS_A_DAY = 2;

/** The same wall-clock time, whatever the clocks do in between. */
export function weeksLater(start: Instant, weeks: number, zone: string): Instant {
  const { date, minute } = wallTimeOf(start, zone);
  return instantAt({ date: addDays(date, 7 * weeks), minute }, zone);
}

export interface RebookSearch {
  target: Instant;
  now: Instant;
  /** How many days to either side of the target to look. */
  days: number;
}

/** The starts that a search considers. With its target gone by, it looks onward from now. */
export function searchRange({ target, now, days }: RebookSearch, zone: string): Span {
  const date = localDateOf(later(target, now), zone);
  return {
    start: later(now, daySpan(addDays(date, -days), zone).start),
    end: daySpan(addDays(date, days), zone).end,
  };
}

type Ranked = Opening & { date: string; cost: number };

function distinctChoices(ranked: readonly Ranked[]): Ranked[] {
  const chosen: Ranked[] = [];
  for (const option of ranked) {
    const sameDay = chosen.filter(({ date }) => date === option.date);
    const isApart = chosen.every(
      ({ start }) => Math.abs(minutesBetween(start, option.start)) >= MINUTES_APART,
    );
    if (isApart && sameDay.length < OPTIONS_A_DAY) chosen.push(option);
    if (chosen.length === REBOOK_OPTIONS) break;
  }
  return chosen;
}

/**
 * The best free starts for a visit: the target itself, then the nearest that leave no useless
 * gap. When the target has gone by, the first free ones from now. Times at night come last, unless
 * the guest came at night.
 */
export function rebookOptions(
  diary: Diary,
  steps: readonly VisitStep[],
  search: RebookSearch,
): FreeStart[] {
  const zone = diary.grid.timezone;
  const gone = search.target < search.now;
  const ideal = gone ? search.now : snapNearest(search.target, diary.grid);
  const wanted = wallTimeOf(ideal, zone);
  const nightCost = !gone && isNight(wanted.minute) ? 0 : NIGHT_COST;

  const rank = (opening: Opening): Ranked => {
    const { date, minute } = wallTimeOf(opening.start, zone);
    const distance =
      Math.abs(minute - wanted.minute) +
      Math.abs(daysBetween(wanted.date, date)) * DAY_AWAY_COST +
      opening.uselessGaps * USELESS_GAP_COST;
    const cost = gone || opening.start === ideal ? -1 : distance;
    return { ...opening, date, cost: cost + (opening.atNight ? nightCost : 0) };
  };
  const rankedOn = (offset: number): Ranked[] => {
    const day = daySpan(addDays(wanted.date, offset), zone);
    const start = later(day.start, search.now);
    return start < day.end ? openingsIn(diary, steps, { start, end: day.end }).map(rank) : [];
  };

  const ranked: Ranked[] = [];
  let chosen: Ranked[] = [];
  for (let away = 0; away <= search.days; away += 1) {
    const worst = chosen[REBOOK_OPTIONS - 1];
    if (worst && worst.cost <= away * DAY_AWAY_COST) break;
    ranked.push(...rankedOn(away), ...(away > 0 ? rankedOn(-away) : []));
    chosen = distinctChoices(ranked.sort((a, b) => a.cost - b.cost || byStart(a, b)));
  }
  return [...new Set([...chosen, ...ranked])]
    .slice(0, REBOOK_OPTIONS)
    .map(({ start, providerId }) => ({ start, providerId }));
}
