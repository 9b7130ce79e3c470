import type { Center } from '../contract/business';
import { brokenRule } from '../refusal';
import { addMinutes, MINUTE_MS, toInstant, type Instant, type LocalDate } from '../time/calendar';
import { daySpan, wallTimeOf } from '../time/zone';

/** Slots follow the center's wall clock, so they stay at :00, :20 and :40 when it changes. */
export type Grid = Pick<Center, 'timezone' | 'slotMinutes'>;

function minutesPastSlot(instant: Instant, { timezone, slotMinutes }: Grid): number {
  return wallTimeOf(instant, timezone).minute % slotMinutes;
}

function wholeMinute(instant: Instant, round: (minutes: number) => number): Instant {
  return toInstant(round(Date.parse(instant) / MINUTE_MS) * MINUTE_MS);
}

export function isOnGrid(instant: Instant, grid: Grid): boolean {
  return Date.parse(instant) % MINUTE_MS === 0 && minutesPastSlot(instant, grid) === 0;
}

export function assertOnGrid(start: Instant, grid: Grid): void {
  if (!isOnGrid(start, grid)) {
    throw brokenRule('off_grid', `Start times are every ${grid.slotMinutes} minutes`, {
      field: 'start',
    });
  }
}

/** The first slot at or after a moment. A half-hour clock change can make it take two steps. */
export function snapUp(instant: Instant, grid: Grid): Instant {
  const minute = wholeMinute(instant, Math.ceil);
  const past = minutesPastSlot(minute, grid);
  return past === 0 ? minute : snapUp(addMinutes(minute, grid.slotMinutes - past), grid);
}

/** The slot that holds a moment: for a tap. */
export function snapDown(instant: Instant, grid: Grid): Instant {
  const minute = wholeMinute(instant, Math.floor);
  const past = minutesPastSlot(minute, grid);
  return past === 0 ? minute : snapDown(addMinutes(minute, -past), grid);
}

/** The closest slot, the later one on a tie: for a drag or a rebooking target. */
export function snapNearest(instant: Instant, grid: Grid): Instant {
  const [down, up] = [snapDown(instant, grid), snapUp(instant, grid)];
  const ms = Date.parse(instant);
  return ms - Date.parse(down) < Date.parse(up) - ms ? down : up;
}

export function nextSlot(slot: Instant, grid: Grid): Instant {
  return snapUp(addMinutes(slot, grid.slotMinutes), grid);
}

/** Every start of a local day. An hour that occurs twice is there twice; a skipped one is not. */
export function slotsOn(date: LocalDate, grid: Grid): Instant[] {
  const day = daySpan(date, grid.timezone);
  const slots: Instant[] = [];
  for (let slot = snapUp(day.start, grid); slot < day.end; slot = nextSlot(slot, grid)) {
    slots.push(slot);
  }
  return slots;
}
