import type { Payment, PaymentMethod } from '../contract/payments';

export const methodLabels: Record<PaymentMethod, string> = {
  card: 'Card',
  wallet: 'Phone wallet',
  cash: 'Cash',
};

/** "Cash", or "Card (Visa ending 4242)". */
export function paymentLabel(payment: Pick<Payment, 'method' | 'cardBrand' | 'cardLast4'>): string {
  const card = [payment.cardBrand, payment.cardLast4 && `ending ${payment.cardLast4}`]
    .filter(Boolean)
    .join(' ');
  return card ? `${methodLabels[payment.method]} (${card})` : methodLabels[payment.method];
}
