import type { Owned } from '../db/tables';

export interface FileTables {
  /**
   * Files that stay on the disk and are served to nobody. The id is the name. One that was
   * withdrawn stays for good, for the record; one that was replaced, only for a while.
   */
  withheldFiles: Owned<{ id: string; replacedAt: string | null }>;
}
