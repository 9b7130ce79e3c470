import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Appointment } from '@salon/core/contract/appointments';
import { limits } from '@salon/core/limits';
import { formatWeeks } from '@salon/core/scheduling/habits';
import { DEFAULT_STANDING_VISITS, previewTurn } from '@salon/core/scheduling/standing';
import type { Instant } from '@salon/core/time/calendar';
import { Button } from '@/components/ui/button';
import { Card, RowGroup } from '@/components/ui/card';
import { LoadState } from '@/components/ui/load-state';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { useWorkplace } from '@/context/workplace';
import { useStandingOptions } from '@/hooks/use-rebook-options';
import type { Rebooking } from '@/hooks/use-rebooking';
import { useTask } from '@/hooks/use-task';
import { plural } from '@/lib/plural';
import { UncheckedNotice } from './rebook-notices';
import { StandingTurnRow } from './standing-turn';

function Setting({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Text variant="strong">{label}</Text>
      {children}
    </View>
  );
}

const visitCount = (count: number): string => `${count} ${plural(count, 'visit')}`;

interface StandingSheetProps {
  rebooking: Rebooking;
  summary: string;
  initialWeeks: number;
  onBooked: (visits: Appointment[]) => void;
  onClose: () => void;
}

/** The same visit every N weeks. Each is a booking of its own, which can move or be cancelled. */
export function StandingSheet(props: StandingSheetProps): ReactElement {
  const { rebooking, summary, initialWeeks, onBooked, onClose } = props;
  const { center } = useWorkplace();
  const [weeks, setWeeks] = useState(initialWeeks);
  const [count, setCount] = useState(DEFAULT_STANDING_VISITS);
  const [picks, setPicks] = useState<Record<Instant, Instant | null>>({});
  const task = useTask();
  const read = useStandingOptions(rebooking, { weeks, count });
  const bookedStarts = rebooking.upcoming.map(({ start }) => start);
  const turns = (read.data ?? []).map((turn) =>
    previewTurn(turn, picks[turn.target], bookedStarts, center),
  );
  const starts = turns.flatMap(({ start }) => start ?? []);

  // After a refusal the earlier visits stand and show as booked, so trying again books the rest.
  async function bookAll(): Promise<void> {
    const visits: Appointment[] = [];
    for (const start of starts) visits.push(await rebooking.book(start));
    onBooked(visits);
  }

  return (
    <Sheet tall title="Standing booking" onClose={onClose}>
      <ScrollView contentContainerClassName="gap-3 px-5 pb-3">
        <Text variant="secondary">{summary}</Text>
        <Card>
          <Setting label="Every">
            <Stepper
              label="weeks"
              value={weeks}
              valueText={formatWeeks(weeks)}
              min={1}
              max={limits.rebookWeeks}
              disabled={task.busy}
              onChange={setWeeks}
            />
          </Setting>
          <Setting label="For">
            <Stepper
              label="visits"
              value={count}
              valueText={visitCount(count)}
              min={1}
              max={limits.standingVisits}
              disabled={task.busy}
              onChange={setCount}
            />
          </Setting>
        </Card>
        {read.partial && <UncheckedNotice />}
        <LoadState read={read}>
          {() => (
            <RowGroup>
              {turns.map((turn) => (
                <StandingTurnRow
                  key={turn.target}
                  turn={turn}
                  onPick={(start) => setPicks({ ...picks, [turn.target]: start })}
                />
              ))}
            </RowGroup>
          )}
        </LoadState>
      </ScrollView>
      <SheetFooter>
        <Notice
          tone="bad"
          title={task.failure ?? undefined}
          message={
            task.failure && 'The list shows what is booked so far. Check the rest and book again.'
          }
        />
        <Button
          label={task.busy ? 'Booking' : `Book ${visitCount(starts.length)}`}
          disabled={!task.busy && starts.length === 0}
          busy={task.busy}
          onPress={() => void task.run(bookAll)}
        />
      </SheetFooter>
    </Sheet>
  );
}
