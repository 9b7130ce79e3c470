import type { appointmentRoutes } from '@salon/core/contract/appointments';
import type { availabilityRoutes } from '@salon/core/contract/availability';
import type { rebookingRoutes } from '@salon/core/contract/rebooking';
import { reading, writing, type Handlers } from '../http/handler';
import { addTime } from './add-time';
import { createAppointment, createVisit } from './book-visit';
import { undoCheckIn } from './change-status';
import { listDueBack } from './due-back';
import { listBusyTimes, listFreeTimes } from './free-times';
import {
  getAppointment,
  getVisit,
  listDayAppointments,
  listGuestAppointments,
  listProviderAppointments,
} from './list-appointments';
import { moveVisit } from './move-visit';
import { getRebookOptions, getStandingOptions } from './rebook-options';
import { updateAppointment } from './update-appointment';
import { addTimeOff, listHours, removeTimeOff, setHours } from './working-hours';

export const schedulingHandlers: Handlers<
  typeof appointmentRoutes & typeof availabilityRoutes & typeof rebookingRoutes
> = {
  listDayAppointments: reading(listDayAppointments),
  listGuestAppointments: reading(listGuestAppointments),
  listProviderAppointments: reading(listProviderAppointments),
  createAppointment: writing(createAppointment),
  getAppointment: reading(getAppointment),
  updateAppointment: writing(updateAppointment),
  undoCheckIn: writing(undoCheckIn),
  addTime: writing(addTime),
  createVisit: writing(createVisit),
  getVisit: reading(getVisit),
  moveVisit: writing(moveVisit),

  listHours: reading(listHours),
  setHours: writing(setHours),
  addTimeOff: writing(addTimeOff),
  removeTimeOff: writing(removeTimeOff),
  listBusyTimes: reading(listBusyTimes),
  listFreeTimes: reading(listFreeTimes),

  getRebookOptions: reading(getRebookOptions),
  getStandingOptions: reading(getStandingOptions),
  listDueBack: reading(listDueBack),
};
