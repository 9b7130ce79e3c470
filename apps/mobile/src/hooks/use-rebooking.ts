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
  /** Lets a provider rebook from a colleague's visit, which only the guest's history shows them. */
  guestId?: string | null;
}

function useAppointmentInHistory({ appointmentId, guestId }: RebookingSource): {
  read: Read<unknown>;
  appointment: Appointment | undefined;
  history: Appointment[];
} {
  const historyInput = (id?: string | null): { params: { id: string }; query: object } | null =>
    id ? { params: { id }, query: {} } : null;
  const named = useRead('listGuestAppointments', historyInput(guestId));
  const listed = named.data?.items.find(({ id }) => id === appointmentId);
  const waits = Boolean(listed) || (Boolean(guestId) && named.status === 'loading');
  const single = useRead('getAppointment', waits ? null : { params: { id: appointmentId } });
  const appointment = listed ?? single.data;
  const history = useRead('listGuestAppointments', historyInput(appointment?.guestId));
  // Without the history a future booking would go unnoticed, so the card waits for it.
  return history.data
    ? { read: history, appointment, history: history.data.items }
    : { read: appointment ? history : single, appointment: undefined, history: [] };
}

export function useRebooking(source: RebookingSource, standInId?: string): Read<Rebooking> {
  const { center } = useWorkplace();
  const now = useNow();
  const { bookVisit } = useAppointmentEdits();
  const offer = useOffer();
  const { read, appointment, history } = useAppointmentInHistory(source);
  const visit = useRead('getVisit', appointment ? { params: { id: appointment.visitId } } : null);
  if (!appointment) return { ...read, data: undefined };
  if (!visit.data) return { ...visit, data: undefined };
  if (!offer.data) return { ...offer, data: undefined };

  const others = visit.data.appointments.filter(({ id }) => id !== appointment.id);
  const plan = planRebooking([appointment, ...others], offer.data, standInId);
  const data: Rebooking = {
    appointment,
    offer: offer.data,
    plan,
    standInId,
    advised: advisedWeeks([appointment, ...others]),
    rhythm: rhythmWeeks(history),
    upcoming: upcomingVisits(history, now, appointment.visitId),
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
