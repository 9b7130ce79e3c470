import { foldedWords, nameTerms } from '../text/fold';
import { fullName, type Named } from './name';
import { phoneForms } from './phone';

/** A guest matches when, for every clause, one of their terms starts with one of its prefixes. */
export type Search = string[][];

/** A number's end is found as the start of its reversed digits, kept apart by a mark. */
function reversed(digits: string): string {
  return `<${[...digits].reverse().join('')}`;
}

/** The terms under which a guest is indexed, on the server and on the device. */
export function searchTerms(guest: Named & { phone: string }): string[] {
  const forms = phoneForms(guest.phone);
  return [...new Set([...nameTerms(fullName(guest)), ...forms, ...forms.map(reversed)])];
}

export function parseSearch(query: string): Search {
  const parts = query.split(/\s+/);
  const hasLetter = (part: string): boolean => /\p{L}/u.test(part);
  const clauses = foldedWords(parts.filter(hasLetter).join(' ')).map((word) => [word]);
  const forms = phoneForms(parts.filter((part) => !hasLetter(part)).join(' '));
  return forms.length > 0 ? [...clauses, [...forms, ...forms.map(reversed)]] : clauses;
}

export function matchesSearch(terms: readonly string[], search: Search): boolean {
  return search.every((prefixes) =>
    prefixes.some((prefix) => terms.some((term) => term.startsWith(prefix))),
  );
}
