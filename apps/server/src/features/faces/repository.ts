import type { Insertable } from 'kysely';
import type { Database } from '../../database/database';
import type { FacePhotos } from '../../database/schema.generated';

export async function insertFacePhoto(
  database: Database,
  facePhoto: Insertable<FacePhotos>,
): Promise<void> {
  await database.insertInto('facePhotos').values(facePhoto).execute();
}

export function findFacePhoto(
  database: Database,
  bindingId: string,
): Promise<{ photoId: string } | undefined> {
  return database
    .selectFrom('facePhotos')
    .select('photoId')
    .where('bindingId', '=', bindingId)
    .executeTakeFirst();
}

export function deleteFacePhotoRow(
  database: Database,
  bindingId: string,
): Promise<{ photoId: string } | undefined> {
  return database
    .deleteFrom('facePhotos')
    .where('bindingId', '=', bindingId)
    .returning('photoId')
    .executeTakeFirst();
}
