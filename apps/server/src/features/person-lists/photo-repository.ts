import type { BlockListMatch } from '@homeward/contracts/person-lists';
import type { Database } from '../../database/database';
import { isActiveBlock } from './columns';

export function listBlockedFaceRows(
  database: Database,
  compoundId: string,
  now: Date,
): Promise<(BlockListMatch & { encryptedEmbedding: Buffer })[]> {
  return database
    .selectFrom('personEntries as block')
    .innerJoin('faceEmbeddings', 'faceEmbeddings.photoId', 'block.photoId')
    .select(['block.id as entryId', 'name', 'note', 'faceEmbeddings.photoId', 'encryptedEmbedding'])
    .where('compoundId', '=', compoundId)
    .where(isActiveBlock(now))
    .execute();
}

/** Locks the entry until the transaction ends. */
export function lockEntry(
  database: Database,
  entryId: string,
): Promise<{ photoId: string | null }> {
  return database
    .selectFrom('personEntries')
    .select('photoId')
    .where('id', '=', entryId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export async function updateEntryPhoto(
  database: Database,
  entryId: string,
  photoId: string | null,
): Promise<void> {
  await database.updateTable('personEntries').set({ photoId }).where('id', '=', entryId).execute();
}
