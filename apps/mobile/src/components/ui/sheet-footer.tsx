import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Pinned under the list of a tall sheet, clear of the home bar. */
export function SheetFooter({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="gap-2 border-t border-line bg-card px-5 pt-3"
      style={{ paddingBottom: bottom + 12 }}
    >
      {children}
    </View>
  );
}
