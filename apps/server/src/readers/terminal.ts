import type { EntryMode } from '@salon/core/contract/payments';

// What the rest of the server knows of a card terminal, whatever protocol it speaks.

/** Where a terminal is and how to trust it. It holds a key: never log it. */
export interface Pairing {
  host: string;
  port: number;
  poiId: string;
  environment: 'test' | 'live';
  rootCertificate: string;
  keyIdentifier: string;
  keyVersion: number;
  passphrase: string;
}

export interface TerminalTransaction {
  id: string;
  at: string;
}

export interface ReceiptLine {
  label: string;
  value: string;
}

/** All that is kept of an approval. The rest of the terminal's answer never leaves the driver. */
export interface Approval {
  /** Null when the terminal approved all that was asked without repeating the amount. */
  amount: number | null;
  transaction: TerminalTransaction | null;
  entryMode: EntryMode | null;
  cardBrand: string | null;
  cardLast4: string | null;
  approvalCode: string | null;
  receiptLines: ReceiptLine[];
}

/** A certain end: the terminal said so, or the request provably never reached it. */
export type Verdict =
  { kind: 'approved'; approval: Approval } | { kind: 'refused'; reason: string };

export const CANCELLED = 'Payment cancelled';

/** `unknown` covers silence, a dropped connection and an answer that cannot be trusted. */
export type Outcome = Verdict | { kind: 'in_progress' | 'not_found' | 'unknown' };

/** Names a request that moves money, so that it can be asked after or stopped. */
export interface Reference {
  kind: 'payment' | 'reversal';
  serviceId: string;
  currency: string;
}

export interface Charge extends Reference {
  paymentId: string;
  amount: number;
  createdAt: string;
}

export interface Health {
  connected: boolean;
  busy: boolean;
  problem: string | null;
}

/** No method rejects for anything that the terminal or the network does. */
export interface Terminal {
  /** `inTime` is asked once connected, just before the first byte is written. */
  pay(charge: Charge, inTime: () => boolean): Promise<Outcome>;
  reverse(
    reference: Reference,
    original: TerminalTransaction,
    inTime: () => boolean,
  ): Promise<Outcome>;
  askAfter(reference: Reference): Promise<Outcome>;
  /** Only a request: the payment's own outcome says whether it stopped. */
  abort(reference: Reference): Promise<void>;
  diagnose(): Promise<Health>;
}
