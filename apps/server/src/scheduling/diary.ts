import type { BusyTime, ProviderHours } from '@salon/core/contract/availability';
import type { Center } from '@salon/core/contract/business';
import { limits } from '@salon/core/limits';
import type { Diary } from '@salon/core/scheduling/free-times';
import { addMinutes, type Instant } from '@salon/core/time/calendar';
import type { Span } from '@salon/core/time/zone';
import type { Reading } from '../db/database';
import type { AppointmentQuery } from './present';

/** No appointment is longer than the longest service, which bounds the range of the index. */
export function during(query: AppointmentQuery, { start, end }: Span): AppointmentQuery {
  return query
    .where('start', '>', addMinutes(start, -limits.serviceMinutes))
    .where('start', '<', end)
    .where('end', '>', start);
}

/** When providers are taken, at any center. */
export async function busyTimes(
  { db }: Reading,
  providerIds: readonly string[],
  range: Span,
): Promise<BusyTime[]> {
  if (providerIds.length === 0) return [];
  return during(db.from('appointments'), range)
    .select(['id', 'providerId', 'start', 'end'])
    .where('providerId', 'in', providerIds)
    .where('status', '!=', 'cancelled')
    .execute();
}

/** Weekly hours at a center, with the time off that ends after `since`. */
export async function hoursOf(
  { db }: Reading,
  centerId: string,
  providerIds: readonly string[],
  since: Instant,
): Promise<ProviderHours[]> {
  if (providerIds.length === 0) return [];
  const weekly = await db
    .from('weeklyHours')
    .select(['providerId', 'shifts'])
    .where('centerId', '=', centerId)
    .where('providerId', 'in', providerIds)
    .execute();
  const timeOff = await db
    .from('timeOff')
    .selectAll()
    .where('providerId', 'in', providerIds)
    .where('end', '>', since)
    .orderBy('start')
    .execute();
  return providerIds.map((providerId) => ({
    providerId,
    shifts: weekly.find((row) => row.providerId === providerId)?.shifts ?? null,
    timeOff: timeOff.filter((row) => row.providerId === providerId),
  }));
}

export async function loadDiary(
  scope: Reading,
  center: Center,
  providerIds: readonly string[],
  range: Span,
): Promise<Diary> {
  return {
    grid: center,
    busy: await busyTimes(scope, providerIds, range),
    hours: await hoursOf(scope, center.id, providerIds, range.start),
  };
}
