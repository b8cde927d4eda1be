import type { NotificationCategory } from '@homeward/contracts/notifications';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { EmailSettings } from './rules';

interface MutedCategory {
  userId: string;
  category: NotificationCategory;
}

export function getEmailSettings(database: Database, userId: string): Promise<EmailSettings> {
  return database
    .selectNoFrom([
      sql<boolean>`exists (
        select from bindings where user_id = ${userId} and role = 'staff' and status = 'active'
      )`.as('isStaff'),
      sql<string[]>`array(
        select category from muted_notification_categories where user_id = ${userId}
      )`.as('mutedCategories'),
    ])
    .executeTakeFirstOrThrow();
}

export async function insertMutedCategory(database: Database, row: MutedCategory): Promise<void> {
  await database
    .insertInto('mutedNotificationCategories')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteMutedCategory(database: Database, row: MutedCategory): Promise<void> {
  await database
    .deleteFrom('mutedNotificationCategories')
    .where((eb) => eb.and(row))
    .execute();
}
