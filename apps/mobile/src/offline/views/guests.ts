import type { Guest } from '@salon/core/contract/guests';
import { sortName } from '@salon/core/guests/name';
import { matchesSearch, parseSearch, searchTerms } from '@salon/core/guests/search';
import { breathe } from '../pace';
import { ascending, descending, fixedListOf, listOf, one, type Views } from '../view';

/** Folding names and parsing phone numbers is too slow to repeat for each guest at each key. */
function remembered<Value>(compute: (guest: Guest) => Value): (guest: Guest) => Value {
  const values = new WeakMap<Guest, Value>();
  return (guest) => {
    if (!values.has(guest)) values.set(guest, compute(guest));
    return values.get(guest) as Value;
  };
}

// Named only inside functions, so that a launch does not load the search code.
const termsOf = remembered((guest) => searchTerms(guest));
const nameTermsOf = remembered((guest) => searchTerms({ ...guest, phone: '' }));
const sortNameOf = remembered((guest) => sortName(guest));

const GUESTS_PER_BREATH = 40;

/** Does the slow part of an offline search ahead of the first key, a little at a time. */
export async function prepareGuestSearch(guests: readonly Guest[]): Promise<void> {
  for (const [index, guest] of guests.entries()) {
    for (const prepare of [sortNameOf, nameTermsOf, termsOf]) prepare(guest);
    if (index % GUESTS_PER_BREATH === 0) await breathe();
  }
}

export const guestViews: Views = {
  getGuest: one('guest'),
  searchGuests: listOf('guest', {
    belongs: ({ query }) => {
      const text = query.q ?? '';
      const search = parseSearch(text);
      const terms = /\d/.test(text.normalize('NFKC')) ? termsOf : nameTermsOf;
      return (guest) => (search.length === 0 ? text === '' : matchesSearch(terms(guest), search));
    },
    order: ascending(sortNameOf),
    answerOffline: true,
  }),
  listRecentGuests: listOf('guest', {
    belongs:
      ({ query }) =>
      (_guest, listed) =>
        listed || !query.cursor,
    order: descending((guest) => guest.updatedAt),
    answerOffline: true,
  }),
  listDayGuests: fixedListOf('guest'),
};
