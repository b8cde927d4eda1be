import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import type { GateDependencies } from '../dependencies';

export function createQrDecoder(): GateDependencies['decodeQrCodes'] {
  // By default the decoder downloads its WebAssembly from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
  const detector = new BarcodeDetector({ formats: ['qr_code'] });

  return async (video) => (await detector.detect(video)).map((barcode) => barcode.rawValue);
}
