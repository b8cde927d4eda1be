import type { Database } from '../../database/database';

export async function listOwnedIds(
  database: Database,
  table: 'bindings' | 'sessions',
  userId: string,
): Promise<string[]> {
  const rows = await database.selectFrom(table).select('id').where('userId', '=', userId).execute();
  return rows.map((row) => row.id);
}
