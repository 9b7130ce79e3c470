import type { ProviderHours } from '../contract/availability';
import { addDays, weekdayOf, type LocalDate } from '../time/calendar';
import { daySpan, instantAt, localDateOf, type Span } from '../time/zone';
import { covers, extentOf, overlaps, subtractSpans } from './spans';

/** Left out, or with no shifts set, a provider is open all day. */
type Hours = Pick<ProviderHours, 'shifts' | 'timeOff'> | undefined;

function shiftsOn(hours: Hours, date: LocalDate, zone: string): Span[] {
  if (!hours?.shifts) return [daySpan(date, zone)];
  const weekday = weekdayOf(date);
  return hours.shifts
    .filter((shift) => shift.weekday === weekday)
    .map(({ fromMinute, toMinute }) => ({
      start: instantAt({ date, minute: fromMinute }, zone),
      end: instantAt({ date, minute: toMinute }, zone),
    }));
}

function shiftsAround(hours: Hours, range: Span, zone: string): Span[] {
  const shifts: Span[] = [];
  const last = localDateOf(range.end, zone);
  for (let date = localDateOf(range.start, zone); date <= last; date = addDays(date, 1)) {
    shifts.push(...shiftsOn(hours, date, zone));
  }
  return shifts;
}

/** When a provider works on the local days that `range` touches: shifts, less time off. */
export function openSpansAround(hours: Hours, range: Span, zone: string): Span[] {
  return subtractSpans(shiftsAround(hours, range, zone), hours?.timeOff ?? []);
}

export function openSpansOn(hours: Hours, date: LocalDate, zone: string): Span[] {
  return subtractSpans(shiftsOn(hours, date, zone), hours?.timeOff ?? []);
}

export interface ClosedSpan extends Span {
  kind: 'time_off' | 'break' | 'off_hours';
  label: string;
}

/** What to shade in a provider's column. The spans lie within the day. */
export function closedSpansOn(hours: Hours, date: LocalDate, zone: string): ClosedSpan[] {
  const day = daySpan(date, zone);
  const shifts = shiftsOn(hours, date, zone);
  const timeOff = (hours?.timeOff ?? []).filter((off) => overlaps(off, day));
  const away = timeOff.map(({ start, end, label }): ClosedSpan => ({
    start: start < day.start ? day.start : start,
    end: end > day.end ? day.end : end,
    kind: 'time_off',
    label: label || 'Time off',
  }));
  const unworked = subtractSpans([day], [...shifts, ...timeOff]).map((span): ClosedSpan =>
    shifts.length > 0 && covers(extentOf(shifts), span)
      ? { ...span, kind: 'break', label: 'Break' }
      : { ...span, kind: 'off_hours', label: 'Not working' },
  );
  return [...away, ...unworked];
}

const warnings: Record<ClosedSpan['kind'], string> = {
  time_off: 'has time off then',
  break: 'is on a break then',
  off_hours: 'is not working then',
};

/** What to say about a booking outside a provider's hours. It warns, and never blocks. */
export function hoursWarning(
  providerName: string,
  hours: Hours,
  booking: Span,
  zone: string,
): string | null {
  const dates = new Set([localDateOf(booking.start, zone), localDateOf(booking.end, zone)]);
  const closed = [...dates]
    .flatMap((date) => closedSpansOn(hours, date, zone))
    .find((span) => overlaps(span, booking));
  return closed ? `${providerName} ${warnings[closed.kind]}` : null;
}
