import type { Insertable } from 'kysely';
import type { Database } from '../../database/database';
import type { AuditEntries } from '../../database/schema.generated';

export async function insertAuditEntry(
  database: Database,
  entry: Insertable<AuditEntries>,
): Promise<void> {
  await database.insertInto('auditEntries').values(entry).execute();
}
