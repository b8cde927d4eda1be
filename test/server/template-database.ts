import { migrateDatabase } from '@homeward/server/database/migrate';
import { createLogger } from '@homeward/server/logger';
import { createTemporaryDatabase } from '../../dev/database';

export async function createMigratedDatabase() {
  const database = await createTemporaryDatabase();
  await migrateDatabase(database.url, createLogger('warn')).catch(async (error) => {
    await database.drop();
    throw error;
  });
  return database;
}
