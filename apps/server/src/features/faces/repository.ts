import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/database';
import type { FaceEmbeddings, FacePhotos } from '../../database/schema.generated';

export type FacePhotoRow = Pick<
  Selectable<FacePhotos>,
  'id' | 'status' | 'photoId' | 'rejectionReason' | 'consentedAt'
>;

export async function insertFacePhoto(
  database: Database,
  facePhoto: Insertable<FacePhotos>,
): Promise<void> {
  await database.insertInto('facePhotos').values(facePhoto).execute();
}

/** Returns the newest first. */
export function listFacePhotos(database: Database, bindingId: string): Promise<FacePhotoRow[]> {
  return database
    .selectFrom('facePhotos')
    .select(['id', 'status', 'photoId', 'rejectionReason', 'consentedAt'])
    .where('bindingId', '=', bindingId)
    .orderBy('id', 'desc')
    .execute();
}

export function findApprovedFace(
  database: Database,
  userNumber: string,
): Promise<{ bindingId: string } | undefined> {
  return database
    .selectFrom('facePhotos')
    .select('bindingId')
    .where((eb) => eb.and({ userNumber, status: 'approved' }))
    .executeTakeFirst();
}

export async function updateFacePhoto(
  database: Database,
  facePhotoId: string,
  changes: Updateable<FacePhotos>,
): Promise<void> {
  await database.updateTable('facePhotos').set(changes).where('id', '=', facePhotoId).execute();
}

export async function deleteFacePhotoRow(database: Database, facePhotoId: string): Promise<void> {
  await database.deleteFrom('facePhotos').where('id', '=', facePhotoId).execute();
}

export async function insertEmbedding(
  database: Database,
  embedding: Insertable<FaceEmbeddings>,
): Promise<void> {
  await database
    .insertInto('faceEmbeddings')
    .values(embedding)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
