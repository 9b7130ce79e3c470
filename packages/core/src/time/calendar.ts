/** A calendar date, `YYYY-MM-DD`: the same in every zone. */
export type LocalDate = string;

/** A moment in UTC, as `Date.toISOString` writes it, so that text order is time order. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const CACHED_DATES = 5_000;
const dates = new Map<number, LocalDate>();

/** The date in UTC. Searching a book asks for the same few thousands of times, and `Date` is slow. */
export function utcDateOf(ms: number): LocalDate {
  const day = Math.floor(ms / DAY_MS);
  let date = dates.get(day);
  if (date === undefined) {
    if (dates.size === CACHED_DATES) dates.clear();
    date = new Date(ms).toISOString().slice(0, 10);
    dates.set(day, date);
  }
  return date;
}

/** The whole minutes since midnight in UTC. */
export function utcMinuteOf(ms: number): number {
  return Math.floor(ms / MINUTE_MS) - Math.floor(ms / DAY_MS) * 24 * 60;
}

const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

export function toInstant(ms: number): Instant {
  if (ms % MINUTE_MS !== 0) return new Date(ms).toISOString();
  const minute = utcMinuteOf(ms);
  return `${utcDateOf(ms)}T${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}:00.000Z`;
}

export function addMinutes(instant: Instant, minutes: number): Instant {
  return toInstant(Date.parse(instant) + minutes * MINUTE_MS);
}

export function minutesBetween(from: Instant, to: Instant): number {
  return (Date.parse(to) - Date.parse(from)) / MINUTE_MS;
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return utcDateOf(Date.parse(date) + days * DAY_MS);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Monday is 0 and Sunday is 6. */
export function weekdayOf(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** Monday to Sunday of the week that holds `date`. */
export function weekOf(date: LocalDate): LocalDate[] {
  const monday = addDays(date, -weekdayOf(date));
  return Array.from({ length: 7 }, (_, day) => addDays(monday, day));
}
