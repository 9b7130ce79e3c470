import type { EarningLine } from '@salon/core/contract/earnings';
import type { Owned } from '../db/tables';

/** Only ever appended: a void adds a negative line. */
export type EarningRow = Owned<
  Omit<EarningLine, 'guestName'> & {
    centerId: string;
    guestId: string | null;
    settlementId: string;
    position: number;
  }
>;

export interface EarningTables {
  earningLines: EarningRow;
}
