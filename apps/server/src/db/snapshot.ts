import { chmod } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import { writeWhole } from '../files/durable';
import { copyTables, layoutOf } from './copy-tables';
import type { Engine } from './engine';
import { migrate } from './migrate';
import { openSqlite } from './sqlite';

/** Opens a SQLite file at this release's format for as long as `work` runs. */
export async function withSqlite<T>(
  file: string,
  work: (engine: Engine) => Promise<T>,
): Promise<T> {
  const engine = openSqlite(file);
  try {
    await migrate(engine);
    return await work(engine);
  } finally {
    await engine.close();
  }
}

/** Copies a SQLite file with what its log holds, and changes nothing in it. */
export async function copyPages(source: string, target: string): Promise<void> {
  const reader = new Sqlite(source, { readonly: true });
  try {
    // Without a snapshot of its own, the copy would start over after each write of the server.
    reader.exec('begin; select count(*) from sqlite_master');
    await reader.backup(target);
  } finally {
    reader.close();
  }
}

/** Writes one moment of either database as a SQLite file, which appears whole or not at all. */
export function writeSnapshot(engine: Engine, file: string): Promise<void> {
  return writeWhole(file, async (partial) => {
    if (engine.kind === 'sqlite') await copyPages(engine.filePath, partial);
    else
      await withSqlite(partial, async (copy) =>
        copyTables(engine, copy, await layoutOf(copy.root)),
      );
    await chmod(partial, 0o600);
  });
}

export function isDamaged(file: string): boolean {
  const database = new Sqlite(file, { readonly: true });
  try {
    return database.pragma('quick_check', { simple: true }) !== 'ok';
  } catch (error) {
    if (error instanceof Sqlite.SqliteError && /^SQLITE_(CORRUPT|NOTADB)/.test(error.code))
      return true;
    throw error;
  } finally {
    database.close();
  }
}

export function isSoundSnapshot(file: string): boolean {
  if (isDamaged(file)) return false;
  const snapshot = new Sqlite(file);
  try {
    return snapshot.prepare('select 1 from businesses').get() !== undefined;
  } catch (error) {
    if (error instanceof Sqlite.SqliteError) return false;
    throw error;
  } finally {
    snapshot.close();
  }
}

/** Replaces all that a database holds with the rows of a SQLite file, in one transaction. */
export function loadSnapshot(engine: Engine, file: string): Promise<void> {
  return withSqlite(file, async (source) =>
    copyTables(source, engine, await layoutOf(source.root)),
  );
}
