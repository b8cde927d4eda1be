import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { anyId } from '../../database/expressions';
import type { ErasedAccount } from '../accounts/erased-account';
import { redactColumn } from '../accounts/redaction';

/** Covers the tickets that the person wrote or, as staff, worked on, and every reply to them. */
export async function redactTicketTexts(database: Database, account: ErasedAccount): Promise<void> {
  const { bindingIds } = account;
  const text = redactColumn('text', account);
  const ticketIds = sql<string>`(
    select id from tickets where binding_id = ${anyId(bindingIds)}
    union select ticket_id from ticket_updates where staff_binding_id = ${anyId(bindingIds)}
  )`;
  await database.updateTable('tickets').set({ text }).where('id', 'in', ticketIds).execute();
  await database
    .updateTable('ticketUpdates')
    .set({ text })
    .where('ticketId', 'in', ticketIds)
    .execute();
}

/** Returns the photos that the person added to their own tickets. */
export async function listAuthorPhotoIds(
  database: Database,
  { userId, bindingIds }: ErasedAccount,
): Promise<string[]> {
  const photos = await database
    .selectFrom('tickets')
    .innerJoin('ticketPhotos', 'ticketId', 'tickets.id')
    .innerJoin('photos', 'photos.id', 'photoId')
    .select('photoId')
    .where('bindingId', '=', anyId(bindingIds))
    .where('uploaderUserId', '=', userId)
    .execute();
  return photos.map((photo) => photo.photoId);
}
