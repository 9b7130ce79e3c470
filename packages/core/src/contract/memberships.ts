import { z } from 'zod';
import type { RouteTable } from './route';
import { byId, pageOf } from './shapes';

export const membershipSchema = z.object({
  id: z.string(),
  guestId: z.string(),
  catalogItemId: z.string(),
  name: z.string(),
  startDate: z.string(),
  endDate: z.string().nullable(),
  status: z.enum(['active', 'expired', 'cancelled']),
});
export type Membership = z.infer<typeof membershipSchema>;

export const membershipRoutes = {
  listMemberships: {
    method: 'GET',
    path: '/guests/{id}/memberships',
    summary: 'The memberships of a guest, newest first',
    access: 'staff',
    entities: ['membership'],
    params: byId,
    response: pageOf(membershipSchema),
  },
  cancelMembership: {
    method: 'POST',
    path: '/memberships/{id}/cancel',
    summary: 'End a membership',
    access: 'manage',
    entities: ['membership'],
    params: byId,
    response: membershipSchema,
  },
} as const satisfies RouteTable;
