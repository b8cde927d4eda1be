import { Kysely } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config';
import { camelCaseRowPlugin, SnakeCaseDialect } from './identifier-case';
import { prepareStatements } from './prepared-statements';
import type { DB } from './schema.generated';

const CONNECTION_TIMEOUT_MS = 3_000;
const STATEMENT_TIMEOUT_MS = 30_000;

/** A connection pool or a transaction. Repositories accept both. */
export type Database = Kysely<DB>;

export function createPool(options: pg.PoolConfig, logger: Logger): pg.Pool {
  function logConnectionError(error: Error): void {
    logger.warn({ err: error }, 'PostgreSQL connection failed');
  }

  const pool = new pg.Pool({ connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, ...options });
  // An error event without a listener ends the process. The pool covers idle clients only.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(
  { databaseUrl, databasePoolSize }: Config,
  logger: Logger,
): Database {
  const types = new pg.TypeOverrides();
  // By default pg turns a `date` into midnight in the process's time zone.
  types.setTypeParser(pg.types.builtins.DATE, (text) => text);

  const pool = createPool(
    {
      connectionString: databaseUrl,
      max: databasePoolSize,
      // Idle connections stay open, because each one holds its prepared statements.
      idleTimeoutMillis: 0,
      keepAlive: true,
      statement_timeout: STATEMENT_TIMEOUT_MS,
      // Without these, PostgreSQL scans a small table once per row of a list, and compiles short queries.
      options: '-c random_page_cost=1.1 -c cpu_tuple_cost=0.03 -c jit=off',
      types,
    },
    logger,
  );
  return new Kysely<DB>({
    dialect: new SnakeCaseDialect({ pool: prepareStatements(pool) }),
    plugins: [camelCaseRowPlugin],
  });
}
