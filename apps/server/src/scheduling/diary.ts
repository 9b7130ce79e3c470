import type { BusyTime, ProviderHours } from '@salon/core/contract/availability';
import type { Center } from '@salon/core/contract/business';
import { limits } from '@salon/core/limits';
import type { Diary } from '@salon/core/scheduling/free-times';
import { addMinutes, type Instant } from '@salon/core/time/calendar';
import type { Span } from '@salon/core/time/zone';
import { statement } from '../db/business-queries';
import type { Reading } from '../db/database';
import { together } from '../db/together';
import type { AppointmentQuery } from './present';

export interface Window extends Span {
  startsAfter: Instant;
}

/** No appointment is longer than the longest service, which bounds the range of the index. */
export function windowOf({ start, end }: Span): Window {
  return { start, end, startsAfter: addMinutes(start, -limits.serviceMinutes) };
}

export function during(query: AppointmentQuery, window: Window): AppointmentQuery {
  return query
    .where('start', '>', window.startsAfter)
    .where('start', '<', window.end)
    .where('end', '>', window.start);
}

interface Providers {
  providerIds: readonly string[];
}

const takenDuring = statement((db, values: Providers & Window) =>
  during(db.from('appointments'), values)
    .select(['id', 'providerId', 'start', 'end'])
    .where('providerId', 'in', values.providerIds)
    .where('status', '!=', 'cancelled'),
);

const shiftsAt = statement((db, { centerId, providerIds }: Providers & { centerId: string }) =>
  db
    .from('weeklyHours')
    .select(['providerId', 'shifts'])
    .where('centerId', '=', centerId)
    .where('providerId', 'in', providerIds),
);

const timeOffSince = statement((db, { since, providerIds }: Providers & { since: Instant }) =>
  db
    .from('timeOff')
    .selectAll()
    .where('providerId', 'in', providerIds)
    .where('end', '>', since)
    .orderBy('start'),
);

/** When providers are taken, at any center. */
export function busyTimes(
  { db }: Reading,
  providerIds: readonly string[],
  range: Span,
): Promise<BusyTime[]> {
  return db.rows(takenDuring, { ...windowOf(range), providerIds });
}

/** Weekly hours at a center, with the time off that ends after `since`. */
export async function hoursOf(
  { db }: Reading,
  centerId: string,
  providerIds: readonly string[],
  since: Instant,
): Promise<ProviderHours[]> {
  const [weekly, timeOff] = await together([
    db.rows(shiftsAt, { centerId, providerIds }),
    db.rows(timeOffSince, { since, providerIds }),
  ]);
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
  const [busy, hours] = await together([
    busyTimes(scope, providerIds, range),
    hoursOf(scope, center.id, providerIds, range.start),
  ]);
  return { grid: center, busy, hours };
}
