import {
  notificationCategorySchema,
  type NotificationPreference,
} from '@homeward/contracts/notifications';
import type { Context } from '../../context';
import { ApiError } from '../../http/api-error';
import { publishDataChanged } from '../../realtime/realtime-bus';
import {
  deleteMutedCategory,
  getEmailSettings,
  insertMutedCategory,
} from './preference-repository';
import { getPreference } from './rules';

export async function listPreferences(
  { database }: Context<'database'>,
  userId: string,
): Promise<NotificationPreference[]> {
  const settings = await getEmailSettings(database, userId);
  return notificationCategorySchema.options.map((category) => getPreference(settings, category));
}

export async function setPreference(
  context: Context<'database' | 'realtimeBus'>,
  userId: string,
  { category, isEmailEnabled }: Omit<NotificationPreference, 'isLocked'>,
): Promise<void> {
  const { database } = context;
  const { isLocked } = getPreference(await getEmailSettings(database, userId), category);
  if (isLocked && !isEmailEnabled)
    throw new ApiError('forbidden', `Staff cannot turn off category ${category}`);

  if (isEmailEnabled) await deleteMutedCategory(database, { userId, category });
  else await insertMutedCategory(database, { userId, category });
  publishDataChanged(context, [userId], ['notificationPreferences']);
}
