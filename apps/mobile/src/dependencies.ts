import type { ComponentType, PropsWithChildren } from 'react';
import type { AppConfig } from './config';
import type { CallMedia, CallVideoProps } from './ports/call-media';
import type { Clipboard } from './ports/clipboard';
import type { Device } from './ports/device';
import type { Display } from './ports/display';
import type { Documents } from './ports/documents';
import type { FaceCameraProps } from './ports/face-camera';
import type { Haptics } from './ports/haptics';
import type { KeyValueStorage } from './ports/key-value-storage';
import type { LocalFiles } from './ports/local-files';
import type { LocationProvider } from './ports/location-provider';
import type { Network } from './ports/network';
import type { Permissions } from './ports/permissions';
import type { PhotoPicker } from './ports/photo-picker';
import type { QrScannerProps } from './ports/qr-scanner';
import type { QuickActions } from './ports/quick-actions';
import type { Sharing } from './ports/sharing';
import type { SoundPlayer } from './ports/sound-player';
import type { StreamPlayerProps } from './ports/stream-player';
import type { WakeLock } from './ports/wake-lock';
import type { WebViewProps } from './ports/web-view';

/** What an entry point hands to `createApp`. */
export interface AppDependencies {
  callMedia: CallMedia;
  clipboard: Clipboard;
  config: AppConfig;
  device: Device;
  display: Display;
  documents: Documents;
  haptics: Haptics;
  localFiles: LocalFiles;
  locationProvider: LocationProvider;
  network: Network;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  quickActions: QuickActions;
  /** For credentials. The operating system encrypts it. */
  secureStorage: KeyValueStorage;
  sharing: Sharing;
  soundPlayer: SoundPlayer;
  /** For preferences and cached lists. */
  storage: KeyValueStorage;
  wakeLock: WakeLock;
  CallVideo: ComponentType<CallVideoProps>;
  FaceCamera: ComponentType<FaceCameraProps>;
  QrScanner: ComponentType<QrScannerProps>;
  /** Wraps every screen, inside the router's own providers. */
  RootView: ComponentType<PropsWithChildren>;
  StreamPlayer: ComponentType<StreamPlayerProps>;
  WebView: ComponentType<WebViewProps>;
}
