import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';

interface FigureRowProps {
  label: string;
  value: string;
  /** The line that the others add up to. */
  total?: boolean;
}

/** One line of a totals card. It is read out, and found by tests, as "Total $60.00". */
export function FigureRow({ label, value, total }: FigureRowProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      className="flex-row flex-wrap items-center justify-between gap-x-3"
    >
      <Text
        variant={total ? 'heading' : 'body'}
        color={total ? 'ink' : 'ink-soft'}
        className="max-w-full"
      >
        {label}
      </Text>
      <Text variant={total ? 'figure' : 'strong'} className="max-w-full grow text-right">
        {value}
      </Text>
    </View>
  );
}
