import type { earningRoutes } from '@salon/core/contract/earnings';
import { reading, type Handlers } from '../http/handler';
import { getEarnings } from './day-earnings';
import { getDaySummary } from './day-summary';

export const earningHandlers: Handlers<typeof earningRoutes> = {
  getEarnings: reading(getEarnings),
  getDaySummary: reading(getDaySummary),
};
