import type { Mark } from '../contract/marks';
import { clamp, distanceToSegment, rounded, type Point, type Size } from '../drawing/geometry';
import { scaleOf, wholeView } from '../drawing/viewport';
import { spineOf, thicknessOf } from './paint';

function mapped(mark: Mark, place: (point: Point) => Point): Mark {
  const put = (point: Point): Point => rounded(place(point));
  if (mark.kind === 'pen') return { ...mark, points: mark.points.map(put) };
  if (mark.kind === 'arrow') return { ...mark, from: put(mark.from), to: put(mark.to) };
  return { ...mark, at: put(mark.at) };
}

export function boundsOf(mark: Mark): Point & Size {
  const spine = spineOf(mark);
  const margin = thicknessOf(mark) / 2;
  const [xs, ys] = [spine.map(({ x }) => x), spine.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs) - margin, Math.min(...ys) - margin];
  return { x, y, width: Math.max(...xs) + margin - x, height: Math.max(...ys) + margin - y };
}

/** Moved by `offset`, as far as it stays on the image. */
export function moved(mark: Mark, offset: Point, image: Size): Mark {
  const { x, y, width, height } = boundsOf(mark);
  const dx = clamp(offset.x, -x, image.width - x - width);
  const dy = clamp(offset.y, -y, image.height - y - height);
  return mapped(mark, (point) => ({ x: point.x + dx, y: point.y + dy }));
}

/** The index of the mark nearest to a point, if one is within `reach`. The later wins a tie. */
export function markAt(marks: readonly Mark[], point: Point, reach: number): number | null {
  let nearest: number | null = null;
  let least = reach;
  marks.forEach((mark, index) => {
    const spine = spineOf(mark);
    const gaps = spine.map((from, at) => distanceToSegment(point, from, spine[at + 1] ?? from));
    const gap = Math.max(0, Math.min(...gaps) - thicknessOf(mark) / 2);
    if (gap <= least) [nearest, least] = [index, gap];
  });
  return nearest;
}

export function asWeight(width: number): number {
  return clamp(Math.round(width * 100) / 100, 0.1, 1_000);
}

/** Another photo's marks, centred on this one and scaled to fit without changing shape. */
export function carriedOver(marks: readonly Mark[], from: Size, to: Size): Mark[] {
  const scale = scaleOf(wholeView(from, to));
  return marks.map((mark) =>
    mapped({ ...mark, weight: asWeight(mark.weight * scale) }, ({ x, y }) => ({
      x: (x - from.width / 2) * scale + to.width / 2,
      y: (y - from.height / 2) * scale + to.height / 2,
    })),
  );
}

/** In words, for a screen reader and for review: "2 arrows, 1 pen line, “4 units”". */
export function describeMarks(marks: readonly Mark[]): string {
  const counted = (kind: Mark['kind'], noun: string): string[] => {
    const { length } = marks.filter((mark) => mark.kind === kind);
    return length === 0 ? [] : [`${length} ${noun}${length === 1 ? '' : 's'}`];
  };
  const labels = marks.flatMap((mark) => (mark.kind === 'label' ? `“${mark.text}”` : []));
  const parts = [...counted('arrow', 'arrow'), ...counted('pen', 'pen line'), ...labels];
  return parts.join(', ') || 'No marks';
}
