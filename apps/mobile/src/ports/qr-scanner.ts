/** A back camera preview that fills its parent. It needs the camera permission. */
export interface QrScannerProps {
  isActive: boolean;
  /** Called for each frame in which a code is visible. */
  onDecode: (text: string) => void;
  onError: () => void;
}
