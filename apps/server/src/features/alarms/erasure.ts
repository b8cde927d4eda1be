import type { Database } from '../../database/database';
import { deleteNotificationsByPath } from '../notifications/subject-repository';
import { getAlarmPath } from './messages';
import { clearAlarmSender } from './repository';

/** Keeps each alarm's type, times and outcome. Call it while the user's bindings still exist. */
export async function anonymizeUserAlarms(database: Database, userId: string): Promise<void> {
  const alarms = await clearAlarmSender(database, userId);
  await deleteNotificationsByPath(database, alarms.map(getAlarmPath));
}
