import { tzOffset } from '@date-fns/tz';
import {
  addDays,
  DAY_MS,
  MINUTE_MS,
  toInstant,
  utcDateOf,
  utcMinuteOf,
  type Instant,
  type LocalDate,
} from './calendar';

/** What a center's clock and calendar show. `minute` counts from 00:00. */
export interface WallTime {
  date: LocalDate;
  minute: number;
}

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: Instant;
  end: Instant;
}

const CACHED_DAYS_PER_ZONE = 5_000;
const midnightOffsets = new Map<string, Map<number, number>>();

function offsetAtUtcMidnight(day: number, zone: string): number {
  let days = midnightOffsets.get(zone);
  if (!days || days.size > CACHED_DAYS_PER_ZONE) {
    days = new Map();
    midnightOffsets.set(zone, days);
  }
  let offset = days.get(day);
  if (offset === undefined) {
    offset = tzOffset(zone, new Date(day * DAY_MS));
    days.set(day, offset);
  }
  return offset;
}

/** Asking `Intl` is slow, so only the days on which the clocks change ask for each moment. */
function offsetMs(ms: number, zone: string): number {
  const day = Math.floor(ms / DAY_MS);
  const offset = offsetAtUtcMidnight(day, zone);
  const steady = offset === offsetAtUtcMidnight(day + 1, zone);
  return Math.round((steady ? offset : tzOffset(zone, new Date(ms))) * MINUTE_MS);
}

/** The zone's name as the tz database spells it, or null when there is no such zone. */
export function canonicalZone(name: string): string | null {
  const spelled = name.trim().replaceAll(' ', '_');
  try {
    const resolved = new Intl.DateTimeFormat('en-US', { timeZone: spelled }).resolvedOptions()
      .timeZone;
    // `Intl` answers some current names with a retired alias (Asia/Kolkata → Asia/Calcutta).
    return resolved.toLowerCase() === spelled.toLowerCase() ? resolved : spelled;
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

export function wallTimeOf(instant: Instant, zone: string): WallTime {
  const ms = Date.parse(instant);
  const wall = ms + offsetMs(ms, zone);
  return { date: utcDateOf(wall), minute: utcMinuteOf(wall) };
}

export function localDateOf(instant: Instant, zone: string): LocalDate {
  return wallTimeOf(instant, zone).date;
}

/**
 * The moment at which the zone's clocks show a time. A time that occurs twice gives the first;
 * one that the clocks skip moves forward by the length of the skip.
 */
export function instantAt({ date, minute }: WallTime, zone: string): Instant {
  const wall = Date.parse(date) + minute * MINUTE_MS;
  const before = offsetMs(wall - DAY_MS, zone);
  const after = offsetMs(wall + DAY_MS, zone);
  const holds = (offset: number): boolean => offsetMs(wall - offset, zone) === offset;
  return toInstant(wall - (holds(before) || !holds(after) ? before : after));
}

export function daySpan(date: LocalDate, zone: string): Span {
  return {
    start: instantAt({ date, minute: 0 }, zone),
    end: instantAt({ date: addDays(date, 1), minute: 0 }, zone),
  };
}
