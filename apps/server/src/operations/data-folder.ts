import path from 'node:path';
import type { Config } from '../config';

export const DATABASE_FILE = 'salon.sqlite';
export const FILES_FOLDER = 'files';
const COPIES_FOLDER = 'copies';

export function databaseFile({ DATA_DIR }: Config): string {
  return path.join(DATA_DIR, DATABASE_FILE);
}

/** Where the server keeps its own copies of the database. */
export function copiesFolder({ DATA_DIR }: Config): string {
  return path.join(DATA_DIR, COPIES_FOLDER);
}

/** The folder for a copy taken before something that cannot be undone. */
export function safetyCopy(config: Config, before: 'migration' | 'restore', now: string): string {
  return path.join(copiesFolder(config), `before-${before}-${now.replaceAll(':', '-')}`);
}
