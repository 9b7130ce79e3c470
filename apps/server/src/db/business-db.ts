import type { Business } from '@salon/core/contract/business';
import type {
  DeleteQueryBuilder,
  DeleteResult,
  Expression,
  SelectQueryBuilder,
  UpdateQueryBuilder,
  UpdateResult,
} from 'kysely';
import type { Connection } from './engine';
import type { Tables } from './tables';

export type OwnedTable = {
  [T in keyof Tables]: Tables[T] extends { businessId: string } ? T : never;
}[keyof Tables];
type KeyedTable = { [T in OwnedTable]: Tables[T] extends { id: string } ? T : never }[OwnedTable];

export type NewRow<T extends OwnedTable> = Omit<Tables[T], 'businessId'>;

/** A row to insert, whose values the database may work out. */
type Inserted<T extends OwnedTable> = {
  [Column in keyof NewRow<T>]: NewRow<T>[Column] | Expression<NewRow<T>[Column]>;
};

/** Kysely cannot type a query on a table that is itself a type parameter; this one stands in. */
type AnyTable = 'guests';

/**
 * The database as one business sees it. Use cases get nothing else, so none can forget whose
 * rows it may touch. A join follows a reference from a row that is already theirs.
 */
export class BusinessDb {
  constructor(
    private readonly connection: Connection,
    readonly businessId: string,
  ) {}

  business(): Promise<Business & { enabled: boolean }> {
    return this.connection
      .selectFrom('businesses')
      .selectAll()
      .where('id', '=', this.businessId)
      .executeTakeFirstOrThrow();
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

  async insert<T extends OwnedTable>(table: T, rows: Inserted<T> | Inserted<T>[]): Promise<void> {
    const owned = (Array.isArray(rows) ? rows : [rows]).map((row) => ({
      ...row,
      businessId: this.businessId,
    }));
    if (owned.length > 0)
      await this.connection
        .insertInto(table as AnyTable)
        .values(owned as never)
        .execute();
  }

  /** The row with an id. Without an id there is none, which suits a create that may bring one. */
  async find<T extends KeyedTable>(
    table: T,
    id: string | null | undefined,
  ): Promise<Tables[T] | undefined> {
    if (!id) return undefined;
    return (await this.from(table as AnyTable)
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst()) as never;
  }

  /** The rows with these ids, in the same order. */
  async findAll<T extends KeyedTable>(table: T, ids: readonly string[]): Promise<Tables[T][]> {
    if (ids.length === 0) return [];
    // The business is checked here and not in the query, which keeps SQLite on the primary key.
    const rows = await this.connection
      .selectFrom(table as AnyTable)
      .selectAll()
      .where('id', 'in', ids)
      .execute();
    const owned = new Map(
      rows.filter((row) => row.businessId === this.businessId).map((row) => [row.id, row]),
    );
    return ids.flatMap((id) => owned.get(id) ?? []) as never;
  }

  async change<T extends KeyedTable>(
    table: T,
    id: string,
    fields: Partial<NewRow<T>>,
  ): Promise<void> {
    if (Object.keys(fields).length === 0) return;
    await this.update(table as AnyTable)
      .set(fields as never)
      .where('id', '=', id)
      .execute();
  }
}
