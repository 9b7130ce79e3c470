import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { weekOf, type LocalDate } from '@salon/core/time/calendar';
import { formatDate } from '@salon/core/time/display';
import { classNames } from '@/lib/class-names';
import { growsAtMost } from '@/lib/text-scale';
import { Text } from './text';
import { Touch } from './touch';

interface WeekStripProps {
  value: LocalDate;
  onChange: (date: LocalDate) => void;
  today: LocalDate;
  /** For the dark header. */
  onDark?: boolean;
  /** Drawn above each day, such as a bar, with the words that say the same. */
  figureOf?: (date: LocalDate) => { node: ReactNode; label: string };
}

/** Monday to Sunday of the week that holds the chosen date. */
export function WeekStrip({
  value,
  onChange,
  today,
  onDark,
  figureOf,
}: WeekStripProps): ReactElement {
  const soft = onDark ? 'ink-pale' : 'ink-soft';
  const full = onDark ? 'card' : 'ink';
  return (
    <View role="radiogroup" aria-label="Day" className="flex-row">
      {weekOf(value).map((date) => {
        const selected = date === value;
        const figure = figureOf?.(date);
        return (
          <Touch
            key={date}
            role="radio"
            aria-checked={selected}
            label={[formatDate(date, 'long'), date === today && 'today', figure?.label]
              .filter(Boolean)
              .join(', ')}
            className="flex-1 gap-1.5"
            onPress={() => onChange(date)}
          >
            {figure?.node}
            <View
              className={classNames(
                'items-center rounded-field py-1',
                selected && 'bg-accent-deep',
              )}
            >
              <Text variant="caption" color={selected ? 'card' : soft} {...growsAtMost(1.3)}>
                {formatDate(date, 'weekday')}
              </Text>
              <Text variant="strong" color={selected ? 'card' : full} {...growsAtMost(1.4)}>
                {Number(date.slice(8))}
              </Text>
              <View
                className={classNames(
                  'h-1 w-1 rounded-full',
                  date === today && (selected ? 'bg-card' : 'bg-accent'),
                )}
              />
            </View>
          </Touch>
        );
      })}
    </View>
  );
}
