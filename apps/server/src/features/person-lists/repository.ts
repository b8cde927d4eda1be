import type { Page } from '@homeward/contracts/common';
import type {
  PersonEntry,
  personEntryDetailSchema,
  personListQuerySchema,
} from '@homeward/contracts/person-lists';
import { type Insertable, sql, type Updateable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import { fetchPage } from '../../database/pagination';
import type { PersonEntries } from '../../database/schema.generated';
import { selectIsBindingBlocked, selectIsEntryBlocked } from './columns';

export type EntryDetailRow = Omit<
  z.output<typeof personEntryDetailSchema>,
  'isExpired' | 'passUrl'
> & {
  compoundId: string;
  endsAt: Date | null;
  isBlocked: boolean;
};

const ENTRY_COLUMNS = ['personEntries.id', 'list', 'name', 'note', 'endDate', 'endsAt'] as const;
const IS_LISTED = sql<boolean>`not is_removed`;

export async function insertEntry(
  database: Database,
  entry: Insertable<PersonEntries>,
): Promise<{ id: string }> {
  return database
    .insertInto('personEntries')
    .values(entry)
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function updateEntry(
  database: Database,
  filter: { id: string; compoundId: string; list?: 'allow' },
  changes: Updateable<PersonEntries>,
): Promise<{ id: string } | undefined> {
  return database
    .updateTable('personEntries')
    .set(changes)
    .where((eb) => eb.and(filter))
    .where(IS_LISTED)
    .returning('id')
    .executeTakeFirst();
}

export async function replaceEntryDoors(
  database: Database,
  { compoundId, entryId }: { compoundId: string; entryId: string },
  doorIds: string[],
): Promise<void> {
  await database.deleteFrom('personEntryDoors').where('entryId', '=', entryId).execute();
  await database
    .insertInto('personEntryDoors')
    .columns(['compoundId', 'entryId', 'doorId'])
    .expression(
      sql`select distinct ${compoundId}::uuid, ${entryId}::uuid, unnest(${doorIds}::uuid[])`,
    )
    .execute();
}

export function listEntryRows(
  database: Database,
  compoundId: string,
  { list, ...pageQuery }: z.output<typeof personListQuerySchema>,
): Promise<Page<Omit<PersonEntry, 'isExpired'> & { endsAt: Date | null }>> {
  const query = database
    .selectFrom('personEntries')
    .select(ENTRY_COLUMNS)
    .where((eb) => eb.and({ compoundId, list }))
    .where(IS_LISTED);
  return fetchPage(query, 'id', pageQuery);
}

export function findEntryRow(
  database: Database,
  entryId: string,
  now: Date,
): Promise<EntryDetailRow | undefined> {
  const doors = database
    .selectFrom('personEntryDoors')
    .innerJoin('doors', 'doors.id', 'doorId')
    .select(['doors.id', 'doors.name'])
    .where('entryId', '=', entryId)
    .orderBy('doors.id');

  return database
    .selectFrom('personEntries')
    .leftJoin('users', 'users.id', 'authorUserId')
    .select([
      ...ENTRY_COLUMNS,
      'compoundId',
      'personEntries.phoneNumber',
      'cardLastFourCharacters',
      'photoId',
      'startDate',
      'createdAt',
      'users.displayName as authorName',
      jsonArrayFrom(doors).as('doors'),
      selectIsEntryBlocked(now).as('isBlocked'),
    ])
    .where('personEntries.id', '=', entryId)
    .where(IS_LISTED)
    .executeTakeFirst();
}

export async function isBindingBlocked(
  database: Database,
  bindingId: string,
  now: Date,
): Promise<boolean> {
  const { isBlocked } = await database
    .selectFrom('bindings')
    .select(selectIsBindingBlocked(now).as('isBlocked'))
    .where('id', '=', bindingId)
    .executeTakeFirstOrThrow();
  return isBlocked;
}
