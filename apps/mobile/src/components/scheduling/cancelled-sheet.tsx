import type { ReactElement } from 'react';
import type { Appointment } from '@salon/core/contract/appointments';
import { RowGroup } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { useAppNavigation } from '@/navigation/params';
import { AppointmentRow } from './appointment-row';

interface CancelledSheetProps {
  appointments: readonly Appointment[];
  onClose: () => void;
}

/** Cancelled appointments leave the grid, since their time is free again, and are listed here. */
export function CancelledSheet({ appointments, onClose }: CancelledSheetProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Sheet title="Cancelled on this day" onClose={onClose}>
      <RowGroup>
        {appointments.map((row) => (
          <AppointmentRow
            key={row.id}
            appointment={row}
            title={row.guestName}
            detail={`${row.serviceName} with ${row.providerName} · ${row.cancelReason}`}
            onPress={() => {
              onClose();
              navigation.navigate('AppointmentDetail', { appointmentId: row.id });
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
