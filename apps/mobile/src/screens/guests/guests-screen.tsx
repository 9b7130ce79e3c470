import { useState, type ReactElement } from 'react';
import { GuestResults } from '@/components/guests/guest-results';
import { AddButton } from '@/components/ui/add-button';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import type { ScreenProps } from '@/navigation/params';

export function GuestsScreen({ navigation }: ScreenProps<'Guests'>): ReactElement {
  const [search, setSearch] = useState('');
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
      <GuestResults
        search={search}
        onPick={({ id }) => navigation.navigate('GuestProfile', { guestId: id })}
      />
    </Screen>
  );
}
