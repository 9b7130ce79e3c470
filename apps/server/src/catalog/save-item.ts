import { randomUUID } from 'node:crypto';
import type { CatalogItem } from '@salon/core/contract/catalog';
import { changesOf } from '@salon/core/edits/edit';
import { brokenRule } from '@salon/core/refusal';
import { assertWorksAt, getOwnCenter } from '../business/centers';
import type { Args, WriteScope } from '../http/handler';
import { getCatalogItem, getOfferedItem } from './catalog';

function assertDuration({ kind, durationMinutes }: CatalogItem): void {
  if (kind === 'service' && durationMinutes === null) {
    throw brokenRule('duration_required', 'A service needs a duration', {
      field: 'durationMinutes',
    });
  }
}

/** A service has at most one follow-on: they do not chain. */
async function assertFollowOn(
  scope: WriteScope,
  item: CatalogItem,
  followOnId: string,
): Promise<void> {
  const followOn = await getOfferedItem(scope, followOnId, item.centerId);
  const leads = await scope.db
    .from('catalogItems')
    .select('id')
    .where('centerId', '=', item.centerId)
    .where('followOnServiceId', '=', item.id)
    .execute();
  const refuse = (message: string): never => {
    throw brokenRule('invalid_follow_on', message, { field: 'followOnServiceId' });
  };
  if (item.kind !== 'service' || followOn.kind !== 'service')
    refuse('Only a service can follow a service');
  if (followOn.id === item.id) refuse('A service cannot follow itself');
  if (followOn.followOnServiceId) refuse(`${followOn.name} has a follow-on of its own`);
  if (leads.length > 0) refuse(`${item.name} is itself the follow-on of another service`);
}

export async function createCatalogItem(
  scope: WriteScope,
  { params, body }: Args<'createCatalogItem'>,
): Promise<CatalogItem> {
  const center = await getOwnCenter(scope, params.id);
  const existing = await scope.db.find('catalogItems', body.id);
  if (existing?.centerId === center.id) return scope.repeated(existing);

  const item = { ...body, id: body.id ?? randomUUID(), centerId: center.id };
  assertDuration(item);
  if (item.followOnServiceId) await assertFollowOn(scope, item, item.followOnServiceId);
  await scope.db.insert('catalogItems', { ...item, internal: false });
  scope.announce('catalogItem', item.id, center.id);
  return item;
}

export async function updateCatalogItem(
  scope: WriteScope,
  { params, body }: Args<'updateCatalogItem'>,
): Promise<CatalogItem> {
  await scope.lock('business', scope.db.businessId);
  const stored = await getCatalogItem(scope, params.id);
  assertWorksAt(scope, stored.centerId);
  const changes = changesOf(stored, body);
  if (changes.kind)
    throw brokenRule('kind_fixed', 'The kind cannot change. Archive this item and add another', {
      field: 'kind',
    });
  const item = { ...stored, ...changes };
  assertDuration(item);
  if (changes.followOnServiceId) await assertFollowOn(scope, item, changes.followOnServiceId);
  await scope.db.change('catalogItems', item.id, changes);
  scope.announce('catalogItem', item.id, item.centerId);
  return item;
}
