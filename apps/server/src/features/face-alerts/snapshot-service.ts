import type { SnapshotMatching } from '@homeward/contracts/face-alerts';
import { minutesToMilliseconds, subMinutes } from 'date-fns';
import { runTransaction } from '../../database/transaction';
import type { Actor, AuthenticatedGateUnit } from '../../http/authorization';
import { recordAuditEntry } from '../audit-log/service';
import { listStaffUserIds } from '../bindings/actor-repository';
import { detectFaces, type RecognitionContext } from '../faces/recognition-service';
import { findMatchingFace } from '../faces/rules';
import { notifyUsers } from '../notifications/service';
import { listBlockedFaces } from '../person-lists/face-match-service';
import { lockEntry } from '../person-lists/photo-repository';
import { encodePhoto } from '../photos/encode-photo';
import { markPhotoAttached } from '../photos/repository';
import { storePhoto } from '../photos/service';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service';
import { buildFaceAlertRaised } from './messages';
import { findAlert, hasAlertSince, insertAlert } from './repository';
import { type AlertContext, publishAlertsChanged } from './review-service';
import { getSnapshotMatching, updateSnapshotMatching } from './setting-repository';

/** A person who stays at a door causes one alert in this time. */
const ALERT_INTERVAL_MINUTES = 5;

const SNAPSHOT_LIMIT: RateLimit = {
  name: 'snapshotsPerMinute',
  maxHitCount: 20,
  windowMs: minutesToMilliseconds(1),
  errorCode: 'tooManyRequests',
};

type Sighting = Record<'compoundId' | 'doorId' | 'entryId', string>;

function isRepeatedSighting(
  { database, clock }: AlertContext,
  sighting: Sighting,
): Promise<boolean> {
  return hasAlertSince(database, sighting, subMinutes(clock.now(), ALERT_INTERVAL_MINUTES));
}

async function raiseAlert(
  context: RecognitionContext,
  sighting: Sighting,
  snapshot: Buffer,
): Promise<void> {
  if (await isRepeatedSighting(context, sighting)) return;
  const snapshotPhotoId = await storePhoto(context, null, snapshot);

  await runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    // A concurrent snapshot can win. This one then stays unattached, and is deleted as such.
    await lockEntry(database, sighting.entryId);
    if (await isRepeatedSighting(transaction, sighting)) return;

    await markPhotoAttached(database, snapshotPhotoId);
    const key = await insertAlert(database, {
      ...sighting,
      snapshotPhotoId,
      createdAt: clock.now(),
    });
    const alert = await findAlert(database, key);
    if (!alert) return;

    const guardUserIds = await listStaffUserIds(database, key.compoundId, ['guard']);
    const notification = buildFaceAlertRaised(key.compoundId, alert);
    await notifyUsers(transaction, guardUserIds, notification, 'promptFallback');
  });
}

/** Stores the snapshot only if it matches. The result never affects a door. */
export async function matchSnapshot(
  context: RecognitionContext,
  { id, compoundId, doorId }: Omit<AuthenticatedGateUnit, 'door'>,
  snapshot: Buffer,
): Promise<void> {
  const { matchesSnapshots } = await getSnapshotMatching(context.database, compoundId);
  if (!matchesSnapshots) return;
  await consumeRateLimit(context, SNAPSHOT_LIMIT, id);
  const blockedFaces = await listBlockedFaces(context, compoundId);
  if (blockedFaces.length === 0) return;

  for (const { embedding } of await detectFaces(context, await encodePhoto(snapshot))) {
    const entryId = findMatchingFace(embedding, blockedFaces)?.entry.entryId;
    if (entryId) await raiseAlert(context, { compoundId, doorId, entryId }, snapshot);
  }
}

export function setSnapshotMatching(
  context: AlertContext,
  admin: Actor,
  setting: SnapshotMatching,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await updateSnapshotMatching(transaction.database, admin.compoundId, setting);
    await recordAuditEntry(transaction, admin, {
      action: 'snapshotMatchingChanged',
      subjectId: admin.compoundId,
      details: setting,
    });
    await publishAlertsChanged(transaction, admin.compoundId);
  });
}
