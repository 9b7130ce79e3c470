import { instantAt } from '@salon/core/time/zone';
import { smallSalon } from '@salon/sandbox/small-salon';
import { completeVisit } from '../src/scheduling/complete-visit';
import { serverForFile } from './harness';

/** Wednesday morning in New York. The clock stands still. */
export const NOW = '2027-01-06T14:00:00.000Z';
/** A Tuesday. */
export const DAY = '2027-02-23';

export const serverAtNow = () => serverForFile({ now: () => NOW });

/** A small salon with short ways to fill and read its book. Times are local: `'10:30'`. */
export async function salonWithBook(server, options?) {
  const salon = await smallSalon(server, options);
  const { center, desk, manager, guest, provider, service } = salon;
  const params = { id: center.id };
  const at = (time: string, date = DAY) => {
    const [hour, minute] = time.split(':').map(Number);
    return instantAt({ date, minute: hour * 60 + minute }, center.timezone);
  };
  const request = (time: string, { date = DAY, ...others } = {}) => ({
    centerId: center.id,
    guestId: guest.id,
    providerId: provider.id,
    serviceId: service.id,
    start: at(time, date),
    ...others,
  });
  const addService = (name: string, durationMinutes: number, others = {}) =>
    manager.api.createCatalogItem({
      params,
      body: { kind: 'service', name, price: 8000, durationMinutes, ...others },
    });
  return {
    ...salon,
    params,
    at,
    request,
    addService,
    book: (time: string, others?) => desk.api.createAppointment({ body: request(time, others) }),
    patch: ({ id }, body, staff = desk) => staff.api.updateAppointment({ params: { id }, body }),
    day: async (date = DAY, staff = desk) =>
      (await staff.api.listDayAppointments({ params, query: { date } })).items,
    visitOf: async ({ visitId }) =>
      (await desk.api.getVisit({ params: { id: visitId } })).appointments,
    complete: ({ visitId }) =>
      server.services.database.write(salon.business.id, (scope) => completeVisit(scope, visitId)),
    /** Colour for 45 minutes, 35 minutes of processing, then a 30-minute finish. */
    addColour: async () => {
      const finish = await addService('Finish', 30);
      return addService('Colour', 45, { followOnServiceId: finish.id, gapMinutes: 35 });
    },
    setHours: (shifts, { id } = provider) =>
      manager.api.setHours({ params: { ...params, providerId: id }, body: { shifts } }),
  };
}

export function shiftsOn(weekdays: number[], fromHour: number, toHour: number) {
  return weekdays.map((weekday) => ({ weekday, fromMinute: fromHour * 60, toMinute: toHour * 60 }));
}
