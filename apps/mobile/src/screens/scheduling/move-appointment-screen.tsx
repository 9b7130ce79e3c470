import { useState, type ReactElement } from 'react';
import type { Appointment } from '@salon/core/contract/appointments';
import { allowsAction } from '@salon/core/scheduling/actions';
import { lengthenedBy, withDependents } from '@salon/core/scheduling/links';
import { planMove } from '@salon/core/scheduling/move';
import type { Instant } from '@salon/core/time/calendar';
import { formatDateTime } from '@salon/core/time/display';
import { localDateOf } from '@salon/core/time/zone';
import { BookingSummary } from '@/components/scheduling/booking-summary';
import { DayChoice, onDate } from '@/components/scheduling/day-choice';
import { TimeChoice } from '@/components/scheduling/time-choice';
import { Choice } from '@/components/ui/chips';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadState } from '@/components/ui/load-state';
import { Notice } from '@/components/ui/notice';
import { SaveBar } from '@/components/ui/save-bar';
import { Screen } from '@/components/ui/screen';
import { Select } from '@/components/ui/select';
import { useWorkplace } from '@/context/workplace';
import { useDiary, useVisit } from '@/hooks/use-appointments';
import { useAttempt } from '@/hooks/use-attempt';
import { useMove } from '@/hooks/use-move';
import { useOffer, type CenterOffer } from '@/hooks/use-offer';
import { useRead } from '@/hooks/use-read';
import { useTask } from '@/hooks/use-task';
import { useAppNavigation, type ScreenProps } from '@/navigation/params';

const REACHES = [
  { value: 'visit', label: 'The whole visit' },
  { value: 'service', label: 'Only this service' },
] as const;

interface MoveFormProps {
  chosen: Appointment;
  visit: Appointment[];
  offer: CenterOffer;
}

function MoveForm({ chosen, visit, offer }: MoveFormProps): ReactElement {
  const { employee, center } = useWorkplace();
  const navigation = useAppNavigation();
  const moveVisit = useMove();
  const { busy, failure, run } = useTask();
  const [to, setTo] = useState({ start: chosen.start, providerId: chosen.providerId });
  const [reach, setReach] = useState<'visit' | 'service'>('visit');
  const date = localDateOf(to.start, center.timezone);
  const diary = useDiary(date);

  const movable = visit.filter((row) => allowsAction(employee, row, 'move'));
  const hasColleagues = visit.some((row) => row.status === 'booked' && !movable.includes(row));
  const hasOthers = withDependents(movable, chosen).length < movable.length;
  const partsAt = (start: Instant): Appointment[] =>
    planMove(movable, chosen, { ...to, start }, center, reach);

  async function save(): Promise<void> {
    await moveVisit(movable, partsAt(to.start), diary);
    navigation.popTo('Schedule', { date, revealId: chosen.id });
  }

  const saving = useAttempt({ busy, failure, submit: () => void run(save) }, [to, reach]);

  return (
    <Screen
      title={`Move ${chosen.guestName}`}
      subtitle={`${chosen.serviceName}, now ${formatDateTime(chosen.start, center.timezone, 'short')}`}
      footer={
        <>
          <BookingSummary
            parts={partsAt(to.start)}
            diary={diary}
            providers={offer.employees}
            quiet={busy || saving.failure !== null}
          />
          <SaveBar label="Move" form={saving} />
        </>
      }
    >
      {hasColleagues && (
        <Notice message="Part of this visit is with a colleague, and stays where it is. The front desk can move all of it." />
      )}
      {hasOthers && (
        <Choice fill label="What moves" options={REACHES} value={reach} onChange={setReach} />
      )}
      <Select
        label="Provider"
        placeholder={chosen.providerName}
        options={offer.providers.map(({ id, name }) => ({ value: id, label: name }))}
        value={to.providerId}
        onChange={(providerId) => setTo({ ...to, providerId })}
      />
      <DayChoice
        value={date}
        onChange={(day) => setTo({ ...to, start: onDate(to.start, day, center) })}
      />
      <TimeChoice
        date={date}
        diary={diary}
        providerId={to.providerId}
        partsAt={partsAt}
        value={to.start}
        onChange={(start) => setTo({ ...to, start })}
      />
    </Screen>
  );
}

export function MoveAppointmentScreen({ route }: ScreenProps<'MoveAppointment'>): ReactElement {
  const { employee, center } = useWorkplace();
  const read = useRead('getAppointment', { params: { id: route.params.appointmentId } });
  const visit = useVisit(read.data);
  const offer = useOffer();
  const chosen = read.data && visit.data && lengthenedBy(visit.data, read.data);

  const isHere = chosen?.centerId === center.id;

  if (chosen && isHere && visit.data && offer.data && allowsAction(employee, chosen, 'move')) {
    return <MoveForm chosen={chosen} visit={visit.data} offer={offer.data} />;
  }
  const awaited = [read, visit, offer].find(({ data }) => data === undefined);
  return (
    <Screen title="Move appointment">
      {awaited ? (
        <LoadState<unknown> read={awaited} />
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          message={
            isHere
              ? 'This appointment can no longer be moved'
              : 'This appointment is at another center'
          }
          hint={isHere ? undefined : 'Switch to that center in Settings to move it.'}
        />
      )}
    </Screen>
  );
}
