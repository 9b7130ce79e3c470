import { useCallback, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { can } from '@salon/core/access/permissions';
import type { Appointment } from '@salon/core/contract/appointments';
import { id, instant, localDate, notes, queryNumber } from '@salon/core/contract/fields';
import { fullName } from '@salon/core/guests/name';
import { limits } from '@salon/core/limits';
import { malformed } from '@salon/core/refusal';
import { assertNoConflict } from '@salon/core/scheduling/conflict';
import { snapDown, snapNearest } from '@salon/core/scheduling/grid';
import { layOutVisit, type VisitStep } from '@salon/core/scheduling/layout';
import { DEFAULT_REBOOK_WEEKS, weeksLater } from '@salon/core/scheduling/rebook-options';
import type { Instant, LocalDate } from '@salon/core/time/calendar';
import { formatDateTime } from '@salon/core/time/display';
import { localDateOf } from '@salon/core/time/zone';
import {
  choiceOf,
  serviceChoice,
  stepsOf,
  usualOf,
  withDefaults,
  type ServiceChoice,
} from '@/components/scheduling/service-choices';
import { showToast } from '@/components/ui/toast';
import { useWorkplace } from '@/context/workplace';
import type { SchedulingParams } from '@/navigation/areas/scheduling';
import { useAppNavigation } from '@/navigation/params';
import { useAppointmentEdits } from './use-appointment-edits';
import { useDiary, useHistoryRead, type DayDiary } from './use-appointments';
import { useForm, type Form } from './use-form';
import { useGuest } from './use-guests';
import { useNow, useToday } from './use-now';
import type { CenterOffer } from './use-offer';
import type { Rebooking } from './use-rebooking';

const required = (message: string): z.ZodType<string, string | null> =>
  z.string().nullable().pipe(z.string(message));

export const INCOMPLETE = 'Some details are still missing';

const NO_HISTORY: Appointment[] = [];

const givenWeeks = queryNumber(1, limits.rebookWeeks);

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
  rebooking?: Rebooking;
}

export interface Booking {
  form: Form<Values>;
  guestId: string | null;
  history: Appointment[];
  usual: Appointment | undefined;
  /** The guest is chosen, and nothing tells which service they come for. */
  needsService: boolean;
  /** What was chosen, with the defaults filled in. */
  services: ServiceChoice[];
  /** Empty until every service is chosen. */
  steps: VisitStep[];
  date: LocalDate;
  start: Instant | null;
  diary: DayDiary;
  weeks: number;
  setServices(services: ServiceChoice[]): void;
  setStart(start: Instant): void;
  /** Shows another day, while no start is chosen. */
  setDay(date: LocalDate): void;
  setWeeks(weeks: number): void;
}

/** The state of New appointment, from a slot, a guest or a visit to rebook. */
export function useBookingForm({ params, offer, rebooking }: BookingStart): Booking {
  const { employee, center } = useWorkplace();
  const navigation = useAppNavigation();
  const { bookVisit } = useAppointmentEdits();
  const now = useNow();
  const today = useToday();
  const { plan, appointment: from } = rebooking ?? {};
  const [weeks, setWeeks] = useState(
    givenWeeks.safeParse(params.weeks).data ?? DEFAULT_REBOOK_WEEKS,
  );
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
      guestId: from?.guestId ?? id.safeParse(params.guestId).data ?? null,
      services: plan?.steps.length ? plan.steps.map(choiceOf) : [{ serviceId, providerId }],
      start: givenStart ? snapDown(givenStart, center) : targetIn(weeks),
      notes: '',
    },
    onSubmit: save,
  });
  const { control, setValue } = form;
  const guestId = useWatch({ control, name: 'guestId' });
  const chosen = useWatch({ control, name: 'services' });
  const start = useWatch({ control, name: 'start' });
  const { isSubmitted } = useFormState({ control });
  const guest = useGuest(guestId).data;
  const historyRead = useHistoryRead(guestId);
  const history = historyRead.data?.items ?? NO_HISTORY;
  const usual = usualOf(history, offer);
  const services = withDefaults(chosen, offer, employee, usual);
  const steps = stepsOf(services, offer);
  const date = start ? localDateOf(start, center.timezone) : day;
  const diary = useDiary(date);
  // The same at each render, so that a choice redraws two of the day's slots and not all.
  const setStart = useCallback(
    (next: Instant) => setValue('start', next, { shouldValidate: isSubmitted }),
    [setValue, isSubmitted],
  );

  async function save(values: z.output<typeof schema>): Promise<void> {
    if (steps.length === 0) throw malformed(INCOMPLETE);
    const placements = layOutVisit(steps, values.start, center);
    assertNoConflict(placements, diary.busy);
    const name = guest ? fullName(guest) : (from?.guestName ?? 'Guest');
    const [first] = await bookVisit({
      guest: { id: values.guestId, name },
      placements,
      notes: values.notes,
      rebookedFromId: from?.guestId === values.guestId ? from.id : null,
    });
    const when = formatDateTime(first.start, center.timezone, 'short');
    const isShown = can(employee, 'appointments', [first.providerId]);
    showToast(`${name} is booked for ${when}${isShown ? '' : ` with ${first.providerName}`}`);
    navigation.popTo('Schedule', { date, revealId: first.id });
  }

  return {
    ...{ form, guestId, history, usual, services, steps, date, start, diary, weeks, setDay },
    needsService: guestId !== null && historyRead.status !== 'loading' && !services[0]?.serviceId,
    setServices: (next) => form.setValue('services', next),
    setStart,
    setWeeks(count) {
      setWeeks(count);
      form.setValue('start', targetIn(count));
    },
  };
}
