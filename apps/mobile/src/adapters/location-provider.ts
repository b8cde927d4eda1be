// Unlike the classic API, `next` also works on Android phones without Google Play services.
import { Location, LocationProfile, type Position } from 'expo-location/next';
import type { LocationFix, LocationProvider } from '../ports/location-provider';

function toLocationFix({ coordinates, horizontalAccuracy, timestamp }: Position): LocationFix {
  return { ...coordinates, accuracyMeters: horizontalAccuracy, measuredAt: timestamp };
}

function startWatcher(listener: (fix: LocationFix) => void): () => void {
  let needsCachedFix = true;
  const watcher = Location.watchPosition({
    profile: LocationProfile.OTHER_NAVIGATION,
    onPosition(position) {
      needsCachedFix = false;
      listener(toLocationFix(position));
    },
  });
  // A `timeout` of 0 returns the cached fix. If that fails, the watcher still reports.
  Location.getPosition({ timeout: 0 })
    .then((position) => {
      if (position && needsCachedFix) listener(toLocationFix(position));
    })
    .catch(() => undefined);

  return () => {
    needsCachedFix = false;
    watcher.dispose();
  };
}

export const nativeLocationProvider: LocationProvider = {
  subscribeToFixes(listener) {
    try {
      return startWatcher(listener);
    } catch {
      // `watchPosition` throws without the permission, and when location services are off.
      return () => undefined;
    }
  },
};
