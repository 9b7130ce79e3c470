import type { Guest } from '@salon/core/contract/guests';
import { sortName } from '@salon/core/guests/name';
import { matchesSearch, parseSearch, searchTerms } from '@salon/core/guests/search';
import { ascending, descending, fixedListOf, listOf, one, type Views } from '../view';

/** Folding names and parsing phone numbers is too slow to repeat for each guest at each key. */
function remembered<Value>(compute: (guest: Guest) => Value): (guest: Guest) => Value {
  const values = new WeakMap<Guest, Value>();
  return (guest) => {
    if (!values.has(guest)) values.set(guest, compute(guest));
    return values.get(guest) as Value;
  };
}

const termsOf = remembered(searchTerms);
const nameTermsOf = remembered((guest) => searchTerms({ ...guest, phone: '' }));

export const guestViews: Views = {
  getGuest: one('guest'),
  searchGuests: listOf('guest', {
    belongs: ({ query }) => {
      const text = query.q ?? '';
      const search = parseSearch(text);
      const terms = /\d/.test(text.normalize('NFKC')) ? termsOf : nameTermsOf;
      return (guest) => (search.length === 0 ? text === '' : matchesSearch(terms(guest), search));
    },
    order: ascending(remembered(sortName)),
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
