import { sql } from 'kysely';
import type { Database } from './database';

/** Waits for the lock, and holds it until the transaction ends. */
export async function acquireAdvisoryLock(database: Database, lockName: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(database);
}
