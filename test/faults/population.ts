import { RealtimeClient } from '@homeward/contracts/realtime-client';
import { WebSocket } from 'ws';
import { insertDefaultDoors } from '../../dev/seed/records';
import { runSequentially } from '../repetition';
import { createGateUnit } from '../server/credential-factories';
import { createResident, createSimulatedDoor } from '../server/factories';
import { createOffice } from '../server/money-factories';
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
  const office = await createOffice(server);
  const { compound, admin } = office;
  const households = await runSequentially(HOUSEHOLD_COUNT, async (index) => {
    const door = await createSimulatedDoor(compound, `${index + 1}号门`);
    await insertDefaultDoors(server.context, compound, [door.id]);
    const roomNumber = String(101 + index);
    const resident = await createResident(compound, { roomNumber });
    return {
      compound,
      office,
      roomNumber,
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
