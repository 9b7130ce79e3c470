import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

export interface ScratchStorage {
  /** The settings that point a server at it. */
  environment: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

async function execute(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty data folder and, given a PostgreSQL server, an empty database on it. */
export async function scratchStorage(
  postgresUrl = process.env.TEST_DATABASE_URL,
): Promise<ScratchStorage> {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'salon-pos-'));
  const removeFolder = (): Promise<void> => rm(DATA_DIR, { recursive: true, force: true });
  if (!postgresUrl) return { environment: { DATA_DIR }, remove: removeFolder };

  const name = `scratch_${randomUUID().replaceAll('-', '')}`;
  await execute(postgresUrl, `create database ${name}`);
  return {
    environment: { DATA_DIR, DATABASE_URL: new URL(`/${name}`, postgresUrl).href },
    remove: async () => {
      await execute(postgresUrl, `drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}
