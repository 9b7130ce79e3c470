import type { ReactElement } from 'react';
import { View } from 'react-native';
import { findConflict, type Held } from '@salon/core/scheduling/conflict';
import type { Diary } from '@salon/core/scheduling/free-times';
import { extentOf } from '@salon/core/scheduling/spans';
import { formatDate, formatTime, formatTimeSpan } from '@salon/core/time/display';
import { localDateOf } from '@salon/core/time/zone';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { nameIn } from '@/hooks/use-offer';
import { pinnedText } from '@/lib/large-text';
import { hoursWarningFor } from './hours-warning';

interface BookingSummaryProps {
  parts: readonly Held[];
  /** While the length is not known. */
  startOnly?: boolean;
  diary: Diary;
  providers: readonly { id: string; name: string }[];
  /** Holds the warning back while a save runs, or shows its own failure. */
  quiet: boolean;
}

/** Above the save button: when and with whom, and anything that speaks against it. */
export function BookingSummary(props: BookingSummaryProps): ReactElement {
  const { parts, startOnly, diary, providers, quiet } = props;
  const zone = diary.grid.timezone;
  const now = useNow();
  const whole = extentOf(parts);
  const names = new Set(parts.map(({ providerId }) => nameIn(providers, providerId)));
  const time = startOnly ? formatTime(whole.start, zone) : formatTimeSpan(whole, zone);
  const clash = findConflict(parts, diary.busy);
  const warning = clash
    ? `${nameIn(providers, clash.providerId)} is already booked then`
    : (hoursWarningFor(parts, diary, providers) ??
      (whole.end <= now ? 'This time has passed' : null));
  const color = clash ? 'bad' : 'warn';

  return (
    <View role="status" className="gap-0.5">
      <Text variant="label" {...pinnedText()}>
        {[formatDate(localDateOf(whole.start, zone), 'short'), time, [...names].join(', ')].join(
          ' · ',
        )}
      </Text>
      {warning && !quiet ? (
        <View className="flex-row items-center gap-1">
          <Icon name="warning" size={14} color={color} />
          <Text variant="secondary" color={color} className="flex-1" {...pinnedText()}>
            {warning}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
