import type { Language } from '@homeward/contracts/common';
import { formatBuildingName } from '@homeward/contracts/compounds';
import type { UnitDoors } from '@homeward/contracts/door-settings';

export function groupByBuilding(
  units: UnitDoors[],
  language: Language,
): { label: string; units: UnitDoors[] }[] {
  const buildingNames = new Set(units.map((unit) => unit.buildingName));
  return [...buildingNames].map((buildingName) => ({
    label: formatBuildingName(buildingName, language),
    units: units.filter((unit) => unit.buildingName === buildingName),
  }));
}
