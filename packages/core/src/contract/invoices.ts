import { z } from 'zod';
import { catalogKinds } from './catalog';
import { amount, id } from './fields';
import { paymentSchema } from './payments';
import type { RouteTable } from './route';
import { byId, editOf, pageOf, paging } from './shapes';

export const invoiceItemSchema = z.object({
  id: z.string(),
  catalogItemId: z.string(),
  /** The appointment that this line bills, if any. */
  appointmentId: z.string().nullable(),
  kind: z.enum(catalogKinds),
  name: z.string(),
  qty: z.number(),
  unitPrice: z.number(),
  discount: z.number(),
  providerId: z.string().nullable(),
  addedAsUpgrade: z.boolean(),
});
export type InvoiceItem = z.infer<typeof invoiceItemSchema>;

export const invoiceSchema = z.object({
  id: z.string(),
  /** Counts up within a center, for receipts. */
  number: z.number(),
  centerId: z.string(),
  guestId: z.string().nullable(),
  guestName: z.string().nullable(),
  appointmentId: z.string().nullable(),
  visitId: z.string().nullable(),
  status: z.enum(['open', 'paid', 'voided']),
  items: z.array(invoiceItemSchema),
  taxRate: z.number(),
  subtotal: z.number(),
  tax: z.number(),
  tip: z.number(),
  total: z.number(),
  amountPaid: z.number(),
  balance: z.number(),
  payments: z.array(paymentSchema),
  /** The center asks for a signature, and a payment has none. */
  signatureMissing: z.boolean(),
  createdBy: z.string(),
  createdAt: z.string(),
  closedAt: z.string().nullable(),
});
export type Invoice = z.infer<typeof invoiceSchema>;

/** An arrived guest or an open invoice. */
export const queueEntrySchema = z.object({
  /** The visit's id, or the invoice's for a sale without an appointment. */
  id: z.string(),
  invoiceId: z.string().nullable(),
  appointmentId: z.string().nullable(),
  guestId: z.string().nullable(),
  guestName: z.string().nullable(),
  itemNames: z.array(z.string()),
  providerIds: z.array(z.string()),
  stage: z.enum(['checked_in', 'in_service', 'open', 'part_paid', 'paying']),
  balance: z.number(),
  since: z.string(),
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

export const invoiceEventSchema = z.object({
  id: z.string(),
  at: z.string(),
  employeeName: z.string().nullable(),
  text: z.string(),
});
export type InvoiceEvent = z.infer<typeof invoiceEventSchema>;

const lineFields = {
  catalogItemId: id,
  /** Its range is a rule of the invoice: see `assertLine`. */
  qty: z.int('Must be a whole number'),
  unitPrice: amount,
  discount: amount,
  providerId: id.nullable(),
  addedAsUpgrade: z.boolean(),
};

export const newLine = z.object({
  id: id.optional(),
  catalogItemId: lineFields.catalogItemId,
  qty: lineFields.qty.default(1),
  unitPrice: lineFields.unitPrice.optional(),
  discount: lineFields.discount.default(0),
  providerId: lineFields.providerId.optional(),
  addedAsUpgrade: lineFields.addedAsUpgrade.default(false),
});

const byLine = byId.extend({ itemId: id });
const invoiceEdit = { access: 'invoices', entities: ['invoice'], response: invoiceSchema } as const;

export const invoiceRoutes = {
  listCheckoutQueue: {
    method: 'GET',
    path: '/centers/{id}/checkout-queue',
    summary: 'The guests who arrived today, and every open invoice but a blank sale',
    access: 'invoices',
    entities: ['invoice', 'appointment'],
    params: byId,
    response: pageOf(queueEntrySchema),
  },
  listQuickPicks: {
    method: 'GET',
    path: '/centers/{id}/quick-picks',
    summary: 'Ids of the items that a guest bought before, and of the most sold',
    access: 'staff',
    entities: ['catalogItem'],
    params: byId,
    query: z.object({ guestId: id.optional() }),
    response: z.object({ boughtBefore: z.array(z.string()), mostSold: z.array(z.string()) }),
  },
  listPurchases: {
    method: 'GET',
    path: '/guests/{id}/invoices',
    summary: 'The paid invoices of a guest, latest first',
    access: 'staff',
    entities: ['invoice'],
    params: byId,
    query: paging,
    response: pageOf(invoiceSchema),
  },
  openInvoice: {
    ...invoiceEdit,
    method: 'POST',
    path: '/invoices',
    summary: 'Start a sale, or get the one invoice of a visit',
    entities: ['invoice', 'appointment'],
    creates: true,
    body: z.object({
      id: id.optional(),
      /** May be left out with an appointment. */
      centerId: id.optional(),
      guestId: id.nullable().default(null),
      appointmentId: id.nullable().default(null),
    }),
  },
  getInvoice: {
    ...invoiceEdit,
    method: 'GET',
    path: '/invoices/{id}',
    summary: 'One invoice',
    params: byId,
  },
  updateInvoice: {
    ...invoiceEdit,
    method: 'PATCH',
    path: '/invoices/{id}',
    summary: 'Set the tip, or name the guest of a walk-in sale',
    params: byId,
    body: editOf({ tip: amount, guestId: id.nullable() }),
  },
  addLine: {
    ...invoiceEdit,
    method: 'POST',
    path: '/invoices/{id}/items',
    summary: 'Add a line',
    creates: true,
    params: byId,
    body: newLine,
  },
  updateLine: {
    ...invoiceEdit,
    method: 'PATCH',
    path: '/invoices/{id}/items/{itemId}',
    summary: 'Change a line. Another `catalogItemId` brings its own name and price',
    params: byLine,
    body: editOf(lineFields),
  },
  removeLine: {
    ...invoiceEdit,
    method: 'DELETE',
    path: '/invoices/{id}/items/{itemId}',
    summary: 'Remove a line',
    params: byLine,
  },
  addUpgrade: {
    ...invoiceEdit,
    method: 'POST',
    path: '/appointments/{id}/upgrades',
    summary: 'Add a chair-side upgrade to the invoice of a visit',
    offline: true,
    entities: ['invoice', 'appointment'],
    creates: true,
    params: byId,
    body: newLine.pick({ id: true, catalogItemId: true, qty: true }),
  },
  closeInvoice: {
    ...invoiceEdit,
    method: 'POST',
    path: '/invoices/{id}/close',
    summary: 'Close an invoice whose total is zero',
    entities: ['invoice', 'appointment', 'earning', 'membership', 'guest'],
    params: byId,
  },
  discardInvoice: {
    ...invoiceEdit,
    method: 'POST',
    path: '/invoices/{id}/discard',
    summary: 'Discard an open invoice that has no payment',
    access: 'manage',
    entities: ['invoice', 'appointment'],
    params: byId,
  },
  listInvoiceEvents: {
    method: 'GET',
    path: '/invoices/{id}/timeline',
    summary: 'Who did what to an invoice, and the result of each attempt',
    access: 'invoices',
    entities: ['invoice', 'receipt'],
    params: byId,
    response: pageOf(invoiceEventSchema),
  },
} as const satisfies RouteTable;
