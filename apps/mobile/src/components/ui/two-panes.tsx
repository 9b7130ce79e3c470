import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useWideLayout } from '@/hooks/use-wide-layout';
import { isTextLarge } from '@/lib/large-text';

/** Side by side on a desk, one after the other on a phone or with large text. */
export function TwoPanes({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const wide = useWideLayout() && !isTextLarge();
  const pane = wide ? 'flex-1 gap-3' : 'gap-3';
  return (
    <View className={wide ? 'flex-row gap-5' : 'gap-3'}>
      <View className={pane}>{first}</View>
      <View className={pane}>{second}</View>
    </View>
  );
}
