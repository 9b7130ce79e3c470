import { existsSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  sql,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
  type BinaryOperationNode,
  type DatabaseConnection,
  type Driver,
  type QueryCompiler,
  type TransactionSettings,
} from 'kysely';
import type { Engine, Failure } from './engine';
import { groupCommits } from './group-commit';
import { listIn } from './lists';
import { JSON_TYPE, withTypedRows } from './sqlite-rows';
import type { Tables } from './tables';

class ListCompiler extends SqliteQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const list = listIn(node);
    if (!list) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(' in (select value from json_each(');
    this.visitNode(list);
    this.append('))');
  }
}

function dialectFor(file: Sqlite.Database): SqliteDialect {
  const config = { database: withTypedRows(file) };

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

    override createQueryCompiler(): QueryCompiler {
      return new ListCompiler();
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
  // 8 MB. The system's own cache holds the rest of the file, at the cost of a read.
  file.pragma('cache_size = -8000');
  // Otherwise what a savepoint would undo is written to a temporary file.
  file.pragma('temp_store = MEMORY');
  const root = new Kysely<Tables>({ dialect: dialectFor(file) });
  const write = groupCommits(root, file);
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
    write,
    refill: async (tables, work) => {
      // This savepoint would undo the whole database, which memory may not hold.
      await sql`pragma temp_store = FILE`.execute(root);
      await write(async (connection) => {
        for (const table of tables.toReversed())
          await sql`delete from ${sql.table(table)}`.execute(connection);
        await work(connection);
      }).finally(() => sql`pragma temp_store = MEMORY`.execute(root));
    },
    send: async (connection, query) => void (await connection.executeQuery(query)),
    // A write already has the whole database to itself.
    lock: () => Promise.resolve(),
    failureOf,
    close: () => root.destroy(),
  };
}
