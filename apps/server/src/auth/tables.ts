import type { Owned } from '../db/tables';

export type SessionRow = Owned<{
  id: string;
  employeeId: string;
  salt: string;
  accessHash: string;
  accessExpiresAt: string;
  refreshHash: string;
  previousRefreshHash: string | null;
  lastActiveAt: string;
}>;

export interface AuthTables {
  sessions: SessionRow;
  setupCodes: { codeHash: string; createdAt: string };
}
