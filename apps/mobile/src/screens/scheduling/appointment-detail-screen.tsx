import type { ReactElement } from 'react';
import type { Appointment } from '@salon/core/contract/appointments';
import { actionsFor, appointmentActions, nextActionFor } from '@salon/core/scheduling/actions';
import { isOpen } from '@salon/core/scheduling/status';
import { formatDateTime } from '@salon/core/time/display';
import { VisitUpgrades } from '@/components/checkout/visit-upgrades';
import { FormsDue } from '@/components/forms/forms-due';
import { RebookCard } from '@/components/rebooking/rebook-card';
import { actionIcons, ActionTiles, StatusActions } from '@/components/scheduling/action-buttons';
import { ActionPrompt } from '@/components/scheduling/action-prompt';
import { AppointmentSummary } from '@/components/scheduling/appointment-summary';
import { GuestCard } from '@/components/scheduling/guest-card';
import { LinkedAppointments } from '@/components/scheduling/linked-appointments';
import { ReturnAdvice } from '@/components/scheduling/return-advice';
import { StatusTimeline } from '@/components/scheduling/status-timeline';
import { GuestCautions } from '@/components/treatments/guest-cautions';
import { LastTreatmentNote } from '@/components/treatments/last-treatment-note';
import { Button } from '@/components/ui/button';
import { PendingScreen } from '@/components/ui/pending-screen';
import { Screen } from '@/components/ui/screen';
import { TwoPanes } from '@/components/ui/two-panes';
import { useWorkplace } from '@/context/workplace';
import { useAppointmentActions } from '@/hooks/use-appointment-actions';
import { useVisit } from '@/hooks/use-appointments';
import { useCenterZone } from '@/hooks/use-center-zone';
import { useGuest } from '@/hooks/use-guests';
import { useRead } from '@/hooks/use-read';
import type { ScreenProps } from '@/navigation/params';

const NOTE_LINES = 4;

function Detail({ appointment }: { appointment: Appointment }): ReactElement {
  const { employee } = useWorkplace();
  const zone = useCenterZone(appointment.centerId);
  const guest = useGuest(appointment.guestId);
  const visit = useVisit(appointment).data ?? [appointment];
  const { perform, busy, prompt, closePrompt } = useAppointmentActions(appointment, visit);
  const next = nextActionFor(employee, appointment);
  const others = actionsFor(employee, appointment).filter((action) => action !== next);
  const isHere = isOpen(appointment) && appointment.status !== 'booked';

  return (
    <Screen
      title={appointment.guestName}
      subtitle={formatDateTime(appointment.start, zone, 'long')}
      footer={
        next && (
          <Button
            label={appointmentActions[next].label}
            icon={actionIcons[next]}
            busy={busy}
            onPress={() => perform(next)}
          />
        )
      }
    >
      <TwoPanes
        first={
          <>
            <AppointmentSummary appointment={appointment} />
            <GuestCautions guest={guest} />
            <FormsDue appointment={appointment} />
            <ActionTiles actions={others} onPress={perform} />
            <LinkedAppointments appointment={appointment} visit={visit} />
            <VisitUpgrades appointment={appointment} />
            {isHere && <ReturnAdvice appointment={appointment} />}
            {appointment.status === 'completed' && (
              <RebookCard appointmentId={appointment.id} guestId={appointment.guestId} />
            )}
          </>
        }
        second={
          <>
            <GuestCard
              guestId={appointment.guestId}
              guestName={appointment.guestName}
              phone={guest.data?.phone}
            />
            <LastTreatmentNote appointment={appointment} maxLines={NOTE_LINES} />
            <StatusTimeline appointment={appointment} />
            <StatusActions actions={others} onPress={perform} />
          </>
        }
      />
      {prompt && (
        <ActionPrompt
          prompt={prompt}
          appointment={appointment}
          visit={visit}
          onClose={closePrompt}
        />
      )}
    </Screen>
  );
}

export function AppointmentDetailScreen({ route }: ScreenProps<'AppointmentDetail'>): ReactElement {
  const read = useRead('getAppointment', { params: { id: route.params.appointmentId } });
  if (read.data) return <Detail key={read.data.id} appointment={read.data} />;
  return <PendingScreen title="Appointment" read={read} />;
}
