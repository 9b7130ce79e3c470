import path from 'node:path';
import { scratchStorage } from '@salon/sandbox/scratch-storage';
import { spawnServer } from '@salon/sandbox/server-process';
import { smallSalon } from '@salon/sandbox/small-salon';
import { onTestFinished } from 'vitest';
import { readConfig } from '../../src/config';
import { openDatabase } from '../../src/db/open';

const postgresUrl = process.env.TEST_DATABASE_URL;
if (!postgresUrl) throw new Error('These tests need PostgreSQL. Run: npm run test:operations');

export async function storageOn(kind: 'SQLite' | 'PostgreSQL') {
  const storage = await scratchStorage(kind === 'SQLite' ? '' : postgresUrl);
  onTestFinished(() => storage.remove());
  return storage.environment;
}

export async function startProcess(environment) {
  const entry = path.join(import.meta.dirname, 'impatient-server.ts');
  const server = await spawnServer(environment, ['--import', 'tsx', entry]);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

/** A small salon on a server that runs as a process of its own. */
export async function salonOn({ url }, environment) {
  const database = await openDatabase(readConfig(environment), { onConnectionLost: console.error });
  return smallSalon({ url, services: { database } }).finally(() => database.close());
}
