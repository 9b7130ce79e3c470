import { useState } from 'react';
import type { Appointment } from '@salon/core/contract/appointments';
import type { AppointmentAction } from '@salon/core/scheduling/actions';
import { showFailure, showToast } from '@/components/ui/toast';
import { useAppNavigation } from '@/navigation/params';
import { useAppointmentEdits } from './use-appointment-edits';
import { useOpenCheckout } from './use-open-checkout';
import { useTask } from './use-task';

/** The actions that ask something first. */
export type Prompt = Extract<AppointmentAction, 'addUpgrade' | 'addTime' | 'noShow' | 'cancel'>;

export interface AppointmentActions {
  perform(action: AppointmentAction): void;
  busy: boolean;
  prompt: Prompt | null;
  closePrompt(): void;
}

/** What each button of Appointment detail does. Core's table decides which of them show. */
export function useAppointmentActions(
  appointment: Appointment,
  visit: readonly Appointment[],
): AppointmentActions {
  const navigation = useAppNavigation();
  const edits = useAppointmentEdits();
  const { openCheckout, opening } = useOpenCheckout();
  const { busy, run } = useTask();
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  const { id: appointmentId, guestId, guestName } = appointment;

  const attempt = (work: () => Promise<void>): void => void run(() => work().catch(showFailure));

  const handlers: Record<AppointmentAction, () => void> = {
    checkIn: () => attempt(() => edits.changeStatus(visit, appointment, { status: 'checked_in' })),
    start: () => attempt(() => edits.changeStatus(visit, appointment, { status: 'in_service' })),
    undoCheckIn: () =>
      attempt(async () => {
        await edits.undoCheckIn(visit, appointment);
        showToast(`${guestName} is no longer checked in`);
      }),
    checkout: () => openCheckout(appointment),
    viewInvoice: () => openCheckout(appointment),
    treatmentNotes: () => navigation.navigate('TreatmentNotes', { appointmentId }),
    rebook: () => navigation.navigate('NewAppointment', { guestId, rebookFromId: appointmentId }),
    move: () => navigation.navigate('MoveAppointment', { appointmentId }),
    addUpgrade: () => setPrompt('addUpgrade'),
    addTime: () => setPrompt('addTime'),
    noShow: () => setPrompt('noShow'),
    cancel: () => setPrompt('cancel'),
  };

  return {
    perform: (action) => handlers[action](),
    busy: busy || opening,
    prompt,
    closePrompt: () => setPrompt(null),
  };
}
