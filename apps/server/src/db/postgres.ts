import { setTimeout as delay } from 'node:timers/promises';
import {
  Kysely,
  PostgresDialect,
  PostgresQueryCompiler,
  sql,
  type BinaryOperationNode,
  type PostgresPool,
  type QueryCompiler,
} from 'kysely';
import pg from 'pg';
import type { Connection, Engine, Failure } from './engine';
import { listIn } from './lists';
import { Pipeline, runPrepared } from './pipeline';

/** Also the longest wait for a free connection of the pool, in a burst. */
const CONNECT_TIMEOUT_MS = 15_000;

const LOCK = 'select pg_advisory_xact_lock(hashtextextended($1, 0))';

class ListCompiler extends PostgresQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const list = listIn(node);
    if (!list) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(' = any(array(select json_array_elements_text(');
    this.visitNode(list);
    this.append(')))');
  }
}

class Dialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new ListCompiler();
  }
}

interface Client {
  query(text: string, parameters: readonly unknown[]): Promise<pg.QueryResult>;
  release(): void;
}

function connectionThrough(connect: () => Promise<Client>): Connection {
  const pool = { connect } as unknown as PostgresPool;
  return new Kysely({ dialect: new Dialect({ pool }) });
}

function transactionsOn(pool: pg.Pool): Pick<Engine, 'read' | 'write' | 'send' | 'lock'> {
  const open = new WeakMap<Connection, Pipeline>();

  async function transact<T>(
    begin: string,
    work: (connection: Connection) => Promise<T>,
    finish: (pipeline: Pipeline) => Promise<void> | void,
  ): Promise<T> {
    const pipeline = new Pipeline(await pool.connect(), begin);
    const client = { query: pipeline.query.bind(pipeline), release: () => {} };
    const connection = connectionThrough(async () => client);
    open.set(connection, pipeline);
    try {
      const result = await work(connection);
      await finish(pipeline);
      return result;
    } catch (error) {
      await pipeline.rollBack();
      // A statement that had failed unnoticed comes before whatever `work` went on to throw.
      await pipeline.drain();
      throw error;
    }
  }

  return {
    // A read has nothing to commit, so its answer does not wait for the end of the snapshot.
    read: (work) =>
      transact(
        'begin isolation level repeatable read read only',
        work,
        (pipeline) => void pipeline.rollBack(),
      ),
    write: (work) => transact('begin', work, (pipeline) => pipeline.commit()),
    send: (connection, query) => open.get(connection)!.send(query.sql, query.parameters),
    lock: (connection, name) => open.get(connection)!.send(LOCK, [name]),
  };
}

function failureOf(error: unknown): Failure | null {
  if (!(error instanceof Error)) return null;
  const code = 'code' in error ? String(error.code) : '';
  if (code === '23505') return 'duplicate';
  if (code === '40P01') return 'deadlock';
  if (code === '53100') return 'full';
  const isDown =
    /^(08|57P|53300|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)/.test(code) ||
    /^Connection terminated|not queryable|timeout exceeded when trying to connect/.test(
      error.message,
    );
  return isDown ? 'unavailable' : null;
}

export function openPostgres(url: string, onConnectionLost: (error: Error) => void): Engine {
  const types = new pg.TypeOverrides();
  // Counts and sums arrive as text. Amounts stay far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    pipeline: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  pool.on('error', onConnectionLost);
  pool.on('connect', (client) => client.on('error', onConnectionLost));
  const connect = async (): Promise<Client> => {
    const client = await pool.connect();
    return { query: (...query) => runPrepared(client, ...query), release: () => client.release() };
  };
  const transactions = transactionsOn(pool);
  return {
    kind: 'postgres',
    pool,
    root: connectionThrough(connect),
    columnTypes: {
      // Byte order, as in SQLite: prefix ranges and page cursors depend on it.
      text: sql`text collate "C"`,
      integer: sql`bigint`,
      real: sql`double precision`,
      boolean: sql`boolean`,
      json: sql`json`,
    },
    ...transactions,
    refill: (tables, work) =>
      transactions.write(async (connection) => {
        const all = sql.join(tables.map((table) => sql.table(table)));
        // A delete would search the tables that refer to a row once for each row.
        await sql`truncate ${all}`.execute(connection);
        await work(connection);
        await sql`analyze ${all}`.execute(connection);
      }),
    failureOf,
    async close() {
      // A closing pool never serves its queue, where the last live updates may still be.
      while (pool.waitingCount > 0) await delay(10);
      if (!pool.ending) await pool.end();
    },
  };
}
