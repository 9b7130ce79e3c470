import { useEffect, useEffectEvent, useLayoutEffect, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Point } from '@salon/core/drawing/geometry';
import { toInstant } from '@salon/core/time/calendar';
import type { Span } from '@salon/core/time/zone';
import type { Scroller } from '@/lib/pinned-scroll';
import { paced } from '@/offline/pace';
import { clamp, contains, heightAt, type Box, type Geometry } from './grid-geometry';

/** How much of what comes before stays in view above the time that the grid opens at. */
const LEAD_PX = 110;
/** The header and the names take at least this much of the window's height. */
const CHROME_PX = 180;

interface GridViewOptions {
  scroller: RefObject<Scroller | null>;
  geometry: Geometry;
  /** Whether the day's appointments have arrived. */
  ready: boolean;
  /** From the first shift or appointment to the last. */
  working: () => Span;
  /** A card to bring into view, such as one just booked. */
  reveal: { request: object; box: Box } | null;
}

/** Today opens at now. Another day keeps the hour in view, so that days can be compared. */
function openingOffset({ geometry, working, reveal }: GridViewOptions, view: Box): Point {
  const { left: x, top: y } = view;
  if (reveal) {
    const { left, top, width } = reveal.box;
    const clear = { ...view, width: view.width - width + 1, height: view.height - 2 * LEAD_PX };
    if (contains(clear, { x: left, y: top })) return { x, y };
    return { x: contains(clear, { x: left, y }) ? x : left, y: top - LEAD_PX };
  }
  const now = toInstant(Date.now());
  if (now >= geometry.day.start && now < geometry.day.end) {
    return { x, y: heightAt(geometry, now) - LEAD_PX };
  }
  const { start, end } = working();
  const [first, last] = [heightAt(geometry, start), heightAt(geometry, end)];
  const showsWork = y > 0 && y >= first - LEAD_PX && y + view.height / 2 <= last;
  return { x, y: showsWork ? y : first - LEAD_PX / 4 };
}

function areaAfter(steps: number, view: Box, { columnWidth, content }: Geometry): Box {
  if (steps === 0) return view;
  const reach = (steps - 1) * columnWidth;
  return { left: view.left - reach, top: 0, width: view.width + 2 * reach, height: content.height };
}

/**
 * Scrolls to where a day should open, and gives the area to draw. That is what is in view at
 * first, and then grows a column at a time, so that a full day neither delays the first frame nor
 * has anything left to render while it scrolls.
 */
export function useGridView(options: GridViewOptions): Box | null {
  const { scroller, geometry, ready, reveal } = options;
  const { date, content, columnWidth, corner } = geometry;
  const window = useWindowDimensions();
  const [drawn, setDrawn] = useState<{ date: string; view: Box; steps: number } | null>(null);

  const open = useEffectEvent(() => {
    const size = { width: window.width - corner.width, height: window.height - CHROME_PX };
    const { x = 0, y = 0 } = scroller.current?.offset() ?? {};
    const to = openingOffset(options, { left: x, top: y, ...size });
    const left = clamp(to.x, 0, Math.max(0, content.width - columnWidth));
    const top = clamp(to.y, 0, content.height - size.height / 2);
    if (left !== x || top !== y) scroller.current?.scrollTo({ x: left, y: top });
    // Near its end the grid cannot scroll as far as it was asked to.
    const view = {
      ...size,
      left: Math.min(left, Math.max(0, content.width - size.width)),
      top: Math.min(top, content.height - size.height),
    };
    setDrawn((last) => (last?.date === date && last.steps > 0 ? last : { date, view, steps: 0 }));
  });
  // eslint-disable-next-line react-hooks/set-state-in-effect -- It measures the scroller before the paint.
  useLayoutEffect(() => open(), [date, ready, reveal?.request]);

  const area = drawn?.date === date ? areaAfter(drawn.steps, drawn.view, geometry) : null;
  const isWhole =
    area !== null &&
    area.left <= 0 &&
    area.left + area.width >= content.width &&
    area.height === content.height;
  useEffect(() => {
    if (!ready || !drawn || isWhole) return;
    const next = { ...drawn, steps: drawn.steps + 1 };
    const frame = requestAnimationFrame(() => {
      void paced('soon').then(() => setDrawn((last) => (last === drawn ? next : last)));
    });
    return () => cancelAnimationFrame(frame);
  }, [ready, drawn, isWhole]);
  return area;
}
