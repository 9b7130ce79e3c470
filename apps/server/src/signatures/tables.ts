import type { Signature } from '@salon/core/contract/signatures';
import type { Owned } from '../db/tables';

export interface SignatureTables {
  signatures: Owned<Signature>;
}
