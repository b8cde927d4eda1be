import InCallManager from 'react-native-incall-manager';
import type { NativeWakeLock } from './wake-lock';

/** `InCallManager.stop` finishes on a native thread, and has no callback. */
const STOP_DURATION_MS = 1_000;

/** The system's audio session for a call: the loudspeaker, with echo cancellation. */
export interface CallAudio {
  isActive: () => boolean;
  /** Returns the function that ends the session. */
  startSession: () => () => void;
}

export function createCallAudio(wakeLock: NativeWakeLock): CallAudio {
  let isActive = false;

  return {
    isActive: () => isActive,
    startSession() {
      isActive = true;
      InCallManager.start({ media: 'video' });
      return () => {
        isActive = false;
        // `stop` also clears the flag that keeps a guard's screen on.
        InCallManager.stop();
        setTimeout(wakeLock.restoreLock, STOP_DURATION_MS);
      };
    },
  };
}
