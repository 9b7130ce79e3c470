import type { ScreenTable } from '../screen-table';

export type SchedulingParams = {
  Schedule: { date?: string } | undefined;
  NewAppointment:
    | {
        guestId?: string;
        providerId?: string;
        serviceId?: string;
        start?: string;
        rebookFromId?: string;
      }
    | undefined;
  AppointmentDetail: { appointmentId: string };
  WorkingHours: { providerId: string };
};

export const schedulingScreens: ScreenTable<SchedulingParams> = {
  Schedule: {
    title: 'Schedule',
    path: 'schedule',
  },
  NewAppointment: {
    title: 'New appointment',
    path: 'new-appointment',
  },
  AppointmentDetail: {
    title: 'Appointment',
    path: 'appointments/:appointmentId',
  },
  WorkingHours: {
    title: 'Working hours',
    path: 'working-hours/:providerId',
  },
};
