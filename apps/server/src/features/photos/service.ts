import type { PhotoSize } from '@homeward/contracts/photos';
import { subHours } from 'date-fns';
import { z } from 'zod';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import { defineJob } from '../../jobs/job';
import type { ErasedAccount } from '../accounts/erased-account';
import { createThumbnail, encodePhoto } from './encode-photo';
import {
  deletePhotoRows,
  insertPhoto,
  listUnattachedUploadIds,
  lockUnattachedPhotoIds,
  markPhotosAttached,
} from './repository';

const UNATTACHED_PHOTO_LIFETIME_HOURS = 24;

export const deletePhotoFileJob = defineJob({
  name: 'deletePhotoFile',
  lane: 'bulk',
  payloadSchema: z.object({ photoId: z.string() }),
  run: ({ fileStorage }, { photoId }) => fileStorage.deleteFile(photoId),
});

/** Re-encodes, encrypts and stores an upload. The row comes first, so no file is left untracked. */
export async function storePhoto(
  context: Context<'database' | 'clock' | 'keyring' | 'fileStorage'>,
  /** Null for a device. */
  uploaderUserId: string | null,
  upload: Buffer,
): Promise<string> {
  const jpeg = await encodePhoto(upload);
  const createdAt = context.clock.now();
  const photoId = await insertPhoto(context.database, { uploaderUserId, createdAt });
  await context.fileStorage.writeFile(photoId, context.keyring.encryptBytes(jpeg));
  return photoId;
}

/** Checks no permission. The feature that attached the photo serves it from its own route. */
export async function readPhoto(
  { keyring, fileStorage }: Context<'keyring' | 'fileStorage'>,
  photoId: string,
  size: PhotoSize = 'full',
): Promise<Buffer> {
  const jpeg = keyring.decryptBytes(await fileStorage.readFile(photoId));
  return size === 'thumbnail' ? createThumbnail(jpeg) : jpeg;
}

/** Claims uploads for a record. Only its uploader can attach a photo, and only once. */
export async function attachPhotos(
  { database }: Context<'database'>,
  uploaderUserId: string,
  photoIds: string[],
): Promise<void> {
  if (photoIds.length === 0) return;
  if ((await markPhotosAttached(database, uploaderUserId, photoIds)) !== photoIds.length) {
    throw new ApiError(
      'photoInvalid',
      `photoIds must be unattached uploads of the caller, received ${photoIds.join(', ')}`,
    );
  }
}

/** Deletes the rows in the caller's transaction, and the files after it commits. */
export async function deletePhotos(
  transaction: Context<'database' | 'clock'>,
  photoIds: string[],
): Promise<void> {
  await deletePhotoRows(transaction.database, photoIds);
  await deletePhotoFileJob.enqueue(
    transaction,
    photoIds.map((photoId) => ({ photoId })),
  );
}

export function deleteUnattachedPhotos(
  context: Context<'database' | 'clock' | 'realtimeBus'>,
): Promise<void> {
  const cutoff = subHours(context.clock.now(), UNATTACHED_PHOTO_LIFETIME_HOURS);
  return runTransaction(context, async (transaction) => {
    await deletePhotos(transaction, await lockUnattachedPhotoIds(transaction.database, cutoff));
  });
}

export async function eraseUnattachedPhotos(
  transaction: Context<'database' | 'clock'>,
  { userId }: ErasedAccount,
): Promise<void> {
  await deletePhotos(transaction, await listUnattachedUploadIds(transaction.database, userId));
}
