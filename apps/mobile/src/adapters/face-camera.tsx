import { type ReactElement, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { FaceCameraProps } from '../ports/face-camera';
import { nativeLocalFiles } from './local-files';
import { resizePhoto } from './photo-resizer';

export function NativeFaceCamera({ ref, isActive, onError }: FaceCameraProps): ReactElement | null {
  const device = useCameraDevice('front');
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      const originalUri = `file://${filePath}`;
      return resizePhoto(originalUri).finally(() => nativeLocalFiles.deleteFile(originalUri));
    },
  }));

  // Undefined while the device list loads, and without a front camera. `takePhoto` then rejects.
  if (!device) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      // Android's default SurfaceView ignores the parent's rounded clipping.
      implementationMode="compatible"
      onError={onError}
    />
  );
}
