import type { Center } from '@salon/core/contract/business';
import { stepFor, type Service, type VisitStep } from '@salon/core/scheduling/layout';
import type { Offer } from '@salon/core/scheduling/rebook-plan';
import { getOfferedItem } from '../catalog/catalog';
import { statement } from '../db/business-queries';
import type { Reading } from '../db/database';
import { together } from '../db/together';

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

const allStaff = statement((db) =>
  db.from('employees').select(['id', 'name', 'active', 'bookable', 'centerIds']),
);

export function employeesOf({ db }: Reading): Promise<Offer['employees']> {
  return db.rows(allStaff, {});
}

const servicesAt = statement((db, { centerId }: { centerId: string }) =>
  db
    .from('catalogItems')
    .select(['id', 'name', 'kind', 'durationMinutes', 'followOnServiceId', 'gapMinutes', 'active'])
    .where('centerId', '=', centerId)
    .where('kind', '=', 'service')
    .where('internal', '=', false),
);

export async function offerAt(scope: Reading, center: Center): Promise<Offer> {
  const [catalog, employees] = await together([
    scope.db.rows(servicesAt, { centerId: center.id }),
    employeesOf(scope),
  ]);
  return { center, catalog, employees };
}

export async function staffIdsAt(scope: Reading, centerId: string): Promise<string[]> {
  const employees = await employeesOf(scope);
  return employees.filter(({ centerIds }) => centerIds.includes(centerId)).map(({ id }) => id);
}
