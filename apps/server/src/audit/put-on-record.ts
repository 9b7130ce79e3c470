import { randomUUID } from 'node:crypto';
import type { Writing } from '../db/database';

export interface Deed {
  employeeId: string;
  action: string;
  subjectId: string;
  detail: string;
}

/** Keeps, for good, who did something that only a manager may do. */
export function putOnRecord({ db, now }: Writing, deed: Deed): Promise<void> {
  return db.insert('auditEntries', { ...deed, id: randomUUID(), at: now });
}
