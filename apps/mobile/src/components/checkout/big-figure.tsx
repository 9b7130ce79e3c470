import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconCircle } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { pinnedText } from '@/lib/large-text';
import { growsAtMost } from '@/lib/text-scale';

/** The most characters that fit across a small phone at the largest size. */
const SHORT_FIGURE = 10;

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
          <Text
            variant={ticked ? 'strong' : 'label'}
            color={ticked ? 'good-tint' : quiet}
            {...pinnedText()}
          >
            {label}
          </Text>
        </View>
        <Text
          variant="display"
          color={onDark ? 'card' : 'ink'}
          className={value.length <= SHORT_FIGURE ? 'text-5xl leading-[3.5rem]' : undefined}
          {...growsAtMost(1)}
        >
          {value}
        </Text>
      </View>
      {note ? (
        <Text variant="secondary" color={quiet} className="text-center" {...pinnedText()}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}
