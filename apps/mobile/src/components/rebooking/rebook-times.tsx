import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { Appointment } from '@salon/core/contract/appointments';
import { formatWeeks, type Intervals } from '@salon/core/scheduling/habits';
import { weeksLater } from '@salon/core/scheduling/rebook-options';
import type { Instant } from '@salon/core/time/calendar';
import { formatDateTime } from '@salon/core/time/display';
import { Button } from '@/components/ui/button';
import { LoadState } from '@/components/ui/load-state';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useWorkplace } from '@/context/workplace';
import { useNow } from '@/hooks/use-now';
import { useRebookOptions } from '@/hooks/use-rebook-options';
import type { Rebooking } from '@/hooks/use-rebooking';
import { useTask } from '@/hooks/use-task';
import { UncheckedNotice } from './rebook-notices';
import { sameTimeAs, TimeTiles } from './time-tiles';

interface RebookTimesProps {
  rebooking: Rebooking;
  weeks: number;
  onBooked: (visits: Appointment[]) => void;
}

function captionOf({ advised, rhythm }: Intervals, weeks: number, hasPassed: boolean): string {
  const interval = formatWeeks(weeks);
  if (hasPassed) return `Soonest times: it has been over ${interval}`;
  if (weeks === advised) return `${interval} on, as their provider advises`;
  return weeks === rhythm ? `${interval} on, as usual` : `${interval} on`;
}

/** The best free times: one tap picks, and a second books. */
export function RebookTimes({ rebooking, weeks, onBooked }: RebookTimesProps): ReactElement {
  const { center } = useWorkplace();
  const { timezone } = center;
  const now = useNow();
  const options = useRebookOptions(rebooking, weeks);
  const [picked, setPicked] = useState<Instant | null>(null);
  const task = useTask();
  const target = weeksLater(rebooking.plan.start, weeks, timezone);
  // A time that someone else takes meanwhile is no longer the choice.
  const chosen = task.busy || options.data?.some(({ start }) => start === picked) ? picked : null;

  return (
    <View className="gap-3">
      <Text variant="label">{captionOf(rebooking, weeks, target < now)}</Text>
      {options.status === 'loading' ? (
        // As high as the tiles, so that the buttons below stay put when the weeks change.
        <View className="h-[72px] justify-center">
          <ActivityIndicator aria-label="Loading" color={colors.accent} />
        </View>
      ) : (
        <LoadState
          read={options}
          empty={{
            icon: 'calendar-outline',
            message: 'No free times',
            hint: 'Pick a time or a provider yourself, under Other times.',
          }}
        >
          {(items) => (
            <TimeTiles
              label="Free times"
              options={items}
              noteOf={sameTimeAs(target, center)}
              value={chosen}
              onChange={({ start }) => setPicked(start)}
            />
          )}
        </LoadState>
      )}
      {options.partial && <UncheckedNotice />}
      <Notice tone="bad" message={task.failure} />
      <Button
        label={chosen ? `Book ${formatDateTime(chosen, timezone, 'short')}` : 'Pick a time to book'}
        disabled={!chosen}
        busy={task.busy}
        onPress={() =>
          chosen && void task.run(async () => onBooked([await rebooking.book(chosen)]))
        }
      />
    </View>
  );
}
