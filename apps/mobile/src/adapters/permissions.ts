import { Location } from 'expo-location/next';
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
  location: {
    async getStatus() {
      const { granted, canAskAgain } = await Location.getForegroundPermissions();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestAccess() {
      await Location.requestForegroundPermissions();
    },
  },
  openSettings: () => Linking.openSettings(),
};
