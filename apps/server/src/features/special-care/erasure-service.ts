import type { Context } from '../../context';
import type { ErasedAccount } from '../accounts/erased-account';
import { retractNotifications } from '../notifications/service';
import { getCarePaths } from './messages';

/** Deleting the bindings deletes the care flags and welfare checks themselves. */
export function eraseCareNotifications(
  transaction: Context<'database'>,
  { bindingIds }: ErasedAccount,
): Promise<void> {
  const paths = bindingIds.flatMap((bindingId) => Object.values(getCarePaths(bindingId)));
  return retractNotifications(transaction, ...paths);
}
