import type { Membership } from '@salon/core/contract/memberships';
import type { Owned } from '../db/tables';

/** The status is not stored: it follows from the dates. */
export type MembershipRow = Owned<
  Omit<Membership, 'status'> & {
    centerId: string;
    settlementId: string;
    cancelledAt: string | null;
    createdAt: string;
  }
>;

export interface MembershipTables {
  memberships: MembershipRow;
}
