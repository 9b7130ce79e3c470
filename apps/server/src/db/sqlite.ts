import { existsSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  sql,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Driver,
  type SqliteDatabase,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { encodeJson, type Engine, type Failure } from './engine';
import { groupCommits } from './group-commit';
import type { Tables } from './tables';

const JSON_TYPE = 'json_text';
const CACHED_STATEMENTS = 1_000;

/** SQLite has no booleans and no JSON values, so they are told by their column's declared type. */
const decoders: Record<string, (stored: unknown) => unknown> = {
  boolean: (stored) => stored === 1,
  [JSON_TYPE]: (stored) => JSON.parse(stored as string),
};

function encode(parameter: unknown): unknown {
  return typeof parameter === 'boolean' ? Number(parameter) : encodeJson(parameter);
}

/** Rows are read as lists and made into objects here, which is a third faster than in the addon. */
function rowMaker(columns: Sqlite.ColumnDefinition[]): (values: unknown[]) => object {
  const fields = columns.map(({ name, type }) => ({
    name,
    decode: decoders[type?.toLowerCase() ?? ''],
  }));
  const blank: Record<string, unknown> = Object.fromEntries(fields.map(({ name }) => [name, null]));
  return (values) => {
    const row = { ...blank };
    fields.forEach(({ name, decode }, index) => {
      const value = values[index];
      row[name] = decode && value !== null ? decode(value) : value;
    });
    return row;
  };
}

function typed(statement: Sqlite.Statement<unknown[], unknown[]>): SqliteStatement {
  const toRow = rowMaker(statement.reader ? statement.raw().columns() : []);
  const all = (parameters: readonly unknown[]): object[] =>
    statement.all(parameters.map(encode)).map(toRow);
  return {
    reader: statement.reader,
    all,
    iterate: (parameters) => all(parameters).values(),
    run: (parameters) => statement.run(parameters.map(encode)),
  };
}

function withStatementCache(file: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, SqliteStatement>({
    max: CACHED_STATEMENTS,
    memoMethod: (text) => typed(file.prepare(text)),
  });
  return { prepare: (text) => statements.memo(text), close: () => file.close() };
}

function dialectFor(file: Sqlite.Database): SqliteDialect {
  const config = { database: withStatementCache(file) };

  class LockingDriver extends SqliteDriver {
    /** A deferred write would fail, not wait, if the admin command wrote after its first read. */
    override async beginTransaction(
      connection: DatabaseConnection,
      settings?: TransactionSettings,
    ): Promise<void> {
      const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
      await connection.executeQuery(CompiledQuery.raw(begin));
    }

    /** After a full disk SQLite has rolled back already, and a second try would hide the cause. */
    override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
      if (file.inTransaction) await super.rollbackTransaction(connection);
    }
  }

  return new (class extends SqliteDialect {
    override createDriver(): Driver {
      return new LockingDriver(config);
    }
  })(config);
}

function failureOf(error: unknown): Failure | null {
  if (!(error instanceof Sqlite.SqliteError)) return null;
  if (/^SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY)/.test(error.code)) return 'duplicate';
  if (error.code === 'SQLITE_FULL') return 'full';
  return /^SQLITE_(BUSY|IOERR|CANTOPEN)/.test(error.code) ? 'unavailable' : null;
}

export function openSqlite(filePath: string): Engine {
  // Made here so that only its owner can read it. SQLite gives its side files the same mode.
  if (!existsSync(filePath)) writeFileSync(filePath, '', { flag: 'a', mode: 0o600 });
  const file = new Sqlite(filePath);
  file.pragma('journal_mode = WAL');
  // With NORMAL, a power cut can lose rows that were acknowledged.
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');
  const root = new Kysely<Tables>({ dialect: dialectFor(file) });
  return {
    kind: 'sqlite',
    filePath,
    root,
    columnTypes: {
      text: sql`text`,
      integer: sql`integer`,
      real: sql`real`,
      boolean: sql`boolean`,
      json: sql.raw(JSON_TYPE),
    },
    read: (work) => root.transaction().setAccessMode('read only').execute(work),
    write: groupCommits(root, file),
    // A write already has the whole database to itself.
    lock: () => Promise.resolve(),
    failureOf,
  };
}
