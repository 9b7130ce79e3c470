import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PreviewedTurn } from '@salon/core/scheduling/standing';
import type { Instant } from '@salon/core/time/calendar';
import { formatDateTime } from '@salon/core/time/display';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { Checkbox } from '@/components/ui/toggles';
import { useWorkplace } from '@/context/workplace';
import { sameTimeAs, TimeTiles } from './time-tiles';

const BADGES: Record<PreviewedTurn['state'], BadgeProps> = {
  free: { label: 'Free', tone: 'good', icon: 'checkmark' },
  clash: { label: 'Not free', tone: 'warn', icon: 'warning' },
  booked: { label: 'Already booked', tone: 'info', icon: 'calendar' },
};

interface StandingTurnProps {
  turn: PreviewedTurn;
  /** Null skips the turn. */
  onPick: (start: Instant | null) => void;
}

export function StandingTurnRow({ turn, onPick }: StandingTurnProps): ReactElement {
  const { target, state, options, start, bookedAt } = turn;
  const { center } = useWorkplace();
  const shown = bookedAt ?? (state === 'free' && start ? start : target);
  const when = formatDateTime(shown, center.timezone, 'short');
  const [best] = options;
  return (
    <View role="group" aria-label={when} className="gap-2 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="strong">{when}</Text>
        <Badge {...BADGES[state]} />
      </View>
      {state === 'clash' && !best && (
        <Text variant="secondary">Nothing is free that week, so it is skipped.</Text>
      )}
      {state === 'clash' && best && (
        <>
          <TimeTiles
            label={`Instead of ${when}`}
            options={options}
            noteOf={sameTimeAs(target, center)}
            value={start}
            onChange={(option) => onPick(option.start)}
          />
          <Checkbox
            label="Skip this visit"
            value={start === null}
            onChange={(skip) => onPick(skip ? null : best.start)}
          />
        </>
      )}
    </View>
  );
}
