export interface FileUpload {
  /** The local file. It is sent as the multipart field `file`. */
  uri: string;
  /** Receives the fraction of the bytes that have been sent, from 0 to 1. */
  onProgress?: (sentFraction: number) => void;
}

export interface Network {
  fetch: (request: Request, init: { signal: AbortSignal }) => Promise<Response>;
  /** Like `fetch` for a POST whose body is a file, because `fetch` reports no progress. */
  uploadFile: (request: Request, upload: FileUpload & { signal: AbortSignal }) => Promise<Response>;
  WebSocket: typeof WebSocket;
  /** Calls `listener` with the current state and after each change. Returns the unsubscribe function. */
  subscribeToConnectivity: (listener: (isConnected: boolean) => void) => () => void;
}
