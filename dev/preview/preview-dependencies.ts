import type { AppDependencies } from '@homeward/mobile/src/dependencies';
import {
  browserDevice,
  browserLocalFiles,
  browserNetwork,
  createBrowserStorage,
} from './browser-adapters';
import { FakeFaceCamera } from './fake-face-camera';
import { fakePermissions } from './fake-permissions';
import { FakeQrScanner } from './fake-qr-scanner';
import { PhoneFrame } from './phone-frame';
import { readSettings } from './settings';

export function createPreviewDependencies(): AppDependencies {
  return {
    config: { apiUrl: readSettings().apiUrl },
    device: browserDevice,
    display: { raiseBrightness: () => () => undefined },
    haptics: { playFeedback: () => undefined },
    localFiles: browserLocalFiles,
    network: browserNetwork,
    permissions: fakePermissions,
    quickActions: { setActions: () => undefined, subscribeToSelection: () => () => undefined },
    secureStorage: createBrowserStorage('secure'),
    sharing: { shareText: (text) => Promise.resolve(void window.prompt('Share sheet', text)) },
    storage: createBrowserStorage('plain'),
    FaceCamera: FakeFaceCamera,
    QrScanner: FakeQrScanner,
    RootView: PhoneFrame,
  };
}
