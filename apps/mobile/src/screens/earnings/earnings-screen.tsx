import { useState, type ReactElement } from 'react';
import { reachOf } from '@salon/core/access/permissions';
import type { DayEarnings } from '@salon/core/contract/earnings';
import { localDate } from '@salon/core/contract/fields';
import type { LocalDate } from '@salon/core/time/calendar';
import { EarningLines } from '@/components/earnings/earning-lines';
import { WeekBars } from '@/components/earnings/week-bars';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { DaySwitcher } from '@/components/ui/day-switcher';
import { EmptyState } from '@/components/ui/empty-state';
import { FigureRow } from '@/components/ui/figure-row';
import { LoadState } from '@/components/ui/load-state';
import { Screen } from '@/components/ui/screen';
import { OptionSheet } from '@/components/ui/select';
import { useWorkplace } from '@/context/workplace';
import { useMoney } from '@/hooks/use-money';
import { useToday } from '@/hooks/use-now';
import { useRead } from '@/hooks/use-read';
import type { ScreenProps } from '@/navigation/params';

function Day({ day: { lines, commission, tips, total } }: { day: DayEarnings }): ReactElement {
  const money = useMoney();
  if (lines.length === 0) {
    return (
      <EmptyState
        icon="wallet-outline"
        message="No earnings on this day"
        hint="Commission and tips appear when an invoice is paid."
      />
    );
  }
  return (
    <>
      <Card>
        <FigureRow label="Commission" value={money(commission)} />
        <FigureRow label="Tips" value={money(tips)} />
        <Divider />
        <FigureRow total label="Day total" value={money(total)} />
      </Card>
      <EarningLines title="Services" lines={lines.filter(({ kind }) => kind === 'commission')} />
      <EarningLines title="Tips" lines={lines.filter(({ kind }) => kind === 'tip')} />
    </>
  );
}

interface EmployeeEarningsProps {
  employeeId: string;
  date: LocalDate;
  onDateChange: (date: LocalDate) => void;
}

function EmployeeEarnings({
  employeeId: id,
  date,
  onDateChange,
}: EmployeeEarningsProps): ReactElement {
  // The bars stay while another day of their week loads.
  const earnings = useRead(
    'getEarnings',
    { params: { id }, query: { date } },
    { keepPrevious: true },
  );
  const { data } = earnings;
  return (
    <>
      {data?.week.some((day) => day.date === date) && (
        <WeekBars week={data.week} date={date} onChange={onDateChange} />
      )}
      <LoadState read={{ ...earnings, data: data?.date === date ? data : undefined }}>
        {(day) => <Day day={day} />}
      </LoadState>
    </>
  );
}

export function EarningsScreen({ route, navigation }: ScreenProps<'Earnings'>): ReactElement {
  const { employee } = useWorkplace();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const seesAll = reachOf(employee, 'earnings') === 'all';
  const id = (seesAll && route.params?.employeeId) || employee.id;
  const date = localDate.safeParse(route.params?.date).data ?? today;
  const setDate = (next: LocalDate): void => navigation.setParams({ date: next });

  const employees = useRead('listEmployees', seesAll ? {} : null).data?.items ?? [];
  const own = id === employee.id;

  return (
    <Screen
      title={own ? 'My earnings' : 'Earnings'}
      subtitle={own ? employee.name : employees.find((other) => other.id === id)?.name}
      actions={
        seesAll && (
          <Button
            compact
            variant="onDark"
            icon="people-outline"
            label="Employee"
            onPress={() => setPicking(true)}
          />
        )
      }
      header={<DaySwitcher step="week" value={date} today={today} onChange={setDate} />}
    >
      <EmployeeEarnings key={id} employeeId={id} date={date} onDateChange={setDate} />
      {picking && (
        <OptionSheet
          title="Whose earnings?"
          value={id}
          options={employees.map(({ id: value, name, active }) => ({
            value,
            label: name,
            detail: active ? undefined : 'Inactive',
          }))}
          onChange={(employeeId) => navigation.setParams({ employeeId })}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}
