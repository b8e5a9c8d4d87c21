import {
  type Compilable,
  type CompiledQuery,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
} from 'kysely';
import type { Sql } from './database';
import type { Tables } from './tables';

const builder = new Kysely<Tables>({
  dialect: {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: (db) => new PostgresIntrospector(db),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  },
});

const placeholders = new Proxy({}, { get: (_, name: string) => Symbol(name) });

/**
 * A query that is built once, for the busiest paths: building one costs more than SQLite takes to
 * run it. `build` gets placeholders, so it may only pass them on as values.
 */
export function prepared<Params extends object, Row>(
  build: (sql: Sql, params: Params) => Compilable<Row>,
): (sql: Sql, params: Params) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;
  return async (sql, params) => {
    query ??= build(builder, placeholders as Params).compile();
    const parameters = query.parameters.map((value) =>
      typeof value === 'symbol' ? params[value.description as keyof Params] : value,
    );
    return (await sql.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
