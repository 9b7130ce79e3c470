import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, type Option } from '@/components/ui/chips';
import { isTextLarge } from '@/lib/large-text';

interface ChipGridProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One of about six short options, in columns of equal width. */
export function ChipGrid<Value extends string | number>(props: ChipGridProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map(({ value: own, ...option }) => (
        <Chip
          key={own}
          {...option}
          tight
          role="radio"
          selected={own === value}
          className={isTextLarge() ? 'grow basis-[45%]' : 'grow basis-[30%]'}
          onPress={() => onChange(own)}
        />
      ))}
    </View>
  );
}
