import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Bounds each connection's memory. Statements beyond this count run unprepared. */
const MAX_PREPARED_STATEMENT_COUNT = 1_000;
/** A statement with more parameters is a bulk insert, whose text varies with its row count. */
const MAX_PREPARED_PARAMETER_COUNT = 32;

/**
 * Gives each distinct SQL text a name, so that PostgreSQL parses and plans it once per connection.
 * Kysely sends only unnamed statements.
 */
export function prepareStatements(pool: pg.Pool): PostgresPool {
  const statementNames = new Map<string, string>();
  // Kysely initializes a connection for each client object that it has not seen before.
  const wrappers = new WeakMap<pg.PoolClient, PostgresPoolClient>();

  function getStatementName(text: string, parameterCount: number): string | undefined {
    if (parameterCount === 0 || parameterCount > MAX_PREPARED_PARAMETER_COUNT) return undefined;
    if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENT_COUNT) {
      statementNames.set(text, `statement_${statementNames.size}`);
    }
    return statementNames.get(text);
  }

  function wrapClient(client: pg.PoolClient): PostgresPoolClient {
    function runQuery(text: string, values: unknown[]): Promise<pg.QueryResult> {
      return client.query({ name: getStatementName(text, values.length), text, values });
    }
    return {
      // The other overload of `query` takes a cursor, and the dialect is configured without one.
      query: runQuery as unknown as PostgresPoolClient['query'],
      release: (shouldDestroy) => client.release(shouldDestroy),
    };
  }

  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const wrapper = wrappers.get(client) ?? wrapClient(client);
      wrappers.set(client, wrapper);
      return wrapper;
    },
  };
}
