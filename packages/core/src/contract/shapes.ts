import { z } from 'zod';
import { limits } from '../limits';
import { id, localDate, queryNumber, text } from './fields';

// The shapes that many routes share.

export const byId = z.object({ id });

/** Left out, the date is today at the center concerned. */
export const onDate = z.object({ date: localDate.optional() });

export const paging = z.object({
  cursor: text(2_000).optional(),
  limit: queryNumber(1, limits.pageSize).default(50),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A list that always fits one page. */
export function wholePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

type Optional<Shape extends z.ZodRawShape> = {
  [Field in keyof Shape]: z.ZodOptional<Shape[Field]>;
};

/** The body of a PATCH: any of `fields`, which must have no defaults, and the optional `base`. */
export function editOf<Shape extends z.ZodRawShape>(
  fields: Shape,
): z.ZodObject<Optional<Shape> & { base: z.ZodOptional<z.ZodObject<Optional<Shape>>> }> {
  const changed = z.object(fields).partial();
  return changed.extend({ base: changed.optional() }) as never;
}

export const done = z.object({ ok: z.literal(true) });

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});
