import type {
  Compilable,
  DeleteQueryBuilder,
  DeleteResult,
  InsertObject,
  SelectQueryBuilder,
  UpdateQueryBuilder,
  UpdateResult,
} from 'kysely';
import type { Connection } from './engine';
import { Statement } from './statement';
import type { Owned, Tables } from './tables';

export type OwnedTable = {
  [T in keyof Tables]: Tables[T] extends { businessId: string } ? T : never;
}[keyof Tables];

/** Kysely cannot type a query on a table that is itself a type parameter; this one stands in. */
export type AnyTable = 'guests';

/** A finished query, to run now or to make a statement of. */
export type Query<Row> = Compilable<Row> & { execute(): Promise<Row[]> };

/** Begins queries that are tied to one business. A join follows a reference from a row of theirs. */
export class BusinessQueries {
  constructor(
    protected readonly connection: Connection,
    readonly businessId: string,
  ) {}

  from<T extends OwnedTable>(table: T): SelectQueryBuilder<Tables, T, object> {
    const name = table as AnyTable;
    return this.connection
      .selectFrom(name)
      .where(`${name}.businessId`, '=', this.businessId) as never;
  }

  /** For a row that has a value which the database works out. */
  insertInto<T extends OwnedTable>(
    table: T,
    row: Omit<InsertObject<Tables, T>, 'businessId'>,
  ): Compilable {
    const owned = { ...row, businessId: this.businessId };
    return this.connection.insertInto(table as AnyTable).values(owned as never);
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
}

/** A `Statement` on the rows of whichever business runs it. Declare it at the top of a module. */
export function statement<Row, Values extends object = object>(
  build: (db: BusinessQueries, values: Values) => Compilable<Row>,
): Statement<Owned<Values>, Row> {
  return new Statement((db, values) => build(new BusinessQueries(db, values.businessId), values));
}
