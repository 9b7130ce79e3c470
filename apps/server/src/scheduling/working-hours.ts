import { randomUUID } from 'node:crypto';
import { assertCan } from '@salon/core/access/permissions';
import type { ProviderHours, TimeOff } from '@salon/core/contract/availability';
import { wholePage, type Page } from '@salon/core/contract/shapes';
import { brokenRule, notFound } from '@salon/core/refusal';
import { addMinutes, type Instant } from '@salon/core/time/calendar';
import { getOwnCenter } from '../business/centers';
import type { Reading } from '../db/database';
import { getEmployee, getProvider } from '../employees/employees';
import type { Answer, Args, ReadScope, WriteScope } from '../http/handler';
import { hoursOf } from './diary';
import { staffIdsAt } from './offer';

const PAST_TIME_OFF_MINUTES = 90 * 24 * 60;

/** Time off from long ago shades no day that anyone still looks at. */
function listedSince({ now }: Reading): Instant {
  return addMinutes(now, -PAST_TIME_OFF_MINUTES);
}

export async function listHours(
  scope: ReadScope,
  { params }: Args<'listHours'>,
): Promise<Page<ProviderHours>> {
  const { id } = await getOwnCenter(scope, params.id);
  return wholePage(await hoursOf(scope, id, await staffIdsAt(scope, id), listedSince(scope)));
}

export async function setHours(
  scope: WriteScope,
  { params: { id: centerId, providerId }, body: { shifts } }: Args<'setHours'>,
): Promise<ProviderHours> {
  await getOwnCenter(scope, centerId);
  await getProvider(scope, providerId, centerId);
  assertCan(scope.actor, 'workingHours', [providerId]);
  await scope.lock('provider', providerId);
  await scope.db
    .delete('weeklyHours')
    .where('centerId', '=', centerId)
    .where('providerId', '=', providerId)
    .execute();
  if (shifts) await scope.db.insert('weeklyHours', { centerId, providerId, shifts });
  scope.announce('workingHours', providerId, centerId);
  const [hours] = await hoursOf(scope, centerId, [providerId], listedSince(scope));
  return { providerId, shifts, timeOff: hours?.timeOff ?? [] };
}

export async function addTimeOff(
  scope: WriteScope,
  { params, body }: Args<'addTimeOff'>,
): Promise<TimeOff> {
  const { id: providerId } = await getEmployee(scope, params.id);
  assertCan(scope.actor, 'workingHours', [providerId]);
  const existing = await scope.db.find('timeOff', body.id);
  if (existing?.providerId === providerId) return scope.repeated(existing);
  if (body.end <= body.start)
    throw brokenRule('ends_before_start', 'Time off must end after it starts', { field: 'end' });
  const timeOff = { ...body, id: body.id ?? randomUUID(), providerId };
  await scope.db.insert('timeOff', timeOff);
  scope.announce('workingHours', providerId);
  return timeOff;
}

export async function removeTimeOff(
  scope: WriteScope,
  { params }: Args<'removeTimeOff'>,
): Promise<Answer<'removeTimeOff'>> {
  const timeOff = await scope.db.find('timeOff', params.id);
  if (!timeOff) throw notFound('Time off');
  assertCan(scope.actor, 'workingHours', [timeOff.providerId]);
  await scope.db.delete('timeOff').where('id', '=', timeOff.id).execute();
  scope.announce('workingHours', timeOff.providerId);
  return { ok: true };
}
