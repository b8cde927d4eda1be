import type { Database } from '../../database/database';

/** Identifies the staff member of an import that has no session. */
export async function findUserId(
  database: Database,
  phoneNumber: string,
): Promise<string | undefined> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('phoneNumber', '=', phoneNumber)
    .executeTakeFirst();
  return user?.id;
}
