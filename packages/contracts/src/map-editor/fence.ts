import { area } from '@turf/area';
import { kinks } from '@turf/kinks';
import type { ValidationCode } from '../common';
import type { Coordinates } from '../maps';

const MIN_VERTEX_COUNT = 3;
const MAX_VERTEX_COUNT = 200;
const MIN_AREA_SQUARE_METERS = 100;

/** Returns null when `vertices` form a simple polygon that can enclose a compound. */
export function findFenceProblem(vertices: Coordinates[]): ValidationCode | null {
  if (vertices.length < MIN_VERTEX_COUNT) return 'fenceTooSmall';
  if (vertices.length > MAX_VERTEX_COUNT) return 'fenceTooDetailed';

  const closedRing = [...vertices, ...vertices.slice(0, 1)];
  const polygon = {
    type: 'Polygon' as const,
    coordinates: [closedRing.map(({ longitude, latitude }) => [longitude, latitude])],
  };
  if (kinks(polygon).features.length > 0) return 'fenceCrossesItself';
  return area(polygon) < MIN_AREA_SQUARE_METERS ? 'fenceTooSmall' : null;
}
