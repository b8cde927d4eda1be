import { createElement, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

/** It never answers unless a test calls `reportFix`. */
export function createFakeLocationProvider() {
  const listeners = new Set<(fix: object) => void>();
  return {
    listeners,
    subscribeToFixes(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    reportFix: (fix) =>
      listeners.forEach((listener) =>
        listener({ accuracyMeters: 8, measuredAt: Date.now(), ...fix }),
      ),
  };
}

export function createFakeSoundPlayer() {
  const player = {
    currentSound: null,
    loopSound(soundName) {
      player.currentSound = soundName;
      return () => {
        player.currentSound = null;
      };
    },
  };
  return player;
}

/** Its page is ready at once. A test finds it by `label` to fire `error` or `message`. */
export function FakeWebView({ label, onMessage, onError }) {
  const reportReady = useEffectEvent(() => onMessage('{"type":"ready"}'));
  useEffect(() => void reportReady(), []);
  return createElement(View, { 'aria-label': label, onMessage, onError });
}
