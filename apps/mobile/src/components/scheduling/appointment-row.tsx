import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Appointment } from '@salon/core/contract/appointments';
import { formatTimeSpan } from '@salon/core/time/display';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { useCenterZone } from '@/hooks/use-center-zone';
import { useUnsentRows } from '@/hooks/use-outbox';
import { marksOf } from './marks';
import { StatusBadge } from './status-badge';

export function AppointmentBadges({ appointment }: { appointment: Appointment }): ReactElement {
  const marks = marksOf(appointment, useUnsentRows('appointment')[appointment.id] ?? null);
  return (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      <StatusBadge status={appointment.status} />
      {marks.map((mark) => (
        <Badge key={mark.label} {...mark} />
      ))}
    </View>
  );
}

interface AppointmentRowProps {
  appointment: Appointment;
  title: string;
  /** Follows the time. */
  detail: string;
  onPress?: () => void;
}

export function AppointmentRow({ appointment, detail, ...row }: AppointmentRowProps): ReactElement {
  const time = formatTimeSpan(appointment, useCenterZone(appointment.centerId));
  return (
    <ListRow {...row} subtitle={`${time} · ${detail}`}>
      <AppointmentBadges appointment={appointment} />
    </ListRow>
  );
}
