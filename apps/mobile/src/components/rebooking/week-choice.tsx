import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { limits } from '@salon/core/limits';
import { formatEvery, formatWeeks, type Intervals } from '@salon/core/scheduling/habits';
import { DEFAULT_REBOOK_WEEKS, REBOOK_WEEK_CHOICES } from '@salon/core/scheduling/rebook-options';
import { Chip } from '@/components/ui/chips';
import type { IconName } from '@/components/ui/icon';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';

interface WeekChoiceProps extends Intervals {
  /** Null while none is chosen. */
  value: number | null;
  label?: string;
  onChange: (weeks: number) => void;
}

/** How many weeks on: the common intervals, the guest's own, and any other. */
export function WeekChoice(props: WeekChoiceProps): ReactElement {
  const { label = 'Weeks until the next visit', value, onChange, advised, rhythm } = props;
  const isUnlisted = value !== null && ![...REBOOK_WEEK_CHOICES, advised, rhythm].includes(value);
  const [stepping, setStepping] = useState(isUnlisted);
  const ownChip = (weeks: number, text: string, icon: IconName): ReactElement => (
    <Chip icon={icon} label={text} selected={weeks === value} onPress={() => onChange(weeks)} />
  );
  return (
    <View className="gap-2">
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1">
        {REBOOK_WEEK_CHOICES.map((weeks) => (
          <Chip
            key={weeks}
            role="radio"
            label={String(weeks)}
            spokenLabel={formatWeeks(weeks)}
            selected={weeks === value && !stepping}
            className="grow"
            onPress={() => {
              setStepping(false);
              onChange(weeks);
            }}
          />
        ))}
        <Chip
          role="radio"
          label="Other"
          selected={stepping}
          className="grow"
          onPress={() => {
            setStepping(true);
            if (value === null) onChange(DEFAULT_REBOOK_WEEKS);
          }}
        />
      </View>
      {stepping && value !== null && (
        <View className="items-center">
          <Stepper
            label="weeks"
            value={value}
            valueText={formatWeeks(value)}
            min={1}
            max={limits.rebookWeeks}
            onChange={onChange}
          />
        </View>
      )}
      {(advised ?? rhythm) !== null && (
        <View className="flex-row flex-wrap gap-2">
          {advised !== null &&
            ownChip(advised, `Provider: back in ${formatWeeks(advised)}`, 'chatbubble-outline')}
          {rhythm !== null && ownChip(rhythm, `Usually ${formatEvery(rhythm)}`, 'repeat')}
        </View>
      )}
    </View>
  );
}
