import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatClock } from '@salon/core/time/display';
import type { Option } from '@/components/ui/chips';
import { Select } from '@/components/ui/select';
import { FieldPair } from './field-pair';
import type { Stretch } from './shift-plan';

export const DAY_MINUTES = 24 * 60;
const STEP_MINUTES = 15;
/** The list of starts begins in the morning, and has the small hours last. */
const MORNING = 6 * 60;
const STEPS = Array.from({ length: DAY_MINUTES / STEP_MINUTES }, (_, step) => step * STEP_MINUTES);

function optionsOf(minutes: readonly number[], chosen: number): Option<number>[] {
  return (minutes.includes(chosen) ? minutes : [chosen, ...minutes]).map((value) => ({
    value,
    label: value === DAY_MINUTES ? 'Midnight' : formatClock(value),
  }));
}

interface ClockRangeProps {
  labels: [from: string, to: string];
  value: Stretch;
  onChange: (stretch: Stretch) => void;
  /** The end is on a later day, so it may be any time. */
  overnight?: boolean;
  /** A button at the end of the row. */
  children?: ReactNode;
}

/** Two times of day. A start that passes the end takes the end along. */
export function ClockRange({
  labels,
  value,
  onChange,
  overnight,
  children,
}: ClockRangeProps): ReactElement {
  const { fromMinute, toMinute } = value;
  const starts = STEPS.map((minute) => (minute + MORNING) % DAY_MINUTES);
  const ends = [...STEPS, DAY_MINUTES].filter((minute) => minute > (overnight ? 0 : fromMinute));
  const length = Math.max(STEP_MINUTES, toMinute - fromMinute);
  return (
    <View className="flex-row items-end gap-2">
      <View className="flex-1">
        <FieldPair>
          <Select
            label={labels[0]}
            options={optionsOf(starts, fromMinute)}
            value={fromMinute}
            onChange={(from) =>
              onChange({
                fromMinute: from,
                toMinute:
                  overnight || from < toMinute ? toMinute : Math.min(DAY_MINUTES, from + length),
              })
            }
          />
          <Select
            label={labels[1]}
            options={optionsOf(ends, toMinute)}
            value={toMinute}
            onChange={(to) => onChange({ fromMinute, toMinute: to })}
          />
        </FieldPair>
      </View>
      {children}
    </View>
  );
}
