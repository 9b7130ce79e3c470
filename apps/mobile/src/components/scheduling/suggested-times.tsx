import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { FreeStart } from '@salon/core/contract/availability';
import { UncheckedNotice } from '@/components/rebooking/rebook-notices';
import { TimeTiles, type TimeTilesProps } from '@/components/rebooking/time-tiles';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/use-online';
import type { Read } from '@/hooks/use-read';

const SHOWN = 4;

const WHY_NONE: Record<Read<unknown>['status'], string> = {
  ready: 'No free time fits this visit. Try another provider, or pick a time yourself.',
  loading: 'Looking for free times…',
  offline: 'Suggestions need a connection.',
  failed: 'Suggestions could not be loaded.',
};

interface SuggestedTimesProps extends Omit<TimeTilesProps, 'options'> {
  /** A button beside the label. */
  action?: ReactNode;
  read: Pick<Read<FreeStart[]>, 'data' | 'status'>;
}

export function SuggestedTimes({ action, read, ...tiles }: SuggestedTimesProps): ReactElement {
  const online = useOnline();
  const options = read.data?.slice(0, SHOWN) ?? [];
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label">{tiles.label}</Text>
        {action}
      </View>
      {options.length === 0 ? (
        <Text variant="secondary">{WHY_NONE[read.status]}</Text>
      ) : (
        <TimeTiles {...tiles} options={options} />
      )}
      {options.length > 0 && !online && <UncheckedNotice />}
    </View>
  );
}
