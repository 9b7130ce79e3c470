import type { CatalogItem } from '@salon/core/contract/catalog';
import { useRead, type Read } from './use-read';

export type Sellable = CatalogItem & { pick: 'Bought before' | 'Best seller' | null };

/** More best sellers than this would bury the alphabet. */
const PICKS_OF_A_KIND = 5;

/** A center's catalog: first what this guest bought before, then the most sold, then by name. */
export function useSellableItems(centerId: string, guestId: string | null): Read<Sellable[]> {
  const params = { id: centerId };
  const catalog = useRead('listCatalog', { params, query: {} });
  const picks = useRead('listQuickPicks', { params, query: guestId ? { guestId } : {} }).data;
  const boughtBefore = picks?.boughtBefore.slice(0, PICKS_OF_A_KIND) ?? [];
  const leading = [...boughtBefore, ...(picks?.mostSold.slice(0, PICKS_OF_A_KIND) ?? [])];

  const rankOf = ({ id }: CatalogItem): number =>
    leading.includes(id) ? leading.indexOf(id) : leading.length;
  const pickOf = ({ id }: CatalogItem): Sellable['pick'] => {
    if (boughtBefore.includes(id)) return 'Bought before';
    return leading.includes(id) ? 'Best seller' : null;
  };
  const data = catalog.data?.items
    .map((item) => ({ ...item, pick: pickOf(item) }))
    .sort((a, b) => rankOf(a) - rankOf(b));
  return { ...catalog, data };
}
