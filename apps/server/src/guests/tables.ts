import type { Guest } from '@salon/core/contract/guests';
import type { Owned } from '../db/tables';

/** `activeAt` is when the guest was last added, changed or served. */
export type GuestRow = Guest & { sortName: string; activeAt: string };

/** `allTerms` repeats every term of the guest, so that a search is decided in the index alone. */
export type GuestTermRow = Owned<{
  guestId: string;
  term: string;
  sortName: string;
  allTerms: string;
}>;

export interface GuestTables {
  guests: GuestRow;
  guestTerms: GuestTermRow;
}
