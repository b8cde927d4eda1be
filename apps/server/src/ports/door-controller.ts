import type { DeviceFailure, DeviceHealth, DoorConnection } from '@homeward/contracts/doors';

export type { DoorConnection };

/** What the server needs to reach a door's controller. */
export interface ControlledDoor {
  id: string;
  compoundId: string;
  name: string;
  online: boolean;
  encryptedConnection: Buffer;
  authenticationFailureCount: number;
}

export type DoorCommandResult = 'accepted' | DeviceFailure;

export interface DoorController<Connection = DoorConnection> {
  /** Sends the open command at most once, and never after `deadline` aborts. */
  openDoor: (connection: Connection, deadline: AbortSignal) => Promise<DoorCommandResult>;
  /** Never opens the door. */
  checkHealth: (connection: Connection, deadline: AbortSignal) => Promise<DeviceHealth>;
}
