import { addHours } from 'date-fns';
import { runTransaction } from '../../database/transaction';
import { notifyUsers } from '../notifications/service';
import { buildTenancyEnding } from './messages';
import { claimExpiryReminders } from './repository';
import { type BindingContext, requireLockedBinding } from './service';

/** A binding ends at midnight, so this is 09:00 on the seventh day before its end date. */
const REMINDER_LEAD_HOURS = 7 * 24 + 15;

export function sendExpiryReminders(context: BindingContext): Promise<void> {
  const now = context.clock.now();
  const endsBefore = addHours(now, REMINDER_LEAD_HOURS);

  return runTransaction(context, async (transaction) => {
    for (const reminder of await claimExpiryReminders(transaction.database, { now, endsBefore })) {
      const binding = await requireLockedBinding(transaction, reminder);
      const userIds = [binding.userId, binding.ownerUserId].filter((userId) => userId !== null);
      await notifyUsers(transaction, userIds, buildTenancyEnding(binding, reminder.endDate));
    }
  });
}
