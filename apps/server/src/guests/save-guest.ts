import { randomUUID } from 'node:crypto';
import type { Guest } from '@salon/core/contract/guests';
import { changesOf } from '@salon/core/edits/edit';
import { sortName } from '@salon/core/guests/name';
import { brokenRule } from '@salon/core/refusal';
import { addDays } from '@salon/core/time/calendar';
import type { Args, WriteScope } from '../http/handler';
import { getGuest } from './guests';
import { termRowsOf } from './search-guests';

function assertBorn({ now }: WriteScope, dateOfBirth: string | null | undefined): void {
  // A day's grace, since it is already tomorrow in some zones.
  if (dateOfBirth && dateOfBirth > addDays(now.slice(0, 10), 1)) {
    throw brokenRule('born_in_future', 'A date of birth cannot be in the future', {
      field: 'dateOfBirth',
    });
  }
}

export async function createGuest(
  scope: WriteScope,
  { body }: Args<'createGuest'>,
): Promise<Guest> {
  const { db, now } = scope;
  const existing = await db.find('guests', body.id);
  if (existing) return scope.repeated(existing);
  assertBorn(scope, body.dateOfBirth);

  const guest = {
    ...body,
    id: body.id ?? randomUUID(),
    businessId: db.businessId,
    lastVisitAt: null,
    createdAt: now,
    updatedAt: now,
  };
  await db.insert('guests', { ...guest, sortName: sortName(guest), activeAt: now });
  await db.insert('guestTerms', termRowsOf(guest));
  scope.announce('guest', guest.id);
  return guest;
}

export async function updateGuest(
  scope: WriteScope,
  { params, body }: Args<'updateGuest'>,
): Promise<Guest> {
  const { db, now } = scope;
  await scope.lock('guest', params.id);
  const stored = await getGuest(scope, params.id);
  const changes = changesOf(stored, body);
  if (Object.keys(changes).length === 0) return stored;
  assertBorn(scope, changes.dateOfBirth);

  const guest = { ...stored, ...changes, updatedAt: now };
  await db.change('guests', guest.id, {
    ...changes,
    sortName: sortName(guest),
    updatedAt: now,
    activeAt: now,
  });
  if ('firstName' in changes || 'lastName' in changes || 'phone' in changes) {
    await db.delete('guestTerms').where('guestId', '=', guest.id).execute();
    await db.insert('guestTerms', termRowsOf(guest));
  }
  scope.announce('guest', guest.id);
  return guest;
}
