import type { NotificationContent } from '@homeward/contracts/notifications';
import type { Context } from '../../context';
import { dispatchFallbackEmailsJob, sendUrgentEmailJob } from './email-jobs';
import { insertNotification } from './repository';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 5_000;

/** `fallback` emails the users whose app does not acknowledge. `urgent` emails all, at once. */
type EmailPolicy = 'fallback' | 'urgent';

/** Call it in the transaction of the change that causes the notification. */
export async function notifyUsers(
  transaction: Context<'database' | 'clock' | 'realtimeBus'>,
  recipientUserIds: string[],
  content: NotificationContent,
  emailPolicy: EmailPolicy = 'fallback',
): Promise<void> {
  const userIds = [...new Set(recipientUserIds)];
  if (userIds.length === 0) return;

  const createdAt = transaction.clock.now();
  const notificationId = await insertNotification(
    transaction.database,
    { content, createdAt },
    userIds,
  );

  if (emailPolicy === 'urgent') {
    const deliveries = userIds.map((userId) => ({ notificationId, userId }));
    await sendUrgentEmailJob.enqueue(transaction, deliveries);
  } else {
    await dispatchFallbackEmailsJob.enqueue(transaction, [{ notificationId }], {
      delayMs: ACKNOWLEDGEMENT_TIMEOUT_MS,
    });
  }

  transaction.realtimeBus.publishMessage({
    kind: 'event',
    userIds,
    event: { type: 'notification', notification: { id: notificationId, ...content } },
  });
}
