import type { CatalogItem } from '@salon/core/contract/catalog';
import { wholePage, type Page } from '@salon/core/contract/shapes';
import { brokenRule, notFound } from '@salon/core/refusal';
import { byName, nameMatches } from '@salon/core/text/fold';
import { getOwnCenter } from '../business/centers';
import type { Reading } from '../db/database';
import type { Args, ReadScope } from '../http/handler';
import type { CatalogRow } from './tables';

export async function getCatalogItem({ db }: Reading, id: string): Promise<CatalogRow> {
  const item = await db.find('catalogItems', id);
  if (!item || item.internal) throw notFound('Catalog item');
  return item;
}

/** An item that a center offers today. */
export async function getOfferedItem(
  scope: Reading,
  id: string,
  centerId: string,
): Promise<CatalogRow> {
  const item = await getCatalogItem(scope, id);
  if (item.centerId !== centerId)
    throw brokenRule('item_unavailable', `${item.name} belongs to another center`);
  if (!item.active) throw brokenRule('item_unavailable', `${item.name} is no longer offered`);
  return item;
}

export async function listCatalog(
  scope: ReadScope,
  { params, query }: Args<'listCatalog'>,
): Promise<Page<CatalogItem>> {
  await getOwnCenter(scope, params.id);
  const items = await scope.db
    .from('catalogItems')
    .selectAll()
    .where('centerId', '=', params.id)
    .where('internal', '=', false)
    .$if(query.archived === 'exclude', (all) => all.where('active', '=', true))
    .execute();
  return wholePage(
    (query.q ? items.filter((item) => nameMatches(item.name, query.q)) : items).sort(byName),
  );
}
