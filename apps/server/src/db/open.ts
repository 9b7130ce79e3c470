import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { toInstant, type Instant } from '@salon/core/time/calendar';
import { StartupError, type Config } from '../config';
import { DATABASE_FILE, databaseFile, safetyCopy } from '../operations/data-folder';
import { Database } from './database';
import type { Engine } from './engine';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { writeSnapshot } from './snapshot';
import { openSqlite } from './sqlite';

export interface OpenOptions {
  now?: () => Instant;
  onConnectionLost: (error: Error) => void;
}

/** Opens the configured database and brings its tables up to date. */
export async function openDatabase(
  config: Config,
  { now = () => toInstant(Date.now()), onConnectionLost }: OpenOptions,
): Promise<Database> {
  let engine: Engine | undefined;
  try {
    mkdirSync(config.DATA_DIR, { recursive: true, mode: 0o700 });
    const opened = config.DATABASE_URL
      ? openPostgres(config.DATABASE_URL, onConnectionLost)
      : openSqlite(databaseFile(config));
    engine = opened;
    await migrate(opened, async () => {
      if (opened.kind === 'sqlite')
        await writeSnapshot(
          opened,
          path.join(safetyCopy(config, 'migration', now()), DATABASE_FILE),
        );
    });
    return new Database(opened, now);
  } catch (error) {
    await engine?.close();
    if (error instanceof StartupError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    const place = config.DATABASE_URL ? 'at DATABASE_URL' : `in ${config.DATA_DIR}`;
    throw new StartupError(`Cannot open the database ${place}: ${message || code}`, {
      cause: error,
    });
  }
}
