import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { anyId } from '../../database/expressions';

export interface UnitDoor {
  unitId: string;
  doorId: string;
}

/** Serializes with approvals, each of which copies its unit's default doors once. */
export async function lockApplications(database: Database, unitIds: string[]): Promise<void> {
  await database
    .selectFrom('bindings')
    .select('id')
    .where('unitId', '=', anyId(unitIds))
    .where('status', '=', sql.lit('pending'))
    .orderBy('id')
    .forShare()
    .execute();
}

/** Skips a member from whom the owner has withheld one of the unit's default doors. */
export async function grantUnitDoors(database: Database, unitDoors: UnitDoor[]): Promise<void> {
  await sql`
    with added as (
      select "unitId" as unit_id, "doorId" as door_id
      from jsonb_to_recordset(${JSON.stringify(unitDoors)}) as pair ("unitId" uuid, "doorId" uuid)
    )
    insert into binding_doors (compound_id, binding_id, door_id)
    select compound_id, id, door_id from bindings join added using (unit_id)
    where status in ('active', 'suspended') and (owner_binding_id is null or not exists (
      select door_id from binding_doors where binding_id = bindings.owner_binding_id
      intersect select door_id from unit_default_doors where unit_id = bindings.unit_id
      except select door_id from added where unit_id = bindings.unit_id
      except select door_id from binding_doors where binding_id = bindings.id
    ))
    on conflict do nothing
  `.execute(database);
}

export async function revokeUnitDoors(database: Database, unitDoors: UnitDoor[]): Promise<void> {
  await sql`
    delete from binding_doors
    using bindings, jsonb_to_recordset(${JSON.stringify(unitDoors)}) as pair ("unitId" uuid, "doorId" uuid)
    where bindings.id = binding_id and unit_id = "unitId" and door_id = "doorId"
  `.execute(database);
}

export async function grantDoorToStaff(
  database: Database,
  { compoundId, doorId }: { compoundId: string; doorId: string },
): Promise<void> {
  await database
    .insertInto('bindingDoors')
    .columns(['compoundId', 'bindingId', 'doorId'])
    .expression((eb) =>
      eb
        .selectFrom('bindings')
        .select(['compoundId', 'id', eb.val(doorId).as('doorId')])
        .where((filter) => filter.and({ compoundId, role: 'staff', status: 'active' })),
    )
    .execute();
}

export async function deleteBindingGrants(database: Database, doorId: string): Promise<void> {
  await database.deleteFrom('bindingDoors').where('doorId', '=', doorId).execute();
}
