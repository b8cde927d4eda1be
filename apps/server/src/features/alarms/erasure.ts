import type { Context } from '../../context';
import { retractNotifications } from '../notifications/service';
import { getAlarmPath } from './messages';
import { clearAlarmSender } from './repository';

/** Keeps each alarm's type, times and outcome. Call it while the user's bindings still exist. */
export async function anonymizeUserAlarms(
  transaction: Context<'database'>,
  { userId }: { userId: string },
): Promise<void> {
  const alarms = await clearAlarmSender(transaction.database, userId);
  await retractNotifications(transaction, ...alarms.map(getAlarmPath));
}
