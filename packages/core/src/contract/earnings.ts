import { z } from 'zod';
import type { RouteTable } from './route';
import { byId, onDate } from './shapes';

export const earningLineSchema = z.object({
  id: z.string(),
  employeeId: z.string(),
  date: z.string(),
  invoiceId: z.string(),
  invoiceItemId: z.string().nullable(),
  kind: z.enum(['commission', 'tip']),
  amount: z.number(),
  /** For a commission: the service, what it was sold for, and the rate at the time. */
  serviceName: z.string().nullable(),
  soldFor: z.number().nullable(),
  commissionRate: z.number().nullable(),
  guestName: z.string().nullable(),
  /** Set on a line that takes back an earlier one after a void. */
  reversalReason: z.string().nullable(),
  createdAt: z.string(),
});
export type EarningLine = z.infer<typeof earningLineSchema>;

export const dayEarningsSchema = z.object({
  date: z.string(),
  lines: z.array(earningLineSchema),
  commission: z.number(),
  tips: z.number(),
  total: z.number(),
  week: z.array(z.object({ date: z.string(), total: z.number() })),
});
export type DayEarnings = z.infer<typeof dayEarningsSchema>;

const invoiceBrief = z.object({
  id: z.string(),
  number: z.number(),
  guestName: z.string().nullable(),
  amount: z.number(),
});

export const daySummarySchema = z.object({
  date: z.string(),
  /** Payments settled that day, less that day's voids. */
  takings: z.object({ card: z.number(), wallet: z.number(), cash: z.number(), total: z.number() }),
  tax: z.number(),
  tips: z.number(),
  voids: z.object({ count: z.number(), total: z.number() }),
  cashExpected: z.number(),
  providers: z.array(
    z.object({
      employeeId: z.string(),
      name: z.string(),
      commission: z.number(),
      tips: z.number(),
      total: z.number(),
    }),
  ),
  /** `amount` is the total of a paid invoice and the balance of an open one. */
  paidInvoices: z.array(invoiceBrief),
  openInvoices: z.array(invoiceBrief),
  disagreements: z.array(
    z.object({ invoiceId: z.string(), paymentId: z.string(), text: z.string() }),
  ),
});
export type DaySummary = z.infer<typeof daySummarySchema>;

export const earningRoutes = {
  getEarnings: {
    method: 'GET',
    path: '/employees/{id}/earnings',
    summary: 'Commission and tips for a day, with the totals of its week',
    access: 'earnings',
    entities: ['earning'],
    params: byId,
    query: onDate,
    response: dayEarningsSchema,
  },
  getDaySummary: {
    method: 'GET',
    path: '/centers/{id}/day-summary',
    summary: 'Takings, tax, tips, voids and earnings of a local day',
    access: 'manage',
    entities: ['invoice', 'earning'],
    params: byId,
    query: onDate,
    response: daySummarySchema,
  },
} as const satisfies RouteTable;
