import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { toInstant, type Instant } from '@salon/core/time/calendar';
import type { Config } from '../config';
import { Database } from './database';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

export interface OpenOptions {
  now?: () => Instant;
  onConnectionLost: (error: Error) => void;
}

/** Opens the configured database and brings its tables up to date. */
export async function openDatabase(config: Config, options: OpenOptions): Promise<Database> {
  mkdirSync(config.DATA_DIR, { recursive: true, mode: 0o700 });
  const engine = config.DATABASE_URL
    ? openPostgres(config.DATABASE_URL, options.onConnectionLost)
    : openSqlite(path.join(config.DATA_DIR, 'salon.sqlite'));
  const database = new Database(engine, options.now ?? (() => toInstant(Date.now())));
  try {
    await migrate(engine);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
