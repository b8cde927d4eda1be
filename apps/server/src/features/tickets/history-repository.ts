import type { ticketDetailSchema } from '@homeward/contracts/tickets';
import type { Insertable } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import type { TicketUpdates } from '../../database/schema.generated';
import type { Actor } from '../../http/authorization';
import { isVisibleTo } from './columns';

type TicketHistory = Pick<z.output<typeof ticketDetailSchema>, 'photoIds' | 'updates'>;

export interface TicketPhotoKey {
  ticketId: string;
  photoId: string;
}

export async function insertTicketUpdate(
  database: Database,
  update: Insertable<TicketUpdates>,
): Promise<void> {
  await database.insertInto('ticketUpdates').values(update).execute();
}

export async function insertTicketPhotos(
  database: Database,
  parent: { ticketId: string; updateId?: string },
  photoIds: string[],
): Promise<void> {
  if (photoIds.length === 0) return;
  await database
    .insertInto('ticketPhotos')
    .values(photoIds.map((photoId, position) => ({ ...parent, photoId, position })))
    .execute();
}

/** Checks no permission. */
export async function getTicketHistory(
  database: Database,
  ticketId: string,
): Promise<TicketHistory> {
  const updates = await database
    .selectFrom('ticketUpdates')
    .leftJoin('bindings', 'bindings.id', 'staffBindingId')
    .leftJoin('users', 'users.id', 'bindings.userId')
    .select([
      'ticketUpdates.id',
      'type',
      'isByStaff',
      'users.displayName as staffName',
      'text',
      'ticketUpdates.createdAt',
    ])
    .where('ticketId', '=', ticketId)
    .orderBy('ticketUpdates.id')
    .execute();
  const photos = await database
    .selectFrom('ticketPhotos')
    .select(['photoId', 'updateId'])
    .where('ticketId', '=', ticketId)
    .orderBy('position')
    .execute();

  function getPhotoIds(updateId: string | null): string[] {
    return photos.filter((photo) => photo.updateId === updateId).map((photo) => photo.photoId);
  }

  return {
    photoIds: getPhotoIds(null),
    updates: updates.map((update) => ({ ...update, photoIds: getPhotoIds(update.id) })),
  };
}

export function findTicketPhoto(
  database: Database,
  actor: Actor,
  { ticketId, photoId }: TicketPhotoKey,
): Promise<{ photoId: string } | undefined> {
  return database
    .selectFrom('ticketPhotos')
    .innerJoin('tickets', 'tickets.id', 'ticketId')
    .select('photoId')
    .where((eb) => eb.and({ ticketId, photoId }))
    .where(isVisibleTo(actor))
    .executeTakeFirst();
}
