import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { can } from '@salon/core/access/permissions';
import type { Appointment } from '@salon/core/contract/appointments';
import { id, instant, localDate, notes, queryNumber } from '@salon/core/contract/fields';
import { fullName } from '@salon/core/guests/name';
import { limits } from '@salon/core/limits';
import { malformed } from '@salon/core/refusal';
import { assertNoConflict } from '@salon/core/scheduling/conflict';
import { snapDown, snapNearest } from '@salon/core/scheduling/grid';
import { usualBooking } from '@salon/core/scheduling/habits';
import { layOutVisit, type VisitStep } from '@salon/core/scheduling/layout';
import { DEFAULT_REBOOK_WEEKS, weeksLater } from '@salon/core/scheduling/rebook-options';
import { planRebooking, type RebookPlan } from '@salon/core/scheduling/rebook-plan';
import type { Instant, LocalDate } from '@salon/core/time/calendar';
import { formatDateTime } from '@salon/core/time/display';
import { localDateOf } from '@salon/core/time/zone';
import {
  choiceOf,
  serviceChoice,
  stepsOf,
  withDefaults,
  type ServiceChoice,
} from '@/components/scheduling/service-choices';
import { showToast } from '@/components/ui/toast';
import { useWorkplace } from '@/context/workplace';
import type { SchedulingParams } from '@/navigation/areas/scheduling';
import { useAppNavigation } from '@/navigation/params';
import { useAppointmentEdits } from './use-appointment-edits';
import { useDiary, useGuestHistory, type DayDiary } from './use-appointments';
import { useForm, type Form } from './use-form';
import { useGuest } from './use-guests';
import { useNow, useToday } from './use-now';
import type { CenterOffer } from './use-offer';

const required = (message: string): z.ZodType<string, string | null> =>
  z.string().nullable().pipe(z.string(message));

const givenWeeks = queryNumber(1, limits.rebookWeeks).catch(DEFAULT_REBOOK_WEEKS);

const schema = z.object({
  guestId: required('Choose a guest'),
  services: z.array(serviceChoice),
  start: required('Choose a start time'),
  notes,
});
type Values = z.input<typeof schema>;

export interface BookingStart {
  params: NonNullable<SchedulingParams['NewAppointment']>;
  offer: CenterOffer;
  rebooking: { from: Appointment; visit: Appointment[] } | undefined;
}

export interface Booking {
  form: Form<Values>;
  guestId: string | null;
  history: Appointment[];
  usual: Appointment | undefined;
  /** What was chosen, with the defaults filled in. */
  services: ServiceChoice[];
  /** Empty until every service is chosen. */
  steps: VisitStep[];
  date: LocalDate;
  start: Instant | null;
  diary: DayDiary;
  plan: RebookPlan | undefined;
  weeks: number;
  setServices(services: ServiceChoice[]): void;
  setStart(start: Instant): void;
  /** Shows another day, while no start is chosen. */
  setDay(date: LocalDate): void;
  setWeeks(weeks: number): void;
}

function planOf({ rebooking, offer }: BookingStart): RebookPlan | undefined {
  if (!rebooking) return undefined;
  const { from, visit } = rebooking;
  return planRebooking([from, ...visit.filter((row) => row.id !== from.id)], offer);
}

/** The state of New appointment, from a slot, a guest or a visit to rebook. */
export function useBookingForm(given: BookingStart): Booking {
  const { params, offer, rebooking } = given;
  const { employee, center } = useWorkplace();
  const navigation = useAppNavigation();
  const { bookVisit } = useAppointmentEdits();
  const now = useNow();
  const today = useToday();
  const plan = planOf(given);
  const [weeks, setWeeks] = useState(givenWeeks.parse(params.weeks));
  const [day, setDay] = useState(localDate.safeParse(params.date).data ?? today);

  /** Null once it has gone by: the first free times are offered instead. */
  function targetIn(count: number): Instant | null {
    const target = plan && snapNearest(weeksLater(plan.start, count, center.timezone), center);
    return target && target >= now ? target : null;
  }

  const givenStart = instant.safeParse(params.start).data;
  const { serviceId = null, providerId = null } = params;
  const form = useForm({
    schema,
    initial: {
      guestId: rebooking?.from.guestId ?? id.safeParse(params.guestId).data ?? null,
      services: plan?.steps.length ? plan.steps.map(choiceOf) : [{ serviceId, providerId }],
      start: givenStart ? snapDown(givenStart, center) : targetIn(weeks),
      notes: '',
    },
    onSubmit: save,
  });
  const [guestId, chosen, start] = useWatch({
    control: form.control,
    name: ['guestId', 'services', 'start'],
  });
  const guest = useGuest(guestId).data;
  const history = useGuestHistory(guestId);
  const usual = usualBooking(
    history.filter((row) => offer.services.some((service) => service.id === row.serviceId)),
  );
  const services = withDefaults(chosen, offer, employee, usual);
  const steps = stepsOf(services, offer);
  const date = start ? localDateOf(start, center.timezone) : day;
  const diary = useDiary(date);

  async function save(values: z.output<typeof schema>): Promise<void> {
    if (steps.length === 0) {
      const missing = services.some((choice) => !choice.serviceId) ? 'service' : 'provider';
      throw malformed(`Choose a ${missing}`, { field: 'services' });
    }
    const placements = layOutVisit(steps, values.start, center);
    assertNoConflict(placements, diary.busy);
    const name = guest ? fullName(guest) : (rebooking?.from.guestName ?? 'Guest');
    const [first] = await bookVisit({
      guest: { id: values.guestId, name },
      placements,
      notes: values.notes,
      rebookedFromId: rebooking?.from.guestId === values.guestId ? rebooking.from.id : null,
    });
    const when = formatDateTime(first.start, center.timezone, 'short');
    const isShown = can(employee, 'appointments', [first.providerId]);
    showToast(`${name} is booked for ${when}${isShown ? '' : ` with ${first.providerName}`}`);
    navigation.popTo('Schedule', { date, revealId: first.id });
  }

  const edited = { shouldValidate: true };
  return {
    ...{ form, guestId, history, usual, services, steps, date, start, diary, plan, weeks, setDay },
    setServices: (next) => form.setValue('services', next, edited),
    setStart: (next) => form.setValue('start', next, edited),
    setWeeks(count) {
      setWeeks(count);
      form.setValue('start', targetIn(count));
    },
  };
}
