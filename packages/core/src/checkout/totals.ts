import type { InvoiceItem } from '../contract/invoices';
import type { Payment } from '../contract/payments';
import { percentOf } from '../money/percent';
import { sum } from '../money/shares';

export type PricedLine = Pick<InvoiceItem, 'qty' | 'unitPrice' | 'discount'>;

export interface Totals {
  subtotal: number;
  tax: number;
  tip: number;
  total: number;
}

export function amountBeforeDiscount(line: Omit<PricedLine, 'discount'>): number {
  return line.qty * line.unitPrice;
}

export function lineAmount(line: PricedLine): number {
  return amountBeforeDiscount(line) - line.discount;
}

/** Tax is rounded once, on the subtotal, and the tip is not taxed. */
export function totalsOf(lines: readonly PricedLine[], taxRate: number, tip = 0): Totals {
  const subtotal = sum(lines.map(lineAmount));
  const tax = percentOf(subtotal, taxRate);
  return { subtotal, tax, tip, total: subtotal + tax + tip };
}

export function amountPaidBy(payments: readonly Pick<Payment, 'status' | 'amount'>[]): number {
  return sum(payments.filter(({ status }) => status === 'succeeded').map(({ amount }) => amount));
}
