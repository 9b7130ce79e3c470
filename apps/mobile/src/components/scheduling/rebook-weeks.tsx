import type { ReactElement } from 'react';
import type { VisitStep } from '@salon/core/scheduling/layout';
import { weeksLater } from '@salon/core/scheduling/rebook-options';
import { sameTimeAs } from '@/components/rebooking/time-tiles';
import type { Booking } from '@/hooks/use-booking-form';
import { useRebookOptions } from '@/hooks/use-rebook-options';
import type { Rebooking } from '@/hooks/use-rebooking';
import { SuggestedTimes } from './suggested-times';
import { WeeksChoice } from './weeks-choice';

const workOf = (steps: readonly VisitStep[]): string =>
  steps
    .map((step) => [
      step.serviceId,
      step.providerId,
      step.followOn?.providerId,
      step.alongsideAtMinute,
    ])
    .join();

interface RebookWeeksProps {
  booking: Booking;
  rebooking: Rebooking;
}

/** How many weeks on, and the best times then for as long as the visit is the same one. */
export function RebookWeeks({ booking, rebooking }: RebookWeeksProps): ReactElement {
  const { weeks, steps, setWeeks, setStart } = booking;
  const { advised, rhythm, plan } = rebooking;
  const { grid } = booking.diary;
  const options = useRebookOptions(rebooking, weeks);
  return (
    <>
      <WeeksChoice
        label="Next visit in"
        value={weeks}
        onChange={setWeeks}
        rhythm={rhythm}
        advised={advised}
      />
      {steps.length > 0 && workOf(steps) === workOf(plan.steps) && (
        <SuggestedTimes
          label="Best free times"
          read={options}
          noteOf={sameTimeAs(weeksLater(plan.start, weeks, grid.timezone), grid)}
          value={booking.start}
          onChange={({ start }) => setStart(start)}
        />
      )}
    </>
  );
}
