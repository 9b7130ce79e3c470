import type { appointmentRoutes } from '@salon/core/contract/appointments';
import type { availabilityRoutes } from '@salon/core/contract/availability';
import type { rebookingRoutes } from '@salon/core/contract/rebooking';
import { addMinutes } from '@salon/core/time/calendar';
import { about, atCenter, type Examples } from './example';
import type { Body, Stage } from './stage';

type Table = typeof appointmentRoutes & typeof availabilityRoutes & typeof rebookingRoutes;

function timeOff(stage: Stage): { params: { id: string }; body: Body<'addTimeOff'> } {
  const start = stage.freeStart();
  return {
    ...about(stage.salon.provider.id),
    body: { start, end: addMinutes(start, 60), label: 'Dentist' },
  };
}

const pastVisit = async (stage: Stage): Promise<ReturnType<typeof about>> =>
  about((await stage.payment()).appointmentId);

export const schedulingExamples: Examples<Table> = {
  listDayAppointments: atCenter,
  listGuestAppointments: async (stage) => about((await stage.appointment()).guestId),
  listProviderAppointments: ({ salon }) => about(salon.provider.id),
  createAppointment: async (stage) => ({ body: await stage.booking() }),
  getAppointment: async (stage) => about((await stage.appointment()).id),
  updateAppointment: async (stage) => ({
    ...about((await stage.appointment()).id),
    body: {
      start: stage.freeStart(),
      providerId: stage.salon.provider.id,
      serviceId: stage.salon.service.id,
    },
  }),
  undoCheckIn: async (stage) => about((await stage.appointment('checked_in')).id),
  addTime: async (stage) => ({ ...about((await stage.appointment()).id), body: { minutes: 15 } }),
  createVisit: async (stage) => {
    const first = await stage.booking();
    return { body: { appointments: [first, { ...first, start: addMinutes(first.start, 60) }] } };
  },
  getVisit: pastVisit,
  moveVisit: async (stage) => {
    const { id, visitId, providerId } = await stage.appointment();
    return { ...about(visitId), body: { moves: [{ id, providerId, start: stage.freeStart() }] } };
  },

  listHours: atCenter,
  setHours: ({ salon }) => ({
    params: { id: salon.center.id, providerId: salon.provider.id },
    body: {
      shifts: [0, 1, 2, 3, 4].map((weekday) => ({ weekday, fromMinute: 540, toMinute: 1080 })),
    },
  }),
  addTimeOff: timeOff,
  removeTimeOff: async (stage) => about((await stage.api.addTimeOff(timeOff(stage))).id),
  listBusyTimes: atCenter,
  listFreeTimes: (stage) => ({
    ...atCenter(stage),
    query: { serviceId: stage.salon.service.id, providerId: stage.salon.provider.id },
  }),

  getRebookOptions: pastVisit,
  getStandingOptions: pastVisit,
  listDueBack: atCenter,
};
