import type { CompiledQuery, Kysely } from 'kysely';
import type { Pool } from 'pg';
import type { ColumnTypes } from './columns';
import type { Tables } from './tables';

export type Connection = Kysely<Tables>;

/** All that differs between SQLite and PostgreSQL. */
export type Engine = Operations &
  ({ kind: 'sqlite'; filePath: string } | { kind: 'postgres'; pool: Pool });

interface Operations {
  root: Connection;
  columnTypes: ColumnTypes;
  /** Runs on one snapshot. */
  read<T>(work: (connection: Connection) => Promise<T>): Promise<T>;
  /** Commits durably, or changes nothing. */
  write<T>(work: (connection: Connection) => Promise<T>): Promise<T>;
  /** A write that begins by emptying `tables`, which are listed each after those that it refers to. */
  refill(tables: string[], work: (connection: Connection) => Promise<void>): Promise<void>;
  /**
   * Runs a statement whose result is not needed. PostgreSQL does not wait for its answer, so a
   * failure may only be thrown by the next query of the write, or by its commit.
   */
  send(connection: Connection, query: CompiledQuery): Promise<void>;
  /** Holds a named lock from before the next query until the write ends. */
  lock(connection: Connection, name: string): Promise<void>;
  failureOf(error: unknown): Failure | null;
  close(): Promise<void>;
}

export type Failure = 'duplicate' | 'deadlock' | 'full' | 'unavailable';

/** Lists and objects are stored as JSON. */
export function encodeJson(parameter: unknown): unknown {
  return typeof parameter === 'object' && parameter !== null
    ? JSON.stringify(parameter)
    : parameter;
}
