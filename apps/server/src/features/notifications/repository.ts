import type { Language } from '@homeward/contracts/common';
import type { NotificationContent } from '@homeward/contracts/notifications';
import { sql } from 'kysely';
import type { Database } from '../../database/database';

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
  notification: { content: NotificationContent; createdAt: Date },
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
