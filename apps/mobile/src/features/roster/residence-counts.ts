import type { RosterBuilding } from '@homeward/contracts/roster';

export function countResidences(buildings: RosterBuilding[]): number {
  return buildings
    .flatMap(({ units }) => units)
    .reduce((total, unit) => total + unit.residenceCount, 0);
}
