import type { DoorConnection, DriverConnection } from '@homeward/contracts/doors';
import type { DoorController } from '../ports/door-controller';
import { dahuaController } from './dahua-controller';
import { hikvisionController } from './hikvision-controller';
import { httpRelayController } from './http-relay-controller';
import { weigengController } from './weigeng-controller';

type DriverName = DoorConnection['driver'];

const DRIVERS: { [Name in DriverName]: DoorController<DriverConnection<Name>> } = {
  httpRelay: httpRelayController,
  weigeng: weigengController,
  hikvision: hikvisionController,
  dahua: dahuaController,
};

function getDriver<Name extends DriverName>(name: Name): DoorController<DriverConnection<Name>> {
  return DRIVERS[name];
}

/** Passes each call to the driver that the connection names. */
export function createDoorController(): DoorController {
  return {
    openDoor: (connection, deadline) => getDriver(connection.driver).openDoor(connection, deadline),
    checkHealth: (connection, deadline) =>
      getDriver(connection.driver).checkHealth(connection, deadline),
  };
}
