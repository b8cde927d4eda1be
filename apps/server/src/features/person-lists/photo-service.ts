import type { Context } from '../../context';
import { requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { recordAuditEntry } from '../audit-log/service';
import { attachPhotos, deletePhotos, readPhoto } from '../photos/service';
import { lockEntry, updateEntryPhoto } from './photo-repository';
import { getEntry } from './query-service';

/** `photoId` is the current photo, an upload of `staff`, or null. Any other photo is deleted. */
export async function setEntryPhoto(
  transaction: Context<'database' | 'clock'>,
  staff: Actor,
  entryId: string,
  photoId: string | null,
): Promise<void> {
  const currentPhotoId = (await lockEntry(transaction.database, entryId)).photoId;
  if (photoId === currentPhotoId) return;
  if (photoId) await attachPhotos(transaction, staff.userId, [photoId]);
  await updateEntryPhoto(transaction.database, entryId, photoId);
  if (currentPhotoId) await deletePhotos(transaction, [currentPhotoId]);
}

export async function viewEntryPhoto(
  context: Context<'database' | 'clock' | 'keyring' | 'config' | 'fileStorage'>,
  staff: Actor,
  key: { compoundId: string; entryId: string; photoId: string },
): Promise<Buffer> {
  const entry = await getEntry(context, key);
  const photoId = requireFound(entry.photoId === key.photoId ? entry.photoId : undefined, key);
  await recordAuditEntry(context, staff, { action: 'facePhotoViewed', subjectId: entry.id });
  return readPhoto(context, photoId);
}
