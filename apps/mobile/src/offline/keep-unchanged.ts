import { replaceEqualDeep } from '@tanstack/react-query';

type Listing = { items?: { id?: string }[] } | undefined;

/**
 * The next answer, made of the last one's objects wherever they are equal, so that only what has
 * changed is drawn again. The rows of a list are matched by id, since a new one shifts the rest.
 */
export function keepUnchanged(last: unknown, next: unknown): unknown {
  const shared = replaceEqualDeep(last, next);
  const [before, after] = [(last as Listing)?.items, (next as Listing)?.items];
  if (shared === last || !before || !after?.[0]?.id) return shared;
  const byId = new Map(before.map((row) => [row.id, row]));
  const items = after.map((row) => replaceEqualDeep(byId.get(row.id), row));
  const isSame = items.length === before.length && items.every((row, at) => row === before[at]);
  return { ...(shared as object), items: isSame ? before : items };
}
