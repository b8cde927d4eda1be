import { subDays } from 'date-fns';
import type { Context } from '../../context';
import { ApiError } from '../../http/api-error';
import type { ErasedAccount } from '../accounts/erased-account';
import { retractNotifications } from '../notifications/service';
import { getAlarmPath } from './messages';
import { clearAlarmSender } from './repository';

/** Keeps each alarm's type, times and outcome. Call it while the user's bindings still exist. */
export async function anonymizeAlarms(
  transaction: Context<'database' | 'clock'>,
  { userId }: ErasedAccount,
): Promise<void> {
  const alarms = await clearAlarmSender(transaction.database, userId);
  // Guards need the address of an open alarm. One that staff never closed must not block for good.
  const cutoff = subDays(transaction.clock.now(), 1);
  const openAlarm = alarms.find(({ createdAt, closedAt }) => !closedAt && createdAt > cutoff);
  if (openAlarm) throw new ApiError('alarmStillOpen', `alarmId ${openAlarm.id} is still open`);
  await retractNotifications(transaction, ...alarms.map(getAlarmPath));
}
