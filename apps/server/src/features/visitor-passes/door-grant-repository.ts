import type { Database } from '../../database/database';

export async function deletePassGrants(database: Database, doorId: string): Promise<void> {
  await database.deleteFrom('visitorPassDoors').where('doorId', '=', doorId).execute();
}
