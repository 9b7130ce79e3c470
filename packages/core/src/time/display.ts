import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Instant, LocalDate } from './calendar';
import { wallTimeOf, type Span } from './zone';

const DATE_PATTERNS = {
  weekday: 'EEE',
  short: 'EEE, MMM d',
  medium: 'MMM d, yyyy',
  long: 'EEEE, MMMM d',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(date: LocalDate, style: DateStyle = 'medium'): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

/** Minutes from midnight on a 12-hour clock: 810 → "1:30 PM". */
export function formatClock(minute: number): string {
  const hour = Math.floor(minute / 60) % 24;
  return `${hour % 12 || 12}:${String(minute % 60).padStart(2, '0')} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** 780 → "1 PM". */
export function formatHour(minute: number): string {
  return formatClock(minute).replace(':00', '');
}

/** "9:00–10:30 AM", or "11:30 AM–1:00 PM". */
export function formatClockSpan(fromMinute: number, toMinute: number): string {
  const [from, to] = [formatClock(fromMinute), formatClock(toMinute)];
  const sameHalf =
    fromMinute < toMinute && Math.floor(fromMinute / 720) === Math.floor(toMinute / 720);
  return `${sameHalf ? from.slice(0, -3) : from}–${to}`;
}

export function formatTimeSpan({ start, end }: Span, zone: string): string {
  return formatClockSpan(wallTimeOf(start, zone).minute, wallTimeOf(end, zone).minute);
}

export function formatTime(instant: Instant, zone: string): string {
  return formatClock(wallTimeOf(instant, zone).minute);
}

export function formatDateTime(
  instant: Instant,
  zone: string,
  style: DateStyle = 'medium',
): string {
  const { date, minute } = wallTimeOf(instant, zone);
  return `${formatDate(date, style)}, ${formatClock(minute)}`;
}

/** 90 → "1 h 30 min". */
export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`;
}
