import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

export const stackOptions: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 a swipe anywhere means Back, which is also a stroke, a slide or a scroll here.
  fullScreenGestureEnabled: false,
};

/** On a phone, the system hides a covered screen and keeps its layout. */
export function StackedScreen({ children }: { children: ReactNode }): ReactNode {
  return children;
}
