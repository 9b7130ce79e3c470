import type { ReactElement } from 'react';
import type { Employee } from '@salon/core/contract/employees';
import { isOpen } from '@salon/core/scheduling/status';
import { AppointmentRow } from '@/components/guests/appointment-row';
import { Notice } from '@/components/ui/notice';
import { RowSection } from '@/components/ui/row-section';
import { useToday } from '@/hooks/use-now';
import { usePagedRead } from '@/hooks/use-read';

/** What an inactive employee leaves behind, for the manager to move or cancel. */
export function FutureBookings({ employee }: { employee: Employee }): ReactElement {
  const from = useToday();
  const bookings = usePagedRead('listProviderAppointments', {
    params: { id: employee.id },
    query: { from },
  });
  const data = bookings.data && { ...bookings.data, items: bookings.data.items.filter(isOpen) };
  return (
    <>
      {Boolean(data?.items.length) && (
        <Notice
          tone="warn"
          message={`${employee.name} still has bookings. They stay on the schedule until you move or cancel them.`}
        />
      )}
      <RowSection
        title="Future bookings"
        read={{ ...bookings, data }}
        empty="No future bookings"
        renderRow={(booking) => (
          <AppointmentRow key={booking.id} appointment={booking} withName={booking.guestName} />
        )}
      />
    </>
  );
}
