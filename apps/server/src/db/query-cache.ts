import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { CompiledQuery, type Compilable } from 'kysely';
import { LRUCache } from 'lru-cache';
import { encodeJson, type Connection } from './engine';

const CACHED_QUERIES = 1_000;

/** Building a simple query takes Kysely longer than SQLite takes to run it, so the commonest are built once. */
export class QueryCache {
  private readonly texts = new LRUCache<string, string>({ max: CACHED_QUERIES });

  /** `shape` names all that the SQL depends on. `parameters` are the query's values, in order. */
  async run<Row>(
    connection: Connection,
    shape: string,
    parameters: unknown[],
    build: () => Compilable<Row>,
  ): Promise<Row[]> {
    const encoded = parameters.map(encodeJson);
    let text = this.texts.get(shape);
    if (text === undefined) {
      const built = build().compile();
      assert(
        isDeepStrictEqual(built.parameters.map(encodeJson), encoded),
        `Wrong parameters for ${shape}`,
      );
      text = built.sql;
      this.texts.set(shape, text);
    }
    return (await connection.executeQuery<Row>(CompiledQuery.raw(text, encoded))).rows;
  }
}
