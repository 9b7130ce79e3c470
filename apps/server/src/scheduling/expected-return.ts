import { advisedWeeks, dueAfter, rhythmWeeks } from '@salon/core/scheduling/habits';
import { later } from '@salon/core/scheduling/spans';
import { isOpen } from '@salon/core/scheduling/status';
import type { Instant } from '@salon/core/time/calendar';
import { statement } from '../db/business-queries';
import type { Writing } from '../db/database';

/** Enough for a year of standing bookings and the visits before them. */
const RECENT_APPOINTMENTS = 100;

/** Works out afresh when a guest is due back, so that the list never has to scan. */
export async function refreshExpectedReturn(scope: Writing, guestId: string): Promise<void> {
  const { db } = scope;
  await scope.lock('guest', guestId);
  const history = await db
    .from('appointments')
    .select(['id', 'centerId', 'visitId', 'kind', 'start', 'end', 'status', 'returnInWeeks'])
    .where('guestId', '=', guestId)
    .orderBy('start', 'desc')
    .limit(RECENT_APPOINTMENTS)
    .execute();
  const completed = history.filter(({ status }) => status === 'completed');
  const lastVisit = completed.filter(({ visitId }) => visitId === completed[0]?.visitId);
  const first = lastVisit.at(-1);
  const advised = advisedWeeks(lastVisit);
  const weeks = advised ?? rhythmWeeks(completed);

  await db.delete('expectedReturns').where('guestId', '=', guestId).execute();
  if (!first || weeks === null) return;
  const dueAt = dueAfter(first.start, weeks);
  const bookedEnds = history.filter(isOpen).map(({ end }) => end);
  await db.insert('expectedReturns', {
    guestId,
    appointmentId: first.id,
    centerId: first.centerId,
    weeks,
    basis: advised === null ? 'rhythm' : 'advice',
    dueAt,
    listedAt: bookedEnds.reduce(later, dueAt),
  });
}

const listNoSooner = statement((db, { guestId, end }: { guestId: string; end: Instant }) =>
  db
    .update('expectedReturns')
    .set({ listedAt: end })
    .where('guestId', '=', guestId)
    .where('listedAt', '<', end),
);

/** The short way for a new booking, which can only keep its guest off the list for longer. */
export async function noteBookedUntil(
  scope: Writing,
  guestId: string,
  end: Instant,
): Promise<void> {
  await scope.lock('guest', guestId);
  await scope.db.send(listNoSooner, { guestId, end });
}
