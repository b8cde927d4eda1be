import type { Database } from '../../database/database';
import { deleteNotificationsByPath } from '../notifications/subject-repository';
import { deleteCareFlag, listUserCareKeys } from './flag-repository';
import { getCarePaths } from './messages';
import { deleteWelfareChecks } from './welfare-check-repository';

/** Deletes the user's care flags and welfare checks, and the notifications about them. */
export async function eraseUserSpecialCare(database: Database, userId: string): Promise<void> {
  for (const { bindingId } of await listUserCareKeys(database, userId)) {
    await deleteCareFlag(database, bindingId);
    await deleteWelfareChecks(database, bindingId);
    await deleteNotificationsByPath(database, Object.values(getCarePaths(bindingId)));
  }
}
