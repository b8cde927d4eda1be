import { insertDefaultDoors, insertUnit } from '../../dev/seed/records';
import type { TestCompound } from './factories';

/** Adds a building with one unit. `createResident` accepts the result in place of the compound. */
export async function createBuilding(compound: TestCompound, buildingName: string) {
  const { server, compoundId, door } = compound;
  const unit = await insertUnit(server.context, { compoundId, buildingName, unitName: '1' });
  await insertDefaultDoors(server.context, unit, [door.id]);
  const { buildingId } = await server.database
    .selectFrom('units')
    .select('buildingId')
    .where('id', '=', unit.unitId)
    .executeTakeFirstOrThrow();
  return { ...compound, ...unit, buildingId };
}
