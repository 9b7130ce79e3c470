import type { Guest } from '@salon/core/contract/guests';
import { wholePage, type Page } from '@salon/core/contract/shapes';
import { sortName } from '@salon/core/guests/name';
import { parseSearch, searchTerms, type Search } from '@salon/core/guests/search';
import { brokenRule } from '@salon/core/refusal';
import type { NewRow } from '../db/business-db';
import { statement, type BusinessQueries, type Query as Rows } from '../db/business-queries';
import type { Reading } from '../db/database';
import { pageFrom, pastCursor } from '../db/paging';
import type { Args } from '../http/handler';
import { listGuestsBy } from './guests';

type Hit = NewRow<'guestTerms'>;
type Query = Args<'searchGuests'>['query'];

const ORDER = ['term', 'sortName', 'guestId'] as const;
/** PostgreSQL indexes up to 2,704 bytes, and a folded Korean syllable takes nine. */
const INDEX_ENTRY_BYTES = 2_500;
const LAST_CHARACTER = '\u{10FFFF}';

export function termRowsOf(guest: Pick<Guest, 'id' | 'firstName' | 'lastName' | 'phone'>): Hit[] {
  const terms = searchTerms(guest).sort();
  const shared = { guestId: guest.id, sortName: sortName(guest), allTerms: ` ${terms.join(' ')}` };
  const bytesOf = (term: string): number =>
    Buffer.byteLength(term + shared.sortName + shared.allTerms);
  if (terms.some((term) => bytesOf(term) > INDEX_ENTRY_BYTES))
    throw brokenRule('name_too_long', 'This name is too long. Shorten it', { field: 'firstName' });
  return terms.map((term) => ({ ...shared, term }));
}

interface Range {
  from: string;
  to: string;
  count: number;
}

/** Reads one range of the index. Terms hold only letters, digits and "<", so none is a wildcard. */
function hitsIn(
  db: BusinessQueries,
  { from, to, count }: Range,
  others: Search = [],
  cursor?: string,
): Rows<Hit> {
  return db
    .from('guestTerms')
    .select([...ORDER, 'allTerms'])
    .where('term', '>=', from)
    .where('term', '<', to)
    .where((is) =>
      is.and(
        others.map((clause) => is.or(clause.map((other) => is('allTerms', 'like', `% ${other}%`)))),
      ),
    )
    .where(pastCursor(cursor, [...ORDER]))
    .orderBy('term')
    .orderBy('sortName')
    .orderBy('guestId')
    .limit(count);
}

/** Most searches are for one word or number, and end on their first page. */
const firstHitsIn = statement((db, range: Range) => hitsIn(db, range));

function hitsUnder(
  { db }: Reading,
  prefix: string,
  others: Search,
  { cursor, limit }: Query,
): Promise<Hit[]> {
  const range = { from: prefix, to: prefix + LAST_CHARACTER, count: limit + 1 };
  return others.length > 0 || cursor
    ? hitsIn(db, range, others, cursor).execute()
    : db.rows(firstHitsIn, range);
}

/** Guests in the order of the term that matched, so whole words come before longer ones. */
export async function searchGuests(
  scope: Reading,
  { query }: Args<'searchGuests'>,
): Promise<Page<Guest>> {
  if (query.q === '') return listGuestsBy(scope, 'sortName', 'asc', query);
  // The longest word is likely to be the rarest, so it picks the range and the rest filter it.
  const [leading, ...others] = parseSearch(query.q).sort(
    ([a = ''], [b = '']) => b.length - a.length,
  );
  if (!leading) return wholePage([]);

  const prefixes = [...new Set(leading)].sort();
  const hits: Hit[] = [];
  for (const prefix of prefixes) {
    const isCovered = prefixes.some((shorter) => shorter !== prefix && prefix.startsWith(shorter));
    if (!isCovered && hits.length <= query.limit)
      hits.push(...(await hitsUnder(scope, prefix, others, query)));
  }
  const page = pageFrom(hits, query.limit, (hit) => ORDER.map((column) => hit[column]));

  // A guest with several matching terms is listed at the first, whichever page that is on.
  const matches = (term: string): boolean => prefixes.some((prefix) => term.startsWith(prefix));
  const ids = page.items
    .filter((hit) => hit.allTerms.split(' ').find(matches) === hit.term)
    .map((hit) => hit.guestId);
  return { items: await scope.db.findAll('guests', ids), nextCursor: page.nextCursor };
}
