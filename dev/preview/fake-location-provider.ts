import type { LocationProvider } from '@homeward/mobile/src/ports/location-provider';
import { readSettings } from './settings';

const FIX_INTERVAL_MS = 500;
const ACCURACY_METERS = 12;

/** WGS-84 positions in and around the first demo compound. */
const SIMULATED_POSITIONS = {
  garden: { latitude: 30.282108, longitude: 120.095706 },
  insideFence: { latitude: 30.282269, longitude: 120.096383 },
  outsideFence: { latitude: 30.282269, longitude: 120.096799 },
  noSignal: null,
};

export const fakeLocationProvider: LocationProvider = {
  subscribeToFixes(listener) {
    const timer = setInterval(() => {
      const { location, permissionStatuses } = readSettings();
      const coordinates = SIMULATED_POSITIONS[location];
      if (!coordinates || permissionStatuses.location !== 'granted') return;
      listener({ ...coordinates, accuracyMeters: ACCURACY_METERS, measuredAt: Date.now() });
    }, FIX_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
