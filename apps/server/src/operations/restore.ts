import { existsSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { toInstant } from '@salon/core/time/calendar';
import { hasBusiness } from '../auth/set-up';
import { StartupError, type Config } from '../config';
import type { Database } from '../db/database';
import { copyPages, isDamaged, isSoundSnapshot, loadSnapshot, writeSnapshot } from '../db/snapshot';
import { copyKey, copyStoredFiles, copyWhole } from './copy-files';
import { DATABASE_FILE, databaseFile, safetyCopy } from './data-folder';

async function assertMayReplace(
  database: Database,
  config: Config,
  overwrite: boolean,
): Promise<void> {
  if (!(await hasBusiness(database))) return;
  if (!overwrite)
    throw new StartupError('The database already holds a business. Add --overwrite to replace it');
  const kept = safetyCopy(config, 'restore', database.now());
  await writeSnapshot(database.engine, path.join(kept, DATABASE_FILE));
  await copyKey(config.DATA_DIR, kept);
}

function snapshotOf(source: string): string {
  const isFolder = statSync(source, { throwIfNoEntry: false })?.isDirectory();
  const snapshot = isFolder ? path.join(source, DATABASE_FILE) : source;
  if (!existsSync(snapshot)) throw new StartupError(`There is no backup at ${source}`);
  return snapshot;
}

/** A damaged database can be neither opened nor written to, so before a restore it is moved away. */
export async function setAsideDamaged(
  config: Config,
  source: string,
  overwrite: boolean,
): Promise<void> {
  const file = databaseFile(config);
  if (config.DATABASE_URL || !existsSync(file) || !isDamaged(file)) return;
  snapshotOf(source);
  if (!overwrite) throw new StartupError(`${file} is damaged. Add --overwrite to replace it`);
  const kept = safetyCopy(config, 'restore', toInstant(Date.now()));
  await mkdir(kept, { recursive: true, mode: 0o700 });
  await copyKey(config.DATA_DIR, kept);
  for (const part of [`${file}-shm`, `${file}-wal`, file].filter(existsSync))
    await rename(part, path.join(kept, path.basename(part)));
}

/** A database of an earlier release is migrated as it is opened, so it is opened through a copy. */
async function withScratchFile(
  config: Config,
  work: (file: string) => Promise<void>,
): Promise<void> {
  const scratch = await mkdtemp(path.join(config.DATA_DIR, 'restoring-'));
  try {
    await work(path.join(scratch, DATABASE_FILE));
  } finally {
    await rm(scratch, { recursive: true });
  }
}

/** `source` is a backup's folder, or one of the server's own copies of the database. */
export async function restore(
  database: Database,
  config: Config,
  source: string,
  overwrite: boolean,
): Promise<void> {
  const snapshot = snapshotOf(source);
  const isFolder = snapshot !== source;
  await assertMayReplace(database, config, overwrite);

  await withScratchFile(config, async (copy) => {
    await copyWhole(snapshot, copy);
    if (!isSoundSnapshot(copy))
      throw new StartupError(`${source} is damaged, or is not a Salon POS backup`);
    if (isFolder) await copyStoredFiles(source, config.DATA_DIR);
    await loadSnapshot(database.engine, copy);
    // Last, so that a restore which fails leaves the present credentials readable.
    if (isFolder) await copyKey(source, config.DATA_DIR);
  });
}

/** Fills the database at DATABASE_URL from the SQLite file in DATA_DIR, which stays as it is. */
export async function moveToPostgres(
  database: Database,
  config: Config,
  overwrite: boolean,
): Promise<void> {
  if (!config.DATABASE_URL)
    throw new StartupError('Set DATABASE_URL to the PostgreSQL database to move to');
  if (!existsSync(databaseFile(config)))
    throw new StartupError(`There is no SQLite database in ${config.DATA_DIR}`);
  await assertMayReplace(database, config, overwrite);
  await withScratchFile(config, async (copy) => {
    await copyPages(databaseFile(config), copy);
    await loadSnapshot(database.engine, copy);
  });
}
