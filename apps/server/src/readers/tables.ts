import type { Owned } from '../db/tables';
import type { Charge, Pairing, TerminalTransaction } from './terminal';

export type ReaderRow = Owned<
  Omit<Pairing, 'passphrase'> & {
    id: string;
    centerId: string;
    name: string;
    /** Null once the reader is unpaired. The row stays, because payments name it. */
    sealedPassphrase: string | null;
    standIn: boolean;
  }
>;

/** One attempt to move money at a terminal: a payment, or the reversal of one. */
export type TerminalRequestRow = Owned<
  Charge & {
    id: string;
    invoiceNumber: number;
    readerId: string;
    /** `waiting` holds the invoice and the reader. `following` was settled by hand. */
    state: 'waiting' | 'following' | 'closed';
    /** For a reversal, what it reverses. For a payment, what the terminal made of it. */
    transaction: TerminalTransaction | null;
    /** The one process that may send it. While this is null, it has certainly not been sent. */
    leaseHolder: string | null;
    sendBy: string;
    /** When the sender, if it still lives, has given up waiting. */
    overAt: string;
    /** The terminal has reported it in progress. */
    arrived: boolean;
    stopWanted: boolean;
    handOutcome: 'succeeded' | 'failed' | null;
  }
>;

export interface ReaderTables {
  readers: ReaderRow;
  terminalRequests: TerminalRequestRow;
}
