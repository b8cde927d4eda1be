import { Platform } from 'react-native';
import { createNativeDisplay } from './display';

const mockScreen = { brightness: 0 };
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockScreen.brightness,
  setBrightnessAsync: async (brightness) => (mockScreen.brightness = brightness),
  restoreSystemBrightnessAsync: async () => (mockScreen.brightness = 'system'),
}));
jest.useFakeTimers();

const RESTORED_BRIGHTNESS = Platform.select({ android: 'system', ios: 0.3 });

beforeEach(() => {
  mockScreen.brightness = 0.3;
});

it('raises the brightness to its maximum', async () => {
  createNativeDisplay().raiseBrightness();
  await jest.runAllTimersAsync();

  expect(mockScreen.brightness).toBe(1);
});

it('restores the original brightness after two codes in quick succession', async () => {
  const display = createNativeDisplay();

  display.raiseBrightness()();
  display.raiseBrightness()();
  await jest.runAllTimersAsync();

  expect(mockScreen.brightness).toBe(RESTORED_BRIGHTNESS);
});
