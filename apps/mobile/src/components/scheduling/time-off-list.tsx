import { useState, type ReactElement } from 'react';
import type { TimeOff } from '@salon/core/contract/availability';
import { byStart } from '@salon/core/scheduling/spans';
import { addDays } from '@salon/core/time/calendar';
import { formatDate, formatDateTime, formatTimeSpan } from '@salon/core/time/display';
import { wallTimeOf } from '@salon/core/time/zone';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { useWorkplace } from '@/context/workplace';
import { useNow } from '@/hooks/use-now';
import { useWrite } from '@/hooks/use-write';
import { TimeOffSheet } from './time-off-sheet';

function inWords(off: TimeOff, zone: string): string {
  const [from, to] = [wallTimeOf(off.start, zone), wallTimeOf(off.end, zone)];
  if (from.minute === 0 && to.minute === 0) {
    const days = new Set([from.date, addDays(to.date, -1)]);
    return [...days].map((day) => formatDate(day, 'short')).join(' to ');
  }
  return from.date === to.date
    ? `${formatDate(from.date, 'short')}, ${formatTimeSpan(off, zone)}`
    : `${formatDateTime(off.start, zone, 'short')} to ${formatDateTime(off.end, zone, 'short')}`;
}

interface TimeOffListProps {
  providerId: string;
  timeOff: readonly TimeOff[];
  editable: boolean;
}

export function TimeOffList({ providerId, timeOff, editable }: TimeOffListProps): ReactElement {
  const { timezone } = useWorkplace().center;
  const { write } = useWrite();
  const now = useNow();
  const [adding, setAdding] = useState(false);
  const [removing, setRemoving] = useState<TimeOff | null>(null);
  const ahead = timeOff.filter(({ end }) => end > now).sort(byStart);

  return (
    <>
      <SectionTitle
        title="Time off"
        action={
          editable && (
            <Button
              compact
              variant="tinted"
              icon="add"
              label="Add time off"
              onPress={() => setAdding(true)}
            />
          )
        }
      />
      {ahead.length === 0 && <Text variant="secondary">No time off is planned.</Text>}
      <RowGroup>
        {ahead.map((off) => (
          <ListRow
            key={off.id}
            icon="sunny-outline"
            title={off.label || 'Time off'}
            subtitle={inWords(off, timezone)}
            trailing={
              editable && (
                <IconButton
                  icon="trash-outline"
                  label={`Remove ${off.label || 'time off'}`}
                  onPress={() => setRemoving(off)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      {adding && <TimeOffSheet providerId={providerId} onClose={() => setAdding(false)} />}
      {removing && (
        <ConfirmDialog
          danger
          title="Remove this time off?"
          message={`${inWords(removing, timezone)} is offered for bookings again.`}
          confirmLabel="Remove"
          onConfirm={() => write('removeTimeOff', { params: { id: removing.id } })}
          onClose={() => setRemoving(null)}
        />
      )}
    </>
  );
}
