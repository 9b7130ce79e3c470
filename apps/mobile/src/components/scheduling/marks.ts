import type { Appointment } from '@salon/core/contract/appointments';
import { isOpen } from '@salon/core/scheduling/status';
import type { BadgeProps } from '@/components/ui/badge';
import type { RowState } from '@/hooks/use-outbox';

export type Mark = Required<BadgeProps>;

const NEW_GUEST: Mark = { label: 'New guest', icon: 'star', tone: 'accent' };
const FORMS_DUE: Mark = { label: 'Forms due', icon: 'clipboard', tone: 'bad' };
const UNSENT: Record<NonNullable<RowState>, Mark> = {
  waiting: { label: 'Waiting to send', icon: 'cloud-upload', tone: 'warn' },
  review: { label: 'Needs review', icon: 'warning', tone: 'bad' },
};

/** What staff should notice about an appointment, apart from its status. */
export function marksOf(appointment: Appointment, rowState: RowState): Mark[] {
  const marks = rowState ? [UNSENT[rowState]] : [];
  if (appointment.newGuest) marks.push(NEW_GUEST);
  if (appointment.formsDue.length > 0 && isOpen(appointment)) marks.push(FORMS_DUE);
  return marks;
}
