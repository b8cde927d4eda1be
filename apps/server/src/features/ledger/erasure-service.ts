import type { Context } from '../../context';
import type { ErasedAccount } from '../accounts/erased-account';
import { redactBillItems } from '../bills/erasure-repository';
import { getBillPath } from '../bills/messages';
import { retractNotifications } from '../notifications/service';
import { redactReasons } from './repository';

/** Keeps every bill and receipt. Deleting the bindings clears `buyerBindingId`. */
export async function anonymizeBills(
  transaction: Context<'database'>,
  account: ErasedAccount,
): Promise<void> {
  const redactedBillIds = await redactBillItems(transaction.database, account);
  await retractNotifications(transaction, ...redactedBillIds.map(getBillPath));
  await redactReasons(transaction.database, account);
}
