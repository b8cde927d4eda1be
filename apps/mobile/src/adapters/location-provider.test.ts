import { Location } from 'expo-location/next';
import { nativeLocationProvider } from './location-provider';

jest.mock('expo-location/next', () => ({
  Location: { watchPosition: jest.fn(), getPosition: jest.fn() },
  LocationProfile: {},
}));
jest.useFakeTimers();

const CACHED_AT = 1_000;
const WATCHED_AT = 2_000;
const watcher = { dispose: jest.fn() };

function buildPosition(timestamp) {
  return { coordinates: { latitude: 30, longitude: 120 }, horizontalAccuracy: 8, timestamp };
}

function subscribeToFixTimes() {
  const fixTimes = [];
  const unsubscribe = nativeLocationProvider.subscribeToFixes((fix) =>
    fixTimes.push(fix.measuredAt),
  );
  return { fixTimes, unsubscribe };
}

beforeEach(() => {
  Location.watchPosition.mockReturnValue(watcher);
  Location.getPosition.mockResolvedValue(buildPosition(CACHED_AT));
});

it('reports the cached fix while the watcher has none', async () => {
  const { fixTimes } = subscribeToFixTimes();

  await jest.runAllTimersAsync();

  expect(fixTimes).toEqual([CACHED_AT]);
});

it('drops a cached fix that arrives after a new one', async () => {
  const { fixTimes } = subscribeToFixTimes();

  Location.watchPosition.mock.lastCall[0].onPosition(buildPosition(WATCHED_AT));
  await jest.runAllTimersAsync();

  expect(fixTimes).toEqual([WATCHED_AT]);
});

it('disposes of the watcher when the listener unsubscribes', () => {
  subscribeToFixTimes().unsubscribe();

  expect(watcher.dispose).toHaveBeenCalledTimes(1);
});

it('does not throw when location services are off', () => {
  Location.watchPosition.mockImplementation(() => {
    throw new Error('Location services are disabled');
  });

  expect(() => subscribeToFixTimes().unsubscribe()).not.toThrow();
});
