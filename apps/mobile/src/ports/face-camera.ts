import type { Ref } from 'react';

export interface FaceCameraHandle {
  /** Resolves with the URI of a JPEG that is ready to upload. */
  takePhoto: () => Promise<string>;
}

/** A front camera preview that fills its parent. It needs the camera permission. */
export interface FaceCameraProps {
  ref: Ref<FaceCameraHandle>;
  isActive: boolean;
  onError: () => void;
}
