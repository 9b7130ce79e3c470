import type { Instant } from '@salon/core/time/calendar';
import { formatDate } from '@salon/core/time/display';
import { localDateOf } from '@salon/core/time/zone';
import { useWorkplace } from '@/context/workplace';

/** Words for the center's date at an instant: "Mar 1, 2027". */
export function useVisitDate(): (instant: Instant) => string {
  const { timezone } = useWorkplace().center;
  return (instant) => formatDate(localDateOf(instant, timezone));
}
