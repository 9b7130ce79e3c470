import type { ReactElement } from 'react';
import type { LocalDate } from '@salon/core/time/calendar';
import { formatDate } from '@salon/core/time/display';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useAppNavigation } from '@/navigation/params';
import type { Column } from './grid-geometry';

interface ProviderSheetProps {
  provider: Column;
  date: LocalDate;
  onClose: () => void;
}

/** Behind a column's name. It is also how a keyboard or screen reader books in that column. */
export function ProviderSheet({ provider, date, onClose }: ProviderSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const { id: providerId, name, bookable } = provider;
  const closing = (go: () => void) => (): void => {
    onClose();
    go();
  };
  return (
    <Sheet title={name} onClose={onClose}>
      {!bookable && (
        <Notice
          tone="warn"
          message={`${name} no longer takes bookings here. Move these appointments to a colleague.`}
        />
      )}
      <RowGroup>
        {bookable && (
          <ListRow
            icon="add"
            title="Book an appointment"
            subtitle={formatDate(date, 'long')}
            onPress={closing(() => navigation.navigate('NewAppointment', { providerId, date }))}
          />
        )}
        <ListRow
          icon="list"
          title="See the week"
          onPress={closing(() => navigation.setParams({ weekFor: providerId }))}
        />
        {bookable && (
          <ListRow
            icon="time-outline"
            title="Working hours and time off"
            onPress={closing(() => navigation.navigate('WorkingHours', { providerId }))}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
