import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { localDate } from '@salon/core/contract/fields';
import type { LocalDate } from '@salon/core/time/calendar';
import { CancelledSheet } from '@/components/scheduling/cancelled-sheet';
import { DayView } from '@/components/scheduling/day-view';
import { WeekAgenda } from '@/components/scheduling/week-agenda';
import { AddButton } from '@/components/ui/add-button';
import { Button } from '@/components/ui/button';
import { DaySwitcher } from '@/components/ui/day-switcher';
import { IconButton } from '@/components/ui/icon-button';
import { LoadState } from '@/components/ui/load-state';
import { Screen } from '@/components/ui/screen';
import { WeekStrip } from '@/components/ui/week-strip';
import { useWorkplace } from '@/context/workplace';
import { countedIn, useDayAppointments } from '@/hooks/use-appointments';
import { useColumns } from '@/hooks/use-columns';
import { useToday } from '@/hooks/use-now';
import { useWideLayout } from '@/hooks/use-wide-layout';
import { plural } from '@/lib/plural';
import type { ScreenProps } from '@/navigation/params';

const ADDRESS_DELAY_MS = 400;

/** A chosen day shows at once, and reaches the route later: that renders every navigator again. */
function useScheduleDate({
  route: { params },
  navigation,
}: ScreenProps<'Schedule'>): [LocalDate, (date: LocalDate) => void] {
  const today = useToday();
  const [chosen, setChosen] = useState<{ date: LocalDate; over: string | undefined } | null>(null);
  const pending = chosen && chosen.over === params?.date ? chosen.date : null;
  useEffect(() => {
    if (!chosen) return;
    const timer = setTimeout(() => {
      if (pending) navigation.setParams({ date: pending, revealId: undefined });
      setChosen(null);
    }, ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [chosen, pending, navigation]);
  const date = pending || (params?.date && localDate.safeParse(params.date).data) || today;
  return [date, (next) => setChosen({ date: next, over: params?.date })];
}

export function ScheduleScreen({ route, navigation }: ScreenProps<'Schedule'>): ReactElement {
  const { employee } = useWorkplace();
  const today = useToday();
  const wide = useWideLayout();
  const weekFor = route.params?.weekFor;
  const [date, goTo] = useScheduleDate({ route, navigation });
  // The header answers a tap at once, and the book follows.
  const drawnDate = useDeferredValue(date);
  const drawnWeekFor = useDeferredValue(weekFor);
  const day = useDayAppointments(drawnDate);
  const columns = useColumns(day.data?.items);
  const [listingCancelled, setListingCancelled] = useState(false);

  const cancelled = day.data?.items.filter(({ status }) => status === 'cancelled') ?? [];
  const count = countedIn(day)?.length;
  const weekColumn = columns.data?.find(({ id }) => id === weekFor);
  const drawnWeek = columns.data?.find(({ id }) => id === drawnWeekFor);
  const ownColumn = columns.data?.find(({ id }) => id === employee.id) ?? columns.data?.[0];

  return (
    <Screen
      fullWidth
      scroll={false}
      title="Schedule"
      subtitle={
        weekColumn
          ? weekColumn.name
          : count
            ? `${count} ${plural(count, 'appointment')}`
            : undefined
      }
      actions={
        <>
          {!weekColumn && cancelled.length > 0 && (
            <IconButton
              icon="close-circle-outline"
              variant="onDark"
              label={`${cancelled.length} cancelled`}
              onPress={() => setListingCancelled(true)}
            />
          )}
          {ownColumn && (
            <Button
              compact
              variant="onDark"
              icon={weekColumn ? 'grid-outline' : 'list'}
              label={weekColumn ? 'Day' : 'Week'}
              spokenLabel={weekColumn ? 'Day view' : 'Week view'}
              onPress={() =>
                navigation.setParams({ weekFor: weekColumn ? undefined : ownColumn.id })
              }
            />
          )}
        </>
      }
      header={
        <View className={wide ? '-mb-1 flex-row items-center gap-6' : '-mb-2 gap-2'}>
          <View className={wide ? 'w-[360px]' : undefined}>
            <DaySwitcher
              value={date}
              today={today}
              step={weekColumn ? 'week' : 'day'}
              onChange={goTo}
            />
          </View>
          <View className={wide ? 'flex-1' : undefined}>
            <WeekStrip onDark value={date} today={today} onChange={goTo} />
          </View>
        </View>
      }
      floating={
        <AddButton
          label="Book"
          onPress={() =>
            navigation.navigate('NewAppointment', {
              date,
              ...(weekColumn && { providerId: weekColumn.id }),
            })
          }
        />
      }
    >
      <LoadState read={columns}>
        {(shown) =>
          drawnWeek ? (
            <WeekAgenda
              date={drawnDate}
              provider={drawnWeek}
              providers={shown}
              onProvider={(id) => navigation.setParams({ weekFor: id })}
            />
          ) : (
            <DayView date={drawnDate} day={day} columns={shown} reveal={route.params} />
          )
        }
      </LoadState>
      {listingCancelled && (
        <CancelledSheet appointments={cancelled} onClose={() => setListingCancelled(false)} />
      )}
    </Screen>
  );
}
