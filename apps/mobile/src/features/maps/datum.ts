import type { Coordinates } from '@homeward/contracts/maps';
import gcoord, { type CRSTypes } from 'gcoord';

function convertDatum(point: Coordinates, source: CRSTypes, target: CRSTypes): Coordinates {
  const [longitude, latitude] = gcoord.transform<[number, number]>(
    [point.longitude, point.latitude],
    source,
    target,
  );
  return { latitude, longitude };
}

export function convertToGcj02(wgs84Point: Coordinates): Coordinates {
  return convertDatum(wgs84Point, gcoord.WGS84, gcoord.GCJ02);
}

export function convertToWgs84(gcj02Point: Coordinates): Coordinates {
  return convertDatum(gcj02Point, gcoord.GCJ02, gcoord.WGS84);
}
