import { randomUUID } from 'node:crypto';
import type { Appointment } from '@salon/core/contract/appointments';
import { limits } from '@salon/core/limits';
import { brokenRule } from '@salon/core/refusal';
import { draftExtraTime, extraTimeName } from '@salon/core/scheduling/booking';
import { isOpen } from '@salon/core/scheduling/status';
import { getCenter } from '../business/centers';
import { syncVisitInvoice } from '../checkout/visit-invoice';
import type { Writing } from '../db/database';
import type { Args, WriteScope } from '../http/handler';
import { presentAppointment } from './present';
import { saveArrangement } from './save-arrangement';
import { lockAppointment } from './visits';

/** The free, unlisted service of that length. Should a race make two, either will do. */
async function extraTimeService(
  { db }: Writing,
  centerId: string,
  minutes: number,
): Promise<string> {
  const existing = await db
    .from('catalogItems')
    .select('id')
    .where('centerId', '=', centerId)
    .where('internal', '=', true)
    .where('durationMinutes', '=', minutes)
    .executeTakeFirst();
  if (existing) return existing.id;
  const id = randomUUID();
  await db.insert('catalogItems', {
    id,
    centerId,
    kind: 'service',
    name: extraTimeName(minutes),
    price: 0,
    durationMinutes: minutes,
    followOnServiceId: null,
    gapMinutes: 0,
    termMonths: null,
    active: true,
    internal: true,
  });
  return id;
}

export async function addTime(
  scope: WriteScope,
  { params, body }: Args<'addTime'>,
): Promise<Appointment> {
  const { id = randomUUID(), minutes } = body;
  const { appointment, visit } = await lockAppointment(scope, params.id);
  if (visit.some((row) => row.id === id && row.kind === 'extra_time'))
    return scope.repeated(await presentAppointment(scope, id));
  if (visit.filter(isOpen).length >= limits.visitAppointments) {
    throw brokenRule(
      'visit_full',
      `A visit holds at most ${limits.visitAppointments} appointments`,
    );
  }
  const center = await getCenter(scope, appointment.centerId);
  const serviceId = await extraTimeService(scope, center.id, minutes);
  const extra = draftExtraTime(visit, appointment, { id, serviceId, minutes }, scope.now);
  await saveArrangement(scope, center, [extra]);
  await syncVisitInvoice(scope, appointment.visitId);
  return presentAppointment(scope, id);
}
