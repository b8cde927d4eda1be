import { type Position, positionSchema } from '@homeward/contracts/maps';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { LocationProvider } from '../../ports/location-provider';
import { useServices } from '../../services/services';
import { usePermission } from '../../services/use-permission';
import { convertToGcj02 } from './datum';

const MAX_FIX_AGE_MS = 60_000;

/** Reports each recent, valid fix in GCJ-02. Nothing else converts the phone's position. */
export function subscribeToPositions(
  provider: LocationProvider,
  listener: (position: Position) => void,
): () => void {
  return provider.subscribeToFixes((fix) => {
    // The server would reject an invalid position together with the alarm that carries it.
    if (!positionSchema.safeParse(fix).success) return;
    if (Date.now() - fix.measuredAt > MAX_FIX_AGE_MS) return;
    listener({ ...convertToGcj02(fix), accuracyMeters: fix.accuracyMeters });
  });
}

/** Follows the phone while the screen is focused. It never asks for the permission. */
export function useOwnPosition(): Position | null {
  const { locationProvider } = useServices();
  const isGranted = usePermission('location').status === 'granted';
  const [position, setPosition] = useState<Position | null>(null);

  useFocusEffect(
    useCallback(() => {
      setPosition(null);
      return isGranted ? subscribeToPositions(locationProvider, setPosition) : undefined;
    }, [locationProvider, isGranted]),
  );
  return position;
}
