import type { Page, PageQuery } from '@homeward/contracts/common';
import type { careFlagSchema } from '@homeward/contracts/special-care';
import { type Insertable, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import { fetchPage } from '../../database/pagination';
import type { CareFlags, DB } from '../../database/schema.generated';
import { PERSON_COLUMNS } from './columns';

export type CareFlagRow = z.output<typeof careFlagSchema>;

export interface CareKey {
  compoundId: string;
  bindingId: string;
}

function selectCareFlags(
  database: Database,
  compoundId: string,
  now: Date,
): SelectQueryBuilder<DB, 'careFlags' | 'bindings' | 'users', CareFlagRow> {
  return database
    .selectFrom('careFlags')
    .innerJoin('bindings', 'bindings.id', 'careFlags.bindingId')
    .innerJoin('users', 'users.id', 'bindings.userId')
    .select([
      ...PERSON_COLUMNS,
      'bindings.id',
      'careFlags.status',
      'careFlags.note',
      'careFlags.checkPeriodHours',
      'careFlags.lastCheckInAt',
      sql<Date | null>`case when paused_until > ${now} then paused_until end`.as('pausedUntil'),
    ])
    .where('careFlags.compoundId', '=', compoundId);
}

export function listCareFlags(
  database: Database,
  compoundId: string,
  now: Date,
  pageQuery: PageQuery,
): Promise<Page<CareFlagRow>> {
  return fetchPage(selectCareFlags(database, compoundId, now), 'careFlags.bindingId', pageQuery);
}

export function findCareFlag(
  database: Database,
  { compoundId, bindingId }: CareKey,
  now: Date,
): Promise<CareFlagRow | undefined> {
  return selectCareFlags(database, compoundId, now)
    .where('careFlags.bindingId', '=', bindingId)
    .executeTakeFirst();
}

/** Keeps a consent that was given. A declined flag becomes `requested` again. */
export async function upsertCareFlag(
  database: Database,
  flag: Omit<Insertable<CareFlags>, 'status'>,
): Promise<void> {
  await database
    .insertInto('careFlags')
    .values({ ...flag, status: 'requested' })
    .onConflict((conflict) =>
      conflict.column('bindingId').doUpdateSet({
        ...flag,
        status: sql`case when care_flags.status = 'active' then care_flags.status else 'requested' end`,
      }),
    )
    .execute();
}

export async function updateCareFlag(
  database: Database,
  bindingId: string,
  changes: Updateable<CareFlags>,
): Promise<void> {
  await database.updateTable('careFlags').set(changes).where('bindingId', '=', bindingId).execute();
}

export async function deleteCareFlag(database: Database, bindingId: string): Promise<void> {
  await database.deleteFrom('careFlags').where('bindingId', '=', bindingId).execute();
}
