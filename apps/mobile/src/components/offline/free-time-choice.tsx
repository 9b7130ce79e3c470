import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Appointment } from '@salon/core/contract/appointments';
import { later } from '@salon/core/scheduling/spans';
import { addDays, minutesBetween, type Instant } from '@salon/core/time/calendar';
import { formatDate, formatTime } from '@salon/core/time/display';
import { daySpan, localDateOf } from '@salon/core/time/zone';
import { Chip } from '@/components/ui/chips';
import { LoadState } from '@/components/ui/load-state';
import { Text } from '@/components/ui/text';
import { useWorkplace } from '@/context/workplace';
import { useNow } from '@/hooks/use-now';
import { useRead } from '@/hooks/use-read';
import { retimedLabel } from '@/offline/appointment-changes';
import type { PendingChange } from '@/offline/pending-change';
import { nearestFreeStarts, retimed } from '@/offline/review';

const OFFERED = 6;
const DAYS_SEARCHED = 14;

interface FreeTimeChoiceProps {
  change: PendingChange;
  first: Appointment;
  rows: Appointment[];
  onChoose: (revised: PendingChange) => void;
  /** How many days after the one wanted to look. */
  daysOn?: number;
}

/** The nearest free times on the day that was wanted, or else on the first day after it with any. */
export function FreeTimeChoice({ daysOn = 0, ...props }: FreeTimeChoiceProps): ReactElement {
  const { change, first, rows, onChoose } = props;
  const { centers, center: active } = useWorkplace();
  const center = centers.find(({ id }) => id === first.centerId) ?? active;
  const zone = center.timezone;
  const now = useNow();
  const date = addDays(localDateOf(first.start, zone), daysOn);
  const params = { id: center.id };
  const busy = useRead('listBusyTimes', { params, query: { date } });
  const hours = useRead('listHours', { params }).data?.items ?? [];
  if (!busy.data) return <LoadState read={busy} />;

  const day = daySpan(date, zone);
  // A booking whose time has passed was probably served, and only needs a place in that day.
  const range = { ...day, start: first.start > now ? later(day.start, now) : day.start };
  const starts = nearestFreeStarts(
    rows,
    { grid: center, busy: busy.data.items, hours },
    range,
    OFFERED,
  );
  if (starts.length === 0) {
    if (daysOn < DAYS_SEARCHED) return <FreeTimeChoice {...props} daysOn={daysOn + 1} />;
    return (
      <Text variant="secondary">
        {first.providerName} has no such time free in the two weeks after. Discard this and book
        with someone else.
      </Text>
    );
  }

  function choose(start: Instant): void {
    const label = retimedLabel(change, { ...first, start }, zone);
    onChoose(retimed(change, minutesBetween(first.start, start), label));
  }

  return (
    <View className="gap-2">
      <Text variant="label">
        Nearest free times with {first.providerName}, {formatDate(date, 'short')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {starts.map((start) => (
          <Chip key={start} label={formatTime(start, zone)} onPress={() => choose(start)} />
        ))}
      </View>
    </View>
  );
}
