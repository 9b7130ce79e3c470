import type { Page } from '@salon/core/contract/shapes';
import { malformed } from '@salon/core/refusal';
import { sql, type Expression, type SqlBool } from 'kysely';

// A cursor is the sort key of the last row of a page: a few texts, joined by a unit separator.
const SEPARATOR = '\u001f';

/** The condition for rows past a cursor, when they are ordered by `columns`. */
export function pastCursor(
  cursor: string | undefined,
  columns: string[],
  order: 'asc' | 'desc' = 'asc',
): Expression<SqlBool> {
  if (!cursor) return sql`1 = 1`;
  const key = Buffer.from(cursor, 'base64url').toString().split(SEPARATOR);
  if (key.length !== columns.length || key.some((part) => part.includes('\0'))) {
    throw malformed('cursor: Use the nextCursor of the page before', { field: 'cursor' });
  }
  const past = sql.raw(order === 'asc' ? '>' : '<');
  return sql`(${sql.join(columns.map((column) => sql.ref(column)))}) ${past} (${sql.join(key)})`;
}

/** A page from a query that asked for `limit + 1` rows. */
export function pageFrom<Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => string[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: last ? Buffer.from(keyOf(last).join(SEPARATOR)).toString('base64url') : null,
  };
}
