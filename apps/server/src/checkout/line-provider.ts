import { isBookableAt } from '@salon/core/access/providers';
import { serviceProviders } from '@salon/core/checkout/lines';
import { assertUpgrade, canUpgrade } from '@salon/core/checkout/upgrades';
import { isBillable } from '@salon/core/checkout/visit-lines';
import type { CatalogKind } from '@salon/core/contract/catalog';
import type { Invoice } from '@salon/core/contract/invoices';
import { brokenRule } from '@salon/core/refusal';
import { getCenter } from '../business/centers';
import { getEmployee, getProvider } from '../employees/employees';
import type { WriteScope } from '../http/handler';
import { appointmentsOfVisit } from '../scheduling/visits';

// Whom a line is credited to, which decides who earns its commission.

/** A service needs someone who takes bookings here. Anyone may be credited with a product. */
export async function assertSeller(
  scope: WriteScope,
  { centerId }: Invoice,
  kind: CatalogKind,
  employeeId: string,
): Promise<void> {
  await (kind === 'service'
    ? getProvider(scope, employeeId, centerId)
    : getEmployee(scope, employeeId));
}

/** Who performs a service that was added without a provider. */
export async function likelyProvider(scope: WriteScope, invoice: Invoice): Promise<string | null> {
  const { actor, db } = scope;
  const { defaultProviderId } = await getCenter(scope, invoice.centerId);
  const visit = invoice.visitId ? await appointmentsOfVisit(scope, invoice.visitId) : [];
  const candidates = await db.findAll('employees', [
    ...(actor.role === 'provider' ? [actor.id] : []),
    ...serviceProviders(invoice.items),
    ...visit.filter(isBillable).map(({ providerId }) => providerId),
    ...(defaultProviderId ? [defaultProviderId] : []),
    actor.id,
  ]);
  return candidates.find((employee) => isBookableAt(employee, invoice.centerId))?.id ?? null;
}

/** The caller's own chair, or else the one that the guest is in. Refuses when there is none. */
export async function upgradingProvider(
  scope: WriteScope,
  { visitId }: Invoice,
  kind: CatalogKind,
): Promise<string> {
  const visit = visitId ? await appointmentsOfVisit(scope, visitId) : [];
  const chairs = visit.filter(({ status }) => canUpgrade(status));
  const current =
    chairs.find(({ providerId }) => providerId === scope.actor.id) ??
    chairs.findLast(({ status }) => status === 'in_service') ??
    chairs[0] ??
    visit[0];
  if (!current) throw brokenRule('invalid_upgrade', 'An upgrade needs an appointment');
  assertUpgrade(current.status, kind);
  return current.providerId;
}
