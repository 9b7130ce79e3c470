import type { Shift, TimeOff } from '@salon/core/contract/availability';
import type { DueGuest } from '@salon/core/contract/rebooking';
import type { AppointmentRecord } from '@salon/core/scheduling/booking';
import type { Owned } from '../db/tables';

export type AppointmentRow = Owned<AppointmentRecord>;

/** When a guest is expected again. Derived from their appointments, and kept up to date. */
export type ExpectedReturnRow = Owned<{
  guestId: string;
  /** The first appointment of their last visit, and where that was. */
  appointmentId: string;
  centerId: string;
  weeks: number;
  basis: DueGuest['basis'];
  dueAt: string;
  /** When Due back starts to list them: `dueAt`, or the end of their last booking if later. */
  listedAt: string;
}>;

export interface SchedulingTables {
  appointments: AppointmentRow;
  weeklyHours: Owned<{ centerId: string; providerId: string; shifts: Shift[] }>;
  timeOff: Owned<TimeOff>;
  expectedReturns: ExpectedReturnRow;
}
