import type { Payment } from '../contract/payments';
import { equalShares } from '../money/shares';
import { brokenRule } from '../refusal';

export type Tender = Pick<Payment, 'amount' | 'tendered' | 'change'>;

export type Offer = Pick<Payment, 'method'> & Partial<Pick<Payment, 'amount' | 'tendered'>>;

/**
 * What an offer pays towards a balance. Without an `amount` that is the balance, or for cash as
 * much of it as was tendered.
 */
export function tenderFor(balance: number, offer: Offer): Tender {
  const tendered = offer.method === 'cash' ? (offer.tendered ?? null) : null;
  const amount = offer.amount ?? Math.min(balance, tendered ?? balance);
  if (amount <= 0) throw brokenRule('invalid_amount', 'A payment must be more than zero');
  if (amount > balance) {
    throw brokenRule('over_balance', 'A payment cannot be more than the balance');
  }
  if (offer.method !== 'cash') return { amount, tendered: null, change: null };
  if (tendered !== null && tendered < amount) {
    throw brokenRule('tendered_too_little', 'The cash tendered is less than the amount');
  }
  return { amount, tendered: tendered ?? amount, change: changeDue(amount, tendered ?? amount) };
}

export function changeDue(due: number, tendered: number): number {
  return Math.max(0, tendered - due);
}

/** A balance in even parts that add up to it, none of them zero. */
export function evenSplit(balance: number, ways: number): number[] {
  return equalShares(balance, Math.min(ways, balance));
}
