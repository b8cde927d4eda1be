import type { ServerContext } from '@homeward/server/context';
import {
  decryptConnection,
  encryptConnection,
} from '@homeward/server/features/doors/controller-service';
import { createSimulator } from './simulators/create-simulator';
import type { DoorSimulator } from './simulators/door-simulator';
import { LOOPBACK_HOST } from './simulators/listen';

export interface SimulatedDoor {
  id: string;
  name: string;
  compoundName: string;
  simulator: DoorSimulator;
}

/** Starts a simulator for each door with a loopback address, and points the door at its port. */
export async function startSimulatedDoors(context: ServerContext): Promise<SimulatedDoor[]> {
  const { database } = context;
  const doors = await database
    .selectFrom('doors')
    .innerJoin('compounds', 'compounds.id', 'doors.compoundId')
    .select([
      'doors.id',
      'doors.name',
      'doors.encryptedConnection',
      'compounds.name as compoundName',
    ])
    .where('doors.removedAt', 'is', null)
    .orderBy('doors.id')
    .execute();
  const loopbackDoors = doors.filter(
    (door) => decryptConnection(context, door).host === LOOPBACK_HOST,
  );

  return Promise.all(
    loopbackDoors.map(async (door) => {
      const { id, name, compoundName } = door;
      const simulator = await createSimulator(decryptConnection(context, door)).start();
      const encryptedConnection = encryptConnection(context, simulator.connection);
      await database
        .updateTable('doors')
        .set({ encryptedConnection, authenticationFailureCount: 0 })
        .where('id', '=', id)
        .execute();
      return { id, name, compoundName, simulator };
    }),
  );
}
