import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { Permissions } from '../ports/permissions';

const VISION_CAMERA_STATUSES = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
} as const;

export const nativePermissions: Permissions = {
  camera: {
    getStatus: () => Promise.resolve(VISION_CAMERA_STATUSES[VisionCamera.cameraPermissionStatus]),
    async requestAccess() {
      await VisionCamera.requestCameraPermission();
    },
  },
  openSettings: () => Linking.openSettings(),
};
