import type { Page, PageQuery } from '@homeward/contracts/common';
import type {
  NotificationContent,
  receivedNotificationSchema,
} from '@homeward/contracts/notifications';
import type { SelectQueryBuilder } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import { ROW_COUNT } from '../../database/expressions';
import { fetchPage, mapPage } from '../../database/pagination';
import type { DB } from '../../database/schema.generated';
import { type Delivery, NOTIFICATION_PATH } from './repository';

type ReceivedNotification = z.output<typeof receivedNotificationSchema>;

interface InboxRow {
  id: string;
  content: NotificationContent;
  isUnread: boolean;
  createdAt: Date;
}

function selectInbox(
  database: Database,
  userId: string,
): SelectQueryBuilder<DB, 'notificationRecipients' | 'notifications', InboxRow> {
  return database
    .selectFrom('notificationRecipients')
    .innerJoin('notifications', 'notifications.id', 'notificationId')
    .select(['id', 'content', 'isUnread', 'createdAt'])
    .where('userId', '=', userId);
}

function toNotification({ content, ...row }: InboxRow): ReceivedNotification {
  return { ...content, ...row };
}

export async function listNotifications(
  database: Database,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<ReceivedNotification>> {
  const page = await fetchPage(selectInbox(database, userId), 'notificationId', pageQuery);
  return mapPage(page, toNotification);
}

export async function findNotification(
  database: Database,
  { userId, notificationId }: Delivery,
): Promise<ReceivedNotification | undefined> {
  const row = await selectInbox(database, userId)
    .where('notificationId', '=', notificationId)
    .executeTakeFirst();
  return row && toNotification(row);
}

export function countUnreadNotifications(
  database: Database,
  userId: string,
): Promise<{ count: number }> {
  return database
    .selectFrom('notificationRecipients')
    .select(ROW_COUNT.as('count'))
    .where('userId', '=', userId)
    .where((eb) => eb.ref('isUnread'))
    .executeTakeFirstOrThrow();
}

/** Marks the notifications whose subject is at `path`, or all of them when it is undefined. */
export async function markNotificationsRead(
  database: Database,
  userId: string,
  path: string | undefined,
): Promise<void> {
  const subjectNotificationIds = database
    .selectFrom('notifications')
    .select('id')
    .where(NOTIFICATION_PATH, '=', path);
  await database
    .updateTable('notificationRecipients')
    .set({ isUnread: false })
    .where('userId', '=', userId)
    .where((eb) => eb.ref('isUnread'))
    .$if(path !== undefined, (query) => query.where('notificationId', 'in', subjectNotificationIds))
    .execute();
}
