import type { PhoneEntry, PhoneEntryContent } from '@homeward/contracts/phones';
import type { Insertable } from 'kysely';
import type { Database } from '../../database/database';
import type { PhoneEntries } from '../../database/schema.generated';

export interface PhoneEntryKey {
  compoundId: string;
  entryId: string;
}

export function listPhoneEntries(database: Database, compoundId: string): Promise<PhoneEntry[]> {
  return database
    .selectFrom('phoneEntries')
    .select(['id', 'category', 'label', 'phoneNumber'])
    .where('compoundId', '=', compoundId)
    .orderBy('category')
    .orderBy('id')
    .execute();
}

export async function insertPhoneEntry(
  database: Database,
  entry: Insertable<PhoneEntries>,
): Promise<void> {
  await database.insertInto('phoneEntries').values(entry).execute();
}

export function updatePhoneEntry(
  database: Database,
  { compoundId, entryId }: PhoneEntryKey,
  content: PhoneEntryContent,
): Promise<{ id: string } | undefined> {
  return database
    .updateTable('phoneEntries')
    .set(content)
    .where((eb) => eb.and({ compoundId, id: entryId }))
    .returning('id')
    .executeTakeFirst();
}

export function deletePhoneEntry(
  database: Database,
  { compoundId, entryId }: PhoneEntryKey,
): Promise<{ id: string } | undefined> {
  return database
    .deleteFrom('phoneEntries')
    .where((eb) => eb.and({ compoundId, id: entryId }))
    .returning('id')
    .executeTakeFirst();
}
