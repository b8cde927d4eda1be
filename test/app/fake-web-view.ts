import { createElement, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

/** Its page is ready at once. A test finds it by `label` to fire `error` or `message`. */
export function FakeWebView({ label, onMessage, onError }) {
  const reportReady = useEffectEvent(() => onMessage('{"type":"ready"}'));
  useEffect(() => void reportReady(), []);
  return createElement(View, { 'aria-label': label, onMessage, onError });
}
