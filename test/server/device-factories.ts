import { syncFaceTerminals } from '@homeward/server/features/face-terminals/sync-service';
import { createDoor } from '@homeward/server/features/doors/service';
import { insertDefaultDoors } from '../../dev/seed/records';
import type { SimulatedDevice } from '../../dev/simulators/connections';
import type { TestCompound } from './factories';
import { startSimulator } from './simulators';
import type { TestServer } from './test-server';

/** Creates a default door of the unit. After the test, the server no longer contacts its port. */
export async function createDeviceDoor(compound: TestCompound, device: SimulatedDevice) {
  const { server, compoundId } = compound;
  const simulator = await startSimulator(device);
  const { connection } = simulator;
  const id = await createDoor(server.context, {
    compoundId,
    name: '正门',
    kind: 'gate',
    connection,
  });
  await insertDefaultDoors(server.context, compound, [id]);

  server.addCleanup(async () => {
    await simulator.stop();
    const changes = { authenticationFailureCount: 2 };
    await server.database.updateTable('doors').set(changes).where('id', '=', id).execute();
  });
  return { id, simulator };
}

/** Runs one synchronization, which points the terminals' events at the test server's port. */
export function syncTerminals({ context, url }: TestServer) {
  return syncFaceTerminals({ ...context, config: { ...context.config, publicUrl: url } });
}
