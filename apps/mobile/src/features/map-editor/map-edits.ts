import type { CompoundMap, Coordinates, Landmark } from '@homeward/contracts/maps';

export type LandmarkLayer = 'gates' | 'buildings';

/** Ignores a repeat of the last vertex, as from two taps during one location fix. */
export function addVertex(map: CompoundMap, vertex: Coordinates): CompoundMap {
  const vertices = map.fence ?? [];
  const lastVertex = vertices.at(-1);
  if (lastVertex?.latitude === vertex.latitude && lastVertex.longitude === vertex.longitude)
    return map;
  return { ...map, fence: [...vertices, vertex] };
}

export function moveVertex(
  map: CompoundMap,
  movedIndex: number,
  coordinates: Coordinates,
): CompoundMap {
  const fence = map.fence?.map((vertex, index) => (index === movedIndex ? coordinates : vertex));
  return { ...map, fence: fence ?? null };
}

export function removeLandmark(map: CompoundMap, layer: LandmarkLayer, id: string): CompoundMap {
  return { ...map, [layer]: map[layer].filter((landmark) => landmark.id !== id) };
}

export function setLandmark(
  map: CompoundMap,
  layer: LandmarkLayer,
  landmark: Landmark,
): CompoundMap {
  return { ...map, [layer]: [...removeLandmark(map, layer, landmark.id)[layer], landmark] };
}
