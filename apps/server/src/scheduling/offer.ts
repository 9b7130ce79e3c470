import type { Center } from '@salon/core/contract/business';
import { stepFor, type Service, type VisitStep } from '@salon/core/scheduling/layout';
import type { Offer } from '@salon/core/scheduling/rebook-plan';
import { getOfferedItem } from '../catalog/catalog';
import type { Reading } from '../db/database';

/** A service that a center offers, and the follow-on that it names, if any. */
export async function offeredService(
  scope: Reading,
  centerId: string,
  serviceId: string,
): Promise<{ service: Service; followOns: Service[] }> {
  const service = await getOfferedItem(scope, serviceId, centerId);
  const followOn = await scope.db.find('catalogItems', service.followOnServiceId);
  return { service, followOns: followOn ? [followOn] : [] };
}

export async function offeredStep(
  scope: Reading,
  centerId: string,
  serviceId: string,
  providerId: string,
): Promise<VisitStep> {
  const { service, followOns } = await offeredService(scope, centerId, serviceId);
  return stepFor(service, providerId, followOns);
}

export function employeesOf({ db }: Reading): Promise<Offer['employees']> {
  return db.from('employees').select(['id', 'name', 'active', 'bookable', 'centerIds']).execute();
}

export async function offerAt(scope: Reading, center: Center): Promise<Offer> {
  const catalog = await scope.db
    .from('catalogItems')
    .select(['id', 'name', 'kind', 'durationMinutes', 'followOnServiceId', 'gapMinutes', 'active'])
    .where('centerId', '=', center.id)
    .where('kind', '=', 'service')
    .where('internal', '=', false)
    .execute();
  return { center, catalog, employees: await employeesOf(scope) };
}

export async function staffIdsAt(scope: Reading, centerId: string): Promise<string[]> {
  const employees = await employeesOf(scope);
  return employees.filter(({ centerIds }) => centerIds.includes(centerId)).map(({ id }) => id);
}
