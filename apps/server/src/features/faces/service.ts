import type { FaceConsenter } from '@homeward/contracts/faces';
import type { Context } from '../../context';
import { requireFound } from '../../http/api-error';
import { attachPhotos, deletePhotos, readPhoto } from '../photos/service';
import { deleteFacePhotoRow, findFacePhoto, insertFacePhoto } from './repository';

interface NewFacePhoto {
  bindingId: string;
  photoId: string;
  consenter: FaceConsenter;
}

/** A face photo belongs to one binding, because consent is given to one compound. */
export async function addFacePhoto(
  transaction: Context<'database' | 'clock'>,
  userId: string,
  facePhoto: NewFacePhoto,
): Promise<void> {
  await attachPhotos(transaction, userId, [facePhoto.photoId]);
  await insertFacePhoto(transaction.database, {
    ...facePhoto,
    consentedAt: transaction.clock.now(),
  });
}

export async function readFacePhoto(
  context: Context<'database' | 'keyring' | 'fileStorage'>,
  bindingId: string,
): Promise<Buffer> {
  const { photoId } = requireFound(await findFacePhoto(context.database, bindingId), { bindingId });
  return readPhoto(context, photoId);
}

/** Does nothing when the binding has no face photo. */
export async function deleteFacePhoto(
  transaction: Context<'database' | 'clock'>,
  bindingId: string,
): Promise<void> {
  const facePhoto = await deleteFacePhotoRow(transaction.database, bindingId);
  if (facePhoto) await deletePhotos(transaction, [facePhoto.photoId]);
}
