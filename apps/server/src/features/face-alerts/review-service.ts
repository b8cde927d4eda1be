import { FACE_ALERT_RETENTION_DAYS, type FaceAlertVerdict } from '@homeward/contracts/face-alerts';
import { subDays } from 'date-fns';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { recordAuditEntry } from '../audit-log/service';
import { listStaffUserIds } from '../bindings/actor-repository';
import { retractNotifications } from '../notifications/service';
import { deletePhotos, readPhoto } from '../photos/service';
import { getAlertPath } from './messages';
import { deleteAlertsBefore, findAlert, setVerdict } from './repository';

export type AlertContext = Context<'database' | 'clock' | 'realtimeBus'>;

export async function publishAlertsChanged(
  context: AlertContext,
  compoundId: string,
): Promise<void> {
  const guardUserIds = await listStaffUserIds(context.database, compoundId, ['guard']);
  publishDataChanged(context, guardUserIds, ['faceAlerts']);
}

export async function viewSnapshot(
  context: Context<'database' | 'clock' | 'keyring' | 'fileStorage'>,
  guard: Actor,
  alertId: string,
): Promise<Buffer> {
  const key = { compoundId: guard.compoundId, alertId };
  const alert = await findAlert(context.database, key);
  const photoId = requireFound(alert?.snapshotPhotoId ?? undefined, key);
  await recordAuditEntry(context, guard, { action: 'facePhotoViewed', subjectId: alertId });
  return readPhoto(context, photoId);
}

export function reviewAlert(
  context: AlertContext,
  guard: Actor,
  alertId: string,
  verdict: FaceAlertVerdict,
): Promise<void> {
  const key = { compoundId: guard.compoundId, alertId };
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    const { snapshotPhotoId } = requireFound(await findAlert(database, key), key);
    if (!(await setVerdict(database, alertId, { verdict, reviewerUserId: guard.userId })))
      throw new ApiError('faceAlertAlreadyReviewed', `alertId ${alertId} already has a verdict`);

    if (verdict === 'dismissed' && snapshotPhotoId)
      await deletePhotos(transaction, [snapshotPhotoId]);
    await recordAuditEntry(transaction, guard, {
      action: 'faceAlertReviewed',
      subjectId: alertId,
      details: { verdict },
    });
    await publishAlertsChanged(transaction, guard.compoundId);
  });
}

export function deleteObsoleteAlerts(context: AlertContext): Promise<void> {
  const cutoff = subDays(context.clock.now(), FACE_ALERT_RETENTION_DAYS);
  return runTransaction(context, async (transaction) => {
    for (const { id, snapshotPhotoId } of await deleteAlertsBefore(transaction.database, cutoff)) {
      if (snapshotPhotoId) await deletePhotos(transaction, [snapshotPhotoId]);
      await retractNotifications(transaction, getAlertPath(id));
    }
  });
}
