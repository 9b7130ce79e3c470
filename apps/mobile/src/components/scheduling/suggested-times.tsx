import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { FreeStart } from '@salon/core/contract/availability';
import { formatDate, formatTime } from '@salon/core/time/display';
import { localDateOf } from '@salon/core/time/zone';
import { Chip } from '@/components/ui/chips';
import { Text } from '@/components/ui/text';
import { useWorkplace } from '@/context/workplace';
import type { Booking } from '@/hooks/use-booking-form';
import { useToday } from '@/hooks/use-now';
import { nameIn, type CenterOffer } from '@/hooks/use-offer';
import type { Read } from '@/hooks/use-read';

const SHOWN = 4;

const WHY_NONE: Record<Read<unknown>['status'], string> = {
  ready: 'No free time was found.',
  loading: 'Looking for free times…',
  offline: 'Suggestions need a connection.',
  failed: 'Suggestions could not be loaded.',
};

interface SuggestedTimesProps {
  title: string;
  action?: ReactNode;
  read: Pick<Read<FreeStart[]>, 'data' | 'status'>;
  booking: Booking;
  /** Given, each time names its provider. */
  providers?: CenterOffer['providers'];
  onPick: (free: FreeStart) => void;
}

export function SuggestedTimes(props: SuggestedTimesProps): ReactElement {
  const { title, action, read, booking, providers, onPick } = props;
  const { timezone } = useWorkplace().center;
  const today = useToday();
  const times = read.data?.slice(0, SHOWN) ?? [];
  return (
    <View role="group" aria-label={title} className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <Text variant="label" className="flex-1">
          {title}
        </Text>
        {action}
      </View>
      {times.length === 0 && <Text variant="secondary">{WHY_NONE[read.status]}</Text>}
      <View className="flex-row flex-wrap gap-2">
        {times.map((free) => {
          const date = localDateOf(free.start, timezone);
          const [day, time] = [
            date === today ? 'Today' : formatDate(date, 'short'),
            formatTime(free.start, timezone),
          ];
          return (
            <Chip
              key={free.start + free.providerId}
              className={providers ? 'grow basis-[45%]' : 'grow'}
              label={providers ? `${day}, ${time}` : time}
              detail={providers ? nameIn(providers, free.providerId) : day}
              selected={
                free.start === booking.start && free.providerId === booking.services[0]?.providerId
              }
              onPress={() => onPick(free)}
            />
          );
        })}
      </View>
    </View>
  );
}
