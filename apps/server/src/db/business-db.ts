import type { Business } from '@salon/core/contract/business';
import { notFound } from '@salon/core/refusal';
import type { Compilable, CompiledQuery } from 'kysely';
import { LRUCache } from 'lru-cache';
import { BusinessQueries, type AnyTable, type OwnedTable } from './business-queries';
import type { Connection, Engine } from './engine';
import { Statement } from './statement';
import type { Owned, Tables } from './tables';

type KeyedTable = { [T in OwnedTable]: Tables[T] extends { id: string } ? T : never }[OwnedTable];

export type NewRow<T extends OwnedTable> = Omit<Tables[T], 'businessId'>;

/** The statements of the methods below, by table and columns. */
const byShape = new LRUCache<string, Statement<never, unknown>>({ max: 1_000 });

const businessById = new Statement((db, { businessId }: Owned<object>) =>
  db.selectFrom('businesses').selectAll().where('id', '=', businessId),
);

/**
 * The database as one business sees it. Use cases get nothing else, so none can forget whose
 * rows it may touch.
 */
export class BusinessDb extends BusinessQueries {
  constructor(
    private readonly engine: Engine,
    connection: Connection,
    businessId: string,
  ) {
    super(connection, businessId);
  }

  rows<Values extends object, Row>(
    query: Statement<Owned<Values>, Row>,
    values: NoInfer<Values>,
  ): Promise<Row[]> {
    return this.rowsOf(query.filledWith({ ...values, businessId: this.businessId }, this.engine));
  }

  /** Runs a change whose result is not needed. Its failure may only show later, as `Engine.send` says. */
  send<Values extends object>(
    change: Statement<Owned<Values>, unknown>,
    values: NoInfer<Values>,
  ): Promise<void> {
    const filled = change.filledWith({ ...values, businessId: this.businessId }, this.engine);
    return this.engine.send(this.connection, filled);
  }

  async business(): Promise<Tables['businesses']> {
    const [business] = await this.rows(businessById, {});
    if (!business) throw notFound('Business');
    return business;
  }

  async changeBusiness(fields: Partial<Omit<Business, 'id'>>): Promise<void> {
    if (Object.keys(fields).length === 0) return;
    await this.connection
      .updateTable('businesses')
      .set(fields)
      .where('id', '=', this.businessId)
      .execute();
  }

  /** All the rows must have the same fields. */
  async insert<T extends OwnedTable>(table: T, rows: NewRow<T> | NewRow<T>[]): Promise<void> {
    const given: Record<string, unknown>[] = Array.isArray(rows) ? rows : [rows];
    if (!given[0]) return;
    const columns = [...new Set(['businessId', ...Object.keys(given[0])])];
    const values: unknown[] = [];
    for (const row of given)
      for (const column of columns)
        values.push(column === 'businessId' ? this.businessId : row[column]);
    const { length } = given;
    const query = this.shaped(`insert ${table} ${length} ${columns}`, values, (db, cells) => {
      const rowAt = (_: unknown, row: number): object =>
        Object.fromEntries(columns.map((name, at) => [name, cells[row * columns.length + at]]));
      return db.insertInto(table as AnyTable).values(Array.from({ length }, rowAt) as never);
    });
    await this.engine.send(this.connection, query);
  }

  /** The row with an id. Without an id there is none, which suits a create that may bring one. */
  async find<T extends KeyedTable>(
    table: T,
    id: string | null | undefined,
  ): Promise<Tables[T] | undefined> {
    return (id ? (await this.keyed(table, '=', id))[0] : undefined) as never;
  }

  /** The rows with these ids, in the same order. */
  async findAll<T extends KeyedTable>(table: T, ids: readonly string[]): Promise<Tables[T][]> {
    if (ids.length === 0) return [];
    const byId = new Map((await this.keyed(table, 'in', ids)).map((row) => [row.id, row]));
    return ids.flatMap((id) => byId.get(id) ?? []) as never;
  }

  async change<T extends KeyedTable>(
    table: T,
    id: string,
    fields: Partial<NewRow<T>>,
  ): Promise<void> {
    const given: Record<string, unknown> = fields;
    const columns = Object.keys(given).filter((column) => given[column] !== undefined);
    if (columns.length === 0) return;
    const values = [this.businessId, id, ...columns.map((column) => given[column])];
    const query = this.shaped(`change ${table} ${columns}`, values, (db, cells) =>
      new BusinessQueries(db, cells[0] as string)
        .update(table as AnyTable)
        .where('id', '=', cells[1] as string)
        .set(Object.fromEntries(columns.map((name, at) => [name, cells[2 + at]]))),
    );
    await this.engine.send(this.connection, query);
  }

  /** The business is checked here and not in the query, which keeps SQLite on the primary key. */
  private async keyed(
    table: KeyedTable,
    operator: '=' | 'in',
    key: string | readonly string[],
  ): Promise<Owned<{ id: string }>[]> {
    const query = this.shaped(`find ${table} ${operator}`, { key }, (db, values) =>
      db
        .selectFrom(table as AnyTable)
        .selectAll()
        .where('id', operator, values.key),
    );
    return (await this.rowsOf(query)).filter((row) => row.businessId === this.businessId);
  }

  /** `shape` names all that `build` depends on, apart from its values. */
  private shaped<Values extends object, Row>(
    shape: string,
    values: Values,
    build: (db: Connection, values: Values) => Compilable<Row>,
  ): CompiledQuery<Row> {
    let query = byShape.get(shape) as Statement<Values, Row> | undefined;
    if (!query) byShape.set(shape, (query = new Statement(build)));
    return query.filledWith(values, this.engine);
  }

  private async rowsOf<Row>(query: CompiledQuery<Row>): Promise<Row[]> {
    return (await this.connection.executeQuery(query)).rows;
  }
}
