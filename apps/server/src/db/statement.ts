import type { Compilable, CompiledQuery } from 'kysely';
import type { Connection, Engine } from './engine';

/** Stands for any values while a query is built. Computing with one of them throws. */
const blanks = new Proxy({}, { get: (_, name: string) => Symbol(name) });

/**
 * A query that is built once and run with many values, since building a simple query takes Kysely
 * longer than SQLite takes to run it. `build` may only pass its values on, never look at them.
 */
export class Statement<Values extends object, Row> {
  private readonly built = new Map<Engine['kind'], CompiledQuery<Row>>();

  constructor(private readonly build: (db: Connection, values: Values) => Compilable<Row>) {}

  filledWith(values: Values, { kind, root }: Engine): CompiledQuery<Row> {
    let query = this.built.get(kind);
    if (!query) this.built.set(kind, (query = this.build(root, blanks as Values).compile()));
    const parameters = query.parameters.map((parameter) =>
      typeof parameter === 'symbol' ? values[parameter.description as keyof Values] : parameter,
    );
    return { ...query, parameters };
  }
}
