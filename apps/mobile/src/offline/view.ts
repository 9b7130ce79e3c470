import type { AnyInput, Input, Output, ReadName } from '@/services/route-types';
import type { Row, RowKind, Rows } from './effect';

export type Profile = Output<'getWorkplace'>;

/** How the answer of a read holds records. */
export interface View<In = AnyInput, Item = Row> {
  entity: RowKind;
  /** Absent when the answer is the one record named by `params.id`. */
  list?: ListShape<In, Item>;
}

interface ListShape<In, Item> {
  /** The field of the answer that holds the list: `items` unless given. */
  field?: string;
  /** Makes the test of whether a record is in the answer for this input. `listed`: it was. */
  belongs(input: In, profile: Profile): (row: Item, listed: boolean) => boolean;
  order(a: Item, b: Item): number;
  /** Without a connection, answer from all the records of this kind that the device holds. */
  answerOffline?: boolean;
  /** Without a connection or an answer, show what this device has waiting for the list. */
  showsUnsent?: boolean;
  /** The list holds only some fields of each record, so it is no source for other reads. */
  abridged?: boolean;
}

export type Views = { [Name in ReadName]?: View<Input<Name>> };

export function one<In>(entity: RowKind): View<In> {
  return { entity };
}

export function listOf<Kind extends RowKind, In>(
  entity: Kind,
  list: ListShape<In, Rows[Kind]>,
): View<In> {
  return { entity, list: list as unknown as ListShape<In, Row> };
}

/** A list that takes edits of the records that it holds, and no new ones. */
export function fixedListOf<In>(entity: RowKind): View<In> {
  return { entity, list: { belongs: () => (_row, listed) => listed, order: () => 0 } };
}

/** An order by a text key. ISO times sort this way too. */
export function ascending<Item>(key: (row: Item) => string): (a: Item, b: Item) => number {
  return (a, b) => {
    const [first, second] = [key(a), key(b)];
    return first < second ? -1 : Number(first > second);
  };
}

export function descending<Item>(key: (row: Item) => string): (a: Item, b: Item) => number {
  const order = ascending(key);
  return (a, b) => order(b, a);
}
