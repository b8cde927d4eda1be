import type { ImportProgress } from '@homeward/contracts/imports';
import type { Database } from '../../database/database';

const NO_PROGRESS: ImportProgress = { processedRowCount: 0, rowCount: 0 };

export async function resetProgress(database: Database, userId: string): Promise<void> {
  await database
    .insertInto('importProgress')
    .values({ userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(NO_PROGRESS))
    .execute();
}

export async function updateProgress(
  database: Database,
  userId: string,
  progress: ImportProgress,
): Promise<void> {
  await database
    .updateTable('importProgress')
    .set(progress)
    .where('userId', '=', userId)
    .where('processedRowCount', '<', progress.processedRowCount)
    .execute();
}

export async function getProgress(database: Database, userId: string): Promise<ImportProgress> {
  const progress = await database
    .selectFrom('importProgress')
    .select(['processedRowCount', 'rowCount'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return progress ?? NO_PROGRESS;
}
