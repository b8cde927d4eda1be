import type { Context } from '../../context';
import { retractNotifications } from '../notifications/service';
import { deleteCareFlag, listUserCareKeys } from './flag-repository';
import { getCarePaths } from './messages';
import { deleteWelfareChecks } from './welfare-check-repository';

/** Deletes the user's care flags and welfare checks, and the notifications about them. */
export async function eraseUserSpecialCare(
  transaction: Context<'database'>,
  { userId }: { userId: string },
): Promise<void> {
  const { database } = transaction;
  for (const { bindingId } of await listUserCareKeys(database, userId)) {
    await deleteCareFlag(database, bindingId);
    await deleteWelfareChecks(database, bindingId);
    await retractNotifications(transaction, ...Object.values(getCarePaths(bindingId)));
  }
}
