import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { findConflict, type Held } from '@salon/core/scheduling/conflict';
import { slotsOn, snapDown } from '@salon/core/scheduling/grid';
import { openSpansAround } from '@salon/core/scheduling/hours';
import { covers, later } from '@salon/core/scheduling/spans';
import type { Instant, LocalDate } from '@salon/core/time/calendar';
import { formatTime } from '@salon/core/time/display';
import { daySpan, wallTimeOf } from '@salon/core/time/zone';
import { Button } from '@/components/ui/button';
import { FieldFrame } from '@/components/ui/field-frame';
import { Text } from '@/components/ui/text';
import { Touch } from '@/components/ui/touch';
import type { DayDiary } from '@/hooks/use-appointments';
import { useNow } from '@/hooks/use-now';
import { classNames } from '@/lib/class-names';
import { isTextLarge } from '@/lib/large-text';
import { workingDay } from './day-layout';

const LOOKS = {
  free: { word: 'Free', box: 'border-outline bg-card', color: 'good' },
  busy: { word: 'Busy', box: 'border-line bg-line', color: 'ink-soft' },
  off: { word: 'Off', box: 'border-dashed border-outline', color: 'ink-soft' },
  past: { word: 'Past', box: 'border-dashed border-outline', color: 'ink-soft' },
  unknown: { word: '', box: 'border-outline bg-card', color: 'ink-soft' },
} as const;
type SlotState = keyof typeof LOOKS;

const HINTS: Partial<Record<DayDiary['status'], string>> = {
  offline: 'Offline: only the bookings that this device knows of are marked.',
  failed: 'Busy times could not be loaded. Saving still checks for them.',
};

interface SlotProps {
  start: Instant;
  time: string;
  state: SlotState;
  selected: boolean;
  onPress: (start: Instant) => void;
}

const Slot = memo(function Slot({
  start,
  time,
  state,
  selected,
  onPress,
}: SlotProps): ReactElement {
  const { word, box, color } = LOOKS[state];
  return (
    <Touch
      role="radio"
      aria-checked={selected}
      label={word ? `${time}, ${word.toLowerCase()}` : time}
      onPress={() => onPress(start)}
      className={classNames(
        'min-h-target items-center justify-center rounded-field border',
        isTextLarge() ? 'grow basis-[45%]' : 'flex-1',
        selected ? 'border-ink bg-ink' : box,
      )}
    >
      <Text
        variant="label"
        color={selected ? 'card' : state === 'free' || state === 'unknown' ? 'ink' : 'ink-soft'}
        className="text-center"
      >
        {time}
      </Text>
      <Text variant="caption" color={selected ? 'ink-pale' : color}>
        {word || ' '}
      </Text>
    </Touch>
  );
});

/** Rows of three or four that keep each minute of the hour in its own column. */
function inRows(
  slots: readonly Instant[],
  { timezone, slotMinutes }: DayDiary['grid'],
): Instant[][] {
  const rowMinutes = slotMinutes * (slotMinutes % 15 === 0 ? 4 : 3);
  const rows: Instant[][] = [];
  for (const slot of slots) {
    if (rows.length === 0 || wallTimeOf(slot, timezone).minute % rowMinutes === 0) rows.push([]);
    rows.at(-1)?.push(slot);
  }
  return rows;
}

interface TimeChoiceProps {
  date: LocalDate;
  diary: DayDiary;
  /** Whose working day is shown at first. */
  providerId: string;
  /** What would be booked, were it to begin at a start. */
  partsAt: (start: Instant) => readonly Held[];
  value: Instant | null;
  onChange: (start: Instant) => void;
  error?: string;
}

/** The starts of a day on the center's grid. Busy ones are marked, and can still be chosen. */
export function TimeChoice(props: TimeChoiceProps): ReactElement {
  const { date, diary, providerId, partsAt, value, onChange, error } = props;
  const { grid, hours, status } = diary;
  const [unfolded, setUnfolded] = useState({ earlier: false, later: false });
  const currentSlot = snapDown(useNow(), grid);
  const working = workingDay(diary, [providerId], date);
  const day = daySpan(date, grid.timezone);
  const rows = inRows(slotsOn(date, grid), grid);
  // On a day under way, the hours that have gone would push the free ones out of view.
  const firstShown = currentSlot < working.end ? later(working.start, currentSlot) : working.start;
  const isEarlier = (row: Instant[]): boolean =>
    !unfolded.earlier && row.every((slot) => slot < firstShown && (!value || slot < value));
  const isLater = (row: Instant[]): boolean =>
    !unfolded.later && row.every((slot) => slot >= working.end && (!value || slot > value));

  const involved = [...new Set(partsAt(day.start).map((part) => part.providerId))];
  const busy = diary.busy.filter((held) => involved.includes(held.providerId));
  const open = involved.flatMap((id) => {
    const own = hours.find((each) => each.providerId === id);
    return openSpansAround(own, day, grid.timezone).map((span) => ({ ...span, providerId: id }));
  });

  function stateOf(start: Instant): SlotState {
    const parts = partsAt(start);
    if (findConflict(parts, busy)) return 'busy';
    if (start < currentSlot) return 'past';
    const isWorked = (part: Held): boolean =>
      open.some((span) => span.providerId === part.providerId && covers(span, part));
    if (!parts.every(isWorked)) return 'off';
    return status === 'ready' ? 'free' : 'unknown';
  }

  const unfold = (side: keyof typeof unfolded): ReactElement => (
    <Button
      compact
      variant="quiet"
      icon={side === 'earlier' ? 'chevron-up' : 'chevron-down'}
      label={side === 'earlier' ? 'Earlier times' : 'Later times'}
      onPress={() => setUnfolded({ ...unfolded, [side]: true })}
    />
  );

  return (
    <FieldFrame label="Start time" error={error} hint={HINTS[status]}>
      {rows.some(isEarlier) && unfold('earlier')}
      <View role="radiogroup" aria-label="Start time" className="gap-1.5">
        {rows
          .filter((row) => !isEarlier(row) && !isLater(row))
          .map((row) => (
            <View key={rows.indexOf(row)} className="flex-row flex-wrap gap-1.5">
              {row.map((start, column) => (
                <Slot
                  key={column}
                  start={start}
                  time={formatTime(start, grid.timezone)}
                  state={stateOf(start)}
                  selected={start === value}
                  onPress={onChange}
                />
              ))}
            </View>
          ))}
      </View>
      {rows.some(isLater) && unfold('later')}
    </FieldFrame>
  );
}
