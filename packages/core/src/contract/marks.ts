import { z } from 'zod';
import { limits } from '../limits';
import { line } from './fields';
import { givenPoint, givenStroke, pointSchema } from './signatures';

export const inkColors = ['red', 'yellow', 'blue'] as const;
export type InkColor = (typeof inkColors)[number];

export const labelText = line(limits.labelLength).min(1, 'Cannot be empty');

const ink = {
  color: z.enum(inkColors),
  /** The width of the line. An arrow's head and a label's letters are sized from it. */
  weight: z.number().min(0.1).max(1_000),
};

const pen = z.object({ kind: z.literal('pen'), ...ink, points: z.array(pointSchema) });
const arrow = z.object({ kind: z.literal('arrow'), ...ink, from: pointSchema, to: pointSchema });
/** `at` is the middle of the text. */
const label = z.object({ kind: z.literal('label'), ...ink, at: pointSchema, text: z.string() });

/** Every number is in pixels of the upright original, counted from its top left corner. */
export const markSchema = z.discriminatedUnion('kind', [pen, arrow, label]);
export type Mark = z.infer<typeof markSchema>;

const MARKS_SHAPE =
  'Marks are a list, each with a "kind": "pen" with "points", "arrow" with "from" and "to", or "label" with "at" and "text", such as [{"kind":"arrow","from":{"x":10,"y":20},"to":{"x":90,"y":40}}]';

const givenInk = { color: ink.color.default('red'), weight: ink.weight.default(8) };

/** Marks as they may be sent. */
export const marksSchema = z
  .array(
    z.discriminatedUnion(
      'kind',
      [
        pen.extend({ ...givenInk, points: givenStroke }),
        arrow.extend({ ...givenInk, from: givenPoint, to: givenPoint }),
        label.extend({ ...givenInk, at: givenPoint, text: labelText }),
      ],
      MARKS_SHAPE,
    ),
    MARKS_SHAPE,
  )
  .max(limits.photoMarks, `A photo can have at most ${limits.photoMarks} marks`);
