import type { Insertable } from 'kysely';
import type { Database } from '../../database/database';
import type { HealthCodes } from '../../database/schema.generated';
import type { StoredHealthCode } from './rules';

/** Returns undefined when the compound has no such binding. */
export function findStoredHealthCode(
  database: Database,
  { compoundId, bindingId }: { compoundId: string; bindingId: string },
): Promise<StoredHealthCode | undefined> {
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
    ])
    .where('bindings.id', '=', bindingId)
    .where('compounds.id', '=', compoundId)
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
