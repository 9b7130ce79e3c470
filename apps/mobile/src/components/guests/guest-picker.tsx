import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Guest } from '@salon/core/contract/guests';
import { fullName } from '@salon/core/guests/name';
import { Button } from '@/components/ui/button';
import { SaveBar } from '@/components/ui/save-bar';
import { SearchField } from '@/components/ui/search-field';
import { PickerField } from '@/components/ui/select';
import { Sheet } from '@/components/ui/sheet';
import { useGuestForm } from '@/hooks/use-guest-form';
import { useGuest } from '@/hooks/use-guests';
import { ContactFields } from './contact-fields';
import { GuestResults } from './guest-results';

interface GuestSheetProps {
  onPick: (guest: Guest) => void;
  onClose: () => void;
}

/** Adds a guest, starting from what was searched for. */
export function NewGuestSheet({
  search,
  onPick,
  onClose,
}: GuestSheetProps & { search: string }): ReactElement {
  const form = useGuestForm({ search, onSaved: onPick });
  return (
    <Sheet title="New guest" unsaved={form.unsaved} onClose={onClose}>
      <ContactFields form={form} onKnownGuest={onPick} />
      <SaveBar form={form} label="Save guest" />
    </Sheet>
  );
}

/** Finds a guest, or adds one in place. It closes itself on a pick. */
export function GuestSheet({ onPick, onClose }: GuestSheetProps): ReactElement {
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);

  function pick(guest: Guest): void {
    onClose();
    onPick(guest);
  }

  if (adding)
    return <NewGuestSheet search={search} onPick={pick} onClose={() => setAdding(false)} />;
  return (
    <Sheet
      tall
      title="Choose a guest"
      onClose={onClose}
      header={
        <View className="gap-2">
          <SearchField
            autoFocus
            label="Search guests"
            placeholder="Name or phone"
            value={search}
            onChange={setSearch}
          />
          <Button
            compact
            variant="tinted"
            icon="person-add-outline"
            label="New guest"
            onPress={() => setAdding(true)}
          />
        </View>
      }
    >
      <GuestResults search={search} onPick={pick} />
    </Sheet>
  );
}

interface GuestPickerProps {
  label?: string;
  /** A guest's id. */
  value: string | null;
  onChange: (guestId: string, guest: Guest) => void;
  placeholder?: string;
  error?: string;
  disabled?: boolean;
}

/** The field that opens a `GuestSheet`. */
export function GuestPicker({
  label = 'Guest',
  value,
  onChange,
  ...field
}: GuestPickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  const guest = useGuest(value).data;
  return (
    <>
      <PickerField
        label={label}
        icon="person-outline"
        placeholder="Find or add a guest"
        {...field}
        chosen={value && guest ? fullName(guest) : undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <GuestSheet
          onPick={(picked) => onChange(picked.id, picked)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
