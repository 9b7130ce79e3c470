import type { ReactElement } from 'react';
import type { Appointment, AppointmentStatus } from '@salon/core/contract/appointments';
import { isDropped, isOpen, openStatuses, statusRules } from '@salon/core/scheduling/status';
import { formatDateTime } from '@salon/core/time/display';
import { Card } from '@/components/ui/card';
import { SectionTitle } from '@/components/ui/section-title';
import { Timeline, type TimelineStep } from '@/components/ui/timeline';
import { useCenterZone } from '@/hooks/use-center-zone';

/** A visit that was paid early skipped some steps, and those are left out. */
function stepsOf(appointment: Appointment, zone: string): TimelineStep[] {
  const open = isOpen(appointment);
  const path: AppointmentStatus[] = [...openStatuses, open ? 'completed' : appointment.status];
  return path.flatMap((status): TimelineStep[] => {
    const { label, stamp } = statusRules[status];
    const at = appointment[stamp];
    if (!at) return open ? [{ label, state: 'ahead' }] : [];
    const when = formatDateTime(at, zone, 'short');
    if (status !== appointment.status) return [{ label, detail: when, state: 'done' }];
    const detail = [when, appointment.cancelReason].filter(Boolean).join(' · ');
    return [
      { label, detail, state: open ? 'current' : isDropped(appointment) ? 'stopped' : 'done' },
    ];
  });
}

export function StatusTimeline({ appointment }: { appointment: Appointment }): ReactElement {
  const steps = stepsOf(appointment, useCenterZone(appointment.centerId));
  return (
    <>
      <SectionTitle title="Status" />
      <Card>
        <Timeline label="Status" steps={steps} />
      </Card>
    </>
  );
}
