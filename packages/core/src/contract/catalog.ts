import { z } from 'zod';
import { limits } from '../limits';
import { amount, id, name, searchQuery, wholeNumber } from './fields';
import type { RouteTable } from './route';
import { byId, editOf, pageOf } from './shapes';

export const catalogKinds = ['service', 'product', 'membership'] as const;
export type CatalogKind = (typeof catalogKinds)[number];

export const catalogItemSchema = z.object({
  id: z.string(),
  centerId: z.string(),
  kind: z.enum(catalogKinds),
  name: z.string(),
  price: z.number(),
  durationMinutes: z.number().nullable(),
  /** A service that is booked after this one, `gapMinutes` of processing later. */
  followOnServiceId: z.string().nullable(),
  gapMinutes: z.number(),
  /** How long a membership runs. Null: until it is cancelled. */
  termMonths: z.number().nullable(),
  active: z.boolean(),
});
export type CatalogItem = z.infer<typeof catalogItemSchema>;

export const catalogFields = {
  name,
  price: amount,
  durationMinutes: wholeNumber(1, limits.serviceMinutes).nullable(),
  followOnServiceId: id.nullable(),
  gapMinutes: wholeNumber(0, limits.serviceMinutes),
  termMonths: wholeNumber(1, 120).nullable(),
  active: z.boolean(),
};

export const newCatalogItem = z.object({
  ...catalogFields,
  id: id.optional(),
  kind: z.enum(catalogKinds),
  durationMinutes: catalogFields.durationMinutes.default(null),
  followOnServiceId: catalogFields.followOnServiceId.default(null),
  gapMinutes: catalogFields.gapMinutes.default(0),
  termMonths: catalogFields.termMonths.default(null),
  active: catalogFields.active.default(true),
});

export const catalogRoutes = {
  listCatalog: {
    method: 'GET',
    path: '/centers/{id}/catalog',
    summary: 'The catalog of a center, by name',
    access: 'staff',
    entities: ['catalogItem'],
    params: byId,
    query: z.object({
      q: searchQuery,
      archived: z.enum(['include', 'exclude']).default('exclude'),
    }),
    response: pageOf(catalogItemSchema),
  },
  createCatalogItem: {
    method: 'POST',
    path: '/centers/{id}/catalog',
    summary: 'Add a service, product or membership',
    access: 'manage',
    entities: ['catalogItem'],
    creates: true,
    params: byId,
    body: newCatalogItem,
    response: catalogItemSchema,
  },
  updateCatalogItem: {
    method: 'PATCH',
    path: '/catalog/{id}',
    summary: 'Change or archive a catalog item',
    access: 'manage',
    entities: ['catalogItem'],
    params: byId,
    body: editOf({ ...catalogFields, kind: newCatalogItem.shape.kind }),
    response: catalogItemSchema,
  },
} as const satisfies RouteTable;
