import { z } from 'zod';
import { limits } from '../limits';
import { freeStartSchema } from './availability';
import { queryNumber } from './fields';
import type { RouteTable } from './route';
import { byId, pageOf } from './shapes';

export const rebookingRoutes = {
  getRebookOptions: {
    method: 'GET',
    path: '/appointments/{id}/rebook-options',
    summary: 'Free starts for the same visit, N weeks on, best first',
    access: 'staff',
    entities: ['appointment', 'workingHours'],
    params: byId,
    query: z.object({ weeks: queryNumber(1, limits.rebookWeeks).default(4) }),
    response: pageOf(freeStartSchema).extend({ target: z.string() }),
  },
} as const satisfies RouteTable;
