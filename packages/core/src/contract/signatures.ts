import { z } from 'zod';
import { limits } from '../limits';
import { id } from './fields';
import { paymentSchema } from './payments';
import type { RouteTable } from './route';
import { byId } from './shapes';

const coordinate = z.number().min(-100_000).max(100_000);

export const pointSchema = z.object(
  { x: coordinate, y: coordinate },
  'Must be a point, such as {"x":10,"y":20}',
);
export type Point = z.infer<typeof pointSchema>;

/** A point as it may be sent: also as the pair `[x, y]`. */
export const givenPoint = z.preprocess(
  (value: Point) =>
    Array.isArray(value) && value.length === 2 ? { x: value[0], y: value[1] } : value,
  pointSchema,
);

export const givenStroke = z
  .array(givenPoint, 'Must be a list of points')
  .min(1)
  .max(limits.strokePoints);

export const SIGNATURE_EXAMPLE = '{"strokes":[[{"x":10,"y":20},{"x":90,"y":40}]]}';
const SIGNATURE_SHAPE = `A signature is lists of points, such as ${SIGNATURE_EXAMPLE}`;

export const signatureSchema = z.object({
  id: z.string(),
  strokes: z.array(z.array(pointSchema)),
  imagePath: z.string(),
  capturedAt: z.string(),
});
export type Signature = z.infer<typeof signatureSchema>;

export const newSignature = z.object(
  {
    id: id.optional(),
    strokes: z
      .array(givenStroke, SIGNATURE_SHAPE)
      .min(1, 'Sign before you continue')
      .max(limits.signatureStrokes),
    /** The PNG that the device drew, in base64. Left out, the server draws it from the strokes. */
    png: z
      .string()
      .overwrite((png) => png.replace(/^data:image\/png;base64,/, ''))
      .base64('Must be a PNG in base64')
      .optional(),
  },
  SIGNATURE_SHAPE,
);
export type NewSignature = z.infer<typeof newSignature>;

export const signatureRoutes = {
  signPayment: {
    method: 'POST',
    path: '/payments/{id}/signature',
    summary: 'Store the signature for a payment',
    access: 'invoices',
    entities: ['invoice'],
    creates: true,
    params: byId,
    body: newSignature,
    response: paymentSchema,
  },
  getSignature: {
    method: 'GET',
    path: '/signatures/{id}',
    summary: 'One signature',
    access: 'staff',
    entities: [],
    params: byId,
    response: signatureSchema,
  },
} as const satisfies RouteTable;
