import type { DueGuest } from '@salon/core/contract/rebooking';
import type { Page } from '@salon/core/contract/shapes';
import { fullName } from '@salon/core/guests/name';
import { getOwnCenter } from '../business/centers';
import { pageFrom, pastCursor } from '../db/paging';
import type { Args, ReadScope } from '../http/handler';

export async function listDueBack(
  scope: ReadScope,
  { params, query }: Args<'listDueBack'>,
): Promise<Page<DueGuest>> {
  const center = await getOwnCenter(scope, params.id);
  const rows = await scope.db
    .from('expectedReturns')
    .innerJoin('guests', 'guests.id', 'expectedReturns.guestId')
    .innerJoin('appointments', 'appointments.id', 'expectedReturns.appointmentId')
    .innerJoin('catalogItems', 'catalogItems.id', 'appointments.serviceId')
    .innerJoin('employees', 'employees.id', 'appointments.providerId')
    .selectAll('expectedReturns')
    .select(['firstName', 'lastName', 'phone', 'appointments.start as lastVisitAt'])
    .select(['catalogItems.name as serviceName', 'employees.name as providerName'])
    .where('expectedReturns.centerId', '=', center.id)
    .where('listedAt', '<=', scope.now)
    .where(pastCursor(query.cursor, ['listedAt', 'expectedReturns.guestId'], 'desc'))
    .orderBy('listedAt', 'desc')
    .orderBy('expectedReturns.guestId', 'desc')
    .limit(query.limit + 1)
    .execute();
  const named = rows.map((row) => ({ ...row, guestName: fullName(row) }));
  return pageFrom(named, query.limit, ({ listedAt, guestId }) => [listedAt, guestId]);
}
