import { useEffect, useRef, useState } from 'react';
import type { PressableProps } from 'react-native';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useServices } from '../../services/services';
import { useTimeout } from '../../services/use-timeout';

const HOLD_DURATION_MS = 2_000;
const HAPTIC_INTERVAL_MS = 400;

/** The ring conveys the remaining time, so it also runs with reduced motion. */
const PROGRESS_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

export interface HoldState {
  isHolding: boolean;
  /** From 0 to 1. */
  progress: SharedValue<number>;
}

interface HoldCallbacks {
  onStart: () => void;
  onCancel: () => void;
  onComplete: () => void;
  /** Follows `onCancel` when the finger lifts inside the control. */
  onTap?: () => void;
}

/** Uses its own timer, because `onLongPress` is cancelled when an unsteady finger moves. */
export function useHoldGesture({
  onStart,
  onCancel,
  onComplete,
  onTap,
}: HoldCallbacks): HoldState & { pressableProps: PressableProps } {
  const { haptics } = useServices();
  const progress = useSharedValue(0);
  const [isHolding, setIsHolding] = useState(false);
  const isComplete = useRef(false);

  useTimeout(isHolding ? HOLD_DURATION_MS : null, () => {
    isComplete.current = true;
    setIsHolding(false);
    onComplete();
  });

  useEffect(() => {
    if (!isHolding) return undefined;
    progress.set(withTiming(1, PROGRESS_TIMING));
    const hapticTimer = setInterval(() => haptics.playFeedback('press'), HAPTIC_INTERVAL_MS);
    return () => {
      clearInterval(hapticTimer);
      progress.set(0);
    };
  }, [isHolding, haptics, progress]);

  return {
    isHolding,
    progress,
    pressableProps: {
      // No other view can take over the touch.
      cancelable: false,
      onPressIn() {
        isComplete.current = false;
        haptics.playFeedback('press');
        setIsHolding(true);
        onStart();
      },
      onPressOut() {
        setIsHolding(false);
        if (!isComplete.current) onCancel();
      },
      onPress() {
        if (!isComplete.current) onTap?.();
      },
    },
  };
}
