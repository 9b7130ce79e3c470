import type { ReactElement } from 'react';
import { can } from '@salon/core/access/permissions';
import type { Appointment } from '@salon/core/contract/appointments';
import type { Instant } from '@salon/core/time/calendar';
import { formatDate, formatTime } from '@salon/core/time/display';
import { FirstSteps } from '@/components/home/first-steps';
import { HomeCards } from '@/components/home/home-cards';
import { StatusBadge } from '@/components/scheduling/status-badge';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { LoadState } from '@/components/ui/load-state';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { useWorkplace } from '@/context/workplace';
import { countedIn, useDayAppointments } from '@/hooks/use-appointments';
import { useNow, useToday } from '@/hooks/use-now';
import { pinnedText } from '@/lib/large-text';
import type { ScreenProps } from '@/navigation/params';

const NEXT_SHOWN = 5;

/** Guests who are waiting or still to come. A provider also gets the one in their chair. */
function nextUp(appointments: Appointment[], now: Instant, employeeId: string): Appointment[] {
  const isAhead = ({ status, end, providerId }: Appointment): boolean =>
    status === 'checked_in' ||
    (status === 'booked' && end > now) ||
    (status === 'in_service' && providerId === employeeId);
  return appointments.filter((row) => row.kind === 'service' && isAhead(row)).slice(0, NEXT_SHOWN);
}

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { employee, center } = useWorkplace();
  const date = useToday();
  const now = useNow();
  const day = useDayAppointments(date);
  const appointments = countedIn(day);

  return (
    <Screen
      title="Home"
      subtitle={center.name}
      header={
        <Text variant="figure" color="card" {...pinnedText()}>
          {formatDate(date, 'long')}
        </Text>
      }
    >
      {can(employee, 'manage') && <FirstSteps />}
      <HomeCards appointments={appointments} />
      <SectionTitle
        title="Next up"
        action={
          <Button
            compact
            variant="tinted"
            icon="add"
            label="Book"
            onPress={() => navigation.navigate('NewAppointment')}
          />
        }
      />
      <LoadState
        read={{
          ...day,
          status: day.partial ? 'offline' : day.status,
          data: appointments && nextUp(appointments, now, employee.id),
        }}
        empty={{
          icon: 'calendar-outline',
          message: appointments?.length ? 'Nobody else is due today' : 'No appointments today',
        }}
      >
        {(next) => (
          <RowGroup>
            {next.map(({ id, start, guestName, serviceName, providerName, status }) => (
              <ListRow
                key={id}
                leading={
                  <Text variant="label" color="accent-deep" className="min-w-[68px]">
                    {formatTime(start, center.timezone)}
                  </Text>
                }
                title={guestName}
                subtitle={`${serviceName} · ${providerName}`}
                onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: id })}
                badge={status !== 'booked' && <StatusBadge status={status} />}
              />
            ))}
          </RowGroup>
        )}
      </LoadState>
    </Screen>
  );
}
