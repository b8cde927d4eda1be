import type { SafetyDependencies } from '../ports/safety-dependencies';
import { nativeLocationProvider } from './location-provider';
import { nativeSoundPlayer } from './sound-player';
import { nativeWakeLock } from './wake-lock';
import { NativeWebView } from './web-view';

export function createSafetyAdapters(): SafetyDependencies {
  return {
    locationProvider: nativeLocationProvider,
    soundPlayer: nativeSoundPlayer,
    wakeLock: nativeWakeLock,
    WebView: NativeWebView,
  };
}
