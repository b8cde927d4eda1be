import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { WakeLock } from '../ports/wake-lock';
import { createTaskQueue } from './task-queue';

const TAG = 'homeward';

export interface NativeWakeLock extends WakeLock {
  /** Sets the system's flag again after another library has cleared it. */
  restoreLock: () => void;
}

export function createNativeWakeLock(): NativeWakeLock {
  const enqueueTask = createTaskQueue();
  let holderCount = 0;

  function applyLock(): void {
    // The library sets the flag only when it has no active tag.
    enqueueTask(async () => {
      await deactivateKeepAwake(TAG);
      if (holderCount > 0) await activateKeepAwakeAsync(TAG);
    });
  }

  return {
    restoreLock: applyLock,
    keepScreenAwake() {
      holderCount += 1;
      applyLock();
      return () => {
        holderCount -= 1;
        applyLock();
      };
    },
  };
}
