import type { PendingChange } from './pending-change';

// Successive edits of one record, which must never conflict with each other.

type Values = Record<string, unknown>;

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

export function targetOf({ route, payload }: PendingChange): string {
  return `${route} ${JSON.stringify(payload.params)}`;
}

export function editOf({ payload }: PendingChange): { values: Values; base: Values } {
  const { base = {}, ...values } = payload.body ?? {};
  return { values, base: base as Values };
}

function withBase(change: PendingChange, base: Values): PendingChange {
  return { ...change, payload: { ...change.payload, body: { ...change.payload.body, base } } };
}

/** One edit in the place of two: the later values, from the earlier base. */
export function merged(earlier: PendingChange, later: PendingChange): PendingChange {
  const [first, second] = [editOf(earlier), editOf(later)];
  const effects = later.effects.map((effect) => {
    const before = earlier.effects.find(
      ({ entity, id }) => entity === effect.entity && id === effect.id,
    );
    return before?.fields ? { ...effect, fields: { ...before.fields, ...effect.fields } } : effect;
  });
  const payload = { ...earlier.payload, body: { ...first.values, ...second.values } };
  return withBase({ ...earlier, payload, effects }, { ...second.base, ...first.base });
}

/** A value that the server stored in another form than it was sent: cleaned HTML, say. */
export interface Rewrite {
  id: string;
  field: string;
  sent: unknown;
  stored: unknown;
}

export function rewritesOf(change: PendingChange, answer: unknown): Rewrite[] {
  const stored = answer as Values & { id: string };
  return Object.entries(editOf(change).values)
    .filter(([field, sent]) => field in stored && !same(sent, stored[field]))
    .map(([field, sent]) => ({ id: stored.id, field, sent, stored: stored[field] }));
}

/** The change with its `base` in the server's form, or the same change if it already is. */
export function rebased(change: PendingChange, rewrites: Iterable<Rewrite>): PendingChange {
  let result = change;
  for (const { id, field, sent, stored } of rewrites) {
    const { base } = editOf(result);
    if (id === change.payload.params?.id && field in base && same(base[field], sent)) {
      result = withBase(result, { ...base, [field]: stored });
    }
  }
  return result;
}
