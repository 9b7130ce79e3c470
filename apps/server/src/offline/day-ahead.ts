import { wholePage } from '@salon/core/contract/shapes';
import { limits } from '@salon/core/limits';
import type { Answer, Args, ReadScope } from '../http/handler';
import { listDayAppointments } from '../scheduling/list-appointments';
import { recordsOf } from '../treatments/records';

async function guestIdsOn(scope: ReadScope, day: Args<'listDayGuests'>): Promise<string[]> {
  const { items } = await listDayAppointments(scope, day);
  return [...new Set(items.map(({ guestId }) => guestId))];
}

export async function listDayGuests(
  scope: ReadScope,
  day: Args<'listDayGuests'>,
): Promise<Answer<'listDayGuests'>> {
  return wholePage(await scope.db.findAll('guests', await guestIdsOn(scope, day)));
}

export async function listDayTreatments(
  scope: ReadScope,
  day: Args<'listDayTreatments'>,
): Promise<Answer<'listDayTreatments'>> {
  const guestIds = await guestIdsOn(scope, day);
  if (guestIds.length === 0) return wholePage([]);
  const latestFirst = await scope.db
    .from('treatmentRecords')
    .innerJoin('appointments', 'appointments.id', 'treatmentRecords.id')
    .select(['treatmentRecords.id', 'treatmentRecords.guestId'])
    .where('treatmentRecords.guestId', 'in', guestIds)
    .orderBy('start', 'desc')
    .execute();
  const counts = new Map<string, number>();
  const latest = latestFirst.filter(({ guestId }) => {
    const count = (counts.get(guestId) ?? 0) + 1;
    counts.set(guestId, count);
    return count <= limits.treatmentsFetchedAhead;
  });
  return wholePage(
    await recordsOf(
      scope,
      latest.map(({ id }) => id),
    ),
  );
}
