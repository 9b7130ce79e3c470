import type { AppointmentStatus } from '../contract/appointments';
import type { CatalogKind } from '../contract/catalog';
import { brokenRule, conflict } from '../refusal';

export const upgradeKinds: readonly CatalogKind[] = ['service', 'product'];

/** Why an upgrade is refused in each status, or null where it is allowed. */
const obstacles: Record<AppointmentStatus, string | null> = {
  booked: 'Check the guest in before adding an upgrade',
  checked_in: null,
  in_service: null,
  completed: 'This visit is already paid, so the upgrade was not added. Ring it up as a new sale',
  cancelled: 'This appointment was cancelled, so the upgrade was not added',
  no_show: 'This guest is marked as a no-show, so the upgrade was not added',
};

export function canUpgrade(status: AppointmentStatus): boolean {
  return obstacles[status] === null;
}

export function assertUpgrade(status: AppointmentStatus, kind: CatalogKind): void {
  const obstacle = obstacles[status];
  if (obstacle) throw conflict('upgrade_not_allowed', obstacle);
  if (!upgradeKinds.includes(kind)) {
    throw brokenRule('invalid_upgrade', 'An upgrade is a service or a product');
  }
}
