import type { SafetyDependencies } from '@homeward/mobile/src/ports/safety-dependencies';
import { fakeLocationProvider } from './fake-location-provider';
import { fakeSoundPlayer } from './fake-sound-player';
import { FakeWebView } from './fake-web-view';

export function createSafetyFakes(): SafetyDependencies {
  return {
    locationProvider: fakeLocationProvider,
    soundPlayer: fakeSoundPlayer,
    wakeLock: { keepScreenAwake: () => () => undefined },
    WebView: FakeWebView,
  };
}
