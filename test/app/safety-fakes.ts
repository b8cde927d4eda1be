import {
  createFakeLocationProvider,
  createFakeSoundPlayer,
  FakeWebView,
} from './fake-alarm-devices';

export function createSafetyFakes() {
  return {
    locationProvider: createFakeLocationProvider(),
    soundPlayer: createFakeSoundPlayer(),
    wakeLock: { keepScreenAwake: jest.fn(() => jest.fn()) },
    WebView: FakeWebView,
  };
}
