import { RealtimeClient } from '@homeward/contracts/realtime-client';
import { WebSocket } from 'ws';
import { insertDefaultDoors } from '../../dev/seed/records';
import { runSequentially } from '../repetition';
import { createGateUnit } from '../server/credential-factories';
import {
  createCompound,
  createResident,
  createSimulatedDoor,
  createStaff,
} from '../server/factories';
import type { TestServer } from '../server/test-server';
import type { Cluster } from './cluster';
import { startTcpProxy } from './tcp-proxy';

const HOUSEHOLD_COUNT = 6;

export type Population = Awaited<ReturnType<typeof createPopulation>>;
export type Household = Population['households'][number];

/** The app's own WebSocket client, connected to one instance through a proxy. */
async function openStaffApp(server: TestServer, instance: { url: string }, sessionToken: string) {
  const proxy = await startTcpProxy(instance.url);
  const client = new RealtimeClient({ apiUrl: proxy.url, WebSocket, onUnauthenticated() {} });
  const notifiedPaths: string[] = [];
  client.subscribeToEvents((event) => {
    if (event.type === 'notification') notifiedPaths.push(event.notification.path);
  });
  server.addCleanup(proxy.stop);
  server.addCleanup(client.openConnection(sessionToken));
  return { proxy, client, notifiedPaths };
}

/** Each household has a door of its own, so every door command belongs to a known request. */
export async function createPopulation(server: TestServer, cluster: Cluster) {
  const compound = await createCompound(server);
  const admin = await createStaff(compound);
  const households = await runSequentially(HOUSEHOLD_COUNT, async (index) => {
    const door = await createSimulatedDoor(compound, `${index + 1}号门`);
    await insertDefaultDoors(server.context, compound, [door.id]);
    const resident = await createResident(compound, { roomNumber: String(101 + index) });
    return {
      compound,
      admin,
      door,
      resident,
      gateUnit: await createGateUnit(compound, admin, door),
    };
  });
  const staffApps = await Promise.all(
    cluster.instances.map((instance) => openStaffApp(server, instance, admin.sessionToken)),
  );
  return { compound, admin, households, staffApps };
}
