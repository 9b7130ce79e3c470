import type { z } from 'zod';
import { routes, type RouteName } from '@salon/core/contract/routes';
import type { AnyInput, ReadName } from '@/services/route-types';
import { applyEffect, isCreation, type Effect, type Row } from './effect';
import type { Profile, View } from './view';
import { views } from './views/all';

export interface ReadRequest {
  name: ReadName;
  input: AnyInput;
}

export function viewOf(name: ReadName): View | undefined {
  return views[name] as View | undefined;
}

const fieldOf = (view: View): string => view.list?.field ?? 'items';

export function rowsIn(view: View, answer: unknown): Row[] {
  return view.list ? ((answer as Record<string, Row[]>)[fieldOf(view)] ?? []) : [answer as Row];
}

/**
 * An answer with effects laid over it, or the very same answer when none concerns it. Waiting
 * changes reach the screen this way, and confirmed ones reach the cache.
 */
export function overlay(
  { name, input }: ReadRequest,
  answer: unknown,
  allEffects: readonly Effect[],
  profile: Profile,
): unknown {
  const view = viewOf(name);
  const effects = allEffects.filter((effect) => effect.entity === view?.entity);
  if (!view || effects.length === 0) return answer;
  if (!view.list) {
    const own = effects.filter((effect) => effect.id === input.params?.id);
    return own.reduce(after, answer as Row | undefined);
  }
  if (answer === undefined) return undefined;

  const rows = new Map(rowsIn(view, answer).map((row) => [row.id, row]));
  const touched = new Map<string, Row>();
  for (const effect of effects) {
    touched.set(effect.id, after(touched.get(effect.id) ?? rows.get(effect.id), effect));
  }
  const belongs = view.list.belongs(input, profile);
  let differs = false;
  for (const row of touched.values()) {
    if (belongs(row, rows.has(row.id))) {
      rows.set(row.id, row);
      differs = true;
    } else if (rows.delete(row.id)) {
      differs = true;
    }
  }
  if (!differs) return answer;
  return { ...answer, [fieldOf(view)]: [...rows.values()].sort(view.list.order) };
}

function after(row: Row | undefined, effect: Effect): Row {
  if (!row) return effect.row;
  return isCreation(effect) ? row : applyEffect(row, effect);
}

/** An answer put together from records that came in other answers. */
export function answerFrom(
  { name, input }: ReadRequest,
  known: ReadonlyMap<string, Row>,
  profile: Profile,
): unknown {
  const view = viewOf(name);
  const id = input.params?.id;
  if (!view?.list) return known.get(id ?? '');
  const belongs = view.list.belongs(input, profile);
  const rows = [...known.values()].filter((row) => belongs(row, false)).sort(view.list.order);
  return { id, nextCursor: null, [fieldOf(view)]: rows };
}

/** A list of nothing but what these effects put in it, or undefined if that is nothing. */
export function answerOfEffects(
  request: ReadRequest,
  effects: readonly Effect[],
  profile: Profile,
): unknown {
  const empty = answerFrom(request, new Map(), profile);
  const answer = overlay(request, empty, effects, profile);
  return answer === empty ? undefined : answer;
}

/** The records in a write's answer, recognised by the schema that it shares with a read. */
export function effectsOfAnswer(name: RouteName, answer: unknown): Effect[] {
  const schema: unknown = routes[name].response;
  for (const [read, view] of Object.entries(views) as [ReadName, View][]) {
    const response = routes[read].response as z.ZodObject<Record<string, z.ZodArray>>;
    const isItem = view.list && response.shape[fieldOf(view)]?.element === schema;
    if (response !== schema && !isItem) continue;
    const rows = isItem ? [answer as Row] : rowsIn(view, answer);
    return rows.map((row) => ({ entity: view.entity, id: row.id, row, fields: row }));
  }
  return [];
}

/** What a confirmed change did: its own effects, corrected by the server's answer. */
export function confirmedEffects(name: RouteName, effects: Effect[], answer: unknown): Effect[] {
  const corrected = effects.map((effect) => {
    if (!effect.within) return effect;
    const lists = Object.entries(effect.within).map(([field, items]) => [
      field,
      items.map((item) => (item.id === (answer as Row).id ? answer : item)),
    ]);
    const result = { ...effect, within: Object.fromEntries(lists) as Effect['within'] };
    return { ...result, row: applyEffect(effect.row, result) };
  });
  return [...corrected, ...effectsOfAnswer(name, answer)];
}
