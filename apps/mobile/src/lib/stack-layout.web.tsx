import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';

// The stack would hide a covered screen with `display: none`. It would then be laid out anew
// on Back, and its list would lose its place. Under a transparent screen it stays laid out.
export const stackOptions: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};

// `invisible` restyles everything inside, so it is only for browsers that cannot skip the content.
const COVERED =
  'invisible [content-visibility:hidden] supports-[content-visibility:hidden]:visible';

/**
 * Keeps a covered screen from the eye and the Tab key. After a reload, Home waits to be seen.
 * Focus moves into a screen as it comes into view: on Back, to where it was.
 */
export function StackedScreen({ children }: { children: ReactNode }): ReactElement {
  const inView = useIsFocused();
  const [seen, setSeen] = useState(inView);
  if (inView && !seen) setSeen(true);
  const frame = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!inView) return;
    // After the paint, since focusing lays out the page.
    const timer = setTimeout(() => {
      const holder = document.activeElement;
      if (frame.current?.contains(holder) || holder?.closest('[role=dialog]')) return;
      const target = lastFocused.current?.isConnected ? lastFocused.current : frame.current;
      target?.focus({ preventScroll: true });
    });
    return () => clearTimeout(timer);
  }, [inView]);

  return (
    <div
      ref={frame}
      tabIndex={-1}
      className={`plain-view flex-1 outline-none [contain:strict] ${inView ? 'bg-page' : COVERED}`}
      onFocus={({ target }) => {
        // Not a field, which would bring up a tablet's keyboard.
        lastFocused.current = target.matches('button') ? target : null;
      }}
    >
      {seen && children}
    </div>
  );
}
