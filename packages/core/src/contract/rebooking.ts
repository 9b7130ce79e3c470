import { z } from 'zod';
import { limits } from '../limits';
import { DEFAULT_REBOOK_WEEKS } from '../scheduling/rebook-options';
import { DEFAULT_STANDING_VISITS } from '../scheduling/standing';
import { freeStartSchema } from './availability';
import { id, queryNumber } from './fields';
import type { RouteTable } from './route';
import { byId, pageOf, paging } from './shapes';

const rebookQuery = z.object({
  weeks: queryNumber(1, limits.rebookWeeks).default(DEFAULT_REBOOK_WEEKS),
  /** Who takes the place of a provider who no longer takes bookings. */
  standInId: id.optional(),
});

/** One visit of a standing booking. It clashes when its first option is not its target's slot. */
export const standingTurnSchema = z.object({
  target: z.string(),
  options: z.array(freeStartSchema),
});
export type StandingTurn = z.infer<typeof standingTurnSchema>;

export const dueGuestSchema = z.object({
  guestId: z.string(),
  guestName: z.string(),
  phone: z.string(),
  /** The first appointment of their last visit: the one to rebook from. */
  appointmentId: z.string(),
  serviceName: z.string(),
  providerName: z.string(),
  lastVisitAt: z.string(),
  weeks: z.number(),
  /** Whether `weeks` is their provider's advice or their own rhythm. */
  basis: z.enum(['advice', 'rhythm']),
  dueAt: z.string(),
});
export type DueGuest = z.infer<typeof dueGuestSchema>;

export const rebookingRoutes = {
  getRebookOptions: {
    method: 'GET',
    path: '/appointments/{id}/rebook-options',
    summary: 'Free starts for the same visit, N weeks on, best first',
    access: 'staff',
    entities: ['appointment', 'workingHours', 'catalogItem', 'employee', 'center'],
    params: byId,
    query: rebookQuery,
    response: pageOf(freeStartSchema).extend({ target: z.string() }),
  },
  getStandingOptions: {
    method: 'GET',
    path: '/appointments/{id}/standing-options',
    summary: 'Free starts for the same visit every N weeks, with other times for each clash',
    access: 'staff',
    entities: ['appointment', 'workingHours', 'catalogItem', 'employee', 'center'],
    params: byId,
    query: rebookQuery.extend({
      count: queryNumber(1, limits.standingVisits).default(DEFAULT_STANDING_VISITS),
    }),
    response: pageOf(standingTurnSchema),
  },
  listDueBack: {
    method: 'GET',
    path: '/centers/{id}/due-back',
    summary: 'Guests past their usual interval with nothing booked, most recently due first',
    access: 'staff',
    entities: ['appointment', 'guest'],
    params: byId,
    query: paging,
    response: pageOf(dueGuestSchema),
  },
} as const satisfies RouteTable;
