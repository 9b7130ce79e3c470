import { randomUUID } from 'node:crypto';
import { appointmentSchema, type Appointment } from '@salon/core/contract/appointments';
import type { Center } from '@salon/core/contract/business';
import { changesOf } from '@salon/core/edits/edit';
import { brokenRule, conflict } from '@salon/core/refusal';
import { linkedRecord, type AppointmentRecord } from '@salon/core/scheduling/booking';
import { layOutStep } from '@salon/core/scheduling/layout';
import { withDependents } from '@salon/core/scheduling/links';
import { planMove, startingAt } from '@salon/core/scheduling/move';
import {
  assertOpen,
  hasPassed,
  isOpen,
  statusFields,
  statusRules,
  STEP_PASSED,
} from '@salon/core/scheduling/status';
import { addMinutes } from '@salon/core/time/calendar';
import { getCenter } from '../business/centers';
import type { Args, WriteScope } from '../http/handler';
import { takeStep } from './change-status';
import { refreshExpectedReturn } from './expected-return';
import { rearrangeVisit } from './move-visit';
import { offeredStep } from './offer';
import { presentAppointment } from './present';
import { appointmentsOfVisit, changeAppointments, lockAppointment } from './visits';

type Edit = Args<'updateAppointment'>['body'];
type Changes = Omit<Edit, 'base'>;

/** A late check-in from a device that was offline is refused in a way that it counts as done. */
async function assertStepAhead(
  scope: WriteScope,
  stored: AppointmentRecord,
  { base, status, ...others }: Edit,
): Promise<void> {
  if (!status || !hasPassed(stored.status, status) || Object.keys(others).length > 0) return;
  throw conflict(
    STEP_PASSED,
    `This appointment is already marked ${statusRules[stored.status].label}`,
    {
      current: appointmentSchema.parse(await presentAppointment(scope, stored.id)),
    },
  );
}

/** `moved` with another service for `lead`. A follow-on that no longer applies is cancelled. */
async function withService(
  scope: WriteScope,
  center: Center,
  moved: AppointmentRecord[],
  lead: AppointmentRecord,
  serviceId: string,
): Promise<AppointmentRecord[]> {
  if (lead.kind === 'extra_time')
    throw brokenRule('not_a_service', 'Extra time has no service to change', {
      field: 'serviceId',
    });
  const step = await offeredStep(scope, center.id, serviceId, lead.providerId);
  const changed = { ...lead, serviceId, end: addMinutes(lead.start, step.minutes) };
  if (lead.kind === 'follow_on') return [...moved, changed];

  const [, wanted] = layOutStep(step, lead.start, center);
  const old = moved.find(({ kind, leadId }) => kind === 'follow_on' && leadId === lead.id);
  if (old && wanted?.serviceId === old.serviceId)
    return [...moved, changed, startingAt(old, wanted.start)];

  const dropped = old ? withDependents(moved, old) : [];
  const cancelled = statusFields(
    { status: 'cancelled', cancelReason: 'Service changed' },
    scope.now,
  );
  await changeAppointments(scope, dropped, cancelled);
  const added = wanted ? [linkedRecord(lead, { ...wanted, id: randomUUID() }, scope.now)] : [];
  return [...moved.filter((row) => !dropped.includes(row)), changed, ...added];
}

/** A service takes its follow-on and extra time along. The rest of its visit stays. */
async function rearrange(
  scope: WriteScope,
  visit: AppointmentRecord[],
  stored: AppointmentRecord,
  { start = stored.start, providerId = stored.providerId, serviceId }: Changes,
): Promise<void> {
  assertOpen(stored);
  const center = await getCenter(scope, stored.centerId);
  const moved = planMove(visit, stored, { start, providerId }, center, 'service');
  if (!serviceId) return rearrangeVisit(scope, center, visit, moved);
  const lead = { ...startingAt(stored, start), providerId };
  const changed = await withService(scope, center, moved, lead, serviceId);
  await rearrangeVisit(scope, center, await appointmentsOfVisit(scope, stored.visitId), changed);
}

export async function updateAppointment(
  scope: WriteScope,
  { params, body }: Args<'updateAppointment'>,
): Promise<Appointment> {
  const { appointment: stored, visit } = await lockAppointment(scope, params.id);
  await assertStepAhead(scope, stored, body);
  // Cancelled twice, an appointment keeps the first reason.
  const edit = body.status === stored.status ? { ...body, cancelReason: undefined } : body;
  const { status, cancelReason, notes, returnInWeeks, ...placement } = changesOf(stored, edit);

  const isMoved = Object.keys(placement).length > 0;
  if (isMoved) await rearrange(scope, visit, stored, placement);
  if (notes !== undefined) await changeAppointments(scope, [stored], { notes });
  if (status) {
    const current = isMoved ? await appointmentsOfVisit(scope, stored.visitId) : visit;
    await takeStep(scope, current, stored, { status, cancelReason });
  } else if (cancelReason !== undefined) {
    if (stored.status !== 'cancelled' || cancelReason === null) {
      throw brokenRule(
        'reason_required',
        'A cancelled appointment has a reason, and no other does',
        {
          field: 'cancelReason',
        },
      );
    }
    await changeAppointments(scope, [stored], { cancelReason });
  }
  if (returnInWeeks !== undefined) {
    await changeAppointments(scope, [stored], { returnInWeeks });
    if (!isOpen(stored)) await refreshExpectedReturn(scope, stored.guestId);
  }
  return presentAppointment(scope, stored.id);
}
