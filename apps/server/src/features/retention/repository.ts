import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';

/** Keeps each statement short, so that it holds no lock for long. */
const BATCH_ROW_COUNT = 5_000;

export type RetainedTable =
  'auditEntries' | 'calls' | 'notifications' | 'openEvents' | 'visitorPasses';

/** IDs sort by creation time, so this condition uses the primary key. */
function isCreatedBefore(cutoff: Date): RawBuilder<boolean> {
  return sql`id < (select generate_id(${cutoff}))`;
}

export async function deleteRowsCreatedBefore(
  database: Database,
  table: RetainedTable,
  cutoff: Date,
): Promise<void> {
  const batch = database
    .selectFrom(table)
    .select('id')
    .where(isCreatedBefore(cutoff))
    .orderBy('id')
    .limit(BATCH_ROW_COUNT);
  const { numDeletedRows } = await database
    .deleteFrom(table)
    .where('id', '=', sql<string>`any(array${batch})`)
    .executeTakeFirst();
  if (numDeletedRows >= BATCH_ROW_COUNT) await deleteRowsCreatedBefore(database, table, cutoff);
}

export async function listCallSnapshotIdsBefore(
  database: Database,
  cutoff: Date,
): Promise<string[]> {
  const calls = await database
    .selectFrom('calls')
    .select('snapshotPhotoId')
    .where('snapshotPhotoId', 'is not', null)
    .where(isCreatedBefore(cutoff))
    .execute();
  return calls.flatMap((call) => call.snapshotPhotoId ?? []);
}

export async function deleteDoorStatisticsBefore(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('doorOutages').where('endedAt', '<', cutoff).execute();
  await database
    .deleteFrom('dailyEntryCounts')
    .where('date', '<', sql<string>`${cutoff}::timestamptz::date`)
    .execute();
}

export async function deleteExpiredHealthCodes(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('healthCodes').where('endsAt', '<=', now).execute();
}

/** Locks the bindings that have face data and expired before `cutoff`, so that a renewal waits. */
export async function lockExpiredFaceBindingIds(
  database: Database,
  cutoff: Date,
): Promise<string[]> {
  const bindings = await database
    .selectFrom('bindings')
    .select('id')
    .where('endsAt', '<', cutoff)
    .where('id', 'in', database.selectFrom('facePhotos').select('bindingId'))
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  return bindings.map((binding) => binding.id);
}
