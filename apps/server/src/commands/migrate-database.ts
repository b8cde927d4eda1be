import { Command } from 'commander';
import { loadConfig } from '../config';
import { migrateDatabase } from '../database/migrate';
import { createLogger } from '../logger';

export const migrateDatabaseCommand = new Command('migrate-database')
  .description('Apply pending migrations. The server also does this when it starts.')
  .action(async () => {
    await migrateDatabase(loadConfig().databaseUrl, createLogger('warn', process.stderr));
    console.log('The database is up to date.');
  });
