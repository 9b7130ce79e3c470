import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatClock } from '@salon/core/time/display';
import { FieldPair } from '@/components/ui/field-pair';
import { PickerField } from '@/components/ui/select';
import { Sheet } from '@/components/ui/sheet';
import { ChipGrid } from './chip-grid';
import type { Stretch } from './shift-plan';

export const DAY_MINUTES = 24 * 60;
const STEP_MINUTES = 15;
/** The list of starts begins in the morning, and has the small hours last. */
const MORNING = 6 * 60;
const STEPS = Array.from({ length: DAY_MINUTES / STEP_MINUTES }, (_, step) => step * STEP_MINUTES);

const inWords = (minute: number): string =>
  minute === DAY_MINUTES ? 'Midnight' : formatClock(minute);

interface ClockFieldProps {
  label: string;
  /** Whole hours of them, so that each hour has a row. */
  minutes: readonly number[];
  /** Only a later time can be chosen. */
  after?: number;
  value: number;
  onChange: (minute: number) => void;
}

function ClockField({
  label,
  minutes,
  after = -1,
  value,
  onChange,
}: ClockFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField label={label} chosen={inWords(value)} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <ChipGrid
            label={label}
            columns={4}
            options={minutes.map((minute) => ({
              value: minute,
              label: inWords(minute),
              disabled: minute <= after,
            }))}
            value={value}
            onChange={(minute) => {
              setOpen(false);
              onChange(minute);
            }}
          />
        </Sheet>
      )}
    </>
  );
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
  const earliest = overnight ? 0 : fromMinute;
  const ends = [...STEPS, DAY_MINUTES].filter((minute) => minute >= earliest - (earliest % 60));
  const length = Math.max(STEP_MINUTES, toMinute - fromMinute);
  return (
    <View className="flex-row items-end gap-2">
      <View className="flex-1">
        <FieldPair>
          <ClockField
            label={labels[0]}
            minutes={starts}
            value={fromMinute}
            onChange={(from) =>
              onChange({
                fromMinute: from,
                toMinute:
                  overnight || from < toMinute ? toMinute : Math.min(DAY_MINUTES, from + length),
              })
            }
          />
          <ClockField
            label={labels[1]}
            minutes={ends}
            after={earliest}
            value={toMinute}
            onChange={(to) => onChange({ fromMinute, toMinute: to })}
          />
        </FieldPair>
      </View>
      {children}
    </View>
  );
}
