import type { AuditAction } from '@homeward/contracts/audit-entries';
import type { Camera, CameraUpdate, NewCamera } from '@homeward/contracts/cameras';
import { z } from 'zod';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { defineJob } from '../../jobs/job';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { recordAuditEntry } from '../audit-log/service';
import { listStaffUserIds } from '../bindings/actor-repository';
import { requireDeviceAddress } from '../doors/service';
import { deleteCamera, insertCamera, updateCameraRow } from './repository';

type CameraContext = Context<'database' | 'clock' | 'keyring' | 'realtimeBus'>;

export const removeStreamJob = defineJob({
  name: 'removeCameraStream',
  lane: 'bulk',
  payloadSchema: z.object({ cameraId: z.string() }),
  async run({ cameraGateway }, { cameraId }) {
    await cameraGateway?.removeStream(cameraId);
  },
});

/** Stores the URL in its normalized form, so that the gateway reads the same host as this check. */
async function buildStreamColumns(
  context: CameraContext,
  compoundId: string,
  streamUrl: string,
): Promise<{ host: string; encryptedStreamUrl: Buffer }> {
  if (!URL.canParse(streamUrl))
    throw new ApiError('invalidRequest', 'streamUrl is not a valid URL');
  const { hostname: host, href } = new URL(streamUrl);
  await requireDeviceAddress(context, compoundId, host);
  return { host, encryptedStreamUrl: context.keyring.encryptBytes(Buffer.from(href)) };
}

function changeCamera(
  context: CameraContext,
  admin: Actor,
  action: AuditAction,
  applyChange: (transaction: CameraContext) => Promise<Camera>,
): Promise<Camera> {
  return runTransaction(context, async (transaction) => {
    const camera = await applyChange(transaction);
    await recordAuditEntry(transaction, admin, { action, subjectId: camera.id });
    publishDataChanged(
      transaction,
      await listStaffUserIds(transaction.database, admin.compoundId, ['guard']),
      ['cameras'],
    );
    return camera;
  });
}

export async function addCamera(
  context: CameraContext,
  admin: Actor,
  { name, streamUrl }: NewCamera,
): Promise<Camera> {
  const { compoundId } = admin;
  const streamColumns = await buildStreamColumns(context, compoundId, streamUrl);
  return changeCamera(context, admin, 'cameraAdded', ({ database }) =>
    insertCamera(database, { compoundId, name, ...streamColumns }),
  );
}

export async function updateCamera(
  context: CameraContext,
  admin: Actor,
  cameraId: string,
  { name, streamUrl }: CameraUpdate,
): Promise<Camera> {
  const key = { compoundId: admin.compoundId, cameraId };
  const streamColumns = streamUrl
    ? await buildStreamColumns(context, admin.compoundId, streamUrl)
    : {};
  return changeCamera(context, admin, 'cameraUpdated', async ({ database }) =>
    requireFound(await updateCameraRow(database, key, { name, ...streamColumns }), key),
  );
}

export async function removeCamera(
  context: CameraContext,
  admin: Actor,
  cameraId: string,
): Promise<void> {
  const key = { compoundId: admin.compoundId, cameraId };
  await changeCamera(context, admin, 'cameraRemoved', async (transaction) => {
    await removeStreamJob.enqueue(transaction, [{ cameraId }]);
    return requireFound(await deleteCamera(transaction.database, key), key);
  });
}
