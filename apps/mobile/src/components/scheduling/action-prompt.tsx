import { useState, type ReactElement } from 'react';
import type { Appointment } from '@salon/core/contract/appointments';
import { allowsAction } from '@salon/core/scheduling/actions';
import { draftExtraTime } from '@salon/core/scheduling/booking';
import { assertNoConflict, findConflict } from '@salon/core/scheduling/conflict';
import { withDependents } from '@salon/core/scheduling/links';
import { followersOf, NO_SHOW_REASON, type StatusStep } from '@salon/core/scheduling/status';
import { formatDuration, formatTime } from '@salon/core/time/display';
import { localDateOf, type Span } from '@salon/core/time/zone';
import { UpgradeSheet } from '@/components/checkout/upgrade-sheet';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ReasonDialog } from '@/components/ui/reason-dialog';
import { showToast } from '@/components/ui/toast';
import { SwitchRow } from '@/components/ui/toggles';
import { useWorkplace } from '@/context/workplace';
import type { Prompt } from '@/hooks/use-appointment-actions';
import { useAppointmentEdits } from '@/hooks/use-appointment-edits';
import { useDiary } from '@/hooks/use-appointments';
import { useCenterZone } from '@/hooks/use-center-zone';
import { ChipGrid } from './chip-grid';

const EXTRA_MINUTES = [5, 10, 15, 30, 45, 60];
const CANCEL_REASONS = ['Guest cancelled', 'Guest is ill', 'Provider away', 'Booked by mistake'];

interface PromptProps {
  appointment: Appointment;
  visit: readonly Appointment[];
  onClose: () => void;
}

function AddTimeDialog({ appointment, visit: current, onClose }: PromptProps): ReactElement {
  const { addTime } = useAppointmentEdits();
  const zone = useCenterZone(appointment.centerId);
  const diary = useDiary(localDateOf(appointment.end, zone));
  // As they were on opening: saving adds to the visit while the dialog is still up.
  const [{ visit, chosen }] = useState({ visit: current, chosen: appointment });
  const [minutes, setMinutes] = useState(15);
  const extraOf = (length: number): Span & { providerId: string } =>
    draftExtraTime(visit, chosen, { id: '', serviceId: '', minutes: length }, chosen.start);

  return (
    <ConfirmDialog
      title="Add time"
      message={`Keeps ${chosen.providerName} for longer, at no charge.`}
      confirmLabel={`Add ${formatDuration(minutes)}`}
      onClose={onClose}
      onConfirm={async () => {
        const extra = extraOf(minutes);
        assertNoConflict([extra], diary.busy);
        await addTime(visit, chosen, minutes);
        showToast(`${chosen.providerName} is kept until ${formatTime(extra.end, zone)}`);
      }}
    >
      <ChipGrid
        label="Extra time"
        value={minutes}
        onChange={setMinutes}
        options={EXTRA_MINUTES.map((value) => {
          const extra = extraOf(value);
          const clashes = findConflict([extra], diary.busy);
          const detail = clashes ? 'Busy' : `to ${formatTime(extra.end, zone)}`;
          return { value, label: formatDuration(value), detail };
        })}
      />
    </ConfirmDialog>
  );
}

function NoShowDialog({ appointment, visit, onClose }: PromptProps): ReactElement {
  const { changeStatus } = useAppointmentEdits();
  const [freesSlot, setFreesSlot] = useState(false);
  const step: StatusStep = freesSlot
    ? { status: 'cancelled', cancelReason: NO_SHOW_REASON }
    : { status: 'no_show' };
  return (
    <ConfirmDialog
      danger
      title={`Mark ${appointment.guestName} as a no-show?`}
      message="It applies to the whole visit, and cannot be undone."
      confirmLabel={freesSlot ? 'No-show, free the slot' : 'Mark as no-show'}
      onConfirm={() => changeStatus(visit, appointment, step)}
      onClose={onClose}
    >
      <SwitchRow
        label="Free the slot"
        hint="Otherwise the time stays taken on the schedule"
        value={freesSlot}
        onChange={setFreesSlot}
      />
    </ConfirmDialog>
  );
}

function CancelDialog({ appointment, visit, onClose }: PromptProps): ReactElement {
  const { changeStatus } = useAppointmentEdits();
  const { employee } = useWorkplace();
  const own = withDependents(visit, appointment);
  const [others] = useState(
    visit.filter(
      (row) =>
        row.kind === 'service' &&
        !own.some(({ id }) => id === row.id) &&
        allowsAction(employee, row, 'cancel'),
    ),
  );
  const [wholeVisit, setWholeVisit] = useState(false);

  async function cancel(cancelReason: string): Promise<void> {
    const step = { status: 'cancelled', cancelReason } as const;
    const gone = followersOf(visit, appointment, step).map(({ id }) => id);
    const left = visit.filter(({ id }) => !gone.includes(id));
    if (gone.length > 0) await changeStatus(visit, appointment, step);
    if (!wholeVisit) return;
    for (const row of left.filter(({ id }) => others.some((other) => other.id === id))) {
      await changeStatus(left, row, step);
    }
  }

  return (
    <ReasonDialog
      title={`Cancel ${appointment.serviceName} for ${appointment.guestName}?`}
      message="Its time becomes free to book. This cannot be undone."
      confirmLabel={wholeVisit ? 'Cancel the visit' : 'Cancel appointment'}
      cancelLabel="Keep it"
      suggestions={CANCEL_REASONS}
      onConfirm={cancel}
      onClose={onClose}
    >
      {appointment.kind === 'service' && others.length > 0 && (
        <SwitchRow
          label="Cancel the whole visit"
          hint={`Also ${others.map(({ serviceName }) => serviceName).join(', ')}`}
          value={wholeVisit}
          onChange={setWholeVisit}
        />
      )}
    </ReasonDialog>
  );
}

const PROMPTS: Record<Prompt, (props: PromptProps) => ReactElement> = {
  addUpgrade: UpgradeSheet,
  addTime: AddTimeDialog,
  noShow: NoShowDialog,
  cancel: CancelDialog,
};

export function ActionPrompt({ prompt, ...props }: PromptProps & { prompt: Prompt }): ReactElement {
  const Shown = PROMPTS[prompt];
  return <Shown {...props} />;
}
