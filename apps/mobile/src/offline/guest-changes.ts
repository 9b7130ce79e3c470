import type { z } from 'zod';
import { newGuest, type Guest } from '@salon/core/contract/guests';
import { editBetween } from '@salon/core/edits/edit';
import { fullName } from '@salon/core/guests/name';
import { toInstant } from '@salon/core/time/calendar';
import { changed, created } from './effect';
import type { NewChange } from './pending-change';

export type GuestValues = Omit<z.input<typeof newGuest>, 'id'>;

export function guestCreation(
  values: GuestValues,
  { id, businessId }: Pick<Guest, 'id' | 'businessId'>,
): NewChange<'createGuest'> & { guest: Guest } {
  const body = { ...newGuest.parse(values), id };
  const now = toInstant(Date.now());
  const guest = { ...body, businessId, lastVisitAt: null, createdAt: now, updatedAt: now };
  return {
    route: 'createGuest',
    input: { body },
    label: `Add guest ${fullName(guest)}`,
    effects: [created('guest', guest)],
    guest,
  };
}

/** Null when nothing differs from `original`, the guest as shown when editing began. */
export function guestEdit(
  original: Guest,
  values: Partial<GuestValues>,
): NewChange<'updateGuest'> | null {
  const { id, ...cleaned } = newGuest.parse({ ...original, ...values });
  const given = Object.entries(cleaned).filter(([field]) => field in values);
  const edit = editBetween(original, Object.fromEntries(given) as Partial<Guest>);
  if (!edit) return null;
  const { base, ...fields } = edit;
  return {
    route: 'updateGuest',
    input: { params: { id: original.id }, body: edit },
    label: `Edit guest ${fullName(original)}`,
    effects: [changed('guest', original, fields)],
  };
}
