import { isOpen, statusFields } from '@salon/core/scheduling/status';
import type { Writing } from '../db/database';
import { recordVisit } from '../guests/guests';
import { refreshExpectedReturn } from './expected-return';
import { appointmentsOfVisit, changeAppointments } from './visits';

/** Completes what is still open of a visit whose invoice is paid; a second time it does nothing. */
export async function completeVisit(scope: Writing, visitId: string): Promise<void> {
  await scope.lock('visit', visitId);
  const open = (await appointmentsOfVisit(scope, visitId)).filter(isOpen);
  const [first] = open;
  if (!first) return;
  await changeAppointments(scope, open, statusFields({ status: 'completed' }, scope.now));
  await recordVisit(scope, first.guestId, first.start);
  await refreshExpectedReturn(scope, first.guestId);
}
