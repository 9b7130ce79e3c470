import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useWideLayout } from '@/hooks/use-wide-layout';

/** Two columns on a desk. On a phone the second follows the first. */
export function Columns({ main, side }: { main: ReactNode; side: ReactNode }): ReactElement {
  const wide = useWideLayout();
  return (
    <View className={wide ? 'flex-row items-start gap-6' : 'gap-3'}>
      <View className={wide ? 'flex-1 gap-3' : 'gap-3'}>{main}</View>
      <View className={wide ? 'w-[42%] max-w-[480px] gap-3' : 'gap-3'}>{side}</View>
    </View>
  );
}

/** Keeps a footer's button under the second of the `Columns`. */
export function SideFooter({ children }: { children: ReactNode }): ReactElement {
  const wide = useWideLayout();
  return (
    <View className={wide ? 'w-[42%] max-w-[480px] gap-2 self-end' : 'gap-2'}>{children}</View>
  );
}
