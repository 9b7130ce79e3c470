import type Sqlite from 'better-sqlite3';
import type { SqliteDatabase, SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import { encodeJson } from './engine';

export const JSON_TYPE = 'json_text';
const CACHED_STATEMENTS = 500;

/** SQLite has no booleans and no JSON values, so they are told by their column's declared type. */
const decoders: Record<string, (stored: string) => string> = {
  boolean: (stored) => `${stored} === null ? null : ${stored} === 1`,
  [JSON_TYPE]: (stored) => `JSON.parse(${stored})`,
};

function encode(parameter: unknown): unknown {
  return typeof parameter === 'boolean' ? Number(parameter) : encodeJson(parameter);
}

/**
 * Rows are read as lists and made into objects by a literal written for their statement. The addon,
 * or a loop that all statements share, takes ten times as long. Only column names enter the code.
 */
function rowMaker(columns: Sqlite.ColumnDefinition[]): (values: unknown[]) => object {
  const fields = columns.map(({ name, type }, index) => {
    const stored = `values[${index}]`;
    return `${JSON.stringify(name)}: ${decoders[type?.toLowerCase() ?? '']?.(stored) ?? stored}`;
  });
  return new Function('values', `return { ${fields.join(', ')} };`) as () => object;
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

/** The file as Kysely uses it: each statement is prepared once, and values keep their types. */
export function withTypedRows(file: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, SqliteStatement>({
    max: CACHED_STATEMENTS,
    memoMethod: (text) => typed(file.prepare(text)),
  });
  return { prepare: (text) => statements.memo(text), close: () => file.close() };
}
