import {
  type Address,
  normalizeBuildingName,
  normalizeUnitName,
} from '@homeward/contracts/compounds';
import type { Database } from '../../database/database';
import { insertBuilding, insertUnit, listBuildings } from './building-repository';

/** Returns a function that gives an address's unit ID, and creates a missing building or unit. */
export async function createUnitResolver(
  database: Database,
  compoundId: string,
): Promise<(address: Address) => Promise<string>> {
  const buildings = new Map<string, { id: string; unitIds: Map<string, string> }>();
  for (const { id, name, units } of await listBuildings(database, compoundId)) {
    const unitIds = new Map(units.map((unit) => [normalizeUnitName(unit.name), unit.id]));
    buildings.set(normalizeBuildingName(name), { id, unitIds });
  }

  return async ({ buildingName, unitName }) => {
    let building = buildings.get(buildingName);
    if (!building) {
      const { id } = await insertBuilding(database, { compoundId, name: buildingName });
      building = { id, unitIds: new Map() };
      buildings.set(buildingName, building);
    }

    const unitId = building.unitIds.get(unitName);
    if (unitId) return unitId;
    const unit = await insertUnit(database, {
      compoundId,
      buildingId: building.id,
      name: unitName,
    });
    building.unitIds.set(unitName, unit.id);
    return unit.id;
  };
}
