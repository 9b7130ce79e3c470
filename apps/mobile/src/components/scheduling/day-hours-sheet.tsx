import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Shift } from '@salon/core/contract/availability';
import { malformed } from '@salon/core/refusal';
import { Button } from '@/components/ui/button';
import { MultiChoice } from '@/components/ui/chips';
import { IconButton } from '@/components/ui/icon-button';
import { SaveBar } from '@/components/ui/save-bar';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/toggles';
import { useTask } from '@/hooks/use-task';
import { ClockRange } from './clock-range';
import { planOn, WEEKDAYS, withPlan, type DayPlan, type Stretch } from './shift-plan';

const USUAL_PLAN: DayPlan = { fromMinute: 9 * 60, toMinute: 17 * 60, breaks: [] };
const BREAK_MINUTES = 30;
const MOST_BREAKS = 5;
const DAY_OPTIONS = WEEKDAYS.map((name, value) => ({ value, label: name.slice(0, 3) }));

/** On the hour, midway through what is left of the day. */
function nextBreak({ fromMinute, toMinute, breaks }: DayPlan): Stretch {
  const start = Math.floor(((breaks.at(-1)?.toMinute ?? fromMinute) + toMinute) / 120) * 60;
  return { fromMinute: start, toMinute: start + BREAK_MINUTES };
}

interface DayHoursSheetProps {
  shifts: readonly Shift[];
  /** The days to set, at first. The hours shown are the first one's. */
  weekdays: readonly [number, ...number[]];
  onSave: (shifts: Shift[]) => Promise<void>;
  onClose: () => void;
}

export function DayHoursSheet({
  shifts,
  weekdays,
  onSave,
  onClose,
}: DayHoursSheetProps): ReactElement {
  const [initial] = useState(() => {
    const current = planOn(shifts, weekdays[0]);
    return {
      works: current !== null || weekdays.length > 1,
      plan: current ?? USUAL_PLAN,
      days: [...weekdays],
    };
  });
  const [draft, setDraft] = useState(initial);
  const { busy, failure, run } = useTask();
  const { works, plan, days } = draft;
  const setPlan = (change: Partial<DayPlan>): void =>
    setDraft({ ...draft, plan: { ...plan, ...change } });

  async function save(): Promise<void> {
    if (days.length === 0) throw malformed('Choose at least one day');
    await onSave(withPlan(shifts, days, works ? plan : null));
    onClose();
  }

  return (
    <Sheet
      title={weekdays.length > 1 ? 'Weekly hours' : (WEEKDAYS[weekdays[0]] ?? '')}
      unsaved={draft !== initial}
      onClose={onClose}
    >
      <SwitchRow
        label="Working"
        value={works}
        onChange={(on) => setDraft({ ...draft, works: on })}
      />
      {works && (
        <>
          <ClockRange labels={['From', 'To']} value={plan} onChange={setPlan} />
          {plan.breaks.map((pause, index) => (
            <ClockRange
              key={index}
              labels={['Break from', 'Break to']}
              value={pause}
              onChange={(next) =>
                setPlan({ breaks: plan.breaks.map((each) => (each === pause ? next : each)) })
              }
            >
              <View className="pb-1">
                <IconButton
                  icon="trash-outline"
                  label="Remove break"
                  onPress={() => setPlan({ breaks: plan.breaks.filter((each) => each !== pause) })}
                />
              </View>
            </ClockRange>
          ))}
          <Button
            compact
            variant="tinted"
            icon="cafe-outline"
            label="Add a break"
            className="self-start"
            disabled={plan.breaks.length >= MOST_BREAKS}
            onPress={() => setPlan({ breaks: [...plan.breaks, nextBreak(plan)] })}
          />
        </>
      )}
      <MultiChoice
        label="Apply to"
        options={DAY_OPTIONS}
        value={days}
        onChange={(chosen) => setDraft({ ...draft, days: chosen })}
      />
      <SaveBar form={{ busy, failure, submit: () => void run(save) }} />
    </Sheet>
  );
}
