import type { AppDependencies } from '@homeward/mobile/src/dependencies';
import {
  browserDevice,
  browserLocalFiles,
  browserNetwork,
  createBrowserStorage,
} from './browser-adapters';
import { FakeFaceCamera } from './fake-face-camera';
import { fakePermissions } from './fake-permissions';
import { PhoneFrame } from './phone-frame';
import { readSettings } from './settings';

export function createPreviewDependencies(): AppDependencies {
  return {
    config: { apiUrl: readSettings().apiUrl },
    device: browserDevice,
    haptics: { playFeedback: () => undefined },
    localFiles: browserLocalFiles,
    network: browserNetwork,
    permissions: fakePermissions,
    secureStorage: createBrowserStorage('secure'),
    storage: createBrowserStorage('plain'),
    FaceCamera: FakeFaceCamera,
    RootView: PhoneFrame,
  };
}
