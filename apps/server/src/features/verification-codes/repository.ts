import { sql } from 'kysely';
import type { Database } from '../../database/database';

interface HashedCode {
  subjectHash: Buffer;
  codeHash: Buffer;
}

/** Replaces the subject's previous code. */
export async function upsertCode(
  database: Database,
  code: HashedCode,
  expiresAt: Date,
): Promise<void> {
  const row = { ...code, expiresAt, attemptCount: 0 };
  await database
    .insertInto('verificationCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('subjectHash').doUpdateSet(row))
    .execute();
}

/** Counts the attempt in one UPDATE, so concurrent guesses each get their own attempt number. */
export function recordAttempt(
  database: Database,
  subjectHash: Buffer,
): Promise<{ attemptCount: number; expiresAt: Date } | undefined> {
  return database
    .updateTable('verificationCodes')
    .set({ attemptCount: sql`attempt_count + 1` })
    .where('subjectHash', '=', subjectHash)
    .returning(['attemptCount', 'expiresAt'])
    .executeTakeFirst();
}

/** Returns true for exactly one of several concurrent calls with the matching code. */
export async function deleteMatchingCode(database: Database, code: HashedCode): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('verificationCodes')
    .where('subjectHash', '=', code.subjectHash)
    .where('codeHash', '=', code.codeHash)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function deleteExpiredCodes(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('verificationCodes').where('expiresAt', '<=', now).execute();
}
