import type { ComponentType, PropsWithChildren } from 'react';
import type { AppConfig } from './config';
import type { Device } from './ports/device';
import type { Display } from './ports/display';
import type { FaceCameraProps } from './ports/face-camera';
import type { Haptics } from './ports/haptics';
import type { KeyValueStorage } from './ports/key-value-storage';
import type { LocalFiles } from './ports/local-files';
import type { Network } from './ports/network';
import type { Permissions } from './ports/permissions';
import type { QrScannerProps } from './ports/qr-scanner';
import type { QuickActions } from './ports/quick-actions';
import type { Sharing } from './ports/sharing';

/** What an entry point hands to `createApp`. */
export interface AppDependencies {
  config: AppConfig;
  device: Device;
  display: Display;
  haptics: Haptics;
  localFiles: LocalFiles;
  network: Network;
  permissions: Permissions;
  quickActions: QuickActions;
  sharing: Sharing;
  /** For credentials. The operating system encrypts it. */
  secureStorage: KeyValueStorage;
  /** For preferences and cached lists. */
  storage: KeyValueStorage;
  FaceCamera: ComponentType<FaceCameraProps>;
  QrScanner: ComponentType<QrScannerProps>;
  /** Wraps every screen, inside the router's own providers. */
  RootView: ComponentType<PropsWithChildren>;
}
