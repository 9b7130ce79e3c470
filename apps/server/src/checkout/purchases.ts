import type { Invoice, InvoiceItem } from '@salon/core/contract/invoices';
import type { Page } from '@salon/core/contract/shapes';
import { getOwnCenter } from '../business/centers';
import { pageFrom, pastCursor } from '../db/paging';
import { getGuest } from '../guests/guests';
import type { Answer, Args, ReadScope } from '../http/handler';
import { selectInvoices, wholeInvoices } from './invoices';

/** Only recent sales count, which keeps the picks in season and their query bounded. */
const RECENT_SALES = { centerId: 200, guestId: 20 };
/** Enough to reach the best-selling products, which every service outsells. */
const PICKS = 60;

export async function listPurchases(
  scope: ReadScope,
  { params, query }: Args<'listPurchases'>,
): Promise<Page<Invoice>> {
  await getGuest(scope, params.id);
  const rows = await selectInvoices(
    scope.db
      .from('invoices')
      .where('guestId', '=', params.id)
      .where('status', '=', 'paid')
      .where(pastCursor(query.cursor, ['closedAt', 'invoices.id'], 'desc'))
      .orderBy('closedAt', 'desc')
      .orderBy('invoices.id', 'desc')
      .limit(query.limit + 1),
  ).execute();
  const paid = await wholeInvoices(scope, rows);
  return pageFrom(paid, query.limit, ({ closedAt, id }) => [closedAt ?? '', id]);
}

/** Latest first. */
async function recentlySold(
  { db }: ReadScope,
  column: keyof typeof RECENT_SALES,
  id: string,
): Promise<InvoiceItem[]> {
  const sales = await db
    .from('invoices')
    .select('items')
    .where(column, '=', id)
    .where('status', '=', 'paid')
    .orderBy('closedAt', 'desc')
    .limit(RECENT_SALES[column])
    .execute();
  return sales.flatMap(({ items }) => items);
}

function byUnitsSold(lines: readonly InvoiceItem[]): string[] {
  const units = new Map<string, number>();
  for (const { catalogItemId, qty } of lines)
    units.set(catalogItemId, (units.get(catalogItemId) ?? 0) + qty);
  return [...units].sort(([, a], [, b]) => b - a).map(([id]) => id);
}

export async function listQuickPicks(
  scope: ReadScope,
  { params, query }: Args<'listQuickPicks'>,
): Promise<Answer<'listQuickPicks'>> {
  const center = await getOwnCenter(scope, params.id);
  if (query.guestId) await getGuest(scope, query.guestId);
  const bought = query.guestId ? await recentlySold(scope, 'guestId', query.guestId) : [];
  const sold = await recentlySold(scope, 'centerId', center.id);
  const offered = await scope.db
    .from('catalogItems')
    .select('id')
    .where('centerId', '=', center.id)
    .where('active', '=', true)
    .execute();
  const offeredIds = new Set(offered.map(({ id }) => id));
  const picks = (ids: string[]): string[] =>
    [...new Set(ids)].filter((id) => offeredIds.has(id)).slice(0, PICKS);
  return {
    boughtBefore: picks(bought.map(({ catalogItemId }) => catalogItemId)),
    mostSold: picks(byUnitsSold(sold)),
  };
}
