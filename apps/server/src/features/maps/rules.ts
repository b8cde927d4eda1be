import type { Coordinates, Landmark } from '@homeward/contracts/maps';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

function toGeoJsonPosition({ longitude, latitude }: Coordinates): number[] {
  return [longitude, latitude];
}

/** A point on the fence is inside it. */
export function isInsideFence(point: Coordinates, fence: Coordinates[]): boolean {
  const closedRing = [...fence, ...fence.slice(0, 1)].map(toGeoJsonPosition);
  return booleanPointInPolygon(toGeoJsonPosition(point), {
    type: 'Polygon',
    coordinates: [closedRing],
  });
}

/** Uses an equirectangular approximation, which is sufficient within one compound. */
export function findNearestLandmark(
  point: Coordinates,
  landmarks: Landmark[],
): Landmark | undefined {
  const longitudeScale = Math.cos((point.latitude * Math.PI) / 180);

  function getDistance({ coordinates }: Landmark): number {
    return Math.hypot(
      coordinates.latitude - point.latitude,
      (coordinates.longitude - point.longitude) * longitudeScale,
    );
  }

  return landmarks.toSorted((first, second) => getDistance(first) - getDistance(second))[0];
}
