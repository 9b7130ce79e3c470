/** A calendar date, `YYYY-MM-DD`: the same in every zone. */
export type LocalDate = string;

/** A moment in UTC, as `Date.toISOString` writes it, so that text order is time order. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toInstant(ms: number): Instant {
  return new Date(ms).toISOString();
}

export function addMinutes(instant: Instant, minutes: number): Instant {
  return toInstant(Date.parse(instant) + minutes * MINUTE_MS);
}

export function minutesBetween(from: Instant, to: Instant): number {
  return (Date.parse(to) - Date.parse(from)) / MINUTE_MS;
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return toInstant(Date.parse(date) + days * DAY_MS).slice(0, 10);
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
