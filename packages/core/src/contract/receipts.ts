import { z } from 'zod';
import { email, id, line, text, wholeNumber } from './fields';
import type { RouteTable } from './route';
import { byId } from './shapes';

export const receiptChannels = ['email', 'text'] as const;
export type ReceiptChannel = (typeof receiptChannels)[number];

export const receiptSendSchema = z.object({
  id: z.string(),
  invoiceId: z.string(),
  channel: z.enum(receiptChannels),
  recipient: z.string(),
  status: z.enum(['waiting', 'sent', 'failed']),
  /** Why it failed or, while it waits, why the last attempt did. */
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
  /** Whether the business has a mail server and a text gateway. */
  canEmail: z.boolean(),
  canText: z.boolean(),
  sends: z.array(receiptSendSchema),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const mailSecurities = ['starttls', 'tls', 'none'] as const;

export const mailServerFields = z.object({
  host: line(253).regex(/^[\w.:-]+$/, 'Enter a host name, such as mail.example.com'),
  port: wholeNumber(1, 65_535).default(587),
  security: z.enum(mailSecurities).default('starttls'),
  /** Empty for a server that asks for no sign-in. */
  username: line(254).default(''),
  password: text(500).default(''),
  from: email,
});
export type MailServer = z.infer<typeof mailServerFields>;

export const textGatewayFields = z.object({
  url: line(300)
    .overwrite((url) =>
      (url.includes('://') ? url : `http://${url}`).replace(/(\/messages?)?\/*$/, ''),
    )
    .pipe(z.url({ protocol: /^https?$/, error: 'Enter an address, such as 192.168.1.20:8080' }))
    .refine((url) => !/[@?#]/.test(url), 'Enter the address alone, without a sign-in or a query'),
  username: line(254).min(1, 'Cannot be empty'),
  password: text(500).min(1, 'Cannot be empty'),
});
export type TextGateway = z.infer<typeof textGatewayFields>;

/** Never with a password. */
export const receiptSettingsSchema = z.object({
  email: z
    .object({
      host: z.string(),
      port: z.number(),
      security: z.enum(mailSecurities),
      username: z.string(),
      from: z.string(),
    })
    .nullable(),
  text: z.object({ url: z.string(), username: z.string() }).nullable(),
});
export type ReceiptSettings = z.infer<typeof receiptSettingsSchema>;

const settingsRoute = {
  access: 'manage',
  entities: ['receipt'],
  response: receiptSettingsSchema,
} as const;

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
  getReceiptSettings: {
    ...settingsRoute,
    method: 'GET',
    path: '/receipt-settings',
    summary: 'The mail server and the text gateway of the business',
  },
  setMailServer: {
    ...settingsRoute,
    method: 'PUT',
    path: '/receipt-settings/email',
    summary: 'Sign in to a mail server, and keep it if that works',
    body: mailServerFields,
  },
  setTextGateway: {
    ...settingsRoute,
    method: 'PUT',
    path: '/receipt-settings/text',
    summary: 'Sign in to a text gateway, and keep it if that works',
    body: textGatewayFields,
  },
  removeReceiptChannel: {
    ...settingsRoute,
    method: 'DELETE',
    path: '/receipt-settings/{channel}',
    summary: 'Forget the mail server or the text gateway',
    params: z.object({ channel: z.enum(receiptChannels) }),
  },
} as const satisfies RouteTable;
