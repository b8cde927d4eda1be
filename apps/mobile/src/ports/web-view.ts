import type { Ref } from 'react';

/** An `html` page cannot navigate. A `uri` page can navigate only within its origin. */
export type WebViewSource = { html: string } | { uri: string };

export interface WebViewHandle {
  /** The page receives `message` as JSON text, in the `data` of a `message` event. */
  postMessage: (message: object) => void;
}

/** A web page that fills its parent. */
export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  source: WebViewSource;
  /** The page's name for screen readers. */
  label: string;
  /** Receives the text that the page passes to `ReactNativeWebView.postMessage`. */
  onMessage: (json: string) => void;
  /** The page failed to load, or its process ended. */
  onError: () => void;
}
