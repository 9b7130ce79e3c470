import type { EntryMode } from '@salon/core/contract/payments';

/** How a payment ends at the terminal. An `amount`, in minor units, replaces what was asked. */
export type Ending =
  | { does: 'approve'; by?: EntryMode; amount?: number }
  | { does: 'decline'; reason?: string }
  | { does: 'cancel' };

/** What goes wrong on the wire. The terminal remembers all but a request that it `missed`. */
export interface Mishap {
  mishap?: 'missed' | 'drop' | 'silence' | 'unprotected';
}

/** `wait` lasts until `play` or an abort. `hang` ignores the abort too. */
export type PaymentScript = Mishap &
  (Ending | { does: 'busy' } | { does: 'wait'; approveAfterMs?: number } | { does: 'hang' });

export type ReversalScript = Mishap & { does: 'accept' | 'refuse' };

/** A line of the terminal's own ledger. */
export interface LedgerEntry {
  transactionId: string;
  /** The sale system's own id for the payment. */
  paymentId: string;
  amount: number;
  currency: string;
  reversed: boolean;
}
