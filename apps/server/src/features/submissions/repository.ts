import { sql } from 'kysely';
import type { Database } from '../../database/database';

interface SubmissionKey {
  userId: string;
  requestId: string;
}

/** Returns undefined when the key exists. It waits for a concurrent transaction with the same key. */
export function insertSubmission(
  database: Database,
  submission: SubmissionKey & { bodyHash: Buffer; createdAt: Date },
): Promise<{ recordId: string } | undefined> {
  return database
    .insertInto('submissions')
    .values({ ...submission, recordId: sql`generate_id()` })
    .onConflict((conflict) => conflict.doNothing())
    .returning('recordId')
    .executeTakeFirst();
}

export function getSubmission(
  database: Database,
  key: SubmissionKey,
): Promise<{ recordId: string; bodyHash: Buffer }> {
  return database
    .selectFrom('submissions')
    .select(['recordId', 'bodyHash'])
    .where((eb) => eb.and(key))
    .executeTakeFirstOrThrow();
}

export async function deleteSubmissionsBefore(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('submissions').where('createdAt', '<', cutoff).execute();
}
