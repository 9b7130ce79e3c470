import fc from 'fast-check';
import { expect, it } from 'vitest';
import { distanceToSegment } from './geometry';
import { smoothPath, thinned } from './stroke';

const at = (x, y) => ({ x, y });

it('curves through midpoints, from the first point to the last', () => {
  expect(smoothPath([at(0, 0), at(10, 0), at(10, 10.04)])).toBe('M0 0Q10 0 10 5L10 10');
});

it('draws a tap as a dot, and no points as nothing', () => {
  expect(smoothPath([at(3, 4)])).toBe('M3 4L3 4');
  expect(smoothPath([])).toBe('');
});

it('drops the samples along a line and keeps its corner', () => {
  const across = Array.from({ length: 11 }, (_, x) => at(x, 0));
  const down = Array.from({ length: 10 }, (_, y) => at(10, y + 1));
  expect(thinned([...across, ...down], 0.5)).toEqual([at(0, 0), at(10, 0), at(10, 10)]);
});

it('keeps every sample within the tolerance of the thinned stroke', () => {
  const point = fc.record({ x: fc.nat(20), y: fc.nat(20) });
  fc.assert(
    fc.property(fc.array(point, { minLength: 2 }), (points) => {
      const kept = thinned(points, 2);
      expect([kept[0], kept.at(-1)]).toEqual([points[0], points.at(-1)]);
      for (const sample of points) {
        const gaps = kept.slice(1).map((to, n) => distanceToSegment(sample, kept[n], to));
        expect(Math.min(...gaps)).toBeLessThanOrEqual(2);
      }
    }),
    { seed: 1 },
  );
});
