import type { Owned } from '../db/tables';

export interface AuditTables {
  auditEntries: Owned<{
    id: string;
    at: string;
    employeeId: string;
    action: string;
    subjectId: string;
    detail: string;
  }>;
}
