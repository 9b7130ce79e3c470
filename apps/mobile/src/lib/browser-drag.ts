import type { Point } from '@salon/core/drawing/geometry';
import type { DragListener } from './pinned-scroll';

/** A press that strays this far is a drag with a mouse, and a scroll with a finger. */
const SLOP_PX = 6;

interface Press {
  pointerId: number;
  /** The corner that the listener's points count from, in the window. */
  origin: Point;
  from: Point;
  byMouse: boolean;
  timer?: ReturnType<typeof setTimeout>;
  dragging: boolean;
}

/**
 * Hold and drag in a browser. Gesture Handler cannot do it there: it has to take touch scrolling
 * away from an element before the finger lands.
 */
export function listenForDrags(
  element: HTMLElement,
  current: () => { drag: DragListener; origin: Point },
): () => void {
  let press: Press | null = null;
  let swallowClick = false;

  const pointOf = (event: PointerEvent, origin: Point): Point => ({
    x: event.clientX - origin.x,
    y: event.clientY - origin.y,
  });

  function finish(dropped: boolean): void {
    clearTimeout(press?.timer);
    if (press?.dragging) current().drag.release(dropped);
    press = null;
  }

  function pickUp(): void {
    if (!press || !current().drag.pickUp(press.from)) return finish(false);
    press.dragging = swallowClick = true;
  }

  function onDown(event: PointerEvent): void {
    finish(false);
    swallowClick = false;
    const { drag, origin } = current();
    const from = pointOf(event, origin);
    const onContent = event.target !== element && from.x >= 0 && from.y >= 0;
    if (!event.isPrimary || event.button !== 0 || !onContent) return;
    const byMouse = event.pointerType === 'mouse';
    const timer = byMouse ? undefined : setTimeout(pickUp, drag.holdMs);
    press = { pointerId: event.pointerId, origin, from, byMouse, timer, dragging: false };
  }

  function onMove(event: PointerEvent): void {
    if (event.pointerId !== press?.pointerId) return;
    const point = pointOf(event, press.origin);
    if (!press.dragging && Math.hypot(point.x - press.from.x, point.y - press.from.y) > SLOP_PX) {
      if (press.byMouse) pickUp();
      else finish(false);
    }
    if (!press?.dragging) return;
    event.stopPropagation();
    current().drag.move(point);
  }

  function holdStill(event: Event): void {
    if (!press?.dragging) return;
    event.stopPropagation();
    if (event.cancelable) event.preventDefault();
  }

  function onClick(event: MouseEvent): void {
    // A click from the keyboard or a screen reader has no count, and never ends a drag.
    if (swallowClick && event.detail > 0) event.stopPropagation();
  }

  const stop = new AbortController();
  const { signal } = stop;
  element.addEventListener('pointerdown', onDown, { signal });
  element.addEventListener('touchmove', holdStill, { signal, passive: false });
  element.addEventListener('contextmenu', holdStill, { signal });
  element.addEventListener('click', onClick, { signal, capture: true });
  // A drag's moves are caught early and go no further, so React spends none of the frame on them.
  window.addEventListener('pointermove', onMove, { signal, capture: true });
  window.addEventListener('pointerup', () => finish(true), { signal });
  window.addEventListener('pointercancel', () => finish(false), { signal });
  window.addEventListener('keydown', ({ key }) => key === 'Escape' && finish(false), {
    signal,
    capture: true,
  });
  return () => {
    finish(false);
    stop.abort();
  };
}
