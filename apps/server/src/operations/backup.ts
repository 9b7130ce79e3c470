import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { hasBusiness } from '../auth/set-up';
import { StartupError, type Config } from '../config';
import type { Database } from '../db/database';
import { writeSnapshot } from '../db/snapshot';
import { syncFolder } from '../files/durable';
import { KEY_FILE } from '../secrets/vault';
import { copyKey, copyStoredFiles } from './copy-files';
import { DATABASE_FILE } from './data-folder';

/**
 * A backup is a data folder: a SQLite database, whichever kind it was taken from, the stored files,
 * and the key to the credentials in the database.
 */
export async function backUp(database: Database, config: Config, folder: string): Promise<void> {
  // With PostgreSQL, a wrong folder would still give a backup: one without a single photo.
  if (!(await hasBusiness(database)) || !existsSync(path.join(config.DATA_DIR, KEY_FILE)))
    throw new StartupError(
      `There is no business to back up. Is DATA_DIR (${config.DATA_DIR}) right?`,
    );
  if (existsSync(folder) && (await readdir(folder)).length > 0)
    throw new StartupError(`${folder} is not empty. Name a new folder`);
  await mkdir(path.dirname(folder), { recursive: true });
  const partial = await mkdtemp(`${folder}.partial-`);
  try {
    // The database first: each file that it names is whole by then, and stays for days at least.
    await writeSnapshot(database.engine, path.join(partial, DATABASE_FILE));
    await copyStoredFiles(config.DATA_DIR, partial);
    await copyKey(config.DATA_DIR, partial);
    await rename(partial, folder);
    await syncFolder(path.dirname(folder));
  } finally {
    await rm(partial, { recursive: true, force: true });
  }
}
