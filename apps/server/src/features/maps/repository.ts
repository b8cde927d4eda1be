import type { CompoundMap, Landmark } from '@homeward/contracts/maps';
import type { NotNull, RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database';

export function getCompoundMap(database: Database, compoundId: string): Promise<CompoundMap> {
  function selectLandmarks(table: 'buildings' | 'doors'): RawBuilder<Landmark[]> {
    return jsonArrayFrom(
      database
        .selectFrom(table)
        .select(['id', 'name', 'coordinates'])
        .where('compoundId', '=', compoundId)
        .where('coordinates', 'is not', null)
        .orderBy('id')
        .$narrowType<{ coordinates: NotNull }>(),
    );
  }

  return database
    .selectFrom('compounds')
    .select([
      'fence',
      'mapTiles as tiles',
      selectLandmarks('buildings').as('buildings'),
      selectLandmarks('doors').as('gates'),
    ])
    .where('id', '=', compoundId)
    .executeTakeFirstOrThrow();
}
