import type { Owned } from '../db/tables';
import type { Pairing } from './terminal';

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

export interface ReaderTables {
  readers: ReaderRow;
}
