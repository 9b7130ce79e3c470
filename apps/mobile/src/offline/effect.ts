import type { Appointment } from '@salon/core/contract/appointments';
import type { CatalogItem } from '@salon/core/contract/catalog';
import type { FormSubmission } from '@salon/core/contract/forms';
import type { Guest } from '@salon/core/contract/guests';
import type { Invoice, InvoiceItem } from '@salon/core/contract/invoices';
import type { TreatmentRecord } from '@salon/core/contract/treatments';

/** The records that changes and views speak of. */
export interface Rows {
  guest: Guest;
  appointment: Appointment;
  catalogItem: CatalogItem;
  invoice: Invoice;
  /** A line on its way to the invoice of a visit, which may not exist yet. */
  upgrade: InvoiceItem & Pick<Appointment, 'visitId'>;
  treatmentRecord: TreatmentRecord;
  formSubmission: FormSubmission;
}
export type RowKind = keyof Rows;

export interface Row {
  id: string;
}

type RowLists<Of> = { [Field in keyof Of as Of[Field] extends Row[] ? Field : never]?: Of[Field] };

/** What a change does to one record. With neither `fields` nor `within`, it creates `row`. */
export interface Effect {
  entity: RowKind;
  id: string;
  /** The whole record afterwards, for answers that do not hold it yet. */
  row: Row;
  /** Laid over the server's record. */
  fields?: object;
  /** Added to, or replaced by id in, the lists inside the record. */
  within?: Record<string, Row[]>;
  /** The items of `within` hold only some fields, which are laid over those that are there. */
  partial?: true;
}

export function created<Kind extends RowKind>(entity: Kind, row: Rows[Kind]): Effect {
  return { entity, id: row.id, row };
}

export function changed<Kind extends RowKind>(
  entity: Kind,
  before: Rows[Kind],
  fields: Partial<Rows[Kind]>,
): Effect {
  return { entity, id: before.id, row: { ...before, ...fields }, fields };
}

/** For a list inside a record: `putWithin('treatmentRecord', record, { photos: [photo] })`. */
export function putWithin<Kind extends RowKind>(
  entity: Kind,
  before: Rows[Kind],
  lists: RowLists<Rows[Kind]>,
): Effect {
  const effect = { entity, id: before.id, row: before, within: lists as Effect['within'] };
  return { ...effect, row: applyEffect(before, effect) };
}

/** For some fields of one item, whose others may change while this waits. */
export function changedWithin<Kind extends RowKind>(
  entity: Kind,
  before: Rows[Kind],
  list: keyof RowLists<Rows[Kind]>,
  item: Row,
): Effect {
  const within = { [list]: [item] };
  const effect: Effect = { entity, id: before.id, row: before, within, partial: true };
  return { ...effect, row: applyEffect(before, effect) };
}

export function isCreation(effect: Effect): boolean {
  return !effect.fields && !effect.within;
}

export function applyEffect(row: Row, { fields, within = {}, partial }: Effect): Row {
  const result: Row & Record<string, unknown> = { ...row, ...fields };
  for (const [field, items] of Object.entries(within)) {
    const rows = (result[field] ?? []) as Row[];
    result[field] = partial
      ? rows.map((old) => ({ ...old, ...items.find(({ id }) => id === old.id) }))
      : withRows(rows, items);
  }
  return result;
}

/** `rows` with each of `newer` in the place of its namesake, or else at the end. */
export function withRows<Item extends Row>(rows: readonly Item[], newer: readonly Item[]): Item[] {
  return [...new Map([...rows, ...newer].map((row) => [row.id, row])).values()];
}
