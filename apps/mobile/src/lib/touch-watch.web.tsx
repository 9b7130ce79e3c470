import { useEffect, type ReactNode } from 'react';
import type { TouchWatchProps } from './touch-watch';

const EVENTS = ['pointerdown', 'pointerup', 'touchmove', 'keydown', 'wheel'];

/** At a desk, a click, a key and the wheel all count as a touch. */
export function TouchWatch({ onTouch, children }: TouchWatchProps): ReactNode {
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, passive: true, signal: listening.signal };
    for (const event of EVENTS) window.addEventListener(event, onTouch, options);
    return () => listening.abort();
  }, [onTouch]);
  return children;
}
