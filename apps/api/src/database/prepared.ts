import type { Compilable, CompiledQuery } from 'kysely';
import type { Sql } from './database';

class Placeholder {
  constructor(readonly name: string) {}
}

/**
 * A query that is built once for each engine. It is for the path of a ping, whose queries cost more
 * to build than to run. Elsewhere it gains a tenth at most.
 * `build` gets a placeholder for each parameter, so it may only pass them on as values.
 */
export function prepared<Params extends object, Row>(
  build: (sql: Sql, params: Params) => Compilable<Row>,
): (sql: Sql, params: Params) => Promise<Row[]> {
  const byEngine = new Map<unknown, CompiledQuery<Row>>();
  return async (sql, params) => {
    const engine = sql.introspection.constructor;
    let query = byEngine.get(engine);
    if (!query) {
      const placeholders = Object.keys(params).map((name) => [name, new Placeholder(name)]);
      query = build(sql, Object.fromEntries(placeholders)).compile();
      byEngine.set(engine, query);
    }
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? params[value.name as keyof Params] : value,
    );
    return (await sql.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
