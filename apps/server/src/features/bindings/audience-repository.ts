import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';
import { anyId } from '../../database/expressions';

export interface Audience {
  compoundId: string;
  /** Empty or absent for the whole compound. */
  buildingIds?: string[];
}

/** A condition for any query that has the table `bindings` in scope. */
export function isBindingActiveAt(now: Date): RawBuilder<boolean> {
  return sql`(bindings.status = 'active' and (bindings.ends_at is null or bindings.ends_at > ${now}))`;
}

/** Returns each active resident once. */
export async function listAudienceUserIds(
  database: Database,
  { compoundId, buildingIds = [] }: Audience,
  now: Date,
): Promise<string[]> {
  const residents = await database
    .selectFrom('bindings')
    .innerJoin('units', 'units.id', 'bindings.unitId')
    .select('userId')
    .distinct()
    .where('bindings.compoundId', '=', compoundId)
    .where(isBindingActiveAt(now))
    .$if(buildingIds.length > 0, (query) => query.where('buildingId', '=', anyId(buildingIds)))
    .execute();
  return residents.map((resident) => resident.userId);
}
