import type { ServerContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { requireFound } from '../../http/api-error';
import { anonymizeOpenEvents } from '../access/erasure-repository';
import { buildIdentityPattern, type ErasedAccount } from '../accounts/erased-account';
import { deleteUser, lockAccount } from '../accounts/repository';
import { anonymizeAlarms } from '../alarms/erasure-service';
import { eraseBindings, requireOtherAdmins } from '../bindings/erasure-service';
import { anonymizeBills } from '../ledger/erasure-service';
import { eraseNotifications } from '../notifications/service';
import { eraseUnattachedPhotos } from '../photos/service';
import { revokeSession } from '../sessions/service';
import { anonymizeOrders } from '../shop/order-service';
import { eraseCareNotifications } from '../special-care/erasure-service';
import { anonymizeTickets } from '../tickets/erasure-service';
import { listOwnedIds } from './repository';

type EraseFunction = (transaction: ServerContext, account: ErasedAccount) => Promise<void>;

async function revokeSessions(
  transaction: ServerContext,
  { userId, sessionIds }: ErasedAccount,
): Promise<void> {
  for (const sessionId of sessionIds) await revokeSession(transaction, { userId, sessionId });
}

/**
 * One entry per feature whose foreign keys do not already delete or unlink its personal data.
 * `eraseBindings` comes last, because the others find their rows through the bindings.
 */
const ERASE_FUNCTIONS: EraseFunction[] = [
  revokeSessions,
  anonymizeOpenEvents,
  anonymizeTickets,
  anonymizeAlarms,
  anonymizeOrders,
  anonymizeBills,
  eraseCareNotifications,
  eraseUnattachedPhotos,
  eraseNotifications,
  eraseBindings,
];

export function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    await requireOtherAdmins(transaction, userId);
    const identity = requireFound(await lockAccount(database, userId), { userId });
    const account: ErasedAccount = {
      userId,
      bindingIds: await listOwnedIds(database, 'bindings', userId),
      sessionIds: await listOwnedIds(database, 'sessions', userId),
      identityPattern: buildIdentityPattern(identity),
    };

    for (const eraseFeatureData of ERASE_FUNCTIONS) await eraseFeatureData(transaction, account);
    await deleteUser(database, userId);
  });
}
