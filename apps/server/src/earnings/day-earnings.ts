import { assertCan } from '@salon/core/access/permissions';
import type { DayEarnings } from '@salon/core/contract/earnings';
import { earningTotals } from '@salon/core/earnings/invoice-earnings';
import { weekOf } from '@salon/core/time/calendar';
import { localDateOf } from '@salon/core/time/zone';
import { getCenter } from '../business/centers';
import { getEmployee } from '../employees/employees';
import { joinedName } from '../guests/guests';
import type { Args, ReadScope } from '../http/handler';

export async function getEarnings(
  scope: ReadScope,
  { params, query }: Args<'getEarnings'>,
): Promise<DayEarnings> {
  const { id, centerIds } = await getEmployee(scope, params.id);
  assertCan(scope.actor, 'earnings', [id]);
  const date =
    query.date ?? localDateOf(scope.now, (await getCenter(scope, centerIds[0] ?? '')).timezone);
  const week = weekOf(date);
  const theirs = scope.db.from('earningLines').where('employeeId', '=', id);

  const rows = await theirs
    .leftJoin('guests', 'guests.id', 'earningLines.guestId')
    .selectAll('earningLines')
    .select(['firstName', 'lastName'])
    .where('date', '=', date)
    .orderBy('earningLines.createdAt')
    .orderBy('settlementId')
    .orderBy('position')
    .execute();
  const days = await theirs
    .select(({ fn }) => ['date', fn.sum<number>('amount').as('total')])
    .where('date', 'in', week)
    .groupBy('date')
    .execute();

  const lines = rows.map((row) => ({ ...row, guestName: joinedName(row) }));
  return {
    date,
    lines,
    ...earningTotals(lines),
    week: week.map((day) => days.find((found) => found.date === day) ?? { date: day, total: 0 }),
  };
}
