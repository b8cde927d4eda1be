import type { Insertable, SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database';
import type { DB, HealthCodes } from '../../database/schema.generated';
import type { StoredHealthCode } from './rules';

export function selectStoredHealthCodes(
  database: Database,
): SelectQueryBuilder<Pick<DB, 'bindings'>, 'bindings', StoredHealthCode> {
  return database
    .selectFrom('bindings')
    .innerJoin('compounds', 'compounds.id', 'bindings.compoundId')
    .leftJoin('healthCodes', (join) =>
      join
        .onRef('healthCodes.userId', '=', 'bindings.userId')
        .onRef('healthCodes.compoundId', '=', 'compounds.id'),
    )
    .select([
      'compounds.usesHealthCodes as isEnabled',
      'healthCodes.status',
      'healthCodes.endDate',
      'healthCodes.endsAt',
    ]);
}

/** Returns undefined when the compound has no such binding. */
export function findStoredHealthCode(
  database: Database,
  { compoundId, bindingId }: { compoundId: string; bindingId: string },
): Promise<StoredHealthCode | undefined> {
  return selectStoredHealthCodes(database)
    .where('bindings.id', '=', bindingId)
    .where('bindings.compoundId', '=', compoundId)
    .executeTakeFirst();
}

export async function upsertHealthCode(
  database: Database,
  healthCode: Insertable<HealthCodes>,
): Promise<void> {
  await database
    .insertInto('healthCodes')
    .values(healthCode)
    .onConflict((conflict) => conflict.columns(['userId', 'compoundId']).doUpdateSet(healthCode))
    .execute();
}
