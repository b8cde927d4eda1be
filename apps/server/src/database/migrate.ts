import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { Kysely, PostgresDialect, sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import { readdir, readFile } from 'node:fs/promises';
import type { Logger } from 'pino';
import { createQueueLogger } from '../jobs/queue-logger';
import { createPool } from './database';

const MIGRATIONS_DIRECTORY = new URL('./migrations/', import.meta.url);

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    if (!fileName.endsWith('.sql')) continue;
    const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
    migrations[fileName] = {
      async up(database) {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

/** Applies pending migrations in one transaction. Concurrent callers wait on a lock. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const pool = createPool({ connectionString: databaseUrl }, logger);
  const database = new Kysely({ dialect: new PostgresDialect({ pool }) });
  try {
    const migrator = new Migrator({ db: database, provider: { getMigrations: readMigrations } });
    const { error } = await migrator.migrateToLatest();
    if (error)
      throw new Error('Migration of the database at DATABASE_URL failed', { cause: error });
    await migrateJobQueue({ pgPool: pool, logger: createQueueLogger(logger) });
  } finally {
    await database.destroy();
  }
}
