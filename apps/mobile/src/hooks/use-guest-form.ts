import { useState } from 'react';
import { z } from 'zod';
import { guestFields, type Guest } from '@salon/core/contract/guests';
import { useForm, type Form } from './use-form';
import { useGuestEdits } from './use-guests';

const schema = z.object({
  ...guestFields,
  tags: z
    .string()
    .transform((text) => text.split(','))
    .pipe(guestFields.tags),
});

export type GuestFormValues = z.input<typeof schema>;

/** A search that found nobody is usually the new guest's name or phone. */
function fromSearch(search: string): Pick<Guest, 'firstName' | 'lastName' | 'phone'> {
  const words = search.split(/\s+/).filter(Boolean);
  const isName = (word: string): boolean => /\p{L}/u.test(word);
  const [firstName = '', ...rest] = words
    .filter(isName)
    .map((word) => word.replace(/^./u, (initial) => initial.toUpperCase()));
  return {
    firstName,
    lastName: rest.join(' '),
    phone: words.filter((word) => !isName(word)).join(' '),
  };
}

interface GuestFormOptions {
  /** The guest to edit. Without one, the form adds a guest, starting from `search`. */
  guest?: Guest;
  search?: string;
  onSaved: (guest: Guest) => void;
}

export function useGuestForm({
  guest,
  search = '',
  onSaved,
}: GuestFormOptions): Form<GuestFormValues> {
  const { createGuest, editGuest } = useGuestEdits();
  // An edit is measured from the guest as first shown, not from what a live update brings.
  const [original] = useState(guest);
  const { firstName, lastName, phone } = original ?? fromSearch(search);
  return useForm({
    schema,
    initial: {
      firstName,
      lastName,
      phone,
      email: original?.email ?? '',
      dateOfBirth: original?.dateOfBirth ?? null,
      notes: original?.notes ?? '',
      tags: original?.tags.join(', ') ?? '',
    },
    onSubmit: async (values) => {
      if (!original) return onSaved(await createGuest(values));
      // A tag from another program may hold a comma, and must survive an edit of something else.
      const sameTags = values.tags.join(', ') === original.tags.join(', ');
      const edited = { ...values, tags: sameTags ? original.tags : values.tags };
      await editGuest(original, edited);
      onSaved({ ...original, ...edited });
    },
  });
}
