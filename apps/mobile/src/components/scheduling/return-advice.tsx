import type { ReactElement } from 'react';
import type { Appointment } from '@salon/core/contract/appointments';
import { rhythmWeeks } from '@salon/core/scheduling/habits';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionTitle } from '@/components/ui/section-title';
import { showFailure } from '@/components/ui/toast';
import { useAppointmentEdits } from '@/hooks/use-appointment-edits';
import { useGuestHistory } from '@/hooks/use-appointments';
import { WeeksChoice } from './weeks-choice';

/** "Back in N weeks", noted at the chair for the desk to see at checkout. */
export function ReturnAdvice({ appointment }: { appointment: Appointment }): ReactElement {
  const { edit } = useAppointmentEdits();
  const history = useGuestHistory(appointment.guestId);
  const advise = (returnInWeeks: number | null): void =>
    void edit(appointment, { returnInWeeks }).catch(showFailure);

  return (
    <>
      <SectionTitle title="Advice for the desk" />
      <Card>
        <WeeksChoice
          label="Back in"
          value={appointment.returnInWeeks}
          rhythm={rhythmWeeks(history)}
          onChange={advise}
        />
        {appointment.returnInWeeks !== null && (
          <Button compact variant="quiet" label="Clear the advice" onPress={() => advise(null)} />
        )}
      </Card>
    </>
  );
}
