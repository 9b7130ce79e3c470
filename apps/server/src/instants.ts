import { toInstant, type Instant } from '@salon/core/time/calendar';

export function after(instant: Instant, ms: number): Instant {
  return toInstant(Date.parse(instant) + ms);
}
