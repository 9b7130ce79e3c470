import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Appointment } from '@salon/core/contract/appointments';
import type { ProviderHours } from '@salon/core/contract/availability';
import { limits } from '@salon/core/limits';
import { closedSpansOn, openSpansOn } from '@salon/core/scheduling/hours';
import { weekOf, type LocalDate } from '@salon/core/time/calendar';
import { formatDate, formatTimeSpan } from '@salon/core/time/display';
import { localDateOf } from '@salon/core/time/zone';
import { sizes } from '@/constants/theme';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { List } from '@/components/ui/list';
import { LoadState } from '@/components/ui/load-state';
import { SectionTitle } from '@/components/ui/section-title';
import { Select } from '@/components/ui/select';
import { Text } from '@/components/ui/text';
import { useWorkplace } from '@/context/workplace';
import { useToday } from '@/hooks/use-now';
import { usePagedRead, useRead } from '@/hooks/use-read';
import { isTextLarge } from '@/lib/large-text';
import { useAppNavigation } from '@/navigation/params';
import { AppointmentRow } from './appointment-row';
import type { Column } from './grid-geometry';

type Entry = { day: LocalDate; count: number } | Appointment;

/** "9:00 AM–1:00 PM, 2:00–6:00 PM", or why there are no hours. Empty while none are set. */
function hoursInWords(hours: ProviderHours | undefined, day: LocalDate, zone: string): string {
  const open = openSpansOn(hours, day, zone);
  const closed = closedSpansOn(hours, day, zone);
  if (closed.length === 0) return '';
  if (open.length === 0) return closed[0]?.label ?? '';
  return open.map((span) => formatTimeSpan(span, zone)).join(', ');
}

interface WeekAgendaProps {
  date: LocalDate;
  provider: Column;
  providers: readonly Column[];
  onProvider: (providerId: string) => void;
}

/** One provider's week as a list, at every center. */
export function WeekAgenda({
  date,
  provider,
  providers,
  onProvider,
}: WeekAgendaProps): ReactElement {
  const { center, centers } = useWorkplace();
  const navigation = useAppNavigation();
  const today = useToday();
  const { id: providerId } = provider;
  const days = weekOf(date);
  const week = usePagedRead('listProviderAppointments', {
    params: { id: providerId },
    query: { from: days[0], to: days[6], limit: limits.pageSize },
  });
  const hours = useRead('listHours', { params: { id: center.id } }).data?.items.find(
    (each) => each.providerId === providerId,
  );

  const centerOf = (row: Appointment): typeof center =>
    centers.find(({ id }) => id === row.centerId) ?? center;
  const entries = days.flatMap((day): Entry[] => {
    const rows = (week.data?.items ?? []).filter(
      (row) => row.status !== 'cancelled' && localDateOf(row.start, centerOf(row).timezone) === day,
    );
    return [{ day, count: rows.length }, ...rows];
  });

  const toHours = {
    variant: 'tinted',
    icon: 'time-outline',
    label: 'Working hours',
    onPress: () => navigation.navigate('WorkingHours', { providerId }),
  } as const;

  function renderEntry(entry: Entry): ReactElement {
    if ('day' in entry) {
      const { day, count } = entry;
      const notes = [hoursInWords(hours, day, center.timezone), count === 0 && 'Nothing booked'];
      return (
        <View>
          <SectionTitle
            title={formatDate(day, 'long') + (day === today ? ' · Today' : '')}
            action={
              provider.bookable && (
                <IconButton
                  icon="add"
                  variant="tinted"
                  label={`Book on ${formatDate(day, 'long')}`}
                  onPress={() => navigation.navigate('NewAppointment', { providerId, date: day })}
                />
              )
            }
          />
          <Text variant="secondary" className="-mt-2 pl-3.5 pr-12">
            {notes.filter(Boolean).join(' · ')}
          </Text>
        </View>
      );
    }
    const place =
      entry.centerId === center.id
        ? ''
        : ` at ${centers.find(({ id }) => id === entry.centerId)?.name ?? 'another center'}`;
    return (
      <AppointmentRow
        appointment={entry}
        title={entry.guestName}
        detail={entry.serviceName + place}
        onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: entry.id })}
      />
    );
  }

  return (
    <View className="w-full flex-1 self-center" style={{ maxWidth: sizes.column }}>
      <View className="flex-row items-end justify-end gap-2 px-5 pt-3">
        {providers.length > 1 && (
          <View className="flex-1">
            <Select
              label="Provider"
              options={providers.map(({ id, name }) => ({ value: id, label: name }))}
              value={providerId}
              onChange={onProvider}
            />
          </View>
        )}
        {provider.bookable && (
          <View className="mb-1">
            {providers.length > 1 && isTextLarge() ? (
              <IconButton {...toHours} />
            ) : (
              <Button {...toHours} compact label="Hours" spokenLabel={toHours.label} />
            )}
          </View>
        )}
      </View>
      <LoadState read={week}>
        {() => (
          <List
            key={providerId + date}
            items={entries}
            startIndex={entries.findIndex((entry) => 'day' in entry && entry.day === date)}
            keyOf={(entry) => ('day' in entry ? entry.day : entry.id)}
            renderItem={renderEntry}
            onEndReached={week.loadMore}
          />
        )}
      </LoadState>
    </View>
  );
}
