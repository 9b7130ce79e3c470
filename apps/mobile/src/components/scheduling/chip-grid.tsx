import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, type Option } from '@/components/ui/chips';
import { isTextLarge } from '@/lib/large-text';

const WIDTHS = { 2: 'grow basis-[45%]', 3: 'grow basis-[30%]', 4: 'grow basis-[22%] !px-0' };

interface ChipGridProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** Two when text is large. */
  columns?: 3 | 4;
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One of several short options, in columns of equal width. */
export function ChipGrid<Value extends string | number>(props: ChipGridProps<Value>): ReactElement {
  const { label, options, columns = 3, value, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map(({ value: own, ...option }) => (
        <Chip
          key={own}
          {...option}
          tight
          role="radio"
          selected={own === value}
          className={WIDTHS[isTextLarge() ? 2 : columns]}
          onPress={() => onChange(own)}
        />
      ))}
    </View>
  );
}
