import type { ReactElement } from 'react';
import { can } from '@salon/core/access/permissions';
import type { Appointment } from '@salon/core/contract/appointments';
import { formatDateTime } from '@salon/core/time/display';
import { StatusBadge } from '@/components/scheduling/status-badge';
import { ListRow } from '@/components/ui/list-row';
import { useWorkplace } from '@/context/workplace';
import { useCenterZone } from '@/hooks/use-center-zone';
import { useAppNavigation } from '@/navigation/params';

interface AppointmentRowProps {
  appointment: Appointment;
  /** The other party: the provider in a guest's list, the guest in a provider's. */
  withName: string;
}

export function AppointmentRow({ appointment, withName }: AppointmentRowProps): ReactElement {
  const { id, centerId, providerId, serviceName, start, status } = appointment;
  const navigation = useAppNavigation();
  const { employee } = useWorkplace();
  const zone = useCenterZone(centerId);
  const opens =
    can(employee, 'appointments', [providerId]) && employee.centerIds.includes(centerId);
  return (
    <ListRow
      title={serviceName}
      subtitle={`${formatDateTime(start, zone)} · ${withName}`}
      badge={<StatusBadge status={status} />}
      onPress={
        opens ? () => navigation.navigate('AppointmentDetail', { appointmentId: id }) : undefined
      }
    />
  );
}
