import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { clashWithin } from '@salon/core/scheduling/free-times';
import { upcomingVisits } from '@salon/core/scheduling/habits';
import { layOutVisit, type Placement, type VisitStep } from '@salon/core/scheduling/layout';
import type { Instant } from '@salon/core/time/calendar';
import { GuestPicker, GuestSheet } from '@/components/guests/guest-picker';
import { BookedNotice, ElsewhereNotice } from '@/components/rebooking/rebook-notices';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { SaveBar } from '@/components/ui/save-bar';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { TwoPanes } from '@/components/ui/two-panes';
import { useWorkplace } from '@/context/workplace';
import { useAttempt } from '@/hooks/use-attempt';
import { INCOMPLETE, useBookingForm, type BookingStart } from '@/hooks/use-booking-form';
import { useNow } from '@/hooks/use-now';
import { nameIn } from '@/hooks/use-offer';
import { BookingSummary } from './booking-summary';
import { DayChoice, onDate } from './day-choice';
import { FirstAvailable } from './first-available';
import { RebookWeeks } from './rebook-weeks';
import { ServiceFields, ServiceSheet, SHORT_MENU } from './service-fields';
import { TimeChoice } from './time-choice';

/** A guest's history that comes later than this finds the form in use, and raises no sheet. */
const ASKS_WITHIN_MS = 1_500;

export function BookingForm(props: BookingStart): ReactElement {
  const { params, offer, rebooking } = props;
  const { center } = useWorkplace();
  const now = useNow();
  const booking = useBookingForm(props);
  const { form, services, steps, date, start, diary } = booking;
  // A chosen service shows at once, and the times that suit it follow.
  const drawn = useDeferredValue(booking);
  const { errors, isSubmitted } = useFormState({ control: form.control });
  // After a tap on a slot, what is still open is asked at once: who it is for, and then for what.
  const [askingWho, setAskingWho] = useState(start !== null && booking.guestId === null);
  const [askingWhat, setAskingWhat] = useState(askingWho && offer.services.length > SHORT_MENU);
  const isUnasked = askingWhat && booking.guestId !== null && !booking.needsService;
  useEffect(() => {
    if (!isUnasked) return;
    const timer = setTimeout(() => setAskingWhat(false), ASKS_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [isUnasked]);
  const providerId = services[0]?.providerId ?? '';
  const upcoming = upcomingVisits(
    booking.history.filter((row) => !form.busy || row.start !== start),
    now,
    rebooking?.appointment.visitId,
  );
  const clash = steps.length > 1 ? clashWithin(steps, start ?? now, center) : undefined;
  const saving = useAttempt(form, [start, steps]);
  const failure = saving.failure ?? (errors.guestId || errors.start ? INCOMPLETE : null);

  /** Before a service is chosen, a start is judged by its first slot alone. */
  const partsOf = (chosen: VisitStep[], at: Instant): Placement[] =>
    layOutVisit(
      chosen.length > 0 ? chosen : [{ serviceId: '', providerId, minutes: center.slotMinutes }],
      at,
      center,
    );

  const who = (
    <>
      <BookedNotice tone="info" title="Already booked" visits={upcoming} />
      {rebooking && rebooking.appointment.centerId !== center.id ? (
        <ElsewhereNotice />
      ) : (
        rebooking?.plan.substitutions.map(({ message }) => (
          <Notice key={message} tone="warn" message={message} />
        ))
      )}
      <FormField form={form} name="guestId" as={GuestPicker} />
      {rebooking && <RebookWeeks booking={booking} rebooking={rebooking} />}
      <ServiceFields
        offer={offer}
        usual={booking.usual}
        value={services}
        demanded={isSubmitted}
        onChange={booking.setServices}
      />
      {clash && (
        <Notice
          tone="warn"
          message={`${nameIn(offer.employees, clash.providerId)} cannot do two services at the same time. Give one to another provider.`}
        />
      )}
    </>
  );

  const when = (
    <>
      <DayChoice
        value={date}
        onChange={(day) =>
          start ? booking.setStart(onDate(start, day, center)) : booking.setDay(day)
        }
      />
      {!rebooking && !params.start && <FirstAvailable booking={drawn} offer={offer} />}
      <TimeChoice
        date={date}
        diary={diary}
        providerId={providerId}
        partsAt={(at) => partsOf(drawn.steps, at)}
        value={start}
        error={errors.start?.message}
        onChange={booking.setStart}
      />
      {!rebooking && params.start && <FirstAvailable booking={drawn} offer={offer} />}
      <FormField form={form} name="notes" as={TextField} label="Notes" multiline />
    </>
  );

  return (
    <Screen
      title="New appointment"
      subtitle={rebooking && `Rebooking ${rebooking.appointment.guestName}`}
      unsaved={form.unsaved}
      footer={
        <>
          {start && (
            <BookingSummary
              parts={partsOf(steps, start)}
              startOnly={steps.length === 0}
              diary={diary}
              providers={offer.employees}
              quiet={form.busy || saving.failure !== null}
            />
          )}
          <SaveBar form={{ ...saving, failure }} />
        </>
      }
    >
      <TwoPanes first={who} second={when} />
      {askingWho && (
        <GuestSheet
          onPick={({ id }) => form.setValue('guestId', id, { shouldValidate: true })}
          onClose={() => setAskingWho(false)}
        />
      )}
      {askingWhat && booking.needsService && (
        <ServiceSheet
          title="Service"
          offer={offer}
          onPick={({ id }) =>
            booking.setServices([{ providerId, serviceId: id }, ...services.slice(1)])
          }
          onClose={() => setAskingWhat(false)}
        />
      )}
    </Screen>
  );
}
