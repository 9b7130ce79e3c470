import { z } from 'zod';
import { amount, id, reason } from './fields';
import type { RouteTable } from './route';
import { byId } from './shapes';

export const paymentMethods = ['card', 'wallet', 'cash'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

export const entryModes = ['swipe', 'dip', 'tap', 'wallet'] as const;
export type EntryMode = (typeof entryModes)[number];

export const paymentSchema = z.object({
  id: z.string(),
  invoiceId: z.string(),
  method: z.enum(paymentMethods),
  amount: z.number(),
  status: z.enum(['pending', 'succeeded', 'failed', 'voided']),
  tendered: z.number().nullable(),
  change: z.number().nullable(),
  readerId: z.string().nullable(),
  providerRef: z.string().nullable(),
  entryMode: z.enum(entryModes).nullable(),
  cardBrand: z.string().nullable(),
  cardLast4: z.string().nullable(),
  approvalCode: z.string().nullable(),
  signatureId: z.string().nullable(),
  failureReason: z.string().nullable(),
  /** Where the void of a card payment stands at the terminal. */
  reversal: z.enum(['pending', 'requested', 'refused', 'outside']).nullable(),
  reversalFailure: z.string().nullable(),
  voidReason: z.string().nullable(),
  /** True once the terminal has been silent for so long that a manager may settle it by hand. */
  overdue: z.boolean(),
  settledByHand: z.boolean(),
  /** How the terminal differs from the books: an overcharge, or a settlement by hand that it denies. */
  disagreement: z.string().nullable(),
  createdAt: z.string(),
  settledAt: z.string().nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

export const newPayment = z.object({
  id: id.optional(),
  method: z.enum(paymentMethods),
  /** Left out, the balance, or as much of it as `tendered` covers. */
  amount: amount.optional(),
  tendered: amount.nullable().default(null),
  /** Left out, the center's only connected reader. */
  readerId: id.nullable().default(null),
});

const settles = ['invoice', 'appointment', 'earning', 'membership', 'guest'] as const;

export const paymentRoutes = {
  takePayment: {
    method: 'POST',
    path: '/invoices/{id}/payments',
    summary: 'Take cash at once, or start a card or wallet payment',
    access: 'invoices',
    entities: settles,
    creates: true,
    params: byId,
    body: newPayment,
    response: paymentSchema,
  },
  getPayment: {
    method: 'GET',
    path: '/payments/{id}',
    summary: 'One payment',
    access: 'invoices',
    entities: ['invoice'],
    params: byId,
    response: paymentSchema,
  },
  cancelPayment: {
    method: 'POST',
    path: '/payments/{id}/cancel',
    summary:
      'Ask the terminal to stop. An id that is unknown answers 404 `payment_cancelled` and is refused from then on',
    access: 'invoices',
    entities: ['invoice'],
    params: byId,
    response: paymentSchema,
  },
  settlePayment: {
    method: 'POST',
    path: '/payments/{id}/settle',
    summary: 'Settle by hand a payment that the terminal never answered',
    access: 'manage',
    entities: settles,
    params: byId,
    body: z.object({ outcome: z.enum(['succeeded', 'failed']), reason }),
    response: paymentSchema,
  },
  previewVoid: {
    method: 'GET',
    path: '/payments/{id}/void-preview',
    summary: 'Whose earnings a void would change, and by how much',
    access: 'manage',
    entities: ['invoice'],
    params: byId,
    response: z.object({
      earnings: z.array(
        z.object({ employeeId: z.string(), employeeName: z.string(), amount: z.number() }),
      ),
      memberships: z.array(z.string()),
    }),
  },
  voidPayment: {
    method: 'POST',
    path: '/payments/{id}/void',
    summary: 'Void a payment; for a card, by a reversal at the terminal',
    access: 'manage',
    entities: settles,
    params: byId,
    body: z.object({ reason, refundedOutside: z.boolean().default(false) }),
    response: paymentSchema,
  },
} as const satisfies RouteTable;
