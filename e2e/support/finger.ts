import type { Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

export interface Finger {
  press(point: Point): Promise<void>;
  slide(to: Point, steps?: number): Promise<void>;
  lift(): Promise<void>;
  /** Moves from the first instant, so that no machine is slow enough to make it a hold. */
  swipe(from: Point, to: Point, steps?: number): Promise<void>;
}

/** Real touches, which scroll the page unless the app takes them. Playwright itself only taps. */
export async function fingerOn(page: Page): Promise<Finger> {
  const session = await page.context().newCDPSession(page);
  let last = { x: 0, y: 0 };
  async function touch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    point?: Point,
  ): Promise<void> {
    last = point ?? last;
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] });
  }
  const finger: Finger = {
    press: (point) => touch('touchStart', point),
    async slide(to, steps = 8) {
      const from = last;
      for (let step = 1; step <= steps; step++) {
        const along = (axis: keyof Point): number =>
          from[axis] + ((to[axis] - from[axis]) * step) / steps;
        await touch('touchMove', { x: along('x'), y: along('y') });
      }
    },
    lift: () => touch('touchEnd'),
    async swipe(from, to, steps) {
      await Promise.all([finger.press(from), finger.slide(to, steps)]);
      await finger.lift();
    },
  };
  return finger;
}
