// The functions that change face photos expect the caller to hold the binding's lock.
import type { FaceSubmission } from '@homeward/contracts/faces';
import type { Context } from '../../context';
import { generateDigits } from '../../crypto/tokens';
import type { FacePhotoStatus, FaceRejectionReason } from '../../database/schema.generated';
import { requireFound } from '../../http/api-error';
import { attachPhotos, deletePhotos, readPhoto } from '../photos/service';
import {
  deleteFacePhotoRow,
  type FacePhotoRow,
  insertFacePhoto,
  listFacePhotos,
  updateFacePhoto,
} from './repository';

const RANDOM_DIGIT_COUNT = 14;

type FaceContext = Context<'database' | 'clock'>;

/** Random, so that it equals no number that an earlier system left on a terminal. */
function generateUserNumber(): string {
  return `1${generateDigits(RANDOM_DIGIT_COUNT)}`;
}

async function deleteByStatus(
  transaction: FaceContext,
  bindingId: string,
  statuses: FacePhotoStatus[],
): Promise<void> {
  const facePhotos = await listFacePhotos(transaction.database, bindingId);
  for (const { id, photoId } of facePhotos.filter(({ status }) => statuses.includes(status))) {
    await deleteFacePhotoRow(transaction.database, id);
    if (photoId) await deletePhotos(transaction, [photoId]);
  }
}

export async function findPendingFacePhoto(
  { database }: Context<'database'>,
  bindingId: string,
): Promise<FacePhotoRow | undefined> {
  return (await listFacePhotos(database, bindingId)).find(({ status }) => status === 'pending');
}

/**
 * Adds a pending photo, in place of an earlier pending or rejected one. It belongs to one binding,
 * because consent is given to one compound.
 */
export async function addFacePhoto(
  transaction: FaceContext,
  userId: string,
  facePhoto: FaceSubmission & { bindingId: string },
): Promise<void> {
  await attachPhotos(transaction, userId, [facePhoto.photoId]);
  await deleteByStatus(transaction, facePhoto.bindingId, ['pending', 'rejected']);
  await insertFacePhoto(transaction.database, {
    ...facePhoto,
    userNumber: generateUserNumber(),
    consentedAt: transaction.clock.now(),
  });
}

/** Makes the pending photo, if there is one, the binding's only photo. */
export async function approveFacePhoto(transaction: FaceContext, bindingId: string): Promise<void> {
  const pendingPhoto = await findPendingFacePhoto(transaction, bindingId);
  if (!pendingPhoto) return;
  await deleteByStatus(transaction, bindingId, ['approved']);
  await updateFacePhoto(transaction.database, pendingPhoto.id, { status: 'approved' });
}

export async function rejectFacePhoto(
  transaction: FaceContext,
  { id, photoId }: FacePhotoRow,
  rejectionReason: FaceRejectionReason,
): Promise<void> {
  const changes = { status: 'rejected', rejectionReason, photoId: null } as const;
  await updateFacePhoto(transaction.database, id, changes);
  if (photoId) await deletePhotos(transaction, [photoId]);
}

/** Returns the binding's newest stored photo. */
export async function readFacePhoto(
  context: Context<'database' | 'keyring' | 'fileStorage'>,
  bindingId: string,
): Promise<Buffer> {
  const facePhotos = await listFacePhotos(context.database, bindingId);
  const [photoId] = facePhotos.flatMap((facePhoto) => facePhoto.photoId ?? []);
  return readPhoto(context, requireFound(photoId, { bindingId }));
}

/** Deletes all of the binding's face data. The next synchronization removes it from terminals. */
export function deleteFacePhoto(transaction: FaceContext, bindingId: string): Promise<void> {
  return deleteByStatus(transaction, bindingId, ['pending', 'approved', 'rejected']);
}
