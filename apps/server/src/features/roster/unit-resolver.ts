import {
  type Address,
  normalizeBuildingName,
  normalizeUnitName,
} from '@homeward/contracts/compounds';
import type { Database } from '../../database/database';
import { requireFound } from '../../http/api-error';
import { OMITTED_UNIT_NAME } from '../../spreadsheets/formats/address-columns';
import { findCompoundDetail } from '../compounds/repository';
import { insertBuilding, insertUnit } from './building-repository';

const DEFAULT_UNIT_NAME = '1';

function findOnlyUnitName(unitNames: string[]): string | undefined {
  return unitNames.length > 1 ? undefined : (unitNames[0] ?? DEFAULT_UNIT_NAME);
}

/**
 * Returns a function that gives an address's unit ID, and creates a missing building or unit. It
 * gives undefined when the address omits the unit and the building has several.
 */
export async function createUnitResolver(
  database: Database,
  compoundId: string,
): Promise<(address: Address) => Promise<string | undefined>> {
  const buildings = new Map<string, { id: string; unitIds: Map<string, string> }>();
  const compound = requireFound(await findCompoundDetail(database, compoundId), { compoundId });
  for (const { id, name, units } of compound.buildings) {
    const unitIds = new Map(units.map((unit) => [normalizeUnitName(unit.name), unit.id]));
    buildings.set(normalizeBuildingName(name), { id, unitIds });
  }

  return async ({ buildingName, unitName: statedUnitName }) => {
    let building = buildings.get(buildingName);
    if (!building) {
      const { id } = await insertBuilding(database, { compoundId, name: buildingName });
      building = { id, unitIds: new Map() };
      buildings.set(buildingName, building);
    }

    const unitName =
      statedUnitName === OMITTED_UNIT_NAME
        ? findOnlyUnitName([...building.unitIds.keys()])
        : statedUnitName;
    if (!unitName) return undefined;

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
