import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

// The browser makes room for its own keyboard.

export function KeyboardRoot({ children }: { children: ReactNode }): ReactNode {
  return children;
}

/** Takes focus, so that a page without controls still scrolls by keyboard. */
export function KeyboardScroll(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return <ScrollView tabIndex={0} {...props} />;
}

export const KeyboardSticky = KeyboardRoot;

export function KeyboardClear({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-1">{children}</View>;
}

export function useKeyboardHeight(): number {
  return 0;
}
