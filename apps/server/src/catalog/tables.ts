import type { CatalogItem } from '@salon/core/contract/catalog';
import type { Owned } from '../db/tables';

/** An internal item, such as extra time, is made by the server and never listed or sold. */
export type CatalogRow = Owned<CatalogItem & { internal: boolean }>;

export interface CatalogTables {
  catalogItems: CatalogRow;
}
