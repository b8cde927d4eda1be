import { sql } from 'kysely';
import type { Database } from '../../database/database';

/** Deletes, for every recipient, the notifications about the subjects at `paths`. */
export async function deleteNotificationsByPath(
  database: Database,
  paths: string[],
): Promise<void> {
  if (paths.length === 0) return;
  await database
    .deleteFrom('notifications')
    .where(sql<boolean>`content ->> 'path' = any(${paths}::text[])`)
    .execute();
}
