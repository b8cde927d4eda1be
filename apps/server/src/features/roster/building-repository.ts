import type { RosterBuilding, RosterUnit } from '@homeward/contracts/roster';
import { sql } from 'kysely';
import type { Database } from '../../database/database';

interface RowKey {
  compoundId: string;
  id: string;
}

const BUILDING_UNITS = sql<RosterUnit[]>`(
  select coalesce(json_agg(json_build_object(
    'id', id, 'name', name, 'residenceCount', (select count(*) from residences where unit_id = units.id)
  ) order by name), '[]')
  from units where building_id = buildings.id
)`;

export function listBuildings(database: Database, compoundId: string): Promise<RosterBuilding[]> {
  return database
    .selectFrom('buildings')
    .select(['id', 'name', BUILDING_UNITS.as('units')])
    .where('compoundId', '=', compoundId)
    .orderBy('buildings.name')
    .execute();
}

export function findRow(
  database: Database,
  table: 'buildings' | 'units',
  key: RowKey,
): Promise<{ id: string } | undefined> {
  return database
    .selectFrom(table)
    .select('id')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
}

export function renameRow(
  database: Database,
  table: 'buildings' | 'units',
  key: RowKey,
  name: string,
): Promise<{ id: string } | undefined> {
  return database
    .updateTable(table)
    .set({ name })
    .where((eb) => eb.and(key))
    .returning('id')
    .executeTakeFirst();
}

export function insertBuilding(
  database: Database,
  building: { compoundId: string; name: string },
): Promise<{ id: string }> {
  return database
    .insertInto('buildings')
    .values(building)
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function insertUnit(
  database: Database,
  unit: { compoundId: string; buildingId: string; name: string },
): Promise<{ id: string }> {
  return database.insertInto('units').values(unit).returning('id').executeTakeFirstOrThrow();
}

/** Also deletes the unit's residences. */
export async function deleteUnit(database: Database, unitId: string): Promise<void> {
  await database.deleteFrom('residences').where('unitId', '=', unitId).execute();
  await database.deleteFrom('units').where('id', '=', unitId).execute();
}

/** Also deletes the building's units and residences. */
export async function deleteBuilding(database: Database, buildingId: string): Promise<void> {
  const units = await database
    .selectFrom('units')
    .select('id')
    .where('buildingId', '=', buildingId)
    .execute();
  for (const unit of units) await deleteUnit(database, unit.id);
  await database.deleteFrom('buildings').where('id', '=', buildingId).execute();
}
