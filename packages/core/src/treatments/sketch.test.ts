import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { marksSchema } from '../contract/marks';
import { pinched, sizeWithin, toImage, wholeView } from '../drawing/viewport';
import { limits } from '../limits';
import { boundsOf, carriedOver, describeMarks } from './marks';
import { addLabel, chooseColor, newSketch, redo, replaceSelected, undo, zoomBy } from './sketch';
import { fingerDown, fingerMove, fingersLost, fingerUp } from './sketch-touches';

// The photo fills the stage's width at a tenth of its size, with 100 spare above and below.
const image = { width: 3000, height: 4000 };
const stage = { width: 300, height: 600 };
const start = (changes = {}) => ({
  ...newSketch(image, []),
  view: wholeView(image, stage),
  ...changes,
});
const finger = (x, y, id = 0) => ({ id, x, y });
const drag = (sketch, [x1, y1], [x2, y2]) =>
  fingerUp(fingerMove(fingerDown(sketch, finger(x1, y1)), finger(x2, y2)), finger(x2, y2));
const withArrow = drag(start(), [30, 200], [150, 300]);

describe('drawing', () => {
  it('keeps a mark in pixels of the photo, and draws finer when zoomed in', () => {
    const [far] = withArrow.marks;
    expect(far).toMatchObject({ from: { x: 300, y: 1000 }, to: { x: 1500, y: 2000 } });
    const [near] = drag(zoomBy(start(), 4), [150, 300], [190, 300]).marks;
    expect(near).toMatchObject({ from: { x: 1500, y: 2000 }, to: { x: 1600, y: 2000 } });
    expect(near.weight).toBeCloseTo(far.weight / 4, 1);
  });

  it('makes a dot of a tap with the pen, and nothing of one with the arrow', () => {
    expect(drag(start({ tool: 'pen' }), [50, 200], [50, 200]).marks).toHaveLength(1);
    expect(drag(start(), [50, 200], [53, 200]).marks).toEqual([]);
  });

  it('ignores a touch beside the photo, and stops a stroke at its edge', () => {
    expect(drag(start(), [50, 20], [50, 300]).marks).toEqual([]);
    expect(drag(start(), [50, 300], [50, 20]).marks[0].to).toEqual({ x: 500, y: 0 });
  });

  it('leaves no ink from a pinch, nor from an interrupted stroke', () => {
    const begun = fingerMove(
      fingerDown(start({ tool: 'pen' }), finger(140, 300)),
      finger(100, 300),
    );
    const spread = fingerMove(fingerDown(begun, finger(200, 300, 1)), finger(300, 300, 1));
    const lifted = fingerUp(fingerUp(spread, finger(300, 300, 1)), finger(20, 250));
    expect([lifted.view.zoom, lifted.marks]).toEqual([2, []]);
    expect(fingerUp(fingersLost(begun), finger(9, 300)).marks).toEqual([]);
  });

  it('keeps the whole of a label on the photo', () => {
    const asking = drag(start({ tool: 'label' }), [299, 101], [299, 101]);
    const { x, y, width } = boundsOf(addLabel(asking, 'Grey regrowth').marks[0]);
    expect([Math.round(x + width), Math.round(y)]).toEqual([3000, 0]);
  });

  it('stops at the most marks that the server takes', () => {
    const full = start({ marks: Array(limits.photoMarks).fill(withArrow.marks[0]) });
    expect(drag(full, [30, 200], [150, 300]).marks).toBe(full.marks);
  });

  it('makes only marks that the server takes, whatever the fingers do', () => {
    const step = fc.tuple(
      fc.constantFrom(fingerDown, fingerMove, fingerMove, fingerUp),
      fc.record({ id: fc.nat(1), x: fc.integer({ min: -50, max: 350 }), y: fc.nat(600) }),
    );
    const tool = fc.constantFrom('arrow', 'pen', 'select');
    fc.assert(
      fc.property(tool, fc.array(step, { maxLength: 60, size: 'max' }), (tool, steps) => {
        const { marks } = steps.reduce((now, [act, at]) => act(now, at), { ...withArrow, tool });
        expect(marksSchema.parse(marks)).toEqual(marks);
      }),
      { seed: 1 },
    );
  });
});

it('moves, recolours and deletes a selected mark, each as one step of undo', () => {
  const dragged = drag({ ...withArrow, tool: 'select' }, [90, 255], [100, 255]);
  expect(dragged.marks[0].from).toEqual({ x: 400, y: 1000 });
  const blue = chooseColor(dragged, 'blue');
  const deleted = replaceSelected(blue, []);
  expect(describeMarks(deleted.marks)).toBe('No marks');
  expect(undo(deleted).marks).toMatchObject([{ color: 'blue' }]);
  expect(undo(undo(undo(deleted))).marks).toBe(withArrow.marks);
  expect(redo(redo(undo(undo(undo(deleted))))).marks).toBe(blue.marks);
  expect(drag({ ...undo(deleted), tool: 'arrow' }, [9, 200], [90, 200]).undone).toEqual([]);
});

it('pinches around the fingers, and never pans the photo out of view', () => {
  const at = { x: 100, y: 250 };
  const zoomed = pinched(wholeView(image, stage), at, at, 4);
  expect(toImage(zoomed, at)).toEqual({ x: 1000, y: 1500 });
  expect(toImage(pinched(zoomed, at, { x: 9000, y: 9000 }, 1), { x: 0, y: 0 })).toEqual({
    x: 0,
    y: 0,
  });
  expect(pinched(zoomed, at, at, 0.01)).toEqual(wholeView(image, stage));
});

it('carries marks to a photo of another shape without stretching them', () => {
  const [mark] = carriedOver(withArrow.marks, image, { width: 4000, height: 2000 });
  expect(mark).toMatchObject({ from: { x: 1400, y: 500 }, to: { x: 2000, y: 1000 } });
});

it('shrinks a copy to its longest edge, and never enlarges one', () => {
  expect(sizeWithin(image, 2560)).toEqual({ width: 1920, height: 2560 });
  expect(sizeWithin(stage, 2560)).toEqual(stage);
});
