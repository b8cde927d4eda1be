import type { Coordinates } from '@homeward/contracts/maps';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../ui/chip';
import { addVertex, type LandmarkLayer, removeLandmark, setLandmark } from './map-edits';
import type { MapDraft } from './use-map-draft';
import type { LandmarkCandidate } from './use-landmark-candidates';

/** What the editor does and shows while one layer is selected. */
export interface MapTool {
  hint: string;
  /** Undefined while there is nothing to mark. */
  markPoint?: (coordinates: Coordinates) => void;
  removal?: { label: string; onPress: () => void };
  selection?: { options: Option<string>[]; value: string; onChange: (id: string) => void };
}

export function useFenceTool({ map, applyEdit }: MapDraft): MapTool {
  const { t } = useTranslation();
  const removal = {
    label: t('mapEditor.clearFence'),
    onPress: () => applyEdit({ ...map, fence: null }),
  };
  return {
    hint: t('mapEditor.fenceHint'),
    markPoint: (coordinates) => applyEdit(addVertex(map, coordinates)),
    removal: map.fence ? removal : undefined,
  };
}

/** Unless the user selects another, it targets the first candidate that is not on the map. */
export function useLandmarkTool(
  { map, applyEdit }: MapDraft,
  layer: LandmarkLayer,
  candidates: LandmarkCandidate[],
): MapTool {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  if (candidates.length === 0) return { hint: t(`mapEditor.noLandmarks.${layer}`) };

  const mappedIds = map[layer].map((landmark) => landmark.id);
  const target =
    candidates.find(({ id }) => id === selectedId) ??
    candidates.find(({ id }) => !mappedIds.includes(id));
  const selection = {
    options: candidates.map(({ id, label }) => ({ value: id, label })),
    value: target?.id ?? '',
    onChange: setSelectedId,
  };
  if (!target) return { hint: t('mapEditor.chooseLandmark'), selection };

  const { id, name, label } = target;
  const removal = {
    label: t('mapEditor.removeLandmark'),
    onPress: () => applyEdit(removeLandmark(map, layer, id)),
  };
  return {
    hint: t('mapEditor.landmarkHint', { name: label }),
    markPoint(coordinates) {
      applyEdit(setLandmark(map, layer, { id, name, coordinates }));
      if (!mappedIds.includes(id)) setSelectedId(undefined);
    },
    removal: mappedIds.includes(id) ? removal : undefined,
    selection,
  };
}
