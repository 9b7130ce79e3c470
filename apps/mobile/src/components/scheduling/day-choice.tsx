import type { ReactElement } from 'react';
import { View } from 'react-native';
import { snapNearest, type Grid } from '@salon/core/scheduling/grid';
import { addDays, type Instant, type LocalDate } from '@salon/core/time/calendar';
import { instantAt, wallTimeOf } from '@salon/core/time/zone';
import { DateField } from '@/components/ui/date-field';
import { IconButton } from '@/components/ui/icon-button';
import { WeekStrip } from '@/components/ui/week-strip';
import { useToday } from '@/hooks/use-now';

/** The same time of day on another date. */
export function onDate(start: Instant, date: LocalDate, grid: Grid): Instant {
  const { minute } = wallTimeOf(start, grid.timezone);
  return snapNearest(instantAt({ date, minute }, grid.timezone), grid);
}

interface DayChoiceProps {
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DayChoice({ value, onChange }: DayChoiceProps): ReactElement {
  const today = useToday();
  const thisYear = value.slice(0, 4) === today.slice(0, 4);
  return (
    <View className="gap-2">
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <DateField
            label="Date"
            dateStyle={thisYear ? 'short' : 'medium'}
            value={value}
            onChange={onChange}
          />
        </View>
        <View className="flex-row gap-2 pb-1">
          <IconButton
            icon="chevron-back"
            variant="tinted"
            label="Previous week"
            onPress={() => onChange(addDays(value, -7))}
          />
          <IconButton
            icon="chevron-forward"
            variant="tinted"
            label="Next week"
            onPress={() => onChange(addDays(value, 7))}
          />
        </View>
      </View>
      <View className="rounded-card bg-card p-1">
        <WeekStrip value={value} today={today} onChange={onChange} />
      </View>
    </View>
  );
}
