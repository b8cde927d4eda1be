import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { anyId } from '../../database/expressions';

/** Locks the active admins of every compound in which the user is staff. */
export function lockFellowAdmins(
  database: Database,
  userId: string,
): Promise<{ compoundId: string; userId: string }[]> {
  const staffCompoundIds = database
    .selectFrom('bindings')
    .select('compoundId')
    .where((eb) => eb.and({ userId, role: 'staff' }));
  return database
    .selectFrom('bindings')
    .select(['compoundId', 'userId'])
    .where('compoundId', 'in', staffCompoundIds)
    .where(sql<boolean>`role = 'staff' and status = 'active' and 'admin' = any(staff_roles)`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function deleteBindingRows(database: Database, bindingIds: string[]): Promise<void> {
  // Removed members still refer to their former owner.
  await database
    .updateTable('bindings')
    .set({ ownerBindingId: null })
    .where('ownerBindingId', '=', anyId(bindingIds))
    .execute();
  await database.deleteFrom('bindings').where('id', '=', anyId(bindingIds)).execute();
}
