import {
  createCompound,
  createResident,
  createSimulatedDoor,
  createStaff,
  getOwnBinding,
  tapDoor,
} from '@homeward/test/server/factories';
import { connectApp } from '@homeward/test/server/realtime-client';
import { startTestServer } from '@homeward/test/server/test-server';
import { checkDoorHealth } from './health-service';
import { createDoor } from './service';

const server = await startTestServer();
let compound;
let owner;

beforeEach(async () => {
  compound = await createCompound(server);
  owner = await createResident(compound);
});

async function getListedDoor() {
  return (await owner.get(`${owner.path}/doors`)).body.items[0];
}

async function checkHealthWhile(behavior) {
  await compound.door.simulator.setBehavior(behavior);
  await checkDoorHealth(server.context);
}

it('refuses a controller address outside the device subnets', async () => {
  const connection = { ...compound.door.simulator.connection, host: '127.0.0.2' };
  const door = { compoundId: compound.compoundId, name: '北门', kind: 'gate', connection };

  await expect(createDoor(server.context, door)).rejects.toMatchObject({
    code: 'addressOutsideDeviceSubnets',
  });
});

it('lists no doors for a pending binding', async () => {
  const applicant = await createResident(compound, { status: 'pending' });

  expect((await applicant.get(`${applicant.path}/doors`)).status).toBe(403);
});

it("reports the binding's own last open", async () => {
  const openedAt = server.clock.now().toISOString();
  await tapDoor(owner, compound.door);
  server.clock.advanceBy({ minutes: 5 });
  await tapDoor(await createResident(compound), compound.door);

  expect((await getListedDoor()).lastOpenedAt).toBe(openedAt);
});

it('stores the favorite door', async () => {
  await owner.put(`${owner.path}/favorite-door`, { doorId: compound.door.id });

  expect((await getOwnBinding(owner)).favoriteDoorId).toBe(compound.door.id);
});

it('refuses a favorite door that is not granted', async () => {
  const door = await createSimulatedDoor(compound);

  expect((await owner.put(`${owner.path}/favorite-door`, { doorId: door.id })).status).toBe(403);
});

describe('the health check', () => {
  it('marks an unreachable door offline', async () => {
    await checkHealthWhile('offline');

    expect((await getListedDoor()).online).toBe(false);
  });

  it('marks a recovered door online', async () => {
    await checkHealthWhile('offline');

    await checkHealthWhile('normal');

    expect((await getListedDoor()).online).toBe(true);
  });

  it("tells the door's residents to refetch", async () => {
    const app = await connectApp(server, owner);

    await checkHealthWhile('offline');

    expect((await app.waitForEvent('dataChanged')).topics).toEqual(['doors']);
  });

  it.each([
    [0, 59],
    [1, 60],
  ])('sends staff %i notifications for an outage of %i s', async (expectedCount, seconds) => {
    const app = await connectApp(server, await createStaff(compound, 'guard'));
    await checkHealthWhile('offline');
    server.clock.advanceBy({ seconds });

    await checkHealthWhile('offline');
    await checkHealthWhile('offline');
    await app.flushEvents();

    expect(app.getEvents('notification')).toHaveLength(expectedCount);
  });
});

describe('a controller that rejected the credentials twice', () => {
  beforeEach(async () => {
    await compound.door.simulator.setBehavior('unauthorized');
    await tapDoor(owner, compound.door);
    await tapDoor(owner, compound.door);
    await compound.door.simulator.setBehavior('normal');
  });

  it('receives no further command', async () => {
    await tapDoor(owner, compound.door);

    expect(compound.door.simulator.openCount).toBe(0);
  });

  it('is reported as offline', async () => {
    await checkDoorHealth(server.context);

    expect((await getListedDoor()).online).toBe(false);
  });
});
