import { useState, type ReactElement } from 'react';
import { can } from '@salon/core/access/permissions';
import type { Appointment } from '@salon/core/contract/appointments';
import { formatDateTime } from '@salon/core/time/display';
import { RebookSheet } from '@/components/rebooking/rebook-sheet';
import { StatusBadge } from '@/components/scheduling/status-badge';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { useWorkplace } from '@/context/workplace';
import { useCenterZone } from '@/hooks/use-center-zone';
import { useAppNavigation } from '@/navigation/params';

interface AppointmentRowProps {
  appointment: Appointment;
  /** The other party: the provider in a guest's list, the guest in a provider's. */
  withName: string;
}

/** For a colleague's past visit, whose own screen a provider cannot open. */
function RebookButton({ appointment }: { appointment: Appointment }): ReactElement {
  const { id, guestId, guestName, serviceName } = appointment;
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="tinted"
        label="Rebook"
        spokenLabel={`Rebook ${serviceName}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <RebookSheet
          appointmentId={id}
          guestId={guestId}
          guestName={guestName}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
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
      trailing={!opens && status === 'completed' && <RebookButton appointment={appointment} />}
      onPress={
        opens ? () => navigation.navigate('AppointmentDetail', { appointmentId: id }) : undefined
      }
    />
  );
}
