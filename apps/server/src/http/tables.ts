import type { Owned } from '../db/tables';

export interface HttpTables {
  answeredRequests: Owned<{
    key: string;
    fingerprint: string;
    answer: { result: unknown };
    createdAt: string;
  }>;
}
