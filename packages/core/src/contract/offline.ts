import { guestSchema } from './guests';
import type { RouteTable } from './route';
import { byId, onDate, pageOf } from './shapes';
import { treatmentRecordSchema } from './treatments';

/** What a device fetches ahead, a day at a time, so as not to ask about each guest. */
export const offlineRoutes = {
  listDayGuests: {
    method: 'GET',
    path: '/centers/{id}/day-guests',
    summary: 'The guests booked on a local day; for a provider, their own',
    access: 'appointments',
    entities: ['appointment', 'guest'],
    params: byId,
    query: onDate,
    response: pageOf(guestSchema),
  },
  listDayTreatments: {
    method: 'GET',
    path: '/centers/{id}/day-treatment-records',
    summary: 'The latest treatment records of each guest booked on a local day',
    access: 'appointments',
    entities: ['appointment', 'treatmentRecord'],
    params: byId,
    query: onDate,
    response: pageOf(treatmentRecordSchema),
  },
} as const satisfies RouteTable;
