import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewProps, WebViewSource } from '../ports/web-view';

/** The library hands a URL outside this list to another app, so `isUrlAllowed` filters instead. */
const ALL_ORIGINS = ['*'];
/** iOS would turn a bank account number into a phone link. */
const NO_DATA_DETECTORS: 'none'[] = ['none'];

function isUrlAllowed(url: string, source: WebViewSource): boolean {
  if ('html' in source) return url === 'about:blank';
  const { origin } = new URL(source.uri);
  return url === origin || url.startsWith(`${origin}/`);
}

export function NativeWebView({
  ref,
  source,
  label,
  onMessage,
  onError,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<WebView<object>>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(JSON.stringify(message)),
  }));

  return (
    <WebView<object>
      ref={webViewRef}
      accessibilityLabel={label}
      source={source}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => isUrlAllowed(url, source)}
      // With a handler, the library opens no new window itself.
      onOpenWindow={() => undefined}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      automaticallyAdjustContentInsets={false}
      // Android scales a page's text with the system font, which would misplace the map's labels.
      textZoom={'html' in source ? 100 : undefined}
      dataDetectorTypes={NO_DATA_DETECTORS}
      bounces={false}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
