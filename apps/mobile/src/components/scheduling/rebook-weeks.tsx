import type { ReactElement } from 'react';
import type { Appointment } from '@salon/core/contract/appointments';
import { advisedWeeks, rhythmWeeks } from '@salon/core/scheduling/habits';
import type { Booking } from '@/hooks/use-booking-form';
import { useRead } from '@/hooks/use-read';
import { SuggestedTimes } from './suggested-times';
import { WeeksChoice } from './weeks-choice';

interface RebookWeeksProps {
  booking: Booking;
  from: Appointment;
  visit: Appointment[];
}

/** How many weeks on, and the best times then for as long as the visit is the same one. */
export function RebookWeeks({ booking, from, visit }: RebookWeeksProps): ReactElement {
  const { weeks, steps, plan } = booking;
  const workOf = (all: Booking['steps'] = []): string =>
    all.map(({ serviceId, providerId }) => serviceId + providerId).join();
  const isSameVisit = steps.length > 0 && workOf(steps) === workOf(plan?.steps);
  const options = useRead(
    'getRebookOptions',
    isSameVisit ? { params: { id: from.id }, query: { weeks } } : null,
    { keepPrevious: true },
  );
  return (
    <>
      <WeeksChoice
        label="Weeks later"
        value={weeks}
        onChange={booking.setWeeks}
        rhythm={rhythmWeeks(booking.history)}
        advised={advisedWeeks(visit)}
      />
      {isSameVisit && (
        <SuggestedTimes
          title="Best free times"
          read={options}
          booking={booking}
          onPick={({ start }) => booking.setStart(start)}
        />
      )}
    </>
  );
}
