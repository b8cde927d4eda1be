export interface Network {
  fetch: (request: Request, init: RequestInit) => Promise<Response>;
  WebSocket: typeof WebSocket;
  /** Calls `listener` with the current state and after each change. Returns the unsubscribe function. */
  subscribeToConnectivity: (listener: (isConnected: boolean) => void) => () => void;
}
