import type { ReactElement } from 'react';
import { can } from '@salon/core/access/permissions';
import type { Appointment } from '@salon/core/contract/appointments';
import { RowGroup } from '@/components/ui/card';
import { SectionTitle } from '@/components/ui/section-title';
import { useWorkplace } from '@/context/workplace';
import { useAppNavigation } from '@/navigation/params';
import { AppointmentRow } from './appointment-row';

interface LinkedAppointmentsProps {
  appointment: Appointment;
  visit: readonly Appointment[];
}

/** The rest of a visit: other services, follow-ons and extra time. */
export function LinkedAppointments({
  appointment,
  visit,
}: LinkedAppointmentsProps): ReactElement | null {
  const { employee } = useWorkplace();
  const navigation = useAppNavigation();
  const others = visit.filter(({ id }) => id !== appointment.id);
  if (others.length === 0) return null;
  return (
    <>
      <SectionTitle title="Also in this visit" />
      <RowGroup>
        {others.map((row) => (
          <AppointmentRow
            key={row.id}
            appointment={{ ...row, newGuest: false }}
            title={row.serviceName}
            detail={row.providerName}
            onPress={
              can(employee, 'appointments', [row.providerId])
                ? () => navigation.replace('AppointmentDetail', { appointmentId: row.id })
                : undefined
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
