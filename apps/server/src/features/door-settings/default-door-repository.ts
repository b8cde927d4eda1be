import type { UnitDoors } from '@homeward/contracts/door-settings';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database';
import { anyId } from '../../database/expressions';
import type { UnitDoor } from '../bindings/bulk-grant-repository';

export function listUnitDoors(database: Database, compoundId: string): Promise<UnitDoors[]> {
  return database
    .selectFrom('units')
    .innerJoin('buildings', 'buildings.id', 'units.buildingId')
    .select((eb) => [
      'units.id',
      'buildings.name as buildingName',
      'units.name as unitName',
      jsonArrayFrom(
        eb
          .selectFrom('unitDefaultDoors')
          .innerJoin('doors', 'doors.id', 'doorId')
          .select(['doors.id', 'doors.name'])
          .whereRef('unitId', '=', 'units.id')
          .orderBy('doors.id'),
      ).as('doors'),
    ])
    .where('units.compoundId', '=', compoundId)
    .orderBy('buildings.name')
    .orderBy('units.name')
    .execute();
}

/** Returns the pairs that are new. */
export function addDefaultDoors(
  database: Database,
  unitIds: string[],
  doorIds: string[],
): Promise<UnitDoor[]> {
  return database
    .insertInto('unitDefaultDoors')
    .columns(['compoundId', 'unitId', 'doorId'])
    .expression((eb) =>
      eb
        .selectFrom('units')
        .innerJoin('doors', 'doors.compoundId', 'units.compoundId')
        .select(['units.compoundId', 'units.id as unitId', 'doors.id as doorId'])
        .where('units.id', '=', anyId(unitIds))
        .where('doors.id', '=', anyId(doorIds)),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning(['unitId', 'doorId'])
    .execute();
}

/** Returns the pairs that existed. */
export function deleteDefaultDoors(
  database: Database,
  unitIds: string[],
  doorIds: string[],
): Promise<UnitDoor[]> {
  return database
    .deleteFrom('unitDefaultDoors')
    .where('unitId', '=', anyId(unitIds))
    .where('doorId', '=', anyId(doorIds))
    .returning(['unitId', 'doorId'])
    .execute();
}
