import type { ReactElement } from 'react';
import { View } from 'react-native';
import { can } from '@salon/core/access/permissions';
import type { Appointment } from '@salon/core/contract/appointments';
import { CountCard } from '@/components/ui/count-card';
import { useWorkplace } from '@/context/workplace';
import { useMoney } from '@/hooks/use-money';
import { useToday } from '@/hooks/use-now';
import { useRead } from '@/hooks/use-read';
import { classNames } from '@/lib/class-names';
import { plural } from '@/lib/plural';
import { hubIcons, type HubScreen } from '@/navigation/hub';
import { useAppNavigation } from '@/navigation/params';

/** Stands in for a figure that has not loaded. The card still opens its screen. */
const UNKNOWN = '–';

interface HomeCardProps {
  screen: HubScreen;
  label: string;
  value: number | string | undefined;
  unit: string;
  urgent?: boolean;
}

function HomeCard({ screen, value, ...card }: HomeCardProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <CountCard
      {...card}
      icon={hubIcons[screen]}
      value={String(value ?? UNKNOWN)}
      onPress={() => navigation.navigate(screen)}
    />
  );
}

export function HomeCards({
  appointments,
}: {
  appointments: Appointment[] | undefined;
}): ReactElement {
  const { employee, center } = useWorkplace();
  const money = useMoney();
  const date = useToday();
  const manages = can(employee, 'manage');
  const queue = useRead('listCheckoutQueue', { params: { id: center.id } }).data?.items;
  const earnings = useRead('getEarnings', { params: { id: employee.id }, query: { date } }).data;
  const employees = useRead('listEmployees', manages ? {} : null).data?.items;
  const guestIds = appointments && new Set(appointments.map(({ guestId }) => guestId));
  // On a desk four cards make one row, and a manager's five make two.
  const group = classNames(
    'max-w-full grow flex-row flex-wrap gap-3',
    manages ? 'basis-full' : 'basis-[300px]',
  );

  return (
    <View className="flex-row flex-wrap gap-3">
      <View className={group}>
        <HomeCard
          screen="Schedule"
          label="Schedule"
          value={appointments?.length}
          unit={`${plural(appointments?.length ?? 0, 'appointment')} today`}
        />
        <HomeCard
          screen="CheckoutQueue"
          label="Checkout queue"
          value={queue?.length}
          unit="still to pay"
          urgent={Boolean(queue?.length)}
        />
      </View>
      <View className={group}>
        <HomeCard screen="Guests" label="Guests" value={guestIds?.size} unit="booked today" />
        <HomeCard
          screen="Earnings"
          label="My earnings"
          value={earnings && money(earnings.total)}
          unit="today"
        />
        {manages && (
          <HomeCard
            screen="Employees"
            label="Employees"
            value={
              employees?.filter(({ active, centerIds }) => active && centerIds.includes(center.id))
                .length
            }
            unit="at this center"
          />
        )}
      </View>
    </View>
  );
}
