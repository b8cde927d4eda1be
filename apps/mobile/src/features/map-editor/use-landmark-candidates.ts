import { formatBuildingName } from '@homeward/contracts/compounds';
import { useFormat } from '../../i18n/use-format';
import { useCompoundPath } from '../bindings/binding-selection';
import { useCompound } from '../compounds/queries';
import { useCompoundDoors } from '../doors/queries';
import type { LandmarkLayer } from './map-edits';

export interface LandmarkCandidate {
  id: string;
  name: string;
  label: string;
}

/** Returns what the map can show. A building's own doors would cover the building. */
export function useLandmarkCandidates(): Record<LandmarkLayer, LandmarkCandidate[]> {
  const { language } = useFormat();
  const doors = useCompoundDoors().data ?? [];
  const buildings = useCompound(useCompoundPath().compoundId).data?.buildings ?? [];
  return {
    gates: doors
      .filter(({ kind }) => kind !== 'door')
      .map(({ id, name }) => ({ id, name, label: name })),
    buildings: buildings.map(({ id, name }) => ({
      id,
      name,
      label: formatBuildingName(name, language),
    })),
  };
}
