import type {
  DeviceCredentials,
  DeviceHealth,
  DoorConnection,
  DriverConnection,
} from './connections';

export function getCredentials(connection: DoorConnection): DeviceCredentials | undefined {
  return connection.driver === 'weigeng' ? undefined : connection.credentials;
}

export function isSameDevice(first: DoorConnection, second: DoorConnection): boolean {
  return first.driver === second.driver && first.host === second.host && first.port === second.port;
}

export function isFaceTerminal(
  connection: DoorConnection,
): connection is DriverConnection<'hikvision'> & { deviceKind: 'faceTerminal' } {
  return connection.driver === 'hikvision' && connection.deviceKind === 'faceTerminal';
}

export function isHealthy(health: DeviceHealth): boolean {
  return health === 'accepted' || health === 'reachable';
}
