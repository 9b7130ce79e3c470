import { catalogKinds, type CatalogItem } from '@salon/core/contract/catalog';
import { useRead, type Read } from './use-read';

export type Sellable = CatalogItem & { pick: 'Bought before' | 'Best seller' | null };

/** More picks than these would bury the alphabet. */
const BOUGHT_BEFORE = 5;
const BEST_OF_A_KIND = 3;

/** A center's catalog: first what this guest bought before, then the most sold, then by name. */
export function useSellableItems(centerId: string, guestId: string | null): Read<Sellable[]> {
  const params = { id: centerId };
  const catalog = useRead('listCatalog', { params, query: {} });
  const picks = useRead('listQuickPicks', { params, query: guestId ? { guestId } : {} }).data;
  const items = catalog.data?.items;
  const withIds = (ids: string[] = []): CatalogItem[] =>
    ids.flatMap((id) => items?.find((item) => item.id === id) ?? []);

  const bought = withIds(picks?.boughtBefore).slice(0, BOUGHT_BEFORE);
  const sold = withIds(picks?.mostSold);
  const best = catalogKinds.flatMap((kind) =>
    sold.filter((item) => item.kind === kind).slice(0, BEST_OF_A_KIND),
  );
  const pickOf = (item: CatalogItem): Sellable['pick'] => {
    if (bought.includes(item)) return 'Bought before';
    return best.includes(item) ? 'Best seller' : null;
  };
  const ranked = items && [...new Set([...bought, ...best, ...items])];
  return { ...catalog, data: ranked?.map((item) => ({ ...item, pick: pickOf(item) })) };
}
