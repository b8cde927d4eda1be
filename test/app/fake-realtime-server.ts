import type { ServerEvent } from '@homeward/contracts/realtime';

const [CONNECTING, OPEN, CLOSING, CLOSED] = [0, 1, 2, 3];

/** The server's end of the app's WebSockets. It accepts every token and answers pings. */
export function createFakeRealtimeServer() {
  const sockets: FakeWebSocket[] = [];
  const receivedMessages = [];

  class FakeWebSocket {
    static readonly CLOSING = CLOSING;
    readyState = CONNECTING;
    /** A connection that the network dropped without closing it. */
    isSilent = false;
    private listeners = [];

    constructor() {
      sockets.push(this);
      setTimeout(() => {
        this.readyState = OPEN;
        this.dispatchEvent({ type: 'open' });
      });
    }

    addEventListener(type, listener) {
      this.listeners.push({ type, listener });
    }

    removeEventListener(_type, listener) {
      this.listeners = this.listeners.filter((entry) => entry.listener !== listener);
    }

    dispatchEvent(event) {
      for (const { type, listener } of this.listeners) if (type === event.type) listener(event);
    }

    send(text: string) {
      if (this.isSilent) return;
      const message = JSON.parse(text);
      receivedMessages.push(message);
      if (message.type === 'authenticate') this.receiveEvent({ type: 'ready' });
      if (message.type === 'ping') this.receiveEvent({ type: 'pong' });
    }

    close() {
      this.readyState = CLOSED;
    }

    receiveEvent(event: ServerEvent) {
      if (this.readyState !== OPEN || this.isSilent) return;
      this.dispatchEvent({ type: 'message', data: JSON.stringify(event) });
    }
  }

  return {
    WebSocket: FakeWebSocket,
    getMessages: (type: string) => receivedMessages.filter((message) => message.type === type),
    countOpenSockets: () => sockets.filter((socket) => socket.readyState === OPEN).length,
    sendEvent: (event: ServerEvent) => sockets.forEach((socket) => socket.receiveEvent(event)),
    silenceOpenSockets: () => sockets.forEach((socket) => (socket.isSilent = true)),
  };
}
