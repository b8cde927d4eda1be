import type { ComponentType, PropsWithChildren } from 'react';
import type { AppConfig } from './config';
import type { Device } from './ports/device';
import type { FaceCameraProps } from './ports/face-camera';
import type { Haptics } from './ports/haptics';
import type { KeyValueStorage } from './ports/key-value-storage';
import type { LocalFiles } from './ports/local-files';
import type { Network } from './ports/network';
import type { Permissions } from './ports/permissions';

/** What an entry point hands to `createApp`. */
export interface AppDependencies {
  config: AppConfig;
  device: Device;
  haptics: Haptics;
  localFiles: LocalFiles;
  network: Network;
  permissions: Permissions;
  /** For credentials. The operating system encrypts it. */
  secureStorage: KeyValueStorage;
  /** For preferences and cached lists. */
  storage: KeyValueStorage;
  FaceCamera: ComponentType<FaceCameraProps>;
  /** Wraps every screen, inside the router's own providers. */
  RootView: ComponentType<PropsWithChildren>;
}
