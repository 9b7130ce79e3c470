import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** Gestures need no root in a browser, so their library stays out of the first load. */
export function GestureRoot(props: ViewProps): ReactElement {
  return <View className="flex-1" {...props} />;
}
