import type { AppDependencies } from '@homeward/mobile/src/dependencies';
import {
  browserDevice,
  browserLocalFiles,
  browserNetwork,
  createBrowserStorage,
} from './browser-adapters';
import { browserDocuments } from './browser-documents';
import { browserCallMedia, BrowserCallVideo, BrowserStreamPlayer } from './browser-video';
import { FakeFaceCamera } from './fake-face-camera';
import { fakeLocationProvider } from './fake-location-provider';
import { fakePermissions } from './fake-permissions';
import { fakePhotoPicker } from './fake-photo-picker';
import { FakeQrScanner } from './fake-qr-scanner';
import { fakeSoundPlayer } from './fake-sound-player';
import { FakeWebView } from './fake-web-view';
import { PhoneFrame } from './phone-frame';
import { readSettings } from './settings';

export function createPreviewDependencies(): AppDependencies {
  return {
    config: { apiUrl: readSettings().apiUrl },
    callMedia: browserCallMedia,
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
    CallVideo: BrowserCallVideo,
    FaceCamera: FakeFaceCamera,
    QrScanner: FakeQrScanner,
    StreamPlayer: BrowserStreamPlayer,
    RootView: PhoneFrame,
    locationProvider: fakeLocationProvider,
    soundPlayer: fakeSoundPlayer,
    wakeLock: { keepScreenAwake: () => () => undefined },
    WebView: FakeWebView,
    photoPicker: fakePhotoPicker,
    clipboard: { copyText: (text) => Promise.resolve(void window.prompt('Clipboard', text)) },
    documents: browserDocuments,
  };
}
