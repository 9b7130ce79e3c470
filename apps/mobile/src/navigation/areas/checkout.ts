import { QueueBadge } from '@/components/checkout/queue-badge';
import { CheckoutQueueScreen } from '@/screens/checkout/checkout-queue-screen';
import { InvoiceScreen } from '@/screens/checkout/invoice-screen';
import { PaymentScreen } from '@/screens/checkout/payment-screen';
import { ReceiptScreen } from '@/screens/checkout/receipt-screen';
import { SignatureScreen } from '@/screens/checkout/signature-screen';
import { TipScreen } from '@/screens/checkout/tip-screen';
import { lazyScreen } from '../lazy-screen';
import type { ScreenTable } from '../screen-table';

export type CheckoutParams = {
  CheckoutQueue: undefined;
  /** `providerId` is who performs the services that are added, unless changed. */
  Invoice: { invoiceId: string; providerId?: string };
  Tip: { invoiceId: string };
  Payment: { invoiceId: string };
  Signature: { invoiceId: string; paymentId: string };
  /** `paymentId` is the payment just taken, whose change is still to hand over. */
  Receipt: { invoiceId: string; paymentId?: string };
  Readers: undefined;
  DaySummary: { date?: string } | undefined;
};

export const checkoutScreens: ScreenTable<CheckoutParams> = {
  CheckoutQueue: {
    title: 'Checkout queue',
    path: 'checkout',
    component: () => CheckoutQueueScreen,
    badge: QueueBadge,
  },
  Invoice: { title: 'Invoice', path: 'invoices/:invoiceId', component: () => InvoiceScreen },
  Tip: { title: 'Tip', path: 'invoices/:invoiceId/tip', component: () => TipScreen },
  Payment: {
    title: 'Payment',
    path: 'invoices/:invoiceId/payment',
    component: () => PaymentScreen,
  },
  Signature: {
    title: 'Signature',
    path: 'invoices/:invoiceId/signature/:paymentId',
    component: () => SignatureScreen,
  },
  Receipt: {
    title: 'Receipt',
    path: 'invoices/:invoiceId/receipt',
    component: () => ReceiptScreen,
  },
  Readers: {
    title: 'Card readers',
    path: 'readers',
    permission: 'manage',
    component: lazyScreen(
      async () => (await import('@/screens/checkout/readers-screen')).ReadersScreen,
    ),
  },
  DaySummary: {
    title: 'Day summary',
    path: 'day-summary',
    permission: 'manage',
    component: lazyScreen(
      async () => (await import('@/screens/checkout/day-summary-screen')).DaySummaryScreen,
    ),
  },
};
