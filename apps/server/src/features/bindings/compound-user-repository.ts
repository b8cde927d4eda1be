import type { Database } from '../../database/database';

/** Returns each resident and each staff member once. */
export async function listCompoundUserIds(
  database: Database,
  compoundId: string,
): Promise<string[]> {
  const users = await database
    .selectFrom('bindings')
    .select('userId')
    .distinct()
    .where((eb) => eb.and({ compoundId, status: 'active' }))
    .execute();
  return users.map((user) => user.userId);
}
