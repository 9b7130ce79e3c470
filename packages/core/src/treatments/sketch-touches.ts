import type { Mark } from '../contract/marks';
import { clamp, distance, midpoint, rounded, type Point } from '../drawing/geometry';
import { thinned } from '../drawing/stroke';
import { pinched, scaleOf, toImage } from '../drawing/viewport';
import { limits } from '../limits';
import { markAt, moved } from './marks';
import { addMarks, inkOf, isFull, replaceSelected, type Sketch } from './sketch';

// One finger uses the tool. Two zoom and pan, and take back what the first had begun.

/** A finger, or the mouse, on the stage. */
export type Finger = Point & { id: number };

// In units of the stage.
const SELECT_REACH = 22;
const TAP_SLOP = 6;
const SHORTEST_ARROW = 12;
const PEN_TOLERANCE = 0.4;

function onImage({ view }: Sketch, finger: Point): Point {
  const { x, y } = toImage(view, finger);
  return rounded({ x: clamp(x, 0, view.image.width), y: clamp(y, 0, view.image.height) });
}

function begin(sketch: Sketch, finger: Point): Partial<Sketch> {
  const point = onImage(sketch, finger);
  const scale = scaleOf(sketch.view);
  const touched = toImage(sketch.view, finger);
  if (sketch.tool === 'look') return {};
  if (sketch.tool === 'select')
    return { selected: markAt(sketch.marks, touched, SELECT_REACH / scale) };
  if (isFull(sketch) || distance(point, touched) * scale > SELECT_REACH) return { downAt: null };
  if (sketch.tool === 'pen') return { draft: { kind: 'pen', ...inkOf(sketch), points: [point] } };
  if (sketch.tool === 'label') return {};
  return { draft: { kind: 'arrow', ...inkOf(sketch), from: point, to: point } };
}

export function fingerDown(sketch: Sketch, finger: Finger): Sketch {
  const fingers = { ...sketch.fingers, [finger.id]: finger };
  if (Object.keys(fingers).length > 1) return { ...sketch, fingers, draft: null, downAt: null };
  return { ...sketch, fingers, downAt: finger, ...begin(sketch, finger) };
}

function drag(sketch: Sketch, downAt: Point, last: Point, finger: Point): Partial<Sketch> {
  const { draft, view, tool } = sketch;
  const selected = sketch.marks[sketch.selected ?? -1];
  if (selected) {
    if (!draft && distance(downAt, finger) < TAP_SLOP) return {};
    const [from, to] = [toImage(view, downAt), toImage(view, finger)];
    return { draft: moved(selected, { x: to.x - from.x, y: to.y - from.y }, view.image) };
  }
  if (tool === 'select' || tool === 'look') return { view: pinched(view, last, finger, 1) };
  const point = onImage(sketch, finger);
  if (draft?.kind === 'arrow') return { draft: { ...draft, to: point } };
  if (draft?.kind !== 'pen' || draft.points.length >= limits.strokePoints) return {};
  return { draft: { ...draft, points: [...draft.points, point] } };
}

export function fingerMove(sketch: Sketch, finger: Finger): Sketch {
  const { [finger.id]: last, ...others } = sketch.fingers;
  if (!last) return sketch;
  const next = { ...sketch, fingers: { ...others, [finger.id]: finger } };
  const [other] = Object.values(others);
  if (other) {
    const factor = Math.max(1, distance(finger, other)) / Math.max(1, distance(last, other));
    const view = pinched(sketch.view, midpoint(last, other), midpoint(finger, other), factor);
    return { ...next, view };
  }
  return sketch.downAt ? { ...next, ...drag(sketch, sketch.downAt, last, finger) } : next;
}

function finish(sketch: Sketch, draft: Mark): Sketch {
  const scale = scaleOf(sketch.view);
  if (sketch.selected !== null) return replaceSelected(sketch, [draft]);
  if (draft.kind === 'pen')
    return addMarks(sketch, [{ ...draft, points: thinned(draft.points, PEN_TOLERANCE / scale) }]);
  const isSlip = draft.kind === 'arrow' && distance(draft.from, draft.to) * scale < SHORTEST_ARROW;
  return isSlip ? sketch : addMarks(sketch, [draft]);
}

export function fingerUp(sketch: Sketch, finger: Finger): Sketch {
  const { draft, downAt, ...rest } = fingerMove(sketch, finger);
  const { [finger.id]: _, ...fingers } = sketch.fingers;
  const lifted = { ...rest, fingers, draft: null, downAt: null };
  if (draft) return finish(lifted, draft);
  return downAt && sketch.tool === 'label'
    ? { ...lifted, labelAt: onImage(sketch, finger) }
    : lifted;
}

/** For when the system takes the touch away, as an incoming call does. */
export function fingersLost(sketch: Sketch): Sketch {
  return { ...sketch, fingers: {}, draft: null, downAt: null };
}
