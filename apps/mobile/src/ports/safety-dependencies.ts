import type { ComponentType } from 'react';
import type { LocationProvider } from './location-provider';
import type { SoundPlayer } from './sound-player';
import type { WakeLock } from './wake-lock';
import type { WebViewProps } from './web-view';

export interface SafetyDependencies {
  locationProvider: LocationProvider;
  soundPlayer: SoundPlayer;
  wakeLock: WakeLock;
  WebView: ComponentType<WebViewProps>;
}
