import { sql } from 'kysely';
import type { Database } from '../../database/database';

/** Counts one hit in a single statement. The first hit after a window ends starts a new window. */
export async function incrementHitCount(
  database: Database,
  { keyHash, now, windowEndsAt }: { keyHash: Buffer; now: Date; windowEndsAt: Date },
): Promise<number> {
  const hasEnded = sql`rate_limits.window_ends_at <= ${now}`;
  const { hitCount } = await database
    .insertInto('rateLimits')
    .values({ keyHash, hitCount: 1, windowEndsAt })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        hitCount: sql`case when ${hasEnded} then 1 else rate_limits.hit_count + 1 end`,
        windowEndsAt: sql`case when ${hasEnded} then excluded.window_ends_at else rate_limits.window_ends_at end`,
      }),
    )
    .returning('hitCount')
    .executeTakeFirstOrThrow();
  return hitCount;
}

export async function decrementHitCount(database: Database, keyHash: Buffer): Promise<void> {
  await database
    .updateTable('rateLimits')
    .set({ hitCount: sql`greatest(hit_count - 1, 0)` })
    .where('keyHash', '=', keyHash)
    .execute();
}

export async function deleteEndedWindows(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('rateLimits').where('windowEndsAt', '<=', now).execute();
}
