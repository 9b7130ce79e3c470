import { z } from 'zod';
import { id } from './fields';
import type { RouteTable } from './route';
import { byId } from './shapes';

export const receiptChannels = ['email', 'text'] as const;

export const receiptSendSchema = z.object({
  id: z.string(),
  invoiceId: z.string(),
  channel: z.enum(receiptChannels),
  recipient: z.string(),
  status: z.enum(['waiting', 'sent', 'failed']),
  failureReason: z.string().nullable(),
  createdAt: z.string(),
});
export type ReceiptSend = z.infer<typeof receiptSendSchema>;

export const receiptSchema = z.object({
  /** The receipt as it is printed and mailed, and as it is texted. */
  html: z.string(),
  text: z.string(),
  /** The guest's contact on file. */
  email: z.string().nullable(),
  phone: z.string().nullable(),
  /** Whether the server has a mail server and a text gateway. */
  canEmail: z.boolean(),
  canText: z.boolean(),
  sends: z.array(receiptSendSchema),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const receiptRoutes = {
  getReceipt: {
    method: 'GET',
    path: '/invoices/{id}/receipt',
    summary: 'The receipt of an invoice, and every send of it',
    access: 'invoices',
    entities: ['invoice', 'receipt', 'guest'],
    params: byId,
    response: receiptSchema,
  },
  sendReceipt: {
    method: 'POST',
    path: '/invoices/{id}/receipt-sends',
    summary: 'Queue a receipt for the contact on file',
    access: 'invoices',
    entities: ['receipt'],
    creates: true,
    params: byId,
    body: z.object({ id: id.optional(), channel: z.enum(receiptChannels) }),
    response: receiptSendSchema,
  },
} as const satisfies RouteTable;
