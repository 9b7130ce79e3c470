import type { Center } from '@salon/core/contract/business';
import type { Point, Size } from '@salon/core/drawing/geometry';
import type { Grid } from '@salon/core/scheduling/grid';
import {
  addMinutes,
  minutesBetween,
  type Instant,
  type LocalDate,
} from '@salon/core/time/calendar';
import { daySpan, type Span } from '@salon/core/time/zone';
import { sizes } from '@/constants/theme';

export interface Column {
  id: string;
  name: string;
  /** False for someone who has left or stopped taking bookings, but still has some that day. */
  bookable: boolean;
}

export interface Box extends Size {
  left: number;
  top: number;
}

/** How a day maps to pixels. Height is time elapsed, so a day of 25 hours is simply taller. */
export interface Geometry {
  grid: Grid;
  date: LocalDate;
  day: Span;
  columns: readonly Column[];
  columnWidth: number;
  minuteHeight: number;
  textScale: number;
  corner: Size;
  content: Size;
}

export interface Room {
  width: number;
  wide: boolean;
  fontScale: number;
}

/** Half an hour holds three lines of text, and ten-minute slots get more room to be hit. */
const MINUTE_HEIGHT: Record<Center['slotMinutes'], number> = { 10: 2.4, 15: 1.8, 20: 1.8, 30: 1.8 };
const NARROWEST_COLUMN = { phone: 104, desk: 76 };
const CORNER = { width: 50, height: 52 };
/** Keeps the last column clear of a desk's scroll bar. */
const END_MARGIN = 12;

export function geometryOf(
  date: LocalDate,
  grid: Grid,
  columns: readonly Column[],
  room: Room,
): Geometry {
  const textScale = Math.min(sizes.largestGridText, Math.max(1, room.fontScale));
  const corner = { width: CORNER.width * textScale, height: CORNER.height * textScale };
  const share = (room.width - corner.width - END_MARGIN) / Math.max(1, columns.length);
  const narrowest = NARROWEST_COLUMN[room.wide ? 'desk' : 'phone'] * textScale;
  const columnWidth = Math.floor(Math.max(narrowest, share));
  const minuteHeight = MINUTE_HEIGHT[grid.slotMinutes] * textScale;
  const day = daySpan(date, grid.timezone);
  const content = {
    width: columnWidth * columns.length,
    height: minutesBetween(day.start, day.end) * minuteHeight,
  };
  return { grid, date, day, columns, columnWidth, minuteHeight, textScale, corner, content };
}

export const clamp = (value: number, low: number, high: number): number =>
  Math.max(low, Math.min(high, value));

export function heightAt({ day, minuteHeight, content }: Geometry, instant: Instant): number {
  return clamp(minutesBetween(day.start, instant) * minuteHeight, 0, content.height);
}

export function timeAt({ day, minuteHeight }: Geometry, y: number): Instant {
  return addMinutes(day.start, y / minuteHeight);
}

export function columnAt({ columns, columnWidth }: Geometry, x: number): Column | undefined {
  return columns[clamp(Math.floor(x / columnWidth), 0, columns.length - 1)];
}

/** The part of a span that falls on the day, in a provider's column. Null without a column. */
export function boxOf(geometry: Geometry, held: Span & { providerId: string }): Box | null {
  const index = geometry.columns.findIndex(({ id }) => id === held.providerId);
  const top = heightAt(geometry, held.start);
  const height = heightAt(geometry, held.end) - top;
  if (index < 0 || height === 0) return null;
  return { left: index * geometry.columnWidth, top, width: geometry.columnWidth, height };
}

export function contains(box: Box, { x, y }: Point): boolean {
  return x >= box.left && x < box.left + box.width && y >= box.top && y < box.top + box.height;
}

export function intersects(a: Box, b: Box): boolean {
  const across = a.left < b.left + b.width && b.left < a.left + a.width;
  return across && a.top < b.top + b.height && b.top < a.top + a.height;
}
