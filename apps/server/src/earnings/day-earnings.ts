import { assertCan } from '@salon/core/access/permissions';
import type { DayEarnings } from '@salon/core/contract/earnings';
import { earningTotals } from '@salon/core/earnings/invoice-earnings';
import { fullName } from '@salon/core/guests/name';
import { weekOf } from '@salon/core/time/calendar';
import { todayAt } from '../checkout/day-book';
import { getEmployee } from '../employees/employees';
import type { Args, ReadScope } from '../http/handler';

export async function getEarnings(
  scope: ReadScope,
  { params, query }: Args<'getEarnings'>,
): Promise<DayEarnings> {
  const { id, centerIds } = await getEmployee(scope, params.id);
  assertCan(scope.actor, 'earnings', [id]);
  const date = query.date ?? (await todayAt(scope, centerIds[0] ?? ''));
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

  const lines = rows.map(({ firstName, lastName, ...line }) => ({
    ...line,
    guestName: firstName && fullName({ firstName, lastName: lastName ?? '' }),
  }));
  return {
    date,
    lines,
    ...earningTotals(lines),
    week: week.map((day) => days.find((found) => found.date === day) ?? { date: day, total: 0 }),
  };
}
