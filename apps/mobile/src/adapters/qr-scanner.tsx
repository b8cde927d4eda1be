import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrScannerProps } from '../ports/qr-scanner';

/** A constant, because a new array would restart the camera on each render. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function NativeQrScanner({
  isActive,
  onDecode,
  onError,
}: QrScannerProps): ReactElement | null {
  const device = useCameraDevice('back');
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) if (rawValue) onDecode(rawValue);
    },
    onError,
  });

  // The library's own CodeScanner throws here, even while the device list is still loading.
  if (!device) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isActive}
      implementationMode="compatible"
      onError={onError}
    />
  );
}
