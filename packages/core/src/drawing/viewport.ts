import { clamp, type Point, type Size } from './geometry';

export const MAX_ZOOM = 8;

/** Which part of an image a stage shows. At a zoom of 1 the whole image just fits. */
export interface Viewport {
  image: Size;
  stage: Size;
  zoom: number;
  /** The point of the image that is in the middle of the stage. */
  center: Point;
}

export const middleOf = ({ width, height }: Size): Point => ({ x: width / 2, y: height / 2 });

export function wholeView(image: Size, stage: Size): Viewport {
  return { image, stage, zoom: 1, center: middleOf(image) };
}

/** Units of the stage for each pixel of the image. */
export function scaleOf({ image, stage, zoom }: Viewport): number {
  return Math.min(stage.width / image.width, stage.height / image.height) * zoom;
}

/** What the stage covers, in pixels of the image. It may reach past the image's edges. */
export function visibleBox(view: Viewport): Point & Size {
  const width = view.stage.width / scaleOf(view);
  const height = view.stage.height / scaleOf(view);
  return { x: view.center.x - width / 2, y: view.center.y - height / 2, width, height };
}

export function toImage(view: Viewport, onStage: Point): Point {
  const { x, y } = visibleBox(view);
  return { x: x + onStage.x / scaleOf(view), y: y + onStage.y / scaleOf(view) };
}

/** Zooms by `factor`, and brings what was under `from` to `to` as far as the edges allow. */
export function pinched(view: Viewport, from: Point, to: Point, factor: number): Viewport {
  const held = toImage(view, from);
  const zoomed = { ...view, zoom: clamp(view.zoom * factor, 1, MAX_ZOOM) };
  const under = toImage(zoomed, to);
  const { width, height } = visibleBox(zoomed);
  const within = (wanted: number, shown: number, whole: number): number =>
    shown >= whole ? whole / 2 : clamp(wanted, shown / 2, whole - shown / 2);
  const center = {
    x: within(view.center.x + held.x - under.x, width, view.image.width),
    y: within(view.center.y + held.y - under.y, height, view.image.height),
  };
  return { ...zoomed, center };
}

/** A size in whole pixels with the same shape, and no edge longer than `edge`. */
export function sizeWithin({ width, height }: Size, edge: number): Size {
  const scale = Math.min(1, edge / Math.max(width, height));
  const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
  return { width: scaled(width), height: scaled(height) };
}
