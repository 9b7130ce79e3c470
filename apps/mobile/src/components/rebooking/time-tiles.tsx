import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FreeStart } from '@salon/core/contract/availability';
import { snapNearest } from '@salon/core/scheduling/grid';
import type { Instant } from '@salon/core/time/calendar';
import { formatDate, formatDateTime, formatTime } from '@salon/core/time/display';
import { localDateOf } from '@salon/core/time/zone';
import { Text } from '@/components/ui/text';
import { Touch } from '@/components/ui/touch';
import { useWorkplace } from '@/context/workplace';
import { classNames } from '@/lib/class-names';

interface TimeTilesProps {
  label: string;
  options: readonly FreeStart[];
  /** The option at this time is marked as the same time as before. */
  target: Instant;
  value: Instant | null;
  onChange: (start: Instant) => void;
}

/** A few free starts, side by side. */
export function TimeTiles({
  label,
  options,
  target,
  value,
  onChange,
}: TimeTilesProps): ReactElement {
  const { center } = useWorkplace();
  const zone = center.timezone;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map(({ start }) => {
        const selected = start === value;
        const isSame = start === snapNearest(target, center);
        return (
          <Touch
            key={start}
            role="radio"
            aria-checked={selected}
            label={`${formatDateTime(start, zone, 'short')}${isSame ? ', same time' : ''}`}
            onPress={() => onChange(start)}
            className={classNames(
              'min-h-[72px] grow basis-[88px] items-center justify-center rounded-field border px-1 py-2',
              selected ? 'border-ink bg-ink' : 'border-outline bg-card',
            )}
          >
            <Text variant="caption" color={selected ? 'ink-pale' : 'ink-soft'}>
              {formatDate(localDateOf(start, zone), 'short')}
            </Text>
            <Text variant="heading" color={selected ? 'card' : 'ink'}>
              {formatTime(start, zone)}
            </Text>
            {isSame && (
              <Text variant="caption" color={selected ? 'accent-soft' : 'accent-deep'}>
                Same time
              </Text>
            )}
          </Touch>
        );
      })}
    </View>
  );
}
