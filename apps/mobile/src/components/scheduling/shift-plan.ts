import type { Shift } from '@salon/core/contract/availability';
import { malformed } from '@salon/core/refusal';

export type Stretch = Pick<Shift, 'fromMinute' | 'toMinute'>;

/** A working day as people say it: from, to, and the breaks. The server keeps only shifts. */
export interface DayPlan extends Stretch {
  breaks: Stretch[];
}

export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

const byFrom = (a: Stretch, b: Stretch): number => a.fromMinute - b.fromMinute;

/** What `taken` leaves of a stretch. */
function gapsIn(whole: Stretch, taken: readonly Stretch[]): Stretch[] {
  const gaps: Stretch[] = [];
  let fromMinute = whole.fromMinute;
  for (const next of [...taken].sort(byFrom)) {
    if (next.fromMinute > fromMinute) gaps.push({ fromMinute, toMinute: next.fromMinute });
    fromMinute = Math.max(fromMinute, next.toMinute);
  }
  return fromMinute < whole.toMinute ? [...gaps, { fromMinute, toMinute: whole.toMinute }] : gaps;
}

/** Null for a day off. */
export function planOn(shifts: readonly Shift[], weekday: number): DayPlan | null {
  const own = shifts.filter((shift) => shift.weekday === weekday);
  if (own.length === 0) return null;
  const whole = {
    fromMinute: Math.min(...own.map(({ fromMinute }) => fromMinute)),
    toMinute: Math.max(...own.map(({ toMinute }) => toMinute)),
  };
  return { ...whole, breaks: gapsIn(whole, own) };
}

function assertSound({ fromMinute, toMinute, breaks }: DayPlan): void {
  if (toMinute <= fromMinute) throw malformed('The day must end after it starts');
  for (const pause of breaks) {
    if (pause.toMinute <= pause.fromMinute) throw malformed('A break must end after it starts');
    if (pause.fromMinute <= fromMinute || pause.toMinute >= toMinute) {
      throw malformed('A break must lie within the working day');
    }
  }
}

/** `shifts` with some weekdays given a new plan, or made days off. */
export function withPlan(
  shifts: readonly Shift[],
  weekdays: readonly number[],
  plan: DayPlan | null,
): Shift[] {
  if (plan) assertSound(plan);
  const worked = plan ? gapsIn(plan, plan.breaks) : [];
  return [
    ...shifts.filter(({ weekday }) => !weekdays.includes(weekday)),
    ...weekdays.flatMap((weekday) => worked.map((stretch) => ({ weekday, ...stretch }))),
  ];
}
