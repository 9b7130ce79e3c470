import type { RefusalDetails } from '@salon/core/refusal';
import type { AnyInput, FileBytes, Input, WriteName } from '@/services/route-types';
import { isCreation, type Effect, type RowKind } from './effect';

/** A file that travels with a change. Until the server has it, `path` shows it on this device. */
export interface LocalFile extends FileBytes {
  path: string;
}

export const LOCAL_PATH = 'local:';
export const fileIdOf = (path: string): string => path.slice(LOCAL_PATH.length);

export interface NewChange<Name extends WriteName = WriteName> {
  route: Name;
  input: Input<Name, LocalFile>;
  /** What was done, in plain words, for Needs review: "Book Ana Ruiz for Haircut". */
  label: string;
  /** The first names the record that the change is about. */
  effects: [Effect, ...Effect[]];
  /** For autosave: may join the previous edit of the same record, if that was never attempted. */
  merge?: boolean;
}

export interface PendingChange {
  /** Also its `Idempotency-Key`. */
  id: string;
  entity: RowKind;
  op: 'create' | 'update' | 'delete';
  payload: AnyInput<Omit<LocalFile, 'bytes'>>;
  createdAt: string;
  attempts: number;
  /** Its place in the queue. */
  order: number;
  route: WriteName;
  label: string;
  author: { id: string; name: string };
  effects: Effect[];
  /** Set while it needs review. */
  refusal?: { status: number; code: string; message: string; details?: RefusalDetails };
}

export function filePathsOf(change: PendingChange): string[] {
  return Object.values(change.payload.files ?? {}).flatMap((file) => (file ? [file.path] : []));
}

function idsMadeBy({ effects }: PendingChange): string[] {
  return effects.flatMap((effect) =>
    isCreation(effect)
      ? [effect.id]
      : Object.values(effect.within ?? {}).flatMap((rows) => rows.map((row) => row.id)),
  );
}

/** The fields that a change sets, by record. Bookkeeping such as `updatedAt` is not among them. */
function fieldsSetBy({ effects, payload }: PendingChange): string[] {
  const sent = JSON.stringify(payload.body ?? null);
  return effects.flatMap(({ entity, id, fields = {} }) =>
    Object.keys(fields)
      .filter((field) => field === 'status' || sent.includes(`"${field}":`))
      .map((field) => `${entity}/${id}/${field}`),
  );
}

function namesWhatItMade(later: PendingChange, earlier: PendingChange): boolean {
  const request = JSON.stringify(later.payload);
  return idsMadeBy(earlier).some((id) => request.includes(id));
}

/** A change depends on an earlier one if it names what that made, or sets a field that it set. */
function dependsOn(later: PendingChange, earlier: PendingChange): boolean {
  const fields = fieldsSetBy(earlier);
  return (
    namesWhatItMade(later, earlier) || fieldsSetBy(later).some((field) => fields.includes(field))
  );
}

function chainFrom(
  root: PendingChange,
  all: readonly PendingChange[],
  follows: typeof dependsOn,
): PendingChange[] {
  const chain = [root];
  for (const change of all) {
    if (change.order > root.order && chain.some((link) => follows(change, link)))
      chain.push(change);
  }
  return chain.slice(1);
}

/** The changes that wait for `root`, directly or through one another. */
export function dependentsOf(root: PendingChange, all: readonly PendingChange[]): PendingChange[] {
  return chainFrom(root, all, dependsOn);
}

/** The dependents that mean nothing without `root`, such as the check-in of a refused booking. */
export function orphansOf(root: PendingChange, all: readonly PendingChange[]): PendingChange[] {
  return chainFrom(root, all, namesWhatItMade);
}

/** The changes that can be sent: neither refused, nor held back by a refusal. */
export function sendable(all: readonly PendingChange[]): PendingChange[] {
  const stuck: PendingChange[] = [];
  return all.filter((change) => {
    const isStuck = change.refusal || stuck.some((earlier) => dependsOn(change, earlier));
    if (isStuck) stuck.push(change);
    return !isStuck;
  });
}

/** The changes that are not refused themselves, but wait behind one that is. */
export function heldBack(all: readonly PendingChange[]): PendingChange[] {
  const going = new Set(sendable(all));
  return all.filter((change) => !change.refusal && !going.has(change));
}

/** What screens show. A refused edit gives way to the server's value; a refused addition stays. */
export function shownEffects(all: readonly PendingChange[]): Effect[] {
  return all.flatMap(({ effects, refusal }) =>
    refusal ? effects.filter((effect) => !effect.fields) : effects,
  );
}
