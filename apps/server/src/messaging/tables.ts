import type { ReceiptChannel, ReceiptSend } from '@salon/core/contract/receipts';
import type { Owned } from '../db/tables';

export type ReceiptSendRow = Owned<
  ReceiptSend & {
    attempts: number;
    /** When a worker may next take it; during an attempt, the end of the lease. Null once over. */
    dueAt: string | null;
  }
>;

export interface MessagingTables {
  receiptSends: ReceiptSendRow;
  /** The address and the password are sealed together, so neither can be swapped alone. */
  receiptChannels: Owned<{ channel: ReceiptChannel; sealed: string }>;
}
