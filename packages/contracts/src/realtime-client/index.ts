import { parseJson } from '../common';
import {
  type ClientMessage,
  REALTIME_PATH,
  type ServerEvent,
  serverEventSchema,
  UNAUTHENTICATED_CLOSE_CODE,
} from '../realtime';
import ReconnectingWebSocket from 'reconnecting-websocket';

export const HEARTBEAT_INTERVAL_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 10_000;

interface RealtimeClientOptions {
  apiUrl: string;
  /** The platform's WebSocket constructor. */
  WebSocket: unknown;
  onUnauthenticated: () => void;
}

export class RealtimeClient {
  private readonly options: RealtimeClientOptions;
  private readonly listeners = new Set<(event: ServerEvent) => void>();
  /** Set from the server's `ready` event until the connection closes. */
  private authenticatedSocket: ReconnectingWebSocket | null = null;

  constructor(options: RealtimeClientOptions) {
    this.options = options;
  }

  get isReady(): boolean {
    return this.authenticatedSocket !== null;
  }

  /** Returns the unsubscribe function. Each `ready` event means that events may have been missed. */
  subscribeToEvents(listener: (event: ServerEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Drops the message when there is no connection. Nothing is queued. */
  sendMessage(message: ClientMessage): void {
    this.authenticatedSocket?.send(JSON.stringify(message));
  }

  /** Keeps a connection open until the returned function is called. */
  openConnection(sessionToken: string): () => void {
    const { apiUrl, WebSocket, onUnauthenticated } = this.options;
    const socket = new ReconnectingWebSocket(
      apiUrl.replace(/^http/, 'ws') + REALTIME_PATH,
      undefined,
      {
        WebSocket,
        // The random part spreads a compound's reconnects after a server restart.
        minReconnectionDelay: MIN_RECONNECT_DELAY_MS * (1 + Math.random()),
        maxReconnectionDelay: MAX_RECONNECT_DELAY_MS,
        maxEnqueuedMessages: 0,
      },
    );
    let isAwaitingReply = false;

    socket.onopen = () => {
      isAwaitingReply = false;
      socket.send(JSON.stringify({ type: 'authenticate', sessionToken } satisfies ClientMessage));
    };
    socket.onmessage = ({ data }) => {
      isAwaitingReply = false;
      // An event from a newer server does not parse, and is ignored.
      const event = parseJson(serverEventSchema, String(data));
      if (event?.type === 'ready') this.authenticatedSocket = socket;
      if (event) this.listeners.forEach((listener) => listener(event));
    };
    socket.onclose = ({ code }) => {
      this.authenticatedSocket = null;
      if (code === UNAUTHENTICATED_CLOSE_CODE) onUnauthenticated();
    };

    // A mobile network can drop a connection without closing it. Only a missing reply shows that.
    const heartbeatTimer = setInterval(() => {
      if (socket.readyState !== socket.OPEN) return;
      if (isAwaitingReply) return socket.reconnect();
      isAwaitingReply = true;
      this.sendMessage({ type: 'ping' });
    }, HEARTBEAT_INTERVAL_MS);

    return () => {
      clearInterval(heartbeatTimer);
      this.authenticatedSocket = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    };
  }
}
