import type { DoorConnection } from '@homeward/contracts/doors';
import { z } from 'zod';

const SLOW_RESPONSE_DELAY_MS = 2_000;

/**
 * `slow`, `silent` and `rejecting` apply to open commands: `silent` opens the door and never
 * answers. `unauthorized` acts as if the device's password had changed. `offline` closes the port.
 */
export const doorBehaviorSchema = z.enum([
  'normal',
  'slow',
  'silent',
  'rejecting',
  'unauthorized',
  'offline',
]);
export type DoorBehavior = z.infer<typeof doorBehaviorSchema>;

/** A door controller that speaks its wire protocol on its own loopback port. */
export abstract class DoorSimulator<Connection extends DoorConnection = DoorConnection> {
  behavior: DoorBehavior = 'offline';
  openCount = 0;
  lastOpenedAt: Date | null = null;

  private readonly settings: Connection;
  private port = 0;

  constructor(settings: Connection) {
    this.settings = settings;
  }

  get connection(): Connection {
    return { ...this.settings, port: this.port };
  }

  async setBehavior(behavior: DoorBehavior): Promise<void> {
    const wasOffline = this.behavior === 'offline';
    this.behavior = behavior;
    if (wasOffline && behavior !== 'offline') this.port = await this.openPort(this.port);
    if (!wasOffline && behavior === 'offline') await this.closePort();
  }

  async start(): Promise<this> {
    await this.setBehavior('normal');
    return this;
  }

  stop(): Promise<void> {
    return this.setBehavior('offline');
  }

  /** Resolves with the bound port. Port 0 selects a free one. */
  protected abstract openPort(port: number): Promise<number>;

  protected abstract closePort(): Promise<void>;

  protected releaseLock(): void {
    this.openCount += 1;
    this.lastOpenedAt = new Date();
  }

  protected handleOpenCommand(sendReply: (isAccepted: boolean) => void): void {
    if (this.behavior === 'rejecting') return sendReply(false);

    this.releaseLock();
    if (this.behavior === 'slow') setTimeout(() => sendReply(true), SLOW_RESPONSE_DELAY_MS);
    else if (this.behavior !== 'silent') sendReply(true);
  }
}
