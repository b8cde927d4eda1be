import { subDays } from 'date-fns';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { deleteFacePhoto } from '../faces/service';
import { deletePhotos } from '../photos/service';
import {
  deleteDoorStatisticsBefore,
  deleteExpiredHealthCodes,
  deleteRowsCreatedBefore,
  listCallSnapshotIdsBefore,
  lockExpiredFaceBindingIds,
  type RetainedTable,
} from './repository';

const CALL_SNAPSHOT_RETENTION_DAYS = 30;
/** Counts from the end of a lease. A renewal within this time needs no new photo. */
const EXPIRED_FACE_RETENTION_DAYS = 30;
const DOOR_STATISTICS_RETENTION_DAYS = 400;

const RETENTION_PERIODS: { table: RetainedTable; dayCount: number }[] = [
  { table: 'calls', dayCount: 180 },
  { table: 'notifications', dayCount: 180 },
  { table: 'openEvents', dayCount: 400 },
  { table: 'visitorPasses', dayCount: 400 },
  { table: 'auditEntries', dayCount: 3 * 365 },
];

type RetentionContext = Context<'database' | 'clock' | 'realtimeBus'>;

async function deleteCallSnapshots(transaction: RetentionContext): Promise<void> {
  const cutoff = subDays(transaction.clock.now(), CALL_SNAPSHOT_RETENTION_DAYS);
  await deletePhotos(transaction, await listCallSnapshotIdsBefore(transaction.database, cutoff));
}

async function deleteExpiredFaces(transaction: RetentionContext): Promise<void> {
  const cutoff = subDays(transaction.clock.now(), EXPIRED_FACE_RETENTION_DAYS);
  for (const bindingId of await lockExpiredFaceBindingIds(transaction.database, cutoff))
    await deleteFacePhoto(transaction, bindingId);
}

export async function deleteExpiredRecords(context: RetentionContext): Promise<void> {
  const now = context.clock.now();
  await runTransaction(context, deleteCallSnapshots);
  await runTransaction(context, deleteExpiredFaces);
  await deleteExpiredHealthCodes(context.database, now);
  await deleteDoorStatisticsBefore(context.database, subDays(now, DOOR_STATISTICS_RETENTION_DAYS));

  for (const { table, dayCount } of RETENTION_PERIODS)
    await deleteRowsCreatedBefore(context.database, table, subDays(now, dayCount));
}
