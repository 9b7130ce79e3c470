import { toInstant, type LocalDate } from '@salon/core/time/calendar';
import { localDateOf } from '@salon/core/time/zone';

/** By this device's clock. */
export function todayIn(zone: string): LocalDate {
  return localDateOf(toInstant(Date.now()), zone);
}
