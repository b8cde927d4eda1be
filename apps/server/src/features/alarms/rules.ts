import type { alarmMarkerSchema } from '@homeward/contracts/alarms';
import type { CompoundMap, Position } from '@homeward/contracts/maps';
import type { z } from 'zod';
import { findNearestLandmark, isInsideFence } from '../maps/rules';
import type { ViewedAlarm } from './viewer-repository';

export interface AlarmLocation {
  position: Position;
  insideFence: boolean | null;
  nearestBuildingId: string | null;
}

export function locateAlarm(position: Position, { fence, buildings }: CompoundMap): AlarmLocation {
  const insideFence = fence && isInsideFence(position, fence);
  const nearestBuilding = insideFence ? findNearestLandmark(position, buildings) : undefined;
  return { position, insideFence, nearestBuildingId: nearestBuilding?.id ?? null };
}

/** For a neighbor, `medical` becomes `other`: a value of its own would identify it. */
export function toAlarmMarker(alarm: ViewedAlarm): z.output<typeof alarmMarkerSchema> {
  const { id, type, status, address, buildingName, buildingCoordinates, createdAt, hasDetails } =
    alarm;
  const publicFields = { id, status, buildingName, createdAt, hasDetails };
  if (hasDetails) {
    return { ...publicFields, type, address, coordinates: alarm.position ?? buildingCoordinates };
  }
  return {
    ...publicFields,
    type: type === 'medical' ? 'other' : type,
    address: null,
    coordinates: buildingCoordinates,
  };
}
