import type { NotificationContent } from '@homeward/contracts/notifications';
import type { Context } from '../../context';
import { publishDataChanged } from '../../realtime/realtime-bus';
import type { ErasedAccount } from '../accounts/erased-account';
import { dispatchBulkEmailsJob, dispatchUrgentEmailsJob, sendUrgentEmailJob } from './email-jobs';
import { markNotificationsRead } from './inbox-repository';
import {
  deleteNotificationsByPath,
  deletePrivateNotifications,
  insertNotification,
} from './repository';

/** `delayMs` is the time that an app has to acknowledge. */
const FALLBACKS = {
  fallback: { job: dispatchBulkEmailsJob, delayMs: 5_000 },
  promptFallback: { job: dispatchUrgentEmailsJob, delayMs: 1_000 },
};

/** A fallback emails the users whose app does not acknowledge. `urgent` emails all, at once. */
type EmailPolicy = keyof typeof FALLBACKS | 'urgent';

export interface NewNotification extends NotificationContent {
  /** The user whom the text identifies. The notification is deleted with that account. */
  mentionedUserId?: string;
}

/** Call it in the transaction of the change that causes the notification. */
export async function notifyUsers(
  transaction: Context<'database' | 'clock' | 'realtimeBus'>,
  recipientUserIds: string[],
  { mentionedUserId, ...content }: NewNotification,
  emailPolicy: EmailPolicy = 'fallback',
): Promise<void> {
  const userIds = [...new Set(recipientUserIds)];
  if (userIds.length === 0) return;

  const createdAt = transaction.clock.now();
  const notificationId = await insertNotification(
    transaction.database,
    { content, mentionedUserId, createdAt },
    userIds,
  );

  if (emailPolicy === 'urgent') {
    const deliveries = userIds.map((userId) => ({ notificationId, userId }));
    await sendUrgentEmailJob.enqueue(transaction, deliveries);
  } else {
    const { job, delayMs } = FALLBACKS[emailPolicy];
    await job.enqueue(transaction, [{ notificationId }], { delayMs });
  }

  transaction.realtimeBus.publishMessage({
    kind: 'event',
    userIds,
    event: { type: 'notification', notification: { id: notificationId, ...content } },
  });
}

/** Removes the notifications about `paths` from every list, and cancels their unsent emails. */
export function retractNotifications(
  { database }: Context<'database'>,
  ...paths: string[]
): Promise<void> {
  return deleteNotificationsByPath(database, paths);
}

/** Marks the user's notifications about `path` as read, or all of them when it is undefined. */
export async function readNotifications(
  context: Context<'database' | 'realtimeBus'>,
  userId: string,
  path: string | undefined,
): Promise<void> {
  await markNotificationsRead(context.database, userId, path);
  publishDataChanged(context, [userId], ['notifications']);
}

export function eraseNotifications(
  { database }: Context<'database'>,
  { userId }: ErasedAccount,
): Promise<void> {
  return deletePrivateNotifications(database, userId);
}
