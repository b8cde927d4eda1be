import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { listenOnLoopback, LOOPBACK_HOST } from '../../dev/simulators/listen';

/** Forwards a loopback port to the host and port of `targetUrl`. `url` is that URL by way of the proxy. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer({ noDelay: true }, (socket) => {
    if (!isAvailable) return void socket.resetAndDestroy();
    sockets.add(socket);
    const port = Number(target.port || defaultPort);
    const upstream = connect({ host: target.hostname, port, noDelay: true });
    pipeline(socket, upstream, socket, () => {
      sockets.delete(socket);
      upstream.destroy();
    });
  });
  const url = new URL(targetUrl);
  url.host = `${LOOPBACK_HOST}:${await listenOnLoopback(server)}`;

  function cutConnections() {
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href.replace(/\/$/, ''),
    cutConnections,
    /** An unavailable proxy cuts its connections and resets new ones. */
    setAvailability(newAvailability: boolean) {
      isAvailable = newAvailability;
      if (!isAvailable) cutConnections();
    },
    async stop() {
      server.close();
      cutConnections();
      await once(server, 'close');
    },
  };
}
