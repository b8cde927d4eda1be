import { useEffect, useEffectEvent } from 'react';

/** A USB reader types faster than a person can, and ends with Enter. */
const MAX_KEY_INTERVAL_MS = 80;

export function useCardReader(onRead: (text: string) => void): void {
  const handleRead = useEffectEvent(onRead);

  useEffect(() => {
    let text = '';
    let lastKeyTime = 0;

    function handleKeyDown(event: KeyboardEvent): void {
      if (event.timeStamp - lastKeyTime > MAX_KEY_INTERVAL_MS) text = '';
      lastKeyTime = event.timeStamp;
      if (event.key.length === 1) text += event.key;
      if (event.key !== 'Enter' || text === '') return;

      // Otherwise Enter would also press the focused button.
      event.preventDefault();
      handleRead(text);
      text = '';
    }

    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, []);
}
