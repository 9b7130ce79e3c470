import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classNames } from '@/lib/class-names';
import { isTextLarge } from '@/lib/large-text';
import { IconCircle, type IconName } from './icon';
import { Text } from './text';
import { Touch } from './touch';

interface CountCardProps {
  icon: IconName;
  label: string;
  /** The figure, and what it counts: "3", "waiting to pay". */
  value: string;
  unit: string;
  /** Fills the card. For the one thing that needs someone now. */
  urgent?: boolean;
  onPress: () => void;
}

/** Shares a wrapping row with its fellows: two across on a phone. */
export function CountCard({
  icon,
  label,
  value,
  unit,
  urgent,
  onPress,
}: CountCardProps): ReactElement {
  const color = urgent ? 'card' : undefined;
  return (
    <Touch
      label={`${label}, ${value} ${unit}`}
      onPress={onPress}
      className={classNames(
        'min-w-[140px] grow rounded-card p-4',
        isTextLarge() ? 'basis-full' : 'basis-[30%]',
        urgent ? 'bg-accent-deep' : 'bg-card',
      )}
    >
      <View className="mb-2 flex-row flex-wrap items-center justify-between gap-x-2">
        <IconCircle name={icon} size={36} />
        <Text variant="figure" color={color}>
          {value}
        </Text>
      </View>
      <Text variant="strong" color={color}>
        {label}
      </Text>
      <Text variant="caption" color={color}>
        {unit}
      </Text>
    </Touch>
  );
}
