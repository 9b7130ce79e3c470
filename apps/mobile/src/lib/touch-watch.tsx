import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

export interface TouchWatchProps {
  onTouch: () => void;
  children: ReactNode;
}

/** Reports every touch on its children, dialogs included, and takes none of them. */
export function TouchWatch({ onTouch, children }: TouchWatchProps): ReactElement {
  return (
    <View className="flex-1" onTouchStart={onTouch} onTouchMove={onTouch}>
      {children}
    </View>
  );
}
