import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { Guest } from '@salon/core/contract/guests';
import { fullName } from '@salon/core/guests/name';
import { samePhone } from '@salon/core/guests/phone';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import type { Form } from '@/hooks/use-form';
import type { GuestFormValues } from '@/hooks/use-guest-form';
import { useRead } from '@/hooks/use-read';
import { useSettled } from '@/hooks/use-settled';

/** The end of a number finds it however its start was written. */
const SEARCH_DIGITS = 7;
const TYPING_PAUSE_MS = 200;
const OWNERS_SHOWN = 3;

interface ContactFieldsProps {
  form: Form<GuestFormValues>;
  /** For a new guest: points out a known phone, and offers that guest instead. */
  onKnownGuest?: (guest: Guest) => void;
}

function KnownPhone({ form, onKnownGuest }: Required<ContactFieldsProps>): ReactElement | null {
  const phone = useSettled(useWatch({ control: form.control, name: 'phone' }), TYPING_PAUSE_MS);
  const q = phone.normalize('NFKC').replace(/\D/g, '').slice(-SEARCH_DIGITS);
  const found = useRead('searchGuests', q.length === SEARCH_DIGITS ? { query: { q } } : null);
  const owners = found.data?.items.filter((guest) => samePhone(guest.phone, phone)) ?? [];
  if (owners.length === 0 || form.busy) return null;
  return (
    <Notice
      tone="warn"
      title="This phone is already on file"
      message="You can still save a new guest with it."
    >
      {owners.slice(0, OWNERS_SHOWN).map((guest) => (
        <Button
          key={guest.id}
          compact
          variant="outline"
          label={`Use ${fullName(guest)}`}
          onPress={() => onKnownGuest(guest)}
        />
      ))}
    </Notice>
  );
}

export function ContactFields({ form, onKnownGuest }: ContactFieldsProps): ReactElement {
  const field = { form, as: TextField, onSubmitEditing: form.submit };
  return (
    <>
      <FormField {...field} name="firstName" kind="name" label="First name" />
      <FormField {...field} name="lastName" kind="name" label="Last name" />
      <FormField {...field} name="phone" kind="phone" label="Phone" />
      {onKnownGuest && <KnownPhone form={form} onKnownGuest={onKnownGuest} />}
      <FormField {...field} name="email" kind="email" label="E-mail" />
    </>
  );
}
