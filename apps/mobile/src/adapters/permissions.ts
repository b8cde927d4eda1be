import { Location } from 'expo-location/next';
import { Linking, Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { Permissions } from '../ports/permissions';

const VISION_CAMERA_STATUSES = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
} as const;

/** Android's location switch is separate from the permission. iOS reports it as a denial. */
function needsLocationServices(): boolean {
  return Platform.OS === 'android' && !Location.hasLocationServicesEnabled();
}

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
      if (granted) return needsLocationServices() ? 'undetermined' : 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestAccess() {
      const { granted } = await Location.requestForegroundPermissions();
      if (granted && needsLocationServices()) await Location.enableLocationServices();
    },
  },
  openSettings: () => Linking.openSettings(),
};
