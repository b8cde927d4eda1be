import type { Address } from '@homeward/contracts/compounds';
import { type Expression, type RawBuilder, sql } from 'kysely';

/** For a query that has the tables `residences`, `units` and `buildings` in scope. */
export const RESIDENCE_ADDRESS = sql<Address>`json_build_object(
  'buildingName', buildings.name, 'unitName', units.name, 'roomNumber', residences.room_number
)`;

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
