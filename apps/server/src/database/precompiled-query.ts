import { type Compilable, type CompiledQuery, type Expression, sql } from 'kysely';
import type { Database } from './database';

/** Returns a query parameter that takes the value of `name` at each execution. */
export type GetParameter<Values> = <Name extends keyof Values>(
  name: Name,
) => Expression<Values[Name]>;

/** Resolves with the query's first row. */
type PrecompiledQuery<Values, Row> = (
  database: Database,
  values: Values,
) => Promise<Row | undefined>;

/**
 * Calls `buildQuery` once, on first use. It is for the statements of authentication and of a door
 * open, where building and compiling would take a sixth of each request's CPU time.
 */
export function precompileQuery<Values, Row>(
  buildQuery: (database: Database, getParameter: GetParameter<Values>) => Compilable<Row>,
): PrecompiledQuery<Values, Row> {
  const namesByPlaceholder = new Map<unknown, keyof Values>();
  let compiledQuery: CompiledQuery<Row> | undefined;

  function getParameter<Name extends keyof Values>(name: Name): Expression<Values[Name]> {
    const placeholder = Symbol();
    namesByPlaceholder.set(placeholder, name);
    return sql`${sql.val(placeholder)}`;
  }

  return async (database, values) => {
    compiledQuery ??= buildQuery(database, getParameter).compile();
    const parameters = compiledQuery.parameters.map((parameter) => {
      const name = namesByPlaceholder.get(parameter);
      return name === undefined ? parameter : values[name];
    });
    const { rows } = await database.executeQuery<Row>({ ...compiledQuery, parameters });
    return rows[0];
  };
}
