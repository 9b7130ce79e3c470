import type { Appointment } from '@salon/core/contract/appointments';
import { openingsIn, type Diary } from '@salon/core/scheduling/free-times';
import { byStart } from '@salon/core/scheduling/spans';
import { addMinutes, minutesBetween, type Instant } from '@salon/core/time/calendar';
import type { Span } from '@salon/core/time/zone';
import { editOf } from './edit-chain';
import type { PendingChange } from './pending-change';

// The ways out of a refusal. Each gives the change to queue again in its place.

export interface Clash {
  field: string;
  mine: unknown;
  theirs: unknown;
}

/** The fields that someone else changed meanwhile. Empty for any other refusal. */
export function clashesOf(change: PendingChange): Clash[] {
  if (change.refusal?.code !== 'edit_conflict') return [];
  const { values } = editOf(change);
  const stored = Object.entries(change.refusal.details?.stored ?? {});
  return stored.map(([field, theirs]) => ({ field, theirs, mine: values[field] }));
}

function settled(change: PendingChange, choose: (clash: Clash) => unknown): PendingChange {
  const clashes = clashesOf(change);
  const chosen = Object.fromEntries(clashes.map((clash) => [clash.field, choose(clash)]));
  const theirs = Object.fromEntries(clashes.map((clash) => [clash.field, clash.theirs]));
  const { values, base } = editOf(change);
  const [subject, ...others] = change.effects;
  return {
    ...change,
    payload: { ...change.payload, body: { ...values, ...chosen, base: { ...base, ...theirs } } },
    effects: subject
      ? [
          {
            ...subject,
            row: { ...subject.row, ...chosen },
            fields: { ...subject.fields, ...chosen },
          },
          ...others,
        ]
      : [],
  };
}

export function keepingMine(change: PendingChange): PendingChange {
  return settled(change, ({ mine }) => mine);
}

/** Null when the edit had no other field, so that nothing is left to send. */
export function keepingTheirs(change: PendingChange): PendingChange | null {
  const hasMore = Object.keys(editOf(change).values).length > clashesOf(change).length;
  return hasMore ? settled(change, ({ theirs }) => theirs) : null;
}

/** What goes between two versions of a field that holds prose. */
const JOINTS: Record<string, string> = { notes: '\n\n', noteHtml: '' };

/** Null unless every clashing field is a note. */
export function keepingBoth(change: PendingChange): PendingChange | null {
  if (!clashesOf(change).every(({ field, mine, theirs }) => field in JOINTS && mine && theirs))
    return null;
  return settled(change, ({ field, mine, theirs }) => [theirs, mine].join(JOINTS[field]));
}

/** The appointments, by start, of a booking or a move that another time could save. */
export function unplacedOf(change: PendingChange): Appointment[] {
  const isAboutTime =
    change.refusal?.code === 'provider_busy' || change.refusal?.code === 'off_grid';
  if (!isAboutTime || !JSON.stringify(change.payload.body ?? {}).includes('"start":')) return [];
  const rows = change.effects.filter(({ entity }) => entity === 'appointment');
  return rows.map(({ row }) => row as Appointment).sort(byStart);
}

/** The starts within `range` closest to the one wanted at which all of `rows` fit, in order. */
export function nearestFreeStarts(
  rows: readonly Appointment[],
  diary: Diary,
  range: Span,
  count: number,
): Instant[] {
  const wanted = rows[0]?.start ?? range.start;
  const steps = rows.map(({ serviceId, providerId, start, end }) => ({
    serviceId,
    providerId,
    minutes: minutesBetween(start, end),
    alongsideAtMinute: minutesBetween(wanted, start),
  }));
  const busy = diary.busy.filter((held) => !rows.some(({ id }) => id === held.id));
  const distance = (start: Instant): number => Math.abs(minutesBetween(wanted, start));
  return openingsIn({ ...diary, busy }, steps, range)
    .map(({ start }) => start)
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, count)
    .sort();
}

/** The same booking or move, with every part of it this many minutes later. */
export function retimed(change: PendingChange, minutes: number, label: string): PendingChange {
  const shift = <Value>(value: Value): Value =>
    JSON.parse(JSON.stringify(value), (field, item: unknown) =>
      field === 'start' || field === 'end' ? addMinutes(item as Instant, minutes) : item,
    ) as Value;
  const { base, ...values } = change.payload.body ?? {};
  const body = { ...shift(values), ...(base ? { base } : {}) };
  return { ...change, label, payload: { ...change.payload, body }, effects: shift(change.effects) };
}
