import type { ScreenTable } from '../screen-table';

export type CheckoutParams = {
  CheckoutQueue: undefined;
  /** `providerId` is who performs the services that are added, unless changed. */
  Invoice: { invoiceId: string; providerId?: string };
  Payment: { invoiceId: string };
  Signature: { invoiceId: string; paymentId: string };
  Receipt: { invoiceId: string };
  Readers: undefined;
  DaySummary: { date?: string } | undefined;
};

export const checkoutScreens: ScreenTable<CheckoutParams> = {
  CheckoutQueue: {
    title: 'Checkout queue',
    path: 'checkout',
  },
  Invoice: {
    title: 'Invoice',
    path: 'invoices/:invoiceId',
  },
  Payment: {
    title: 'Payment',
    path: 'invoices/:invoiceId/payment',
  },
  Signature: {
    title: 'Signature',
    path: 'invoices/:invoiceId/signature/:paymentId',
  },
  Receipt: {
    title: 'Receipt',
    path: 'invoices/:invoiceId/receipt',
  },
  Readers: {
    title: 'Card readers',
    path: 'readers',
    permission: 'manage',
  },
  DaySummary: {
    title: 'Day summary',
    path: 'day-summary',
    permission: 'manage',
  },
};
