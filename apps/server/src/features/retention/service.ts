import { subDays } from 'date-fns';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { deletePhotos } from '../photos/service';
import {
  deleteRowsCreatedBefore,
  listCallSnapshotIdsBefore,
  type RetainedTable,
} from './repository';

const CALL_SNAPSHOT_RETENTION_DAYS = 30;

const RETENTION_PERIODS: { table: RetainedTable; dayCount: number }[] = [
  { table: 'calls', dayCount: 180 },
  { table: 'notifications', dayCount: 180 },
  { table: 'openEvents', dayCount: 400 },
  { table: 'visitorPasses', dayCount: 400 },
  { table: 'auditEntries', dayCount: 3 * 365 },
];

export async function deleteExpiredRecords(
  context: Context<'database' | 'clock' | 'realtimeBus'>,
): Promise<void> {
  const now = context.clock.now();
  const snapshotIds = await listCallSnapshotIdsBefore(
    context.database,
    subDays(now, CALL_SNAPSHOT_RETENTION_DAYS),
  );
  await runTransaction(context, (transaction) => deletePhotos(transaction, snapshotIds));

  for (const { table, dayCount } of RETENTION_PERIODS)
    await deleteRowsCreatedBefore(context.database, table, subDays(now, dayCount));
}
