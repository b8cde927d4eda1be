import type { Address } from '@homeward/contracts/compounds';
import { type Expression, type RawBuilder, sql } from 'kysely';

/** For a query that has the tables `residences`, `units` and `buildings` in scope. */
export const RESIDENCE_ADDRESS = sql<Address>`json_build_object(
  'buildingName', buildings.name, 'unitName', units.name, 'roomNumber', residences.room_number
)`;

export function selectTimeZone(compoundId: string): RawBuilder<string> {
  return sql`(select time_zone from compounds where id = ${compoundId})`;
}

export function selectResidenceId(
  compoundId: string,
  { buildingName, unitName, roomNumber }: Address,
): RawBuilder<string | null> {
  return sql`(
    select residences.id from buildings
    join units on units.building_id = buildings.id
    join residences on residences.unit_id = units.id
    where buildings.compound_id = ${compoundId} and buildings.name = ${buildingName}
      and units.name = ${unitName} and residences.room_number = ${roomNumber}
  )`;
}

export function selectResidenceAddress(
  residenceId: Expression<unknown>,
): RawBuilder<Address | null> {
  return sql`(
    select ${RESIDENCE_ADDRESS}
    from residences
    join units on units.id = residences.unit_id
    join buildings on buildings.id = units.building_id
    where residences.id = ${residenceId}
  )`;
}
