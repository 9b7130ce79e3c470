import { useState, type ReactElement } from 'react';
import type { Shift } from '@salon/core/contract/availability';
import { formatClockSpan } from '@salon/core/time/display';
import { Button } from '@/components/ui/button';
import { Card, RowGroup } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow } from '@/components/ui/list-row';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { useWorkplace } from '@/context/workplace';
import { useWrite } from '@/hooks/use-write';
import { DayHoursSheet } from './day-hours-sheet';
import { planOn, WEEKDAYS, type DayPlan, type Stretch } from './shift-plan';

const MONDAY_TO_FRIDAY = [0, 1, 2, 3, 4] as const;

function inWords(plan: DayPlan | null): string {
  if (!plan) return 'Day off';
  const span = ({ fromMinute, toMinute }: Stretch): string => formatClockSpan(fromMinute, toMinute);
  return [span(plan), ...plan.breaks.map((pause) => `break ${span(pause)}`)].join(', ');
}

interface WeeklyHoursProps {
  providerId: string;
  shifts: readonly Shift[] | null;
  editable: boolean;
}

export function WeeklyHours({ providerId, shifts, editable }: WeeklyHoursProps): ReactElement {
  const { center } = useWorkplace();
  const { write } = useWrite();
  const [editing, setEditing] = useState<readonly [number, ...number[]] | null>(null);
  const [clearing, setClearing] = useState(false);

  async function save(next: Shift[] | null): Promise<void> {
    await write('setHours', { params: { id: center.id, providerId }, body: { shifts: next } });
  }

  return (
    <>
      <SectionTitle
        title="Every week"
        action={
          shifts &&
          editable && (
            <Button
              compact
              variant="quiet"
              label="Clear hours"
              className="-mr-4"
              onPress={() => setClearing(true)}
            />
          )
        }
      />
      {shifts ? (
        <RowGroup>
          {WEEKDAYS.map((name, weekday) => (
            <ListRow
              key={name}
              title={name}
              subtitle={inWords(planOn(shifts, weekday))}
              onPress={editable ? () => setEditing([weekday]) : undefined}
            />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <Text variant="strong">Open all day, every day</Text>
          <Text variant="secondary">
            Hours shade the schedule and steer suggested times. They never block a booking.
          </Text>
          {editable && (
            <Button compact label="Set weekly hours" onPress={() => setEditing(MONDAY_TO_FRIDAY)} />
          )}
        </Card>
      )}
      {editing && (
        <DayHoursSheet
          shifts={shifts ?? []}
          weekdays={editing}
          onSave={save}
          onClose={() => setEditing(null)}
        />
      )}
      {clearing && (
        <ConfirmDialog
          danger
          title="Clear the weekly hours?"
          message="Every day then counts as open all day. Time off stays."
          confirmLabel="Clear"
          onConfirm={() => save(null)}
          onClose={() => setClearing(false)}
        />
      )}
    </>
  );
}
