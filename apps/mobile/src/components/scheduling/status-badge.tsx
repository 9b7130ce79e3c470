import type { ReactElement } from 'react';
import type { AppointmentStatus } from '@salon/core/contract/appointments';
import { statusRules } from '@salon/core/scheduling/status';
import { Badge, type BadgeProps } from '@/components/ui/badge';

export const statusLooks: Record<AppointmentStatus, Required<Omit<BadgeProps, 'label'>>> = {
  booked: { tone: 'info', icon: 'calendar' },
  checked_in: { tone: 'warn', icon: 'enter' },
  in_service: { tone: 'accent', icon: 'cut' },
  completed: { tone: 'good', icon: 'checkmark-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
  no_show: { tone: 'bad', icon: 'alert-circle' },
};

export function StatusBadge({ status }: { status: AppointmentStatus }): ReactElement {
  return <Badge label={statusRules[status].label} {...statusLooks[status]} />;
}
