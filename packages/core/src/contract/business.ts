import { z } from 'zod';
import { canonicalZone } from '../time/zone';
import { id, line, name, rate } from './fields';
import type { RouteTable } from './route';
import { byId, editOf, pageOf } from './shapes';

export const slotLengths = [10, 15, 20, 30] as const;

export const businessSchema = z.object({
  id: z.string(),
  name: z.string(),
  currency: z.string(),
  taxRate: z.number(),
});
export type Business = z.infer<typeof businessSchema>;

export const centerSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  name: z.string(),
  address: z.string(),
  timezone: z.string(),
  slotMinutes: z.literal(slotLengths),
  defaultProviderId: z.string().nullable(),
  requireSignature: z.boolean(),
});
export type Center = z.infer<typeof centerSchema>;

export const businessFields = {
  name,
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Use a three-letter code, such as USD'),
  taxRate: rate,
};

export const centerFields = {
  name,
  address: line(300),
  timezone: line(100)
    .refine(
      (zone) => canonicalZone(zone) !== null,
      'Use a time zone name, such as America/New_York',
    )
    .overwrite((zone) => canonicalZone(zone) ?? zone),
  slotMinutes: z.literal(slotLengths, 'Must be 10, 15, 20 or 30'),
  defaultProviderId: id.nullable(),
  requireSignature: z.boolean(),
};

export const newCenter = z.object({
  ...centerFields,
  id: id.optional(),
  address: centerFields.address.default(''),
  slotMinutes: centerFields.slotMinutes.default(15),
  defaultProviderId: centerFields.defaultProviderId.default(null),
  requireSignature: centerFields.requireSignature.default(false),
});

export const businessRoutes = {
  getBusiness: {
    method: 'GET',
    path: '/business',
    summary: 'The business of the signed-in employee',
    access: 'staff',
    entities: ['business'],
    response: businessSchema,
  },
  updateBusiness: {
    method: 'PATCH',
    path: '/business',
    summary: 'Change the name, currency or tax rate',
    access: 'manage',
    entities: ['business'],
    body: editOf(businessFields),
    response: businessSchema,
  },
  listCenters: {
    method: 'GET',
    path: '/centers',
    summary: 'The centers of the signed-in employee; for a manager, all',
    access: 'staff',
    entities: ['center', 'employee'],
    response: pageOf(centerSchema),
  },
  createCenter: {
    method: 'POST',
    path: '/centers',
    summary: 'Add a center and join it',
    access: 'manage',
    entities: ['center', 'employee'],
    creates: true,
    body: newCenter,
    response: centerSchema,
  },
  updateCenter: {
    method: 'PATCH',
    path: '/centers/{id}',
    summary: 'Change the settings of a center',
    access: 'manage',
    entities: ['center'],
    params: byId,
    // The stored zone is compared as it is spelled, which need not be as a new one must be.
    body: editOf(centerFields).extend({
      base: z
        .object({ ...centerFields, timezone: line(100) })
        .partial()
        .optional(),
    }),
    response: centerSchema,
  },
} as const satisfies RouteTable;
