import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { isTextLarge } from '@/lib/large-text';

/** Two fields side by side, or one above the other when text is large. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  const half = isTextLarge() ? undefined : 'flex-1';
  return (
    <View className={half ? 'flex-row gap-2' : 'gap-3'}>
      <View className={half}>{children[0]}</View>
      <View className={half}>{children[1]}</View>
    </View>
  );
}
