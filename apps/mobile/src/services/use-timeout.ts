import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` once after `delayMs`. A null delay cancels it, and a new one restarts it. */
export function useTimeout(delayMs: number | null, onTimeout: () => void): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (delayMs === null) return undefined;
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
}
