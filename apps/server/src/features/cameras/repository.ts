import type { Camera } from '@homeward/contracts/cameras';
import type { Page, PageQuery } from '@homeward/contracts/common';
import type { Insertable, Updateable } from 'kysely';
import type { Database } from '../../database/database';
import { fetchPage } from '../../database/pagination';
import type { Cameras } from '../../database/schema.generated';

export interface CameraKey {
  compoundId: string;
  cameraId: string;
}

const CAMERA_COLUMNS = ['id', 'name', 'host'] as const;

export function listCameras(
  database: Database,
  compoundId: string,
  pageQuery: PageQuery,
): Promise<Page<Camera>> {
  return fetchPage(
    database.selectFrom('cameras').select(CAMERA_COLUMNS).where('compoundId', '=', compoundId),
    'id',
    pageQuery,
    'oldestFirst',
  );
}

export function findCamera(
  database: Database,
  { compoundId, cameraId }: CameraKey,
): Promise<(Camera & { encryptedStreamUrl: Buffer }) | undefined> {
  return database
    .selectFrom('cameras')
    .select([...CAMERA_COLUMNS, 'encryptedStreamUrl'])
    .where((eb) => eb.and({ compoundId, id: cameraId }))
    .executeTakeFirst();
}

export function insertCamera(database: Database, camera: Insertable<Cameras>): Promise<Camera> {
  return database
    .insertInto('cameras')
    .values(camera)
    .returning(CAMERA_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function updateCameraRow(
  database: Database,
  { compoundId, cameraId }: CameraKey,
  changes: Updateable<Cameras>,
): Promise<Camera | undefined> {
  return database
    .updateTable('cameras')
    .set(changes)
    .where((eb) => eb.and({ compoundId, id: cameraId }))
    .returning(CAMERA_COLUMNS)
    .executeTakeFirst();
}

export function deleteCamera(
  database: Database,
  { compoundId, cameraId }: CameraKey,
): Promise<Camera | undefined> {
  return database
    .deleteFrom('cameras')
    .where((eb) => eb.and({ compoundId, id: cameraId }))
    .returning(CAMERA_COLUMNS)
    .executeTakeFirst();
}
