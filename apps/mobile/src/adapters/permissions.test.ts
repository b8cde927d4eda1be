import { Location } from 'expo-location/next';
import { Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import { nativePermissions } from './permissions';

jest.mock('expo-location/next', () => ({
  Location: {
    getForegroundPermissions: jest.fn(),
    requestForegroundPermissions: async () => ({ granted: true }),
    hasLocationServicesEnabled: jest.fn(),
    enableLocationServices: jest.fn(),
  },
}));
jest.mock('react-native-vision-camera', () => ({ VisionCamera: {} }));

beforeEach(() => {
  Location.hasLocationServicesEnabled.mockReturnValue(true);
});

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

describe('while the location switch is off', () => {
  const EXPECTED = Platform.select({
    android: { status: 'undetermined', promptCount: 1 },
    ios: { status: 'granted', promptCount: 0 },
  });

  beforeEach(() => {
    Location.getForegroundPermissions.mockResolvedValue({ granted: true });
    Location.hasLocationServicesEnabled.mockReturnValue(false);
  });

  it('offers a prompt only on Android', async () => {
    expect(await nativePermissions.location.getStatus()).toBe(EXPECTED.status);
  });

  it('asks to turn it on only on Android', async () => {
    await nativePermissions.location.requestAccess();

    expect(Location.enableLocationServices).toHaveBeenCalledTimes(EXPECTED.promptCount);
  });
});
