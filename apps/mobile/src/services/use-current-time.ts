import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

const TICK_INTERVAL_MS = 1_000;

/** Returns epoch milliseconds, updated each second while the screen is focused. */
export function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
      setCurrentTime(Date.now());
      const timer = setInterval(() => setCurrentTime(Date.now()), TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    }, []),
  );
  return currentTime;
}
