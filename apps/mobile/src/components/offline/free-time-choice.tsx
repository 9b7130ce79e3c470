import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Appointment } from '@salon/core/contract/appointments';
import { later } from '@salon/core/scheduling/spans';
import { addDays, minutesBetween, type Instant } from '@salon/core/time/calendar';
import { formatDate, formatDateTime, formatTime } from '@salon/core/time/display';
import { daySpan, localDateOf } from '@salon/core/time/zone';
import { Chip } from '@/components/ui/chips';
import { LoadState } from '@/components/ui/load-state';
import { Text } from '@/components/ui/text';
import { useWorkplace } from '@/context/workplace';
import { useNow } from '@/hooks/use-now';
import { useRead } from '@/hooks/use-read';
import type { PendingChange } from '@/offline/pending-change';
import { nearestFreeStarts, retimed } from '@/offline/review';

const OFFERED = 6;

interface FreeTimeChoiceProps {
  change: PendingChange;
  first: Appointment;
  rows: Appointment[];
  onChoose: (revised: PendingChange) => void;
}

/** The nearest free times on the day that was wanted, or else the first ones after it. */
export function FreeTimeChoice({
  change,
  first,
  rows,
  onChoose,
}: FreeTimeChoiceProps): ReactElement {
  const { centers, center: active } = useWorkplace();
  const center = centers.find(({ id }) => id === first.centerId) ?? active;
  const zone = center.timezone;
  const now = useNow();
  const date = localDateOf(first.start, zone);
  const params = { id: center.id };
  const busy = useRead('listBusyTimes', { params, query: { date } });
  const hours = useRead('listHours', { params });

  const day = daySpan(date, zone);
  // A booking whose time has passed was probably served, and only needs a place in that day.
  const range = { ...day, start: first.start > now ? later(day.start, now) : day.start };
  const diary = busy.data && {
    grid: center,
    busy: busy.data.items,
    hours: hours.data?.items ?? [],
  };
  const sameDay = diary && nearestFreeStarts(rows, diary, range, OFFERED);
  const query = {
    serviceId: first.serviceId,
    providerId: first.providerId,
    date: addDays(date, 1),
  };
  const following = useRead('listFreeTimes', sameDay?.length === 0 ? { params, query } : null);
  const isFull = sameDay?.length === 0;
  const starts = isFull
    ? following.data?.items.slice(0, OFFERED).map(({ start }) => start)
    : sameDay;

  function choose(start: Instant): void {
    const label = `Book ${first.guestName} for ${first.serviceName}, ${formatDateTime(start, zone, 'short')}`;
    onChoose(retimed(change, minutesBetween(first.start, start), label));
  }

  return (
    <View className="gap-2">
      <Text variant="label">Nearest free times with {first.providerName}</Text>
      {!starts && <LoadState read={isFull ? following : busy} />}
      {starts?.length === 0 && (
        <Text variant="secondary">None found. Discard this and book with someone else.</Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {starts?.map((start) => (
          <Chip
            key={start}
            label={formatTime(start, zone)}
            detail={isFull ? formatDate(localDateOf(start, zone), 'short') : undefined}
            onPress={() => choose(start)}
          />
        ))}
      </View>
    </View>
  );
}
