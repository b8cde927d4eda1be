import type { WebViewProps } from '@homeward/mobile/src/ports/web-view';
import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';

/** It cannot be added to a `uri` page, which has to fall back to `parent.postMessage` itself. */
const BRIDGE_SCRIPT = `<script>ReactNativeWebView = { postMessage: (json) => parent.postMessage(json, '*') }</script>`;

export function FakeWebView({ ref, source, label, onMessage }: WebViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) =>
      frameRef.current?.contentWindow?.postMessage(JSON.stringify(message), '*'),
  }));

  useEffect(() => {
    function handleMessage(event: MessageEvent): void {
      if (event.source === frameRef.current?.contentWindow) onMessage(String(event.data));
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  const sourceProps =
    'html' in source
      ? {
          sandbox: 'allow-scripts',
          srcDoc: source.html.replace('<head>', `<head>${BRIDGE_SCRIPT}`),
        }
      : { sandbox: 'allow-scripts allow-forms allow-same-origin', src: source.uri };

  return (
    <iframe
      ref={frameRef}
      title={label}
      style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
      {...sourceProps}
    />
  );
}
