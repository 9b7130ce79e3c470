import { z } from 'zod';
import { limits } from '../limits';
import { line } from './fields';
import { pointSchema, strokeSchema } from './signatures';

export const inkColors = ['red', 'yellow', 'blue'] as const;
export type InkColor = (typeof inkColors)[number];

export const labelText = line(limits.labelLength).min(1, 'Cannot be empty');

const ink = {
  color: z.enum(inkColors),
  /** The width of the line. An arrow's head and a label's letters are sized from it. */
  weight: z.number().min(0.1).max(1_000),
};

/** Every number is in pixels of the upright original, counted from its top left corner. */
export const markSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('pen'), ...ink, points: strokeSchema }),
  z.object({ kind: z.literal('arrow'), ...ink, from: pointSchema, to: pointSchema }),
  z.object({
    kind: z.literal('label'),
    ...ink,
    /** The middle of the text. */
    at: pointSchema,
    text: labelText,
  }),
]);
export type Mark = z.infer<typeof markSchema>;

export const marksSchema = z
  .array(markSchema)
  .max(limits.photoMarks, `A photo can have at most ${limits.photoMarks} marks`);
