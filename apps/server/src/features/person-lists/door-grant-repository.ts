import type { Database } from '../../database/database';

export async function deleteEntryGrants(database: Database, doorId: string): Promise<void> {
  await database.deleteFrom('personEntryDoors').where('doorId', '=', doorId).execute();
}
