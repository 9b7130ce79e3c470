import type { ReactElement, ReactNode, Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Room under the focused field for its error and for a pinned footer. */
const FIELD_CLEARANCE = 120;

export function KeyboardRoot({ children }: { children: ReactNode }): ReactElement {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

/** Scrolls the focused field into view. */
export function KeyboardScroll({
  ref,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
    />
  );
}

/** Rides on top of the keyboard, which covers the room that it leaves for the home bar. */
export function KeyboardSticky({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: bottom }}>{children}</KeyboardStickyView>;
}

/** Fills the window, less the keyboard. */
export function KeyboardClear({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}

export function useKeyboardHeight(): number {
  return useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
}
