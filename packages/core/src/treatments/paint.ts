import type { InkColor, Mark } from '../contract/marks';
import { distance, type Point } from '../drawing/geometry';
import { pathPoint, smoothPath } from '../drawing/stroke';

/** Each ink has a rim of the opposite lightness, so one of the two stands out on any skin or hair. */
export const inks: Record<InkColor, { name: string; body: string; rim: string }> = {
  red: { name: 'Red', body: '#E0142C', rim: '#FFFFFF' },
  yellow: { name: 'Yellow', body: '#FFE01A', rim: '#14141F' },
  blue: { name: 'Blue', body: '#145CEB', rim: '#FFFFFF' },
};

export const LABEL_FONT = 'Helvetica, Arial, sans-serif';

// In multiples of a mark's weight.
const RIM = 0.35;
const ARROW_HEAD = 5;
const LETTERS = 4.2;
const PILL = 7;

const BARB_ANGLE = Math.PI / 6;

/** How to draw a mark, for the screen and the stored copy alike. Lines have round caps and joins. */
export interface Paint {
  path: string;
  /** The path is stroked once for each, in order. */
  lines: { color: string; width: number }[];
  /** Bold, centred on `x`, with its baseline at `y`. */
  text?: Point & { value: string; size: number; color: string };
}

/** In ems. An estimate, so that a label has the same pill on every device. */
function widthOf(letter: string): number {
  if (/[ iljtfI.,:;'!|/]/.test(letter)) return 0.32;
  if (/[mwMW%@]|[^ -\u052f]/u.test(letter)) return 1;
  return /\p{Lu}/u.test(letter) ? 0.74 : 0.6;
}

/** The line that a mark follows. A label is a pill: a short, thick line behind its text. */
export function spineOf(mark: Mark): Point[] {
  if (mark.kind === 'pen') return mark.points;
  if (mark.kind === 'arrow') return [mark.from, mark.to];
  const ems = [...mark.text].reduce((sum, letter) => sum + widthOf(letter), 0);
  const reach = Math.max(0, ems * LETTERS - PILL / 2) * (mark.weight / 2);
  return [-reach, reach].map((offset) => ({ x: mark.at.x + offset, y: mark.at.y }));
}

export function thicknessOf({ kind, weight }: Mark): number {
  return kind === 'label' ? weight * PILL : weight;
}

function arrowHead({ from, to, weight }: Mark & { kind: 'arrow' }): string {
  const length = Math.min(weight * ARROW_HEAD, distance(from, to) * 0.7);
  const back = Math.atan2(from.y - to.y, from.x - to.x);
  const barb = (angle: number): string =>
    pathPoint({ x: to.x + Math.cos(angle) * length, y: to.y + Math.sin(angle) * length });
  return `M${barb(back - BARB_ANGLE)}L${pathPoint(to)}L${barb(back + BARB_ANGLE)}`;
}

export function paintOf(mark: Mark): Paint {
  const { body, rim } = inks[mark.color];
  const width = thicknessOf(mark);
  const path = smoothPath(spineOf(mark)) + (mark.kind === 'arrow' ? arrowHead(mark) : '');
  const lines = [
    { color: rim, width: width + 2 * RIM * mark.weight },
    { color: body, width },
  ];
  if (mark.kind !== 'label') return { path, lines };
  const size = mark.weight * LETTERS;
  const text = { x: mark.at.x, y: mark.at.y + size * 0.35, value: mark.text, size, color: rim };
  return { path, lines, text };
}
