import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FreeStart } from '@salon/core/contract/availability';
import { snapNearest, type Grid } from '@salon/core/scheduling/grid';
import type { Instant } from '@salon/core/time/calendar';
import { formatDate, formatDateTime, formatTime } from '@salon/core/time/display';
import { localDateOf } from '@salon/core/time/zone';
import { Text } from '@/components/ui/text';
import { Touch } from '@/components/ui/touch';
import { useWorkplace } from '@/context/workplace';
import { useToday } from '@/hooks/use-now';
import { classNames } from '@/lib/class-names';
import { isTextLarge } from '@/lib/large-text';

type NoteOf = (option: FreeStart) => string | undefined;

/** Marks the option that keeps the guest's weekday and hour. */
export function sameTimeAs(target: Instant, grid: Grid): NoteOf {
  const same = snapNearest(target, grid);
  return ({ start }) => (start === same ? 'Same time' : undefined);
}

export interface TimeTilesProps {
  label: string;
  options: readonly FreeStart[];
  /** A third line, under the day and the time. */
  noteOf: NoteOf;
  value: Instant | null;
  onChange: (option: FreeStart) => void;
}

/** A few free starts, side by side. */
export function TimeTiles({
  label,
  options,
  noteOf,
  value,
  onChange,
}: TimeTilesProps): ReactElement {
  const zone = useWorkplace().center.timezone;
  const today = useToday();
  const inPairs = isTextLarge() || options.length === 4;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const { start } = option;
        const selected = start === value;
        const date = localDateOf(start, zone);
        const note = noteOf(option);
        return (
          <Touch
            key={start}
            role="radio"
            aria-checked={selected}
            label={[formatDateTime(start, zone, 'short'), note].filter(Boolean).join(', ')}
            onPress={() => onChange(option)}
            className={classNames(
              'min-h-[72px] grow items-center justify-center rounded-field border px-1 py-2',
              inPairs ? 'basis-[45%]' : 'basis-[88px]',
              selected ? 'border-ink bg-ink' : 'border-outline bg-card',
            )}
          >
            <Text variant="caption" color={selected ? 'ink-pale' : 'ink-soft'}>
              {date === today ? 'Today' : formatDate(date, 'short')}
            </Text>
            <Text variant="heading" color={selected ? 'card' : 'ink'}>
              {formatTime(start, zone)}
            </Text>
            {note ? (
              <Text
                variant="caption"
                color={selected ? 'accent-soft' : 'accent-deep'}
                className="max-w-full text-center"
              >
                {note}
              </Text>
            ) : null}
          </Touch>
        );
      })}
    </View>
  );
}
