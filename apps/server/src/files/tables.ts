import type { Owned } from '../db/tables';

export interface FileTables {
  /** Files that stay on the disk, for the record, and are served to nobody. The id is the name. */
  withheldFiles: Owned<{ id: string }>;
}
