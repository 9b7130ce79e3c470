import { breathe } from '@/offline/pace';

let painted: Promise<void> | undefined;

/**
 * A browser paints a tap's answer before it runs a timer. A hidden tab has nothing to paint, and
 * its timers are slow. Callers go on in the order in which they came.
 */
export function afterPaint(): Promise<void> {
  if (!document.hidden) painted ??= breathe().then(() => (painted = undefined));
  return painted ?? Promise.resolve();
}
