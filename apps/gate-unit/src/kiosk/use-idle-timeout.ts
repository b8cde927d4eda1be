import { useEffect, useEffectEvent } from 'react';

const IDLE_TIMEOUT_MS = 30_000;

/** Calls `onIdle` when the screen has not been touched for 30 s. */
export function useIdleTimeout(onIdle: () => void): void {
  const handleIdle = useEffectEvent(onIdle);

  useEffect(() => {
    let timer: number | undefined;

    function restartTimer(): void {
      clearTimeout(timer);
      timer = window.setTimeout(() => handleIdle(), IDLE_TIMEOUT_MS);
    }

    restartTimer();
    window.addEventListener('pointerdown', restartTimer);
    return () => {
      clearTimeout(timer);
      window.removeEventListener('pointerdown', restartTimer);
    };
  }, []);
}
