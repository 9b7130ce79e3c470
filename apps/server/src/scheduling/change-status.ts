import type { Appointment } from '@salon/core/contract/appointments';
import type { AppointmentRecord } from '@salon/core/scheduling/booking';
import {
  assertOpen,
  assertTransition,
  checkedInOf,
  followersOf,
  isDropped,
  statusFields,
  UNDONE_CHECK_IN,
  type StatusStep,
} from '@salon/core/scheduling/status';
import { assertCheckInUndoable, syncVisitInvoice } from '../checkout/visit-invoice';
import type { Args, WriteScope } from '../http/handler';
import { refreshExpectedReturn } from './expected-return';
import { presentAppointment } from './present';
import { changeAppointments, lockAppointment } from './visits';

export async function takeStep(
  scope: WriteScope,
  visit: readonly AppointmentRecord[],
  chosen: AppointmentRecord,
  step: StatusStep,
): Promise<void> {
  assertTransition(chosen.status, step.status);
  await changeAppointments(scope, followersOf(visit, chosen, step), statusFields(step, scope.now));
  if (isDropped(step)) {
    await syncVisitInvoice(scope, chosen.visitId);
    await refreshExpectedReturn(scope, chosen.guestId);
  }
}

export async function undoCheckIn(
  scope: WriteScope,
  { params }: Args<'undoCheckIn'>,
): Promise<Appointment> {
  const { appointment, visit } = await lockAppointment(scope, params.id);
  assertOpen(appointment);
  const checkedIn = checkedInOf(visit);
  if (checkedIn.length > 0) await assertCheckInUndoable(scope, appointment.visitId);
  await changeAppointments(scope, checkedIn, UNDONE_CHECK_IN);
  return presentAppointment(scope, appointment.id);
}
