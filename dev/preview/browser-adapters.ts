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
  deleteFile: (uri) => URL.revokeObjectURL(uri),
};

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const browserNetwork: Network = {
  fetch: (request, init) => fetch(request, init),
  async uploadFile({ method, url, headers }, { uri, onProgress, signal }) {
    const body = new FormData();
    body.append('file', await readBlob(uri));

    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open(method, url);
      headers.forEach((value, name) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
      request.onload = () =>
        resolve(new Response(request.responseText, { status: request.status }));
      request.onerror = request.onabort = () => reject(new Error(`The upload to ${url} failed`));
      signal.addEventListener('abort', () => request.abort());
      request.send(body);
    });
  },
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
