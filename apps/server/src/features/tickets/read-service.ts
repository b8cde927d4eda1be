import type { PhotoSize } from '@homeward/contracts/photos';
import type { staffTicketDetailSchema, ticketDetailSchema } from '@homeward/contracts/tickets';
import type { z } from 'zod';
import type { Context } from '../../context';
import { requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { readPhoto } from '../photos/service';
import { findTicketPhoto, getTicketHistory, type TicketPhotoKey } from './history-repository';
import { findStaffTicket } from './queue-repository';
import { findTicket } from './repository';

export async function getOwnTicket(
  { database }: Context<'database'>,
  author: Actor,
  ticketId: string,
): Promise<z.output<typeof ticketDetailSchema>> {
  const ticket = requireFound(await findTicket(database, author, ticketId), { ticketId });
  return { ...ticket, ...(await getTicketHistory(database, ticketId)) };
}

export async function getStaffTicket(
  { database }: Context<'database'>,
  staff: Actor,
  ticketId: string,
): Promise<z.output<typeof staffTicketDetailSchema>> {
  const ticket = requireFound(await findStaffTicket(database, staff, ticketId), { ticketId });
  return { ...ticket, ...(await getTicketHistory(database, ticketId)) };
}

export async function readTicketPhoto(
  context: Context<'database' | 'keyring' | 'fileStorage'>,
  actor: Actor,
  key: TicketPhotoKey,
  size: PhotoSize,
): Promise<Buffer> {
  const { photoId } = requireFound(await findTicketPhoto(context.database, actor, key), key);
  return readPhoto(context, photoId, size);
}
