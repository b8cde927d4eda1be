import type { GateDependencies } from '../dependencies';
import { createQrDecoder } from './qr-decoder';
import { createSoundPlayer } from './sound-player';

export function createBrowserDependencies(): GateDependencies {
  return {
    apiUrl: location.origin,
    storage: localStorage,
    // `async` turns the missing `mediaDevices` of a page without HTTPS into a rejection.
    openCamera: async () =>
      await navigator.mediaDevices.getUserMedia({
        video: { facingMode: 'user', width: 960, height: 720 },
      }),
    decodeQrCodes: createQrDecoder(),
    playSound: createSoundPlayer(),
  };
}
