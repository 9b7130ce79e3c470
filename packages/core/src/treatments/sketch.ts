import type { InkColor, Mark } from '../contract/marks';
import type { Point, Size } from '../drawing/geometry';
import { middleOf, pinched, wholeView, type Viewport } from '../drawing/viewport';
import { limits } from '../limits';
import { asWeight, moved } from './marks';

export type Tool = 'arrow' | 'pen' | 'label' | 'select';

/** A photo being annotated. Every function here and in `sketch-touches` gives the next state. */
export interface Sketch {
  view: Viewport;
  /** `look` only zooms and pans. */
  tool: Tool | 'look';
  color: InkColor;
  marks: Mark[];
  past: Mark[][];
  undone: Mark[][];
  selected: number | null;
  /** The mark under the finger: a new one, or the selected one on its way. */
  draft: Mark | null;
  /** Where a label is waiting for its text. */
  labelAt: Point | null;
  /** Where each finger is on the stage, by its id. */
  fingers: Record<number, Point>;
  /** Where a lone finger came down. Null once a second one has made the touch a pinch. */
  downAt: Point | null;
}

const LINES_ACROSS_LONG_EDGE = 140;

export function newSketch(image: Size, marks: Mark[]): Sketch {
  return {
    view: wholeView({ width: image.width, height: image.height }, { width: 0, height: 0 }),
    tool: 'arrow',
    color: 'red',
    marks,
    past: [],
    undone: [],
    selected: null,
    draft: null,
    labelAt: null,
    fingers: {},
    downAt: null,
  };
}

/** A line looks equally thick while it is drawn at any zoom, so zooming in gives finer marks. */
export function inkOf({ view, color }: Sketch): Pick<Mark, 'color' | 'weight'> {
  const longEdge = Math.max(view.image.width, view.image.height);
  return { color, weight: asWeight(longEdge / LINES_ACROSS_LONG_EDGE / view.zoom) };
}

export function isFull({ marks }: Sketch): boolean {
  return marks.length >= limits.photoMarks;
}

function withMarks(sketch: Sketch, marks: Mark[]): Sketch {
  return { ...sketch, marks, past: [...sketch.past, sketch.marks], undone: [] };
}

export function addMarks(sketch: Sketch, marks: readonly Mark[]): Sketch {
  return withMarks(sketch, [...sketch.marks, ...marks].slice(0, limits.photoMarks));
}

/** Puts marks, or none, in the place of the selected one. */
export function replaceSelected(sketch: Sketch, marks: Mark[]): Sketch {
  const all = sketch.marks.flatMap((mark, index) => (index === sketch.selected ? marks : [mark]));
  return { ...withMarks(sketch, all), selected: marks.length > 0 ? sketch.selected : null };
}

export function addLabel(sketch: Sketch, text: string): Sketch {
  if (!sketch.labelAt) return sketch;
  const label: Mark = { kind: 'label', ...inkOf(sketch), at: sketch.labelAt, text };
  return { ...addMarks(sketch, [moved(label, { x: 0, y: 0 }, sketch.view.image)]), labelAt: null };
}

/** Also recolours the selected mark. */
export function chooseColor(sketch: Sketch, color: InkColor): Sketch {
  const mark = sketch.marks[sketch.selected ?? -1];
  const recolors = mark && mark.color !== color;
  return { ...(recolors ? replaceSelected(sketch, [{ ...mark, color }]) : sketch), color };
}

export function undo(sketch: Sketch): Sketch {
  const marks = sketch.past.at(-1);
  if (!marks) return sketch;
  const undone = [...sketch.undone, sketch.marks];
  return { ...sketch, marks, past: sketch.past.slice(0, -1), undone, selected: null };
}

export function redo(sketch: Sketch): Sketch {
  const marks = sketch.undone.at(-1);
  if (!marks) return sketch;
  return { ...withMarks(sketch, marks), undone: sketch.undone.slice(0, -1), selected: null };
}

export function zoomBy(sketch: Sketch, factor: number): Sketch {
  const middle = middleOf(sketch.view.stage);
  return { ...sketch, view: pinched(sketch.view, middle, middle, factor) };
}
