import { distance, distanceToSegment, midpoint, rounded, type Point } from './geometry';

export function pathPoint(point: Point): string {
  const { x, y } = rounded(point);
  return `${x} ${y}`;
}

/**
 * The SVG path of a stroke, curved through the midpoints between its samples. A single point
 * gives a line of no length, which a round cap draws as a dot.
 */
export function smoothPath(points: readonly Point[]): string {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return '';
  let path = `M${pathPoint(first)}`;
  for (let index = 1; index < points.length - 1; index += 1) {
    const bend = points[index]!;
    path += `Q${pathPoint(bend)} ${pathPoint(midpoint(bend, points[index + 1]!))}`;
  }
  return `${path}L${pathPoint(last)}`;
}

/** `smoothPath` cuts a corner by a share of the gaps beside it, so gaps are kept short. */
const LONGEST_GAP_IN_TOLERANCES = 24;

/**
 * A stroke without the samples that lie within `tolerance` of the line between those kept, in
 * the stroke's own units. Both ends are always kept.
 */
export function thinned(points: readonly Point[], tolerance: number): Point[] {
  const kept: Point[] = [];
  let anchor = 0;
  points.forEach((point, index) => {
    const from = points[anchor]!;
    const next = points[index + 1];
    const isSpare =
      index > 0 &&
      next !== undefined &&
      distance(from, next) <= tolerance * LONGEST_GAP_IN_TOLERANCES &&
      points
        .slice(anchor + 1, index + 1)
        .every((skipped) => distanceToSegment(skipped, from, next) <= tolerance);
    if (isSpare) return;
    kept.push(rounded(point));
    anchor = index;
  });
  return kept;
}
