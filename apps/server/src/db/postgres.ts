import { Kysely, PostgresDialect, PostgresQueryCompiler, sql, type QueryCompiler } from 'kysely';
import pg from 'pg';
import { encodeJson, type Engine, type Failure } from './engine';
import type { Tables } from './tables';

/** Also the longest wait for a free connection of the pool, in a burst. */
const CONNECT_TIMEOUT_MS = 15_000;

/** `pg` would send a list as a PostgreSQL array. */
class JsonCompiler extends PostgresQueryCompiler {
  protected override addParameter(parameter: unknown): void {
    super.addParameter(encodeJson(parameter));
  }
}

class Dialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new JsonCompiler();
  }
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
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  pool.on('error', onConnectionLost);
  pool.on('connect', (client) => client.on('error', onConnectionLost));
  const root = new Kysely<Tables>({ dialect: new Dialect({ pool }) });
  return {
    kind: 'postgres',
    pool,
    root,
    columnTypes: {
      // Byte order, as in SQLite: prefix ranges and page cursors depend on it.
      text: sql`text collate "C"`,
      integer: sql`bigint`,
      real: sql`double precision`,
      boolean: sql`boolean`,
      json: sql`json`,
    },
    read: (work) =>
      root
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute(work),
    write: (work) => root.transaction().execute(work),
    lock: async (connection, name) => {
      await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(connection);
    },
    failureOf,
  };
}
