import { mock } from 'jest-mock-extended';
import { Fragment, useImperativeHandle } from 'react';
import { createFakeCallMedia } from './fake-call-media';
import { createFakeLocationProvider } from './fake-location-provider';
import { createFakeSoundPlayer } from './fake-sound-player';
import { FakeWebView } from './fake-web-view';

function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** A test sets `status`, and `promptAnswer` for the user's answer to the system prompt. */
function createFakePermission() {
  const permission = {
    status: 'granted',
    promptAnswer: 'granted',
    getStatus: async () => permission.status,
    requestAccess: jest.fn(async () => {
      permission.status = permission.promptAnswer;
    }),
  };
  return permission;
}

function FakeFaceCamera({ ref }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///cache/face.jpg' }));
  return null;
}

/** Every dependency of the app except the network. */
export function createFakeDependencies() {
  return {
    config: { apiUrl: 'https://homeward.example' },
    callMedia: createFakeCallMedia(),
    device: {
      modelName: 'Test phone',
      getLanguage: () => 'en',
      hideSplashScreen: jest.fn(),
      openDialer: jest.fn(async () => undefined),
    },
    display: { raiseBrightness: jest.fn(() => jest.fn()) },
    haptics: mock(),
    localFiles: { deleteFile: jest.fn() },
    permissions: {
      camera: createFakePermission(),
      location: createFakePermission(),
      openSettings: jest.fn(),
    },
    quickActions: mock(),
    secureStorage: createMemoryStorage(),
    sharing: { shareText: jest.fn(async () => undefined) },
    storage: createMemoryStorage(),
    FaceCamera: FakeFaceCamera,
    QrScanner: jest.fn(() => null),
    CallVideo: () => null,
    StreamPlayer: jest.fn(() => null),
    RootView: Fragment,
    locationProvider: createFakeLocationProvider(),
    soundPlayer: createFakeSoundPlayer(),
    wakeLock: { keepScreenAwake: jest.fn(() => jest.fn()) },
    WebView: FakeWebView,
    photoPicker: {
      takePhoto: jest.fn(async () => ['file:///cache/camera.jpg']),
      pickFromLibrary: jest.fn(async () => ['file:///cache/library.jpg']),
    },
    clipboard: { copyText: jest.fn(async () => undefined) },
    documents: {
      pickDocument: jest.fn(async () => ({
        uri: 'file:///cache/a.csv',
        name: 'a.csv',
        byteCount: 1,
      })),
      shareDocument: jest.fn(async () => undefined),
    },
  };
}
