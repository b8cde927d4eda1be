import type { GateDependencies } from '../dependencies';
import { createQrDecoder } from './qr-decoder';
import { createSoundPlayer } from './sound-player';

async function openDevice(constraints: MediaStreamConstraints): Promise<MediaStream> {
  if (!isSecureContext)
    throw new Error(`getUserMedia needs HTTPS, but the origin is ${location.origin}`);
  return navigator.mediaDevices.getUserMedia(constraints);
}

export function createBrowserDependencies(): GateDependencies {
  return {
    apiUrl: location.origin,
    storage: localStorage,
    openCamera: () => openDevice({ video: { facingMode: 'user', width: 960, height: 720 } }),
    openMicrophone: () => openDevice({ audio: true }),
    decodeQrCodes: createQrDecoder(),
    playSound: createSoundPlayer(),
  };
}
