import { sql } from 'kysely';
import type { Context } from '../../context';
import type { ErasedAccount } from '../accounts/erased-account';

/** Keeps the events. Deleting the bindings clears their `bindingId`. */
export async function anonymizeOpenEvents(
  { database }: Context<'database'>,
  { userId }: ErasedAccount,
): Promise<void> {
  await database
    .updateTable('openEvents')
    .set({ requesterId: sql.ref('id') })
    .where('requesterId', '=', userId)
    .execute();
}
