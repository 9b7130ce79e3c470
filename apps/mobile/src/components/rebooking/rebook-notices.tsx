import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Appointment } from '@salon/core/contract/appointments';
import { standInsOf } from '@salon/core/scheduling/rebook-plan';
import { formatDateTime } from '@salon/core/time/display';
import { Notice } from '@/components/ui/notice';
import { Select } from '@/components/ui/select';
import { useWorkplace } from '@/context/workplace';
import { useCenterZone } from '@/hooks/use-center-zone';
import type { Rebooking } from '@/hooks/use-rebooking';

interface BookedNoticeProps {
  /** The first appointment of each visit, soonest first. */
  visits: readonly Appointment[];
  title: string;
  tone: 'info' | 'good';
}

export function BookedNotice({ visits, title, tone }: BookedNoticeProps): ReactElement | null {
  const [next, ...later] = visits;
  const zone = useCenterZone(next?.centerId ?? '');
  if (!next) return null;
  const when = formatDateTime(next.start, zone, 'short');
  const more = later.length > 0 ? `, and ${later.length} more after that` : '';
  return (
    <Notice
      tone={tone}
      icon="calendar"
      title={title}
      message={`${when}: ${next.serviceName} with ${next.providerName}${more}`}
    />
  );
}

interface SubstitutionsProps {
  rebooking: Rebooking;
  onStandIn: (providerId: string) => void;
}

/** What cannot be booked as it was, and what is offered instead. */
export function Substitutions({ rebooking, onStandIn }: SubstitutionsProps): ReactElement | null {
  const { substitutions } = rebooking.plan;
  if (substitutions.length === 0) return null;
  const standInId = substitutions.find(({ of }) => of === 'provider')?.insteadId;
  const standIns = standInsOf(rebooking.offer).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <View className="gap-2">
      <Notice tone="warn" message={substitutions.map(({ message }) => message).join(' ')} />
      {standInId && standIns.length > 1 && (
        <Select label="Book with" options={standIns} value={standInId} onChange={onStandIn} />
      )}
    </View>
  );
}

export function ElsewhereNotice(): ReactElement {
  const { name } = useWorkplace().center;
  return (
    <Notice
      message={`This visit was at another center. ${name} has its own services and providers.`}
    />
  );
}

export function UncheckedNotice(): ReactElement {
  return (
    <Notice
      tone="neutral"
      icon="cloud-offline-outline"
      message="Offline, so these times may be taken. A booking is checked when it is sent."
    />
  );
}
