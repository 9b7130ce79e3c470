import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { can } from '@salon/core/access/permissions';
import type { Appointment } from '@salon/core/contract/appointments';
import type { Page } from '@salon/core/contract/shapes';
import { holdsSlot } from '@salon/core/scheduling/conflict';
import type { LocalDate } from '@salon/core/time/calendar';
import { EmptyState } from '@/components/ui/empty-state';
import { IconCircle } from '@/components/ui/icon';
import { LoadState } from '@/components/ui/load-state';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { shadows } from '@/constants/theme';
import { useWorkplace } from '@/context/workplace';
import { useDiary } from '@/hooks/use-appointments';
import { useMove } from '@/hooks/use-move';
import type { Read } from '@/hooks/use-read';
import { useAppNavigation } from '@/navigation/params';
import { DayGrid, type Reveal } from './day-grid';
import type { Column } from './grid-geometry';
import { ProviderSheet } from './provider-sheet';

const ONLY_UNSENT = 'Only your unsent bookings show. The rest of this day needs a connection.';

/** Floats over the grid and lets taps through, so that an empty day can still be booked. */
function EmptyDay(): ReactElement {
  return (
    <View pointerEvents="none" className="absolute inset-x-0 bottom-24 items-center px-5">
      <View
        className="flex-row items-center gap-3 rounded-card bg-card py-3 pl-3 pr-5"
        style={{ boxShadow: shadows.floating }}
      >
        <IconCircle name="calendar-outline" />
        <View className="shrink">
          <Text variant="heading">No appointments today</Text>
          <Text variant="secondary">Tap a time to book it.</Text>
        </View>
      </View>
    </View>
  );
}

function NoColumns(): ReactElement {
  const { employee } = useWorkplace();
  const navigation = useAppNavigation();
  const toEmployees = { label: 'Open Employees', onPress: () => navigation.navigate('Employees') };
  return (
    <EmptyState
      icon="people-outline"
      message="No appointments today"
      hint="A manager gives a provider a column by letting them take bookings, in Employees."
      action={can(employee, 'manage') ? toEmployees : undefined}
    />
  );
}

interface DayViewProps {
  date: LocalDate;
  day: Read<Page<Appointment>>;
  columns: readonly Column[];
  reveal: Reveal | undefined;
}

/** The day grid, with where its taps lead and why it may have nothing to show. */
export function DayView({ date, day, columns, reveal }: DayViewProps): ReactElement {
  const navigation = useAppNavigation();
  const [providerId, setProviderId] = useState<string | null>(null);
  const diary = useDiary(date);
  const moveVisit = useMove();
  const provider = columns.find(({ id }) => id === providerId);

  if (columns.length === 0) return <NoColumns />;
  if (day.status === 'failed' || day.status === 'offline') return <LoadState read={day} />;
  return (
    <>
      {day.partial && (
        <View className="px-5 pt-2">
          <Notice tone="neutral" message={ONLY_UNSENT} />
        </View>
      )}
      <DayGrid
        date={date}
        columns={columns}
        appointments={day.data?.items}
        diary={diary}
        reveal={reveal}
        onMove={moveVisit}
        onBook={(slot) => navigation.navigate('NewAppointment', slot)}
        onOpen={(appointmentId) => navigation.navigate('AppointmentDetail', { appointmentId })}
        onProvider={setProviderId}
      />
      {day.status === 'loading' && (
        <View pointerEvents="none" className="absolute inset-x-0 top-24">
          <LoadState read={day} />
        </View>
      )}
      {!day.partial && day.data?.items.some(holdsSlot) === false && <EmptyDay />}
      {provider && (
        <ProviderSheet provider={provider} date={date} onClose={() => setProviderId(null)} />
      )}
    </>
  );
}
