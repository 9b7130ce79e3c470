import { z } from 'zod';
import { limits } from '../limits';
import { id } from './fields';
import { paymentSchema } from './payments';
import type { RouteTable } from './route';
import { byId } from './shapes';

const coordinate = z.number().min(-100_000).max(100_000);

export const pointSchema = z.object({ x: coordinate, y: coordinate });
export type Point = z.infer<typeof pointSchema>;

export const strokeSchema = z.array(pointSchema).min(1).max(limits.strokePoints);

export const signatureSchema = z.object({
  id: z.string(),
  strokes: z.array(strokeSchema),
  imagePath: z.string(),
  capturedAt: z.string(),
});
export type Signature = z.infer<typeof signatureSchema>;

export const newSignature = z.object({
  id: id.optional(),
  strokes: z.array(strokeSchema).min(1, 'Sign before you continue').max(limits.signatureStrokes),
  /** The PNG that the device drew, in base64. Left out, the server draws it from the strokes. */
  png: z.base64().optional(),
});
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
