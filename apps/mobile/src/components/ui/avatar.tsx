import type { ReactElement } from 'react';
import { View } from 'react-native';
import { growsAtMost } from '@/lib/text-scale';
import { Text } from './text';

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-accent-tint"
      style={{ width: size, height: size }}
    >
      <Text
        variant={size > 48 ? 'title' : size < 36 ? 'caption' : 'label'}
        color="accent-deep"
        {...growsAtMost(1)}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}
