import type { ReactElement } from 'react';
import type { AppointmentStatus } from '@salon/core/contract/appointments';
import { Badge, type BadgeProps } from '@/components/ui/badge';

export const statusLooks: Record<AppointmentStatus, Required<BadgeProps>> = {
  booked: { label: 'Booked', tone: 'info', icon: 'calendar' },
  checked_in: { label: 'Checked in', tone: 'warn', icon: 'enter' },
  in_service: { label: 'In service', tone: 'accent', icon: 'cut' },
  completed: { label: 'Completed', tone: 'good', icon: 'checkmark-circle' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'close-circle' },
  no_show: { label: 'No-show', tone: 'bad', icon: 'alert-circle' },
};

export function StatusBadge({ status }: { status: AppointmentStatus }): ReactElement {
  return <Badge {...statusLooks[status]} />;
}
