import type { ReactElement } from 'react';
import type { AppointmentStatus } from '@salon/core/contract/appointments';
import { statusRules } from '@salon/core/scheduling/status';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';

function lookOf(status: AppointmentStatus, tone: Tone, icon: IconName): Required<BadgeProps> {
  return { label: statusRules[status].label, tone, icon };
}

export const statusLooks: Record<AppointmentStatus, Required<BadgeProps>> = {
  booked: lookOf('booked', 'info', 'calendar'),
  checked_in: lookOf('checked_in', 'warn', 'hourglass'),
  in_service: lookOf('in_service', 'accent', 'cut'),
  completed: lookOf('completed', 'good', 'checkmark-circle'),
  cancelled: lookOf('cancelled', 'neutral', 'close-circle'),
  no_show: lookOf('no_show', 'bad', 'alert-circle'),
};

export function StatusBadge({ status }: { status: AppointmentStatus }): ReactElement {
  return <Badge {...statusLooks[status]} />;
}
