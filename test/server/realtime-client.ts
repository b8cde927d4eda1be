import { once } from 'node:events';
import { REALTIME_PATH } from '@homeward/contracts/realtime';
import { WebSocket } from 'ws';
import { waitUntil } from '../wait-until';

export async function openSocket(instance: { url: string }) {
  const socket = new WebSocket(`${instance.url}${REALTIME_PATH}`);
  const events = [];
  socket.on('message', (data) => events.push(JSON.parse(String(data))));
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');

  function sendMessage(message: object) {
    socket.send(JSON.stringify(message));
  }

  function getEvents(type: string) {
    return events.filter((event) => event.type === type);
  }

  return {
    socket,
    events,
    closeCode,
    sendMessage,
    getEvents,
    waitForEvent: (type: string) => waitUntil(() => getEvents(type)[0]),
    /** Resolves after every event that the instance has already sent has arrived. */
    async flushEvents() {
      const pongCount = getEvents('pong').length;
      sendMessage({ type: 'ping' });
      await waitUntil(() => getEvents('pong').length > pongCount);
    },
  };
}

/** Opens an authenticated WebSocket, as an app in the foreground does. */
export async function connectApp(
  instance: { url: string },
  { sessionToken }: { sessionToken: string },
) {
  const client = await openSocket(instance);
  client.sendMessage({ type: 'authenticate', sessionToken });
  await client.waitForEvent('ready');
  return client;
}
