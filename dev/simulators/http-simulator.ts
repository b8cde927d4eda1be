import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { DoorConnection } from '@homeward/contracts/doors';
import { DoorSimulator } from './door-simulator';
import { listenOnLoopback } from './listen';

export abstract class HttpSimulator<
  Connection extends DoorConnection,
> extends DoorSimulator<Connection> {
  private readonly server = createServer((request, response) =>
    this.handleRequest(request, response),
  );

  protected abstract handleRequest(request: IncomingMessage, response: ServerResponse): void;

  protected openPort(port: number): Promise<number> {
    return listenOnLoopback(this.server, port);
  }

  protected async closePort(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }
}
