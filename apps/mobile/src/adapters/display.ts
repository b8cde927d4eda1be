import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';
import type { Display } from '../ports/display';
import { createTaskQueue } from './task-queue';

export function createNativeDisplay(): Display {
  let originalBrightness = 1;
  // In sequence, so that a second QR code never reads the raised value as the original one.
  const enqueueChange = createTaskQueue();

  return {
    raiseBrightness() {
      enqueueChange(async () => {
        originalBrightness = await getBrightnessAsync();
        await setBrightnessAsync(1);
      });
      // Android overrides the brightness per window. iOS changes the system's own value.
      return () =>
        enqueueChange(() =>
          Platform.OS === 'android'
            ? restoreSystemBrightnessAsync()
            : setBrightnessAsync(originalBrightness),
        );
    },
  };
}
