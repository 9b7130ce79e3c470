import { conflict } from '../refusal';

/** Changed fields, with the values that they had when editing began. */
export type Edit<Fields> = Partial<Fields> & { base?: Partial<Fields> };

function same(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

function differing<Fields extends object>(from: Fields, to: Partial<Fields>): (keyof Fields)[] {
  const fields = Object.keys(to) as (keyof Fields)[];
  return fields.filter((field) => to[field] !== undefined && !same(from[field], to[field]));
}

function pick<Fields>(source: Partial<Fields>, fields: (keyof Fields)[]): Partial<Fields> {
  return Object.fromEntries(fields.map((field) => [field, source[field]])) as Partial<Fields>;
}

/** The edit that turns `original` into `values`, or null when nothing differs. */
export function editBetween<Fields extends object>(
  original: Fields,
  values: Partial<Fields>,
): Edit<Fields> | null {
  const fields = differing(original, values);
  return fields.length === 0
    ? null
    : { ...pick(values, fields), base: pick<Fields>(original, fields) };
}

/**
 * The fields of an edit that still have to be stored. Refuses with `edit_conflict`, carrying the
 * stored values, when someone else has changed one of them since editing began.
 */
export function changesOf<Given extends { base?: object }>(
  stored: object,
  edit: Given,
): Omit<Given, 'base'> {
  const { base = {}, ...values } = edit;
  const current = stored as Record<string, unknown>;
  const fields = differing(current, values);
  const clashing = differing(current, pick<typeof current>(base, fields));
  if (clashing.length > 0) {
    throw conflict('edit_conflict', 'Someone else changed this while you were editing', {
      stored: pick(current, clashing),
    });
  }
  return pick<typeof current>(values, fields) as Omit<Given, 'base'>;
}
