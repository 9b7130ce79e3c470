import type { Invoice } from '@salon/core/contract/invoices';
import type { EntryMode, Payment, PaymentMethod } from '@salon/core/contract/payments';
import type { IconName } from '@/components/ui/icon';

export const methodLooks: Record<PaymentMethod, { label: string; icon: IconName }> = {
  card: { label: 'Card', icon: 'card-outline' },
  wallet: { label: 'Phone wallet', icon: 'phone-portrait-outline' },
  cash: { label: 'Cash', icon: 'cash-outline' },
};

export const entryLabels: Record<EntryMode, string> = {
  swipe: 'Swipe',
  dip: 'Chip',
  tap: 'Tap',
  wallet: 'Wallet',
};

/** "Visa •••• 4242", or the method while no card is known. */
export function paymentName({ method, cardBrand, cardLast4 }: Payment): string {
  const { label } = methodLooks[method];
  if (!cardLast4) return label;
  const brand = cardBrand ?? label;
  return `${brand.charAt(0).toUpperCase()}${brand.slice(1)} •••• ${cardLast4}`;
}

export function buyerName({ guestName }: Pick<Invoice, 'guestName'>): string {
  return guestName ?? 'Walk-in';
}

export function invoiceCaption(invoice: Invoice): string {
  return `No. ${invoice.number} · ${buyerName(invoice)}`;
}
