import type { DoorConnection } from '@homeward/contracts/doors';
import { LOOPBACK_HOST } from './listen';

/** A simulator replaces the port with the one on which it listens. */
const ADDRESS = { host: LOOPBACK_HOST, port: 1 };
const credentials = { username: 'admin', password: 'simulator-password' };
const HIKVISION = { ...ADDRESS, driver: 'hikvision', channel: 1, credentials } as const;

export const SIMULATED_CONNECTIONS = {
  httpRelay: { ...ADDRESS, driver: 'httpRelay', pathTemplate: '/relay/0?turn=on&timer=1' },
  weigeng: { ...ADDRESS, driver: 'weigeng', serialNumber: 405_419_896, channel: 1 },
  hikvisionDoor: { ...HIKVISION, deviceKind: 'doorController' },
  hikvisionBarrier: { ...HIKVISION, deviceKind: 'barrier' },
  faceTerminal: { ...HIKVISION, deviceKind: 'faceTerminal' },
  dahua: { ...ADDRESS, driver: 'dahua', channel: 1, credentials },
} satisfies Record<string, DoorConnection>;

export type SimulatedDevice = keyof typeof SIMULATED_CONNECTIONS;
