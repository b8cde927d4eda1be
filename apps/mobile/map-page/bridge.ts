import type { MapCommand, MapEvent } from '../src/features/maps/map-protocol';

declare const ReactNativeWebView: { postMessage: (json: string) => void };

export function sendEvent(event: MapEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

export function subscribeToCommands(listener: (command: MapCommand) => void): void {
  window.addEventListener(
    'message',
    // The sender is the app that this page is bundled into.
    ({ data }: MessageEvent<string>) => listener(JSON.parse(data) as MapCommand),
    // Android dispatches the event on `document` without bubbling, and iOS on `window`.
    { capture: true },
  );
}
