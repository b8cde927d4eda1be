import { Location } from 'expo-location/next';
import { VisionCamera } from 'react-native-vision-camera';
import { nativePermissions } from './permissions';

jest.mock('expo-location/next', () => ({ Location: { getForegroundPermissions: jest.fn() } }));
jest.mock('react-native-vision-camera', () => ({ VisionCamera: {} }));

it.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['restricted', 'denied'],
])('maps the camera status %s to %s', async (nativeStatus, expectedStatus) => {
  VisionCamera.cameraPermissionStatus = nativeStatus;

  expect(await nativePermissions.camera.getStatus()).toBe(expectedStatus);
});

it.each([
  [{ granted: true, canAskAgain: false }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the location permission %j to %s', async (permission, expectedStatus) => {
  Location.getForegroundPermissions.mockResolvedValue(permission);

  expect(await nativePermissions.location.getStatus()).toBe(expectedStatus);
});
