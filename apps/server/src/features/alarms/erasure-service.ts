import type { Context } from '../../context';
import type { ErasedAccount } from '../accounts/erased-account';
import { retractNotifications } from '../notifications/service';
import { getAlarmPath } from './messages';
import { clearAlarmSender } from './repository';

/** Keeps each alarm's type, times and outcome. Call it while the user's bindings still exist. */
export async function anonymizeAlarms(
  transaction: Context<'database'>,
  { userId }: ErasedAccount,
): Promise<void> {
  const alarms = await clearAlarmSender(transaction.database, userId);
  await retractNotifications(transaction, ...alarms.map(getAlarmPath));
}
