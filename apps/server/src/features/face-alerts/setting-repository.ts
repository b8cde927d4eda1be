import type { SnapshotMatching } from '@homeward/contracts/face-alerts';
import type { Database } from '../../database/database';

export function getSnapshotMatching(
  database: Database,
  compoundId: string,
): Promise<SnapshotMatching> {
  return database
    .selectFrom('compounds')
    .select('matchesSnapshots')
    .where('id', '=', compoundId)
    .executeTakeFirstOrThrow();
}

export async function updateSnapshotMatching(
  database: Database,
  compoundId: string,
  setting: SnapshotMatching,
): Promise<void> {
  await database.updateTable('compounds').set(setting).where('id', '=', compoundId).execute();
}
