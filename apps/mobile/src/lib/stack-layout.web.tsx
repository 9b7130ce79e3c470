import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

// The stack would hide a covered screen with `display: none`. It would then be laid out anew
// on Back, and its list would lose its place. Under a transparent screen it stays laid out.
export const stackOptions: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};

// `invisible` restyles everything inside, so it is only for browsers that cannot skip the content.
const COVERED =
  'invisible [content-visibility:hidden] supports-[content-visibility:hidden]:visible';

/** Keeps a covered screen from the eye and the Tab key. After a reload, Home waits to be seen. */
export function StackedScreen({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  const [seen, setSeen] = useState(focused);
  if (focused && !seen) setSeen(true);
  return (
    <View className={`flex-1 [contain:strict] ${focused ? 'bg-page' : COVERED}`}>
      {seen && children}
    </View>
  );
}
