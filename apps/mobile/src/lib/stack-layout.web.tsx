import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

// The stack would hide a covered screen with `display: none`. Its list would then measure every
// row as zero, render them all and lose its place. Under a transparent screen it stays laid out.
export const stackOptions: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};

/** Keeps a covered screen from the eye and the Tab key. */
export function StackedScreen({ children }: { children: ReactNode }): ReactElement {
  return <View className={useIsFocused() ? 'flex-1 bg-page' : 'invisible flex-1'}>{children}</View>;
}
