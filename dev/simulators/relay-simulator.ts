import type { IncomingMessage, ServerResponse } from 'node:http';
import type { DriverConnection } from '@homeward/contracts/doors';
import { SIMULATED_CONNECTIONS } from './connections';
import { HttpSimulator } from './http-simulator';

export class RelaySimulator extends HttpSimulator<DriverConnection<'httpRelay'>> {
  static start(): Promise<RelaySimulator> {
    return new RelaySimulator(SIMULATED_CONNECTIONS.httpRelay).start();
  }

  protected handleRequest(request: IncomingMessage, response: ServerResponse): void {
    if (request.url !== this.connection.pathTemplate) return void response.writeHead(404).end();
    if (this.behavior === 'unauthorized') return void response.writeHead(401).end();
    this.handleOpenCommand((isAccepted) => response.writeHead(isAccepted ? 200 : 500).end());
  }
}
