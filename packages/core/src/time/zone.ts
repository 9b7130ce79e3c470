import { tzOffset } from '@date-fns/tz';
import moment from 'moment-timezone';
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

// The clock rules travel with the code. Each runtime has its own copy, of its own age, so where a
// country has changed its rules, the server, the desk and the phones would be an hour apart.
const rulesByZone = new Map<string, moment.MomentZone | null>();

function offsetMs(ms: number, zone: string): number {
  if (!rulesByZone.has(zone)) rulesByZone.set(zone, moment.tz.zone(zone));
  const rules = rulesByZone.get(zone);
  // A stored zone can be one that only the runtime knows, such as "PST".
  return Math.round((rules ? -rules.utcOffset(ms) : tzOffset(zone, new Date(ms))) * MINUTE_MS);
}

/** The zone's name as the tz database spells it, or null when there is no such zone. */
export function canonicalZone(name: string): string | null {
  const spelled = name.trim().replaceAll(' ', '_').toLowerCase();
  return moment.tz.names().find((zone) => zone.toLowerCase() === spelled) ?? null;
}

/** The zones that countries use today, without their retired names. */
export function currentZones(): string[] {
  const zones = moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country));
  return [...new Set(zones)].sort();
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
