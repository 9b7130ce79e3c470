import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DayEarnings } from '@salon/core/contract/earnings';
import type { LocalDate } from '@salon/core/time/calendar';
import { briefAmount } from '@salon/core/money/currency';
import { Card, Divider } from '@/components/ui/card';
import { FigureRow } from '@/components/ui/figure-row';
import { Text } from '@/components/ui/text';
import { WeekStrip } from '@/components/ui/week-strip';
import { useWorkplace } from '@/context/workplace';
import { useMoney } from '@/hooks/use-money';
import { useToday } from '@/hooks/use-now';
import { classNames } from '@/lib/class-names';
import { growsAtMost } from '@/lib/text-scale';

const BAR_HEIGHT = 72;
const EMPTY_BAR_HEIGHT = 4;

interface WeekBarsProps {
  week: DayEarnings['week'];
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** The week's daily totals. A day that ends below zero, after a void, is an outline. */
export function WeekBars({ week, date, onChange }: WeekBarsProps): ReactElement {
  const { currency } = useWorkplace().business;
  const money = useMoney();
  const today = useToday();
  const highest = Math.max(1, ...week.map(({ total }) => Math.abs(total)));

  function figureOf(day: LocalDate): { node: ReactElement; label: string } {
    const total = week.find((entry) => entry.date === day)?.total ?? 0;
    const fill = day === date ? 'bg-accent-deep' : 'bg-accent-soft';
    return {
      label: money(total),
      node: (
        <View className="items-center justify-end gap-1" style={{ minHeight: BAR_HEIGHT + 20 }}>
          {total !== 0 && (
            <Text variant="caption" numberOfLines={1} {...growsAtMost(1)}>
              {briefAmount(total, currency)}
            </Text>
          )}
          <View
            className={classNames(
              'w-6 rounded-[6px]',
              total < 0 && 'border-2 border-bad',
              total === 0 && 'bg-line',
              total > 0 && fill,
            )}
            style={{ height: Math.max(EMPTY_BAR_HEIGHT, (Math.abs(total) / highest) * BAR_HEIGHT) }}
          />
        </View>
      ),
    };
  }

  return (
    <Card>
      <WeekStrip
        value={date}
        onChange={onChange}
        today={today}
        figureOf={week.some(({ total }) => total !== 0) ? figureOf : undefined}
      />
      <Divider />
      <FigureRow
        label="Week total"
        value={money(week.reduce((sum, { total }) => sum + total, 0))}
      />
    </Card>
  );
}
