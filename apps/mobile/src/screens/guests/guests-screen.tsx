import { useState, type ReactElement } from 'react';
import type { Guest } from '@salon/core/contract/guests';
import { NewGuestSheet } from '@/components/guests/guest-picker';
import { GuestResults } from '@/components/guests/guest-results';
import { AddButton } from '@/components/ui/add-button';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import type { ScreenProps } from '@/navigation/params';

export function GuestsScreen({ navigation }: ScreenProps<'Guests'>): ReactElement {
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);

  function open({ id }: Guest): void {
    setAdding(false);
    navigation.navigate('GuestProfile', { guestId: id });
  }

  return (
    <Screen
      title="Guests"
      scroll={false}
      header={
        <SearchField
          label="Search guests"
          placeholder="Name or phone"
          value={search}
          onChange={setSearch}
        />
      }
      floating={<AddButton label="New guest" onPress={() => navigation.navigate('GuestForm')} />}
    >
      <GuestResults search={search} onPick={open} onAdd={() => setAdding(true)} />
      {adding && <NewGuestSheet search={search} onPick={open} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
