import type { Appointment } from '@salon/core/contract/appointments';
import { assertNoConflict } from '@salon/core/scheduling/conflict';
import type { Diary } from '@salon/core/scheduling/free-times';
import { formatDateTime } from '@salon/core/time/display';
import { showToast } from '@/components/ui/toast';
import { useAppointmentEdits } from './use-appointment-edits';

type Visit = readonly Appointment[];

export type MoveVisit = (visit: Visit, moved: Visit, diary: Diary) => Promise<void>;

/** Saves a move that core's `planMove` worked out, then offers to undo it. */
export function useMove(): MoveVisit {
  const { move } = useAppointmentEdits();

  return async (visit, moved, { busy, grid }) => {
    const differs = (row: Appointment, other: Appointment): boolean =>
      row.id === other.id && (row.start !== other.start || row.providerId !== other.providerId);
    const before = visit.filter((row) => moved.some((other) => differs(row, other)));
    const after = moved.filter((row) => before.some(({ id }) => id === row.id));
    const [first] = after;
    if (!first) return;
    assertNoConflict(after, busy);
    await move(after);
    const when = formatDateTime(first.start, grid.timezone, 'weekday');
    showToast(`${first.guestName} moved to ${when}`, {
      action: { label: 'Undo', onPress: () => move(before) },
    });
  };
}
