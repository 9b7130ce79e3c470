import type { Center } from '@salon/core/contract/business';
import type { AppointmentRecord } from '@salon/core/scheduling/booking';
import { assertNoConflict } from '@salon/core/scheduling/conflict';
import { assertOnGrid } from '@salon/core/scheduling/grid';
import { extentOf } from '@salon/core/scheduling/spans';
import type { Writing } from '../db/database';
import { busyTimes } from './diary';
import { changeAppointments } from './visits';

/**
 * The one way that appointments take up time. Stores `wanted`, which are new or are changed from
 * their namesakes in `stored`, all or none. A conflict is reported before a start off the grid.
 */
export async function saveArrangement(
  scope: Writing,
  center: Center,
  wanted: readonly AppointmentRecord[],
  stored: readonly AppointmentRecord[] = [],
): Promise<void> {
  const before = new Map(stored.map((row) => [row.id, row]));
  const providerIds = [...new Set(wanted.map(({ providerId }) => providerId))];
  await scope.lock('provider', ...providerIds);
  const busy = await busyTimes(scope, providerIds, extentOf(wanted));
  assertNoConflict(wanted, busy);
  for (const { id, kind, start } of wanted) {
    if (kind !== 'extra_time' && start !== before.get(id)?.start) assertOnGrid(start, center);
  }

  const added = wanted.filter(({ id }) => !before.has(id));
  await scope.db.insert('appointments', added);
  for (const { id } of added) scope.announce('appointment', id, center.id);
  for (const row of wanted.filter(({ id }) => before.has(id))) {
    const { start, end, providerId, serviceId } = row;
    await changeAppointments(scope, [row], { start, end, providerId, serviceId });
  }
}
