import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { DoorConnection } from '@homeward/server/ports/door-controller';
import { z } from 'zod';
import { listenOnLoopback, LOOPBACK_HOST } from './listen';

const OPEN_PATH = '/relay/0?turn=on&timer=1';
const SLOW_RESPONSE_DELAY_MS = 2_000;

/** `silent` opens the door and never answers. `offline` refuses connections. */
export const doorBehaviorSchema = z.enum([
  'normal',
  'slow',
  'silent',
  'rejecting',
  'unauthorized',
  'offline',
]);
export type DoorBehavior = z.infer<typeof doorBehaviorSchema>;

export function getRelayConnection(port: number): DoorConnection {
  return { driver: 'httpRelay', host: LOOPBACK_HOST, port, pathTemplate: OPEN_PATH };
}

/** An HTTP relay on its own loopback port. */
export class RelaySimulator {
  behavior: DoorBehavior = 'normal';
  openCount = 0;
  lastOpenedAt: Date | null = null;

  private port = 0;
  private readonly server = createServer((request, response) =>
    this.handleRequest(request, response),
  );

  static async start(): Promise<RelaySimulator> {
    const simulator = new RelaySimulator();
    await simulator.setBehavior('normal');
    return simulator;
  }

  get connection(): DoorConnection {
    return getRelayConnection(this.port);
  }

  async setBehavior(behavior: DoorBehavior): Promise<void> {
    this.behavior = behavior;
    if (behavior === 'offline') await this.stop();
    else if (!this.server.listening) this.port = await listenOnLoopback(this.server, this.port);
  }

  async stop(): Promise<void> {
    if (!this.server.listening) return;
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  private handleRequest(request: IncomingMessage, response: ServerResponse): void {
    if (request.url !== OPEN_PATH) return void response.writeHead(404).end();
    if (this.behavior === 'rejecting') return void response.writeHead(500).end();
    if (this.behavior === 'unauthorized') return void response.writeHead(401).end();

    this.openCount += 1;
    this.lastOpenedAt = new Date();
    if (this.behavior === 'slow') setTimeout(() => response.end(), SLOW_RESPONSE_DELAY_MS);
    else if (this.behavior !== 'silent') response.end();
  }
}
