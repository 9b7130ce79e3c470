import type { Business } from '@salon/core/contract/business';
import { notFound } from '@salon/core/refusal';
import type {
  DeleteQueryBuilder,
  DeleteResult,
  SelectQueryBuilder,
  UpdateQueryBuilder,
  UpdateResult,
} from 'kysely';
import type { Connection } from './engine';
import type { QueryCache } from './query-cache';
import type { Tables } from './tables';

export type OwnedTable = {
  [T in keyof Tables]: Tables[T] extends { businessId: string } ? T : never;
}[keyof Tables];
type KeyedTable = { [T in OwnedTable]: Tables[T] extends { id: string } ? T : never }[OwnedTable];

export type NewRow<T extends OwnedTable> = Omit<Tables[T], 'businessId'>;

/** Kysely cannot type a query on a table that is itself a type parameter; this one stands in. */
type AnyTable = 'guests';

/**
 * The database as one business sees it. Use cases get nothing else, so none can forget whose
 * rows it may touch. A join follows a reference from a row that is already theirs.
 */
export class BusinessDb {
  constructor(
    private readonly connection: Connection,
    private readonly queries: QueryCache,
    readonly businessId: string,
  ) {}

  async business(): Promise<Tables['businesses']> {
    const [business] = await this.queries.run(this.connection, 'business', [this.businessId], () =>
      this.connection.selectFrom('businesses').selectAll().where('id', '=', this.businessId),
    );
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

  from<T extends OwnedTable>(table: T): SelectQueryBuilder<Tables, T, object> {
    const name = table as AnyTable;
    return this.connection
      .selectFrom(name)
      .where(`${name}.businessId`, '=', this.businessId) as never;
  }

  update<T extends OwnedTable>(table: T): UpdateQueryBuilder<Tables, T, T, UpdateResult> {
    return this.connection
      .updateTable(table as AnyTable)
      .where('businessId', '=', this.businessId) as never;
  }

  delete<T extends OwnedTable>(table: T): DeleteQueryBuilder<Tables, T, DeleteResult> {
    return this.connection
      .deleteFrom(table as AnyTable)
      .where('businessId', '=', this.businessId) as never;
  }

  /** All the rows must have the same fields. */
  async insert<T extends OwnedTable>(table: T, rows: NewRow<T> | NewRow<T>[]): Promise<void> {
    const owned = (Array.isArray(rows) ? rows : [rows]).map((row): Record<string, unknown> => ({
      ...row,
      businessId: this.businessId,
    }));
    if (!owned[0]) return;
    const columns = Object.keys(owned[0]);
    const values = owned.flatMap((row) => columns.map((column) => row[column]));
    await this.queries.run(
      this.connection,
      `insert ${table} ${owned.length} ${columns}`,
      values,
      () => this.connection.insertInto(table as AnyTable).values(owned as never),
    );
  }

  /** The row with an id. Without an id there is none, which suits a create that may bring one. */
  async find<T extends KeyedTable>(
    table: T,
    id: string | null | undefined,
  ): Promise<Tables[T] | undefined> {
    return id ? (await this.findAll(table, [id]))[0] : undefined;
  }

  /** The rows with these ids, in the same order. */
  async findAll<T extends KeyedTable>(table: T, ids: readonly string[]): Promise<Tables[T][]> {
    if (ids.length === 0) return [];
    // The business is checked here and not in the query, which keeps SQLite on the primary key.
    const rows = await this.queries.run(
      this.connection,
      `find ${table} ${ids.length}`,
      [...ids],
      () =>
        this.connection
          .selectFrom(table as AnyTable)
          .selectAll()
          .where('id', 'in', ids),
    );
    const owned = new Map(
      rows.filter((row) => row.businessId === this.businessId).map((row) => [row.id, row]),
    );
    return ids.flatMap((id) => owned.get(id) ?? []) as never;
  }

  /** The rows that refer to one record, in no order. */
  findBy<T extends OwnedTable>(
    table: T,
    column: keyof Tables[T] & `${string}Id`,
    id: string,
  ): Promise<Tables[T][]> {
    return this.queries.run(
      this.connection,
      `find ${table} by ${column}`,
      [this.businessId, id],
      () =>
        this.from(table as AnyTable)
          .selectAll()
          .where(column as 'id', '=', id),
    ) as never;
  }

  async change<T extends KeyedTable>(
    table: T,
    id: string,
    fields: Partial<NewRow<T>>,
  ): Promise<void> {
    const given = Object.entries(fields).filter(([, value]) => value !== undefined);
    if (given.length === 0) return;
    await this.queries.run(
      this.connection,
      `change ${table} ${given.map(([column]) => column)}`,
      [...given.map(([, value]) => value), this.businessId, id],
      () =>
        this.update(table as AnyTable)
          .set(fields as never)
          .where('id', '=', id),
    );
  }
}
