import type { Context } from '../../context';
import type { ErasedAccount } from '../accounts/erased-account';
import { deletePhotos } from '../photos/service';
import { listAuthorPhotoIds, redactTicketTexts } from './erasure-repository';
import { unassignTickets } from './repository';

/** Keeps the tickets. Deleting the bindings clears their `bindingId`. */
export async function anonymizeTickets(
  transaction: Context<'database' | 'clock'>,
  account: ErasedAccount,
): Promise<void> {
  const { database } = transaction;
  await redactTicketTexts(database, account);
  await deletePhotos(transaction, await listAuthorPhotoIds(database, account));
  await unassignTickets(database, account.bindingIds);
}
