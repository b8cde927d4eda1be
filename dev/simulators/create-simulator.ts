import type { DoorConnection } from '@homeward/contracts/doors';
import { DahuaSimulator } from './dahua-simulator';
import type { DoorSimulator } from './door-simulator';
import { FaceTerminalSimulator } from './face-terminal-simulator';
import { HikvisionSimulator } from './hikvision-simulator';
import { RelaySimulator } from './relay-simulator';
import { WeigengSimulator } from './weigeng-simulator';

/** Returns the device that `connection` describes. It is offline until it is started. */
export function createSimulator(connection: DoorConnection): DoorSimulator {
  switch (connection.driver) {
    case 'httpRelay':
      return new RelaySimulator(connection);
    case 'weigeng':
      return new WeigengSimulator(connection);
    case 'dahua':
      return new DahuaSimulator(connection);
    case 'hikvision':
      return connection.deviceKind === 'faceTerminal'
        ? new FaceTerminalSimulator(connection)
        : new HikvisionSimulator(connection);
  }
}
