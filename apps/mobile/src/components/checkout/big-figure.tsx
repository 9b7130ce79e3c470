import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconCircle } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface BigFigureProps {
  label: string;
  value: string;
  note?: string;
  /** Puts a green tick before the label. */
  ticked?: boolean;
  /** For the dark header. */
  onDark?: boolean;
}

/** An amount that can be read across the counter. */
export function BigFigure({ label, value, note, ticked, onDark }: BigFigureProps): ReactElement {
  const quiet = onDark ? 'ink-pale' : 'ink-soft';
  return (
    <View className="items-center py-1">
      <View accessible role="group" aria-label={`${label} ${value}`} className="items-center gap-1">
        <View className="flex-row items-center gap-2">
          {ticked && <IconCircle name="checkmark" tone="good" size={26} />}
          <Text variant={ticked ? 'strong' : 'label'} color={ticked ? 'good-tint' : quiet}>
            {label}
          </Text>
        </View>
        <Text
          variant="display"
          color={onDark ? 'card' : 'ink'}
          style={value.length <= 10 && { fontSize: 48, lineHeight: 56 }}
          maxFontSizeMultiplier={1.2}
        >
          {value}
        </Text>
      </View>
      {note ? (
        <Text variant="secondary" color={quiet} className="text-center">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
