import type { Appointment } from '@salon/core/contract/appointments';
import type { Owned } from '../db/tables';

export type AppointmentRow = Owned<
  Omit<Appointment, 'guestName' | 'serviceName' | 'providerName' | 'newGuest' | 'formsDue'>
>;

export interface SchedulingTables {
  appointments: AppointmentRow;
}
