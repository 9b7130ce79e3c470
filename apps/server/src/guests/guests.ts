import type { Guest } from '@salon/core/contract/guests';
import type { Page } from '@salon/core/contract/shapes';
import { fullName, type Named } from '@salon/core/guests/name';
import { notFound } from '@salon/core/refusal';
import type { Instant } from '@salon/core/time/calendar';
import type { Reading, Writing } from '../db/database';
import { pageFrom, pastCursor } from '../db/paging';
import type { Args } from '../http/handler';
import type { GuestRow } from './tables';

export async function getGuest({ db }: Reading, id: string): Promise<GuestRow> {
  const guest = await db.find('guests', id);
  if (!guest) throw notFound('Guest');
  return guest;
}

export type JoinedName = Record<keyof Named, string | null>;

/** The name in a row that was joined to its guest, or null when it has none. */
export function joinedName({ firstName, lastName }: JoinedName): string | null {
  return firstName && fullName({ firstName, lastName: lastName ?? '' });
}

export async function listGuestsBy(
  { db }: Reading,
  column: 'sortName' | 'activeAt',
  order: 'asc' | 'desc',
  { cursor, limit }: Args<'listRecentGuests'>['query'],
): Promise<Page<Guest>> {
  const guests = await db
    .from('guests')
    .selectAll()
    .where(pastCursor(cursor, [column, 'id'], order))
    .orderBy(column, order)
    .orderBy('id', order)
    .limit(limit + 1)
    .execute();
  return pageFrom(guests, limit, (guest) => [guest[column], guest.id]);
}

/** Notes a completed appointment that began at `start`. */
export async function recordVisit(scope: Writing, guestId: string, start: Instant): Promise<void> {
  await scope.lock('guest', guestId);
  const { lastVisitAt } = await getGuest(scope, guestId);
  await scope.db.change('guests', guestId, {
    lastVisitAt: lastVisitAt && lastVisitAt > start ? lastVisitAt : start,
    activeAt: scope.now,
  });
  scope.announce('guest', guestId);
}
