import type { Device } from '@homeward/mobile/src/ports/device';
import type { KeyValueStorage } from '@homeward/mobile/src/ports/key-value-storage';
import type { LocalFiles } from '@homeward/mobile/src/ports/local-files';
import type { Network } from '@homeward/mobile/src/ports/network';

export const browserDevice: Device = {
  modelName: 'Browser preview',
  getLanguage: () => (navigator.language.startsWith('zh') ? 'zh' : 'en'),
  hideSplashScreen: () => undefined,
  openDialer: (phoneNumber) => Promise.resolve(window.alert(`Dialer: ${phoneNumber}`)),
};

export const browserLocalFiles: LocalFiles = {
  openFile: async (uri) => (await fetch(uri)).blob(),
  deleteFile: (uri) => URL.revokeObjectURL(uri),
};

export const browserNetwork: Network = {
  fetch: (request, init) => fetch(request, init),
  WebSocket,
  subscribeToConnectivity(listener) {
    const subscription = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: subscription.signal,
      });
    }
    listener(navigator.onLine);
    return () => subscription.abort();
  },
};

/** Keys include the frame's name, so each phone in the control panel has its own session. */
export function createBrowserStorage(namespace: string): KeyValueStorage {
  const prefix = `${window.name}:${namespace}:`;
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(prefix + key)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(prefix + key, value)),
    removeItem: (key) => Promise.resolve(localStorage.removeItem(prefix + key)),
  };
}
