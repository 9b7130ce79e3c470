import { useDeferredValue, useLayoutEffect } from 'react';
import { holdBackgroundWork } from '@/offline/pace';

/**
 * False while the first frame is drawn, so that something light answers a tap at once. The rest
 * follows, ahead of any background work.
 */
export function useSecondFrame(): boolean {
  const reached = useDeferredValue(true, false);
  useLayoutEffect(() => (reached ? undefined : holdBackgroundWork()), [reached]);
  return reached;
}
