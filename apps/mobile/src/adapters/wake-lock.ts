import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { nanoid } from 'nanoid';
import type { WakeLock } from '../ports/wake-lock';

export const nativeWakeLock: WakeLock = {
  keepScreenAwake() {
    const tag = nanoid();
    // On Android both calls reject while the app has no activity, and so no screen to keep on.
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => undefined);
  },
};
