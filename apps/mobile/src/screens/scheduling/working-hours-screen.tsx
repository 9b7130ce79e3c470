import type { ReactElement } from 'react';
import { can } from '@salon/core/access/permissions';
import { TimeOffList } from '@/components/scheduling/time-off-list';
import { WeeklyHours } from '@/components/scheduling/weekly-hours';
import { LoadState } from '@/components/ui/load-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useWorkplace } from '@/context/workplace';
import { nameIn } from '@/hooks/use-offer';
import { useOnline } from '@/hooks/use-online';
import { useRead } from '@/hooks/use-read';
import type { ScreenProps } from '@/navigation/params';

export function WorkingHoursScreen({ route }: ScreenProps<'WorkingHours'>): ReactElement {
  const { providerId } = route.params;
  const { employee, center } = useWorkplace();
  const online = useOnline();
  const staff = useRead('listEmployees', {}).data?.items ?? [];
  const read = useRead('listHours', { params: { id: center.id } });
  const allowed = can(employee, 'workingHours', [providerId]);
  const whyLocked = !allowed
    ? 'A manager, or the provider, can change these hours.'
    : online
      ? null
      : 'Changing hours needs a connection.';

  return (
    <Screen
      title="Working hours"
      subtitle={[nameIn(staff, providerId), center.name].filter(Boolean).join(' · ')}
    >
      <Notice message={whyLocked} />
      <LoadState read={read}>
        {({ items }) => {
          const { shifts = null, timeOff = [] } =
            items.find((hours) => hours.providerId === providerId) ?? {};
          const shared = { providerId, editable: whyLocked === null };
          return (
            <>
              <WeeklyHours {...shared} shifts={shifts} />
              <TimeOffList {...shared} timeOff={timeOff} />
            </>
          );
        }}
      </LoadState>
    </Screen>
  );
}
