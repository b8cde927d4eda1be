import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { anyId } from '../../database/expressions';

export async function insertPhoto(
  database: Database,
  photo: { uploaderUserId: string | null; createdAt: Date },
): Promise<string> {
  const { id } = await database
    .insertInto('photos')
    .values(photo)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function markPhotoAttached(database: Database, photoId: string): Promise<void> {
  await database
    .updateTable('photos')
    .set({ isAttached: true })
    .where('id', '=', photoId)
    .execute();
}

/** Returns how many of the photos belong to the uploader and were still unattached. */
export async function markPhotosAttached(
  database: Database,
  uploaderUserId: string,
  photoIds: string[],
): Promise<number> {
  const { numUpdatedRows } = await database
    .updateTable('photos')
    .set({ isAttached: true })
    .where('id', '=', anyId(photoIds))
    .where('uploaderUserId', '=', uploaderUserId)
    .where('isAttached', '=', false)
    .executeTakeFirst();
  return Number(numUpdatedRows);
}

/** Locks the rows, so that they cannot be attached before the transaction deletes them. */
export async function lockUnattachedPhotoIds(
  database: Database,
  createdBefore: Date,
): Promise<string[]> {
  const photos = await database
    .selectFrom('photos')
    .select('id')
    .where('isAttached', '=', sql.lit(false))
    .where('createdAt', '<', createdBefore)
    .forUpdate()
    .execute();
  return photos.map((photo) => photo.id);
}

export async function deletePhotoRows(database: Database, photoIds: string[]): Promise<void> {
  await database.deleteFrom('photos').where('id', '=', anyId(photoIds)).execute();
}

export async function listUnattachedUploadIds(
  database: Database,
  uploaderUserId: string,
): Promise<string[]> {
  const photos = await database
    .selectFrom('photos')
    .select('id')
    .where((eb) => eb.and({ uploaderUserId, isAttached: false }))
    .execute();
  return photos.map((photo) => photo.id);
}
