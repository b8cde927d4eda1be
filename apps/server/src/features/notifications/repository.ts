import type { Language } from '@homeward/contracts/common';
import type { NotificationContent } from '@homeward/contracts/notifications';
import { sql } from 'kysely';
import type { Database } from '../../database/database';

export const NOTIFICATION_PATH = sql`(notifications.content ->> 'path')`;

export interface Delivery {
  notificationId: string;
  userId: string;
}

interface UnsentEmail {
  content: NotificationContent;
  email: string | null;
  phoneNumber: string;
  language: Language;
}

export async function insertNotification(
  database: Database,
  notification: { content: NotificationContent; mentionedUserId?: string; createdAt: Date },
  userIds: string[],
): Promise<string> {
  const { id } = await database
    .with('notification', (query) =>
      query.insertInto('notifications').values(notification).returning('id'),
    )
    .with('recipients', (query) =>
      query
        .insertInto('notificationRecipients')
        .columns(['notificationId', 'userId'])
        .expression(sql`select id, unnest(${userIds}::uuid[]) from notification`),
    )
    .selectFrom('notification')
    .select('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function markAcknowledged(
  database: Database,
  delivery: Delivery,
  acknowledgedAt: Date,
): Promise<void> {
  await database
    .updateTable('notificationRecipients')
    .set({ acknowledgedAt })
    .where((eb) => eb.and(delivery))
    .execute();
}

export async function markEmailed(
  database: Database,
  delivery: Delivery,
  emailedAt: Date,
): Promise<void> {
  await database
    .updateTable('notificationRecipients')
    .set({ emailedAt })
    .where((eb) => eb.and(delivery))
    .execute();
}

export function listUnacknowledgedDeliveries(
  database: Database,
  notificationId: string,
): Promise<Delivery[]> {
  return database
    .selectFrom('notificationRecipients')
    .select(['notificationId', 'userId'])
    .where('notificationId', '=', notificationId)
    .where('acknowledgedAt', 'is', null)
    .execute();
}

export function findUnsentEmail(
  database: Database,
  delivery: Delivery,
): Promise<UnsentEmail | undefined> {
  return database
    .selectFrom('notificationRecipients')
    .innerJoin('notifications', 'notifications.id', 'notificationId')
    .innerJoin('users', 'users.id', 'userId')
    .select(['notifications.content', 'users.email', 'users.phoneNumber', 'users.language'])
    .where((eb) => eb.and(delivery))
    .where('emailedAt', 'is', null)
    .executeTakeFirst();
}

/** Replaces the notifications about `content.path`, in lists and in unsent emails. */
export async function replaceNotificationContent(
  database: Database,
  content: NotificationContent,
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ content })
    .where(NOTIFICATION_PATH, '=', content.path)
    .execute();
}

export async function deleteNotificationsByPath(
  database: Database,
  paths: string[],
): Promise<void> {
  await database
    .deleteFrom('notifications')
    .where(NOTIFICATION_PATH, '=', sql<string>`any(${paths}::text[])`)
    .execute();
}

export async function deleteOtherRecipients(
  database: Database,
  path: string,
  keptUserIds: string[],
): Promise<void> {
  await sql`
    delete from notification_recipients
    where notification_id in (select id from notifications where ${NOTIFICATION_PATH} = ${path})
      and user_id not in (select unnest(${keptUserIds}::uuid[]))
  `.execute(database);
}

/** Deletes the notifications that no other user received. */
export async function deletePrivateNotifications(
  database: Database,
  userId: string,
): Promise<void> {
  await sql`
    delete from notifications
    where id in (select notification_id from notification_recipients where user_id = ${userId})
      and not exists (
        select from notification_recipients
        where notification_id = notifications.id and user_id <> ${userId}
      )
  `.execute(database);
}

/** Takes the notifications that the user received as the compound's staff off the user's list. */
export async function deleteStaffDeliveries(
  database: Database,
  { compoundId, userId }: { compoundId: string; userId: string },
): Promise<void> {
  await sql`
    delete from notification_recipients using notifications
    where notifications.id = notification_id and user_id = ${userId}
      and content ->> 'audience' = 'staff' and content ->> 'compoundId' = ${compoundId}
  `.execute(database);
}
