import type { catalogRoutes } from '@salon/core/contract/catalog';
import { reading, writing, type Handlers } from '../http/handler';
import { listCatalog } from './catalog';
import { createCatalogItem, updateCatalogItem } from './save-item';

export const catalogHandlers: Handlers<typeof catalogRoutes> = {
  listCatalog: reading(listCatalog),
  createCatalogItem: writing(createCatalogItem),
  updateCatalogItem: writing(updateCatalogItem),
};
