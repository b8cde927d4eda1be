import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database';
import { anyId, ROW_COUNT } from '../../database/expressions';
import type { DB } from '../../database/schema.generated';
import { isBindingActive } from './active-condition';

export interface Audience {
  compoundId: string;
  /** Empty or absent for the whole compound. */
  buildingIds?: string[];
}

/** Selects each active resident once. */
function selectAudience(
  database: Database,
  { compoundId, buildingIds = [] }: Audience,
  now: Date,
): SelectQueryBuilder<DB, 'bindings', { userId: string }> {
  const unitIds = database
    .selectFrom('units')
    .select('id')
    .where('buildingId', '=', anyId(buildingIds));
  return database
    .selectFrom('bindings')
    .select('userId')
    .distinct()
    .where('compoundId', '=', compoundId)
    .where('unitId', 'is not', null)
    .where(isBindingActive('bindings', now))
    .$if(buildingIds.length > 0, (query) => query.where('unitId', 'in', unitIds));
}

export async function listAudienceUserIds(
  database: Database,
  audience: Audience,
  now: Date,
): Promise<string[]> {
  const residents = await selectAudience(database, audience, now).execute();
  return residents.map((resident) => resident.userId);
}

export async function countAudience(
  database: Database,
  audience: Audience,
  now: Date,
): Promise<number> {
  const { count } = await database
    .selectFrom(selectAudience(database, audience, now).as('audience'))
    .select(ROW_COUNT.as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function filterCompoundUsers(
  database: Database,
  { compoundId, userIds }: { compoundId: string; userIds: string[] },
  now: Date,
): Promise<string[]> {
  const users = await database
    .selectFrom('bindings')
    .select('userId')
    .distinct()
    .where('compoundId', '=', compoundId)
    .where('userId', '=', anyId(userIds))
    .where(isBindingActive('bindings', now))
    .execute();
  return users.map((user) => user.userId);
}
