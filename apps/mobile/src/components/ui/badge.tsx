import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, tones, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface BadgeProps {
  /** Colour never speaks alone. */
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { color, tint } = tones[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1"
      style={{ backgroundColor: colors[tint] }}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="caption" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** A number of things that wait. Shows nothing for zero. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View className="min-w-6 items-center rounded-full bg-accent-deep px-2 py-1">
      <Text variant="caption" color="card">
        {count}
      </Text>
    </View>
  );
}
