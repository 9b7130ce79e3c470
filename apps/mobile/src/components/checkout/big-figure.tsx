import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';

interface BigFigureProps {
  label: string;
  value: string;
  note?: string;
  /** For the dark header. */
  onDark?: boolean;
}

/** An amount that can be read across the counter. */
export function BigFigure({ label, value, note, onDark }: BigFigureProps): ReactElement {
  const quiet = onDark ? 'ink-pale' : 'ink-soft';
  return (
    <View className="items-center py-1">
      <View accessible role="group" aria-label={`${label} ${value}`} className="items-center gap-1">
        <Text variant="label" color={quiet}>
          {label}
        </Text>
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
