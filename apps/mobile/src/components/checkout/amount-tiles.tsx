import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touch } from '@/components/ui/touch';
import { classNames } from '@/lib/class-names';
import { textScale } from '@/lib/text-scale';

/** The characters that fit on a small phone: in a quarter of a row, and in half as a large figure. */
const FIT_IN_A_QUARTER = 7;
const FIT_IN_A_HALF = 10;

interface Amount {
  label: string;
  detail: string;
  /** Given, the tile is one choice among several. Left out, it is a button. */
  selected?: boolean;
  onPress: () => void;
}

interface AmountTilesProps {
  amounts: readonly Amount[];
  large?: boolean;
}

/** The tiles are all as wide as the longest amount needs. */
function widthOf({ amounts, large }: AmountTilesProps): string {
  const lengths = amounts.map(({ label, detail }) => (large ? label : detail).length);
  const longest = Math.max(...lengths) * textScale();
  if (large) return longest > FIT_IN_A_HALF ? 'basis-full' : 'basis-[40%]';
  return longest > FIT_IN_A_QUARTER ? 'basis-[40%]' : 'basis-[21%]';
}

/** Tip presets, likely notes or ways to split. */
export function AmountTiles({ amounts, large }: AmountTilesProps): ReactElement {
  const width = widthOf({ amounts, large });
  return (
    <View className="flex-row flex-wrap gap-2">
      {amounts.map(({ label, detail, selected, onPress }) => (
        <Touch
          key={label}
          label={`${label}, ${detail}`}
          role={selected === undefined ? 'button' : 'radio'}
          aria-checked={selected}
          onPress={onPress}
          className={classNames(
            'grow items-center justify-center border px-1 py-2',
            large ? 'min-h-[76px] rounded-card' : 'min-h-button rounded-field',
            width,
            selected ? 'border-ink bg-ink' : 'border-outline bg-card',
          )}
        >
          <Text
            variant={large ? 'figure' : 'heading'}
            color={selected ? 'card' : 'ink'}
            className="max-w-full text-center"
          >
            {label}
          </Text>
          <Text
            variant={large ? 'secondary' : 'caption'}
            color={selected ? 'ink-pale' : 'ink-soft'}
            className="max-w-full text-center"
          >
            {detail}
          </Text>
        </Touch>
      ))}
    </View>
  );
}
