import type { ReactElement } from 'react';
import { View } from 'react-native';
import { addDays, type LocalDate } from '@salon/core/time/calendar';
import { formatDate } from '@salon/core/time/display';
import { DatePicker } from '@/lib/date-picker';
import { isTextLarge, pinnedText } from '@/lib/large-text';
import { Button } from './button';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

interface DaySwitcherProps {
  value: LocalDate;
  onChange: (date: LocalDate) => void;
  today: LocalDate;
  /** How far the arrows move. */
  step?: 'day' | 'week';
}

/** For the dark header: the date picker between two arrows, and the way back to today. */
export function DaySwitcher({
  value,
  onChange,
  today,
  step = 'day',
}: DaySwitcherProps): ReactElement {
  const days = step === 'week' ? 7 : 1;
  const thisYear = value.slice(0, 4) === today.slice(0, 4);
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-back"
        variant="onDark"
        label={`Previous ${step}`}
        onPress={() => onChange(addDays(value, -days))}
      />
      <DatePicker
        label="Date"
        value={value}
        onChange={onChange}
        className="min-h-target flex-1 flex-row items-center justify-center gap-2 rounded-full bg-ink-raised px-2"
      >
        {!isTextLarge() && <Icon name="calendar-outline" size={18} color="accent-soft" />}
        <Text variant="label" color="card" className="shrink text-center" {...pinnedText()}>
          {formatDate(value, thisYear ? 'short' : 'medium')}
        </Text>
      </DatePicker>
      {value !== today && (
        <Button compact variant="onDark" label="Today" onPress={() => onChange(today)} />
      )}
      <IconButton
        icon="chevron-forward"
        variant="onDark"
        label={`Next ${step}`}
        onPress={() => onChange(addDays(value, days))}
      />
    </View>
  );
}
