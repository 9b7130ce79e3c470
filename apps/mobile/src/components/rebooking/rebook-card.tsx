import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { can } from '@salon/core/access/permissions';
import type { Appointment } from '@salon/core/contract/appointments';
import { openingWeeks } from '@salon/core/scheduling/habits';
import { providersOf } from '@salon/core/scheduling/layout';
import { formatDate } from '@salon/core/time/display';
import { localDateOf } from '@salon/core/time/zone';
import { WaitingMark } from '@/components/offline/waiting-mark';
import { WeeksChoice } from '@/components/scheduling/weeks-choice';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { IconCircle } from '@/components/ui/icon';
import { LoadState } from '@/components/ui/load-state';
import { Text } from '@/components/ui/text';
import { useWorkplace } from '@/context/workplace';
import { useNow } from '@/hooks/use-now';
import { nameIn } from '@/hooks/use-offer';
import { useRebooking, type Rebooking, type RebookingSource } from '@/hooks/use-rebooking';
import { isTextLarge } from '@/lib/large-text';
import { useAppNavigation, type ScreenParams } from '@/navigation/params';
import { BookedNotice, ElsewhereNotice, Substitutions } from './rebook-notices';
import { RebookTimes } from './rebook-times';
import { StandingSheet } from './standing-sheet';

const SIDE_BY_SIDE = { compact: true, variant: 'tinted', className: 'grow' } as const;

function summaryOf({ plan, offer }: Rebooking): string {
  const services = plan.steps.map(({ serviceId }) => nameIn(offer.catalog, serviceId));
  const providers = providersOf(plan.steps).map((id) => nameIn(offer.employees, id));
  return `${services.join(' + ')} with ${providers.join(' and ')}`;
}

function Heading({ summary }: { summary?: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      {!isTextLarge() && <IconCircle name="repeat" />}
      <View className="flex-1">
        <Text role="heading" aria-level={2} variant="heading">
          Next visit
        </Text>
        {summary ? <Text variant="secondary">{summary}</Text> : null}
      </View>
    </View>
  );
}

interface RebookFormProps {
  rebooking: Rebooking;
  onStandIn: (providerId: string) => void;
  onBooked: (visits: Appointment[]) => void;
  onLeave?: () => void;
}

function RebookForm({ rebooking, onStandIn, onBooked, onLeave }: RebookFormProps): ReactElement {
  const { appointment, plan, standInId, upcoming, advised, rhythm } = rebooking;
  const navigation = useAppNavigation();
  const { center } = useWorkplace();
  const now = useNow();
  const [chosenWeeks, setWeeks] = useState<number>();
  const [repeating, setRepeating] = useState(false);
  const weeks = chosenWeeks ?? openingWeeks(rebooking, plan.start, now);
  const isHere = appointment.centerId === center.id;
  const { id, guestId } = appointment;
  const alreadyBooked = <BookedNotice tone="info" title="Already booked" visits={upcoming} />;

  function bookByHand(params: ScreenParams['NewAppointment']): void {
    onLeave?.();
    navigation.navigate('NewAppointment', params);
  }

  if (!isHere || plan.steps.length === 0) {
    return (
      <>
        <Heading />
        {alreadyBooked}
        {isHere ? (
          <Substitutions rebooking={rebooking} onStandIn={onStandIn} />
        ) : (
          <ElsewhereNotice />
        )}
        <Button label="Choose a service" onPress={() => bookByHand({ guestId })} />
      </>
    );
  }

  return (
    <>
      <Heading summary={summaryOf(rebooking)} />
      {alreadyBooked}
      <Substitutions rebooking={rebooking} onStandIn={onStandIn} />
      {/* The times come before their options, so that Receipt shows them without scrolling. */}
      <RebookTimes rebooking={rebooking} weeks={weeks} onBooked={onBooked} />
      <Divider />
      <WeeksChoice
        label={`Weeks after ${formatDate(localDateOf(plan.start, center.timezone), 'short')}`}
        value={weeks}
        onChange={setWeeks}
        advised={advised}
        rhythm={rhythm}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...SIDE_BY_SIDE}
          label="Other times"
          onPress={() =>
            bookByHand({
              guestId,
              rebookFromId: id,
              weeks: String(weeks),
              ...(standInId && { providerId: standInId }),
            })
          }
        />
        <Button {...SIDE_BY_SIDE} label="Standing booking" onPress={() => setRepeating(true)} />
      </View>
      {repeating && (
        <StandingSheet
          rebooking={rebooking}
          summary={summaryOf(rebooking)}
          initialWeeks={weeks}
          onBooked={onBooked}
          onClose={() => setRepeating(false)}
        />
      )}
    </>
  );
}

interface RebookCardProps extends RebookingSource {
  /** Called before going to another screen, so that a sheet around the card can close. */
  onLeave?: () => void;
}

/** Books a visit again in two taps: for Receipt, a past visit and Due back. */
export function RebookCard({ onLeave, ...source }: RebookCardProps): ReactElement {
  const [standInId, setStandInId] = useState<string>();
  const [booked, setBooked] = useState<Appointment[]>([]);
  const read = useRebooking(source, standInId);
  const { employee } = useWorkplace();
  const navigation = useAppNavigation();
  const [first] = booked;

  function open({ id }: Appointment): void {
    onLeave?.();
    navigation.push('AppointmentDetail', { appointmentId: id });
  }

  return (
    <Card role="region" aria-label="Next visit">
      {first ? (
        <>
          <Heading />
          <BookedNotice tone="good" title="Booked" visits={booked} />
          <WaitingMark entity="appointment" id={first.id} />
          <View className="flex-row flex-wrap gap-2">
            {can(employee, 'appointments', [first.providerId]) && (
              <Button {...SIDE_BY_SIDE} label="Open booking" onPress={() => open(first)} />
            )}
            <Button {...SIDE_BY_SIDE} label="Book another" onPress={() => setBooked([])} />
          </View>
        </>
      ) : (
        <>
          {!read.data && <Heading />}
          <LoadState read={read}>
            {(rebooking) => (
              <RebookForm
                rebooking={rebooking}
                onStandIn={setStandInId}
                onBooked={setBooked}
                onLeave={onLeave}
              />
            )}
          </LoadState>
        </>
      )}
    </Card>
  );
}
