import type { offlineRoutes } from '@salon/core/contract/offline';
import { reading, type Handlers } from '../http/handler';
import { listDayGuests, listDayTreatments } from './day-ahead';

export const offlineHandlers: Handlers<typeof offlineRoutes> = {
  listDayGuests: reading(listDayGuests),
  listDayTreatments: reading(listDayTreatments),
};
