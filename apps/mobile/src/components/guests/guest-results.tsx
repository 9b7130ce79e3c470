import { useDeferredValue, type ReactElement } from 'react';
import type { Guest } from '@salon/core/contract/guests';
import { fullName } from '@salon/core/guests/name';
import { formatDate } from '@salon/core/time/display';
import { localDateOf } from '@salon/core/time/zone';
import { WaitingMark } from '@/components/offline/waiting-mark';
import { Spinner, type EmptyStateProps } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { LoadState } from '@/components/ui/load-state';
import { Text } from '@/components/ui/text';
import { useWorkplace } from '@/context/workplace';
import { useGuestSearch } from '@/hooks/use-guests';
import { useOnline } from '@/hooks/use-online';

function GuestRow({
  guest,
  onPick,
}: {
  guest: Guest;
  onPick: (guest: Guest) => void;
}): ReactElement {
  const { timezone } = useWorkplace().center;
  const name = fullName(guest);
  return (
    <ListRow
      person
      title={name}
      badge={<WaitingMark entity="guest" id={guest.id} />}
      subtitle={guest.phone}
      onPress={() => onPick(guest)}
    >
      <Text variant="secondary">
        {guest.lastVisitAt
          ? `Last visit ${formatDate(localDateOf(guest.lastVisitAt, timezone))}`
          : 'No visits yet'}
      </Text>
    </ListRow>
  );
}

function emptyState(search: string, partial: boolean): EmptyStateProps {
  if (partial) {
    return {
      icon: 'cloud-offline-outline',
      message: 'No such guest on this device',
      hint: 'All guests can be searched when the connection returns.',
    };
  }
  return search
    ? {
        icon: 'search',
        message: 'No guests found',
        hint: 'Try the start of a name, or the last digits of a phone.',
      }
    : { icon: 'people-outline', message: 'Add your first guest' };
}

interface GuestResultsProps {
  search: string;
  onPick: (guest: Guest) => void;
  /** Offers to add whoever was not found. */
  onAdd?: () => void;
}

export function GuestResults({ search, onPick, onAdd }: GuestResultsProps): ReactElement {
  const typed = search.trim();
  const later = useDeferredValue(typed);
  // The server is asked at once. Searching the device takes long enough to hold up the typing.
  const query = useOnline() ? typed : later;
  const guests = useGuestSearch(query);
  const action = onAdd && query ? { label: `Add “${query}”`, onPress: onAdd } : undefined;
  return (
    <LoadState read={guests} empty={{ ...emptyState(query, guests.partial), action }}>
      {({ items }) => (
        <List
          items={items}
          keyOf={(guest) => guest.id}
          renderItem={(guest) => <GuestRow guest={guest} onPick={onPick} />}
          onEndReached={guests.loadMore}
          footer={guests.loadingMore ? <Spinner /> : null}
          topKey={query}
        />
      )}
    </LoadState>
  );
}
