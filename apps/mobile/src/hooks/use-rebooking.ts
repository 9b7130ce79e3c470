import type { Appointment } from '@salon/core/contract/appointments';
import {
  advisedWeeks,
  rhythmWeeks,
  upcomingVisits,
  type Intervals,
} from '@salon/core/scheduling/habits';
import { layOutVisit } from '@salon/core/scheduling/layout';
import { planRebooking, type RebookPlan } from '@salon/core/scheduling/rebook-plan';
import type { Instant } from '@salon/core/time/calendar';
import { useWorkplace } from '@/context/workplace';
import { useAppointmentEdits } from './use-appointment-edits';
import { useHistoryRead, useVisit } from './use-appointments';
import { useNow } from './use-now';
import { useOffer, type CenterOffer } from './use-offer';
import { useRead, type Read } from './use-read';

/** All that is needed to book a visit again. */
export interface Rebooking extends Intervals {
  appointment: Appointment;
  offer: CenterOffer;
  plan: RebookPlan;
  standInId: string | undefined;
  /** The guest's other visits that are still to come. */
  upcoming: Appointment[];
  /** Resolves to the first appointment of the new visit. */
  book(start: Instant): Promise<Appointment>;
}

export interface RebookingSource {
  appointmentId: string;
  guestId?: string | null;
}

/** An appointment to rebook from. A provider sees a colleague's only in the guest's history. */
function usePastAppointment(id?: string, guestId?: string | null): Read<Appointment> {
  const history = useHistoryRead(id && guestId);
  const listed = history.data?.items.find((row) => row.id === id);
  const waits = !id || listed || (guestId && history.status === 'loading');
  const single = useRead('getAppointment', waits ? null : { params: { id } });
  return listed ? { ...history, data: listed } : single;
}

export function useRebooking(source: RebookingSource, standInId?: string): Read<Rebooking> {
  const { center } = useWorkplace();
  const now = useNow();
  const { bookVisit } = useAppointmentEdits();
  const offer = useOffer();
  const past = usePastAppointment(source.appointmentId, source.guestId);
  const appointment = past.data;
  const history = useHistoryRead(appointment?.guestId);
  const visit = useVisit(appointment);
  if (!appointment) return { ...past, data: undefined };
  // Without the history a future booking would go unnoticed, so the card waits for it.
  if (!history.data) return { ...history, data: undefined };
  if (!visit.data) return { ...visit, data: undefined };
  if (!offer.data) return { ...offer, data: undefined };

  const others = visit.data.filter(({ id }) => id !== appointment.id);
  const plan = planRebooking([appointment, ...others], offer.data, standInId);
  const data: Rebooking = {
    appointment,
    offer: offer.data,
    plan,
    standInId,
    advised: advisedWeeks(visit.data),
    rhythm: rhythmWeeks(history.data.items),
    upcoming: upcomingVisits(history.data.items, now, appointment.visitId),
    async book(start) {
      const [first] = await bookVisit({
        guest: { id: appointment.guestId, name: appointment.guestName },
        placements: layOutVisit(plan.steps, start, center),
        rebookedFromId: appointment.id,
      });
      return first;
    },
  };
  return { ...visit, data };
}
