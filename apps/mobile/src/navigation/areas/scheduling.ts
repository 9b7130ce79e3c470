import { AppointmentDetailScreen } from '@/screens/scheduling/appointment-detail-screen';
import { MoveAppointmentScreen } from '@/screens/scheduling/move-appointment-screen';
import { NewAppointmentScreen } from '@/screens/scheduling/new-appointment-screen';
import { ScheduleScreen } from '@/screens/scheduling/schedule-screen';
import { WorkingHoursScreen } from '@/screens/scheduling/working-hours-screen';
import type { ScreenTable } from '../screen-table';

export type SchedulingParams = {
  Schedule:
    | {
        date?: string;
        /** A provider, whose week shows in place of the day grid. */
        weekFor?: string;
        /** An appointment to bring into view. */
        revealId?: string;
      }
    | undefined;
  NewAppointment:
    | {
        guestId?: string;
        providerId?: string;
        serviceId?: string;
        start?: string;
        /** The day to offer times on, when there is no `start`. */
        date?: string;
        rebookFromId?: string;
        /** With `rebookFromId`: how many weeks on, if not the default. */
        weeks?: string;
      }
    | undefined;
  AppointmentDetail: { appointmentId: string };
  MoveAppointment: { appointmentId: string };
  WorkingHours: { providerId: string };
};

export const schedulingScreens: ScreenTable<SchedulingParams> = {
  Schedule: {
    title: 'Schedule',
    path: 'schedule',
    component: () => ScheduleScreen,
  },
  NewAppointment: {
    title: 'New appointment',
    path: 'new-appointment',
    component: () => NewAppointmentScreen,
  },
  AppointmentDetail: {
    title: 'Appointment',
    path: 'appointments/:appointmentId',
    component: () => AppointmentDetailScreen,
  },
  MoveAppointment: {
    title: 'Move appointment',
    path: 'appointments/:appointmentId/move',
    component: () => MoveAppointmentScreen,
  },
  WorkingHours: {
    title: 'Working hours',
    path: 'working-hours/:providerId',
    component: () => WorkingHoursScreen,
  },
};
