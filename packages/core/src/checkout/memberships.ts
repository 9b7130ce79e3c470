import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { Membership } from '../contract/memberships';
import { addDays, type LocalDate } from '../time/calendar';

/** The last day on which a membership of so many months holds. */
export function membershipEnd(startDate: LocalDate, months: number): LocalDate {
  const renewal = formatISO(addMonths(parseISO(startDate), months), { representation: 'date' });
  // A month from January 31 runs to the end of February, not to the day before it.
  return renewal.slice(-2) === startDate.slice(-2) ? addDays(renewal, -1) : renewal;
}

export function membershipStatus(
  { endDate, cancelledAt }: { endDate: LocalDate | null; cancelledAt: string | null },
  today: LocalDate,
): Membership['status'] {
  if (cancelledAt) return 'cancelled';
  return endDate !== null && endDate < today ? 'expired' : 'active';
}
