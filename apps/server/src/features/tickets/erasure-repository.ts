import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { anyId } from '../../database/expressions';
import type { ErasedAccount } from '../accounts/erased-account';

/** Covers the tickets that the person wrote or, as staff, worked on, and every reply to them. */
export async function redactTicketTexts(
  database: Database,
  { bindingIds, identityPattern }: ErasedAccount,
): Promise<void> {
  const text = sql<string>`regexp_replace(text, ${identityPattern}, '*', 'gi')`;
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

export async function unassignTickets(
  database: Database,
  assigneeBindingIds: string[],
): Promise<void> {
  await database
    .updateTable('tickets')
    .set({ status: 'open', assigneeBindingId: null })
    .where('assigneeBindingId', '=', anyId(assigneeBindingIds))
    .where('status', '=', 'assigned')
    .execute();
}
