import type { ColumnDefinitionBuilder, CreateTableBuilder, Expression, Kysely } from 'kysely';

/** The column types that behave alike on both databases. Ids, dates and instants are `text`. */
export type ColumnTypes = Record<
  'text' | 'integer' | 'real' | 'boolean' | 'json',
  Expression<unknown>
>;

/** A type, or `table.id` for a reference to that table. A trailing `?` allows null. */
type Column = `${keyof ColumnTypes | `${string}.id`}${'' | '?'}`;

/** What a migration builds with. */
export class Schema {
  constructor(
    readonly db: Kysely<unknown>,
    private readonly types: ColumnTypes,
  ) {}

  async table(name: string, columns: Record<string, Column>, primaryKey = ['id']): Promise<void> {
    let table: CreateTableBuilder<string, string> = this.db.schema.createTable(name);
    for (const [column, declared] of Object.entries(columns)) {
      const type = declared.replace('?', '');
      const isReference = type.endsWith('.id');
      const constrain = (builder: ColumnDefinitionBuilder): ColumnDefinitionBuilder => {
        const linked = isReference ? builder.references(type) : builder;
        return declared.endsWith('?') ? linked : linked.notNull();
      };
      table = table.addColumn(
        column,
        this.types[isReference ? 'text' : (type as keyof ColumnTypes)],
        constrain,
      );
    }
    await table.addPrimaryKeyConstraint(`${name}_key`, primaryKey).execute();
  }

  /** A table whose rows each belong to one business. */
  businessTable(
    name: string,
    columns: Record<string, Column>,
    primaryKey?: string[],
  ): Promise<void> {
    return this.table(name, { businessId: 'businesses.id', ...columns }, primaryKey);
  }

  /** Adds a column that allows null, which the rows already there then hold. */
  async addColumn(table: string, column: string, type: keyof ColumnTypes): Promise<void> {
    await this.db.schema.alterTable(table).addColumn(column, this.types[type]).execute();
  }

  async index(table: string, columns: string[], { unique = false } = {}): Promise<void> {
    const index = this.db.schema
      .createIndex([table, ...columns].join('_'))
      .on(table)
      .columns(columns);
    await (unique ? index.unique() : index).execute();
  }
}
