import { setTimeout as sleep } from 'node:timers/promises';
import { runConcurrently } from '@homeward/test/repetition';
import { createApiClient } from '@homeward/test/server/api-client';
import {
  createCompound,
  createResident,
  createSimulatedDoor,
  tapDoor,
} from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';
import { waitUntil } from '@homeward/test/wait-until';
import { sql } from 'kysely';
import { checkDoorHealth } from '../doors/health-service';
import { insertOpenEvent } from './open-event-repository';

const server = await startTestServer();
const REQUEST_ID = 'V1StGXR8_Z5jdHi6B-myT';
let compound;
let door;
let owner;

beforeEach(async () => {
  compound = await createCompound(server);
  door = compound.door;
  owner = await createResident(compound);
});

async function listOpenEvents(resident = owner) {
  return (await resident.get(`${resident.path}/open-events`)).body.items;
}

function waitForEventWithResult(result) {
  return waitUntil(async () => (await listOpenEvents()).find((event) => event.result === result));
}

/** Blocks every insert of an open event until `operation` has finished. */
function stallDatabaseDuring(operation) {
  return server.database.transaction().execute(async (transaction) => {
    await sql`lock table open_events in share mode`.execute(transaction);
    await operation();
  });
}

function tapOverHttp(instance, signal) {
  return fetch(`${instance.url}/api/v1/doors/${door.id}/open`, {
    method: 'POST',
    headers: { authorization: `Bearer ${owner.sessionToken}`, 'content-type': 'application/json' },
    body: JSON.stringify({ bindingId: owner.bindingId, requestId: REQUEST_ID }),
    signal,
  });
}

it('opens the door and logs an ok event', async () => {
  const response = await tapDoor(owner, door);

  expect([response.body, door.simulator.openCount]).toEqual([{ result: 'ok' }, 1]);
  expect(await listOpenEvents()).toMatchObject([{ doorName: '南门', method: 'tap', result: 'ok' }]);
});

it('ignores a method and a time in the request body', async () => {
  const body = {
    bindingId: owner.bindingId,
    requestId: REQUEST_ID,
    method: 'face',
    occurredAt: '2020-01-01T00:00:00Z',
  };

  await owner.post(`/doors/${door.id}/open`, body);

  expect(await listOpenEvents()).toMatchObject([
    { method: 'tap', occurredAt: server.clock.now().toISOString() },
  ]);
});

it('has committed a pending event when the controller receives the command', async () => {
  await door.simulator.setBehavior('slow');
  const response = tapDoor(owner, door);
  server.addCleanup(() => response);

  await waitUntil(() => door.simulator.openCount);

  expect(await listOpenEvents()).toMatchObject([{ result: 'pending' }]);
});

it("does not show an owner a member's events", async () => {
  const member = await createResident(compound, {
    role: 'family',
    ownerBindingId: owner.bindingId,
  });

  await tapDoor(member, door);

  expect(await listOpenEvents(owner)).toEqual([]);
});

describe('a denial', () => {
  it.each([
    ['bindingNotApproved', { status: 'pending' }],
    ['bindingNotApproved', { status: 'rejected', rejectionReason: '房号有误' }],
    ['bindingSuspended', { status: 'suspended' }],
    ['bindingExpired', { role: 'tenant', endDate: '2060-01-07' }],
  ])('is returned and logged as %s for %j', async (denialReason, options) => {
    const resident = await createResident(compound, options);

    const response = await tapDoor(resident, door);

    expect(response).toMatchObject({ status: 403, body: { code: denialReason } });
    expect(await listOpenEvents(resident)).toMatchObject([{ result: 'denied', denialReason }]);
  });

  it('is logged as doorOffline when the health check has failed', async () => {
    await door.simulator.setBehavior('offline');
    await checkDoorHealth(server.context);

    await tapDoor(owner, door);

    expect(await listOpenEvents()).toMatchObject([
      { result: 'denied', denialReason: 'doorOffline' },
    ]);
  });

  it("sends no command for another user's bindingId", async () => {
    const applicant = await createResident(compound, { status: 'pending' });

    const response = await tapDoor({ ...applicant, bindingId: owner.bindingId }, door);

    expect([response.body.code, door.simulator.openCount]).toEqual(['unknownCredential', 0]);
  });
});

describe('a controller failure', () => {
  it.each(['rejecting', 'offline'])(
    'returns failed when the controller is %s',
    async (behavior) => {
      await door.simulator.setBehavior(behavior);

      expect((await tapDoor(owner, door)).body).toEqual({ result: 'failed' });
    },
  );

  it('returns timeout within 5 s, after one command, when the controller is silent', async () => {
    await door.simulator.setBehavior('silent');
    const startTime = performance.now();

    const response = await tapDoor(owner, door);

    expect(performance.now() - startTime).toBeLessThan(5000);
    expect([response.body, door.simulator.openCount]).toEqual([{ result: 'timeout' }, 1]);
  });
});

describe('a repeated requestId', () => {
  it('opens once when sent concurrently to two instances', async () => {
    const otherClient = createApiClient(await server.startOtherInstance(), owner.sessionToken);
    const clients = [owner, { ...owner, ...otherClient }];

    const responses = await runConcurrently(10, (index) =>
      tapDoor(clients[index % 2], door, REQUEST_ID),
    );

    expect(responses.map((response) => response.body.result)).toEqual(Array(10).fill('ok'));
    expect(door.simulator.openCount).toBe(1);
  });

  it('returns the first result after the controller has recovered', async () => {
    await door.simulator.setBehavior('rejecting');
    await tapDoor(owner, door, REQUEST_ID);
    await door.simulator.setBehavior('normal');

    expect((await tapDoor(owner, door, REQUEST_ID)).body).toEqual({ result: 'failed' });
  });

  it('is refused for another door', async () => {
    await tapDoor(owner, door, REQUEST_ID);

    const response = await tapDoor(owner, await createSimulatedDoor(compound), REQUEST_ID);

    expect(response.body.code).toBe('requestIdReused');
  });
});

describe('an old command', () => {
  it('is not sent by a restarted server, which marks its event as timeout', async () => {
    await insertOpenEvent(server.database, {
      compoundId: compound.compoundId,
      doorId: door.id,
      bindingId: owner.bindingId,
      requesterId: owner.userId,
      requestId: REQUEST_ID,
      method: 'tap',
      result: 'pending',
      occurredAt: server.clock.now(),
    });
    server.clock.advanceBy({ minutes: 1 });

    (await server.startOtherInstance()).startWorkers();
    await waitForEventWithResult('timeout');

    expect(door.simulator.openCount).toBe(0);
  });

  it('is not sent when the database stalls past the deadline', async () => {
    await stallDatabaseDuring(() => Promise.race([tapDoor(owner, door), sleep(4200)]));
    await waitForEventWithResult('failed');

    expect(door.simulator.openCount).toBe(0);
  });

  it('is not sent after its client has disconnected', async () => {
    await stallDatabaseDuring(async () => {
      await tapOverHttp(server, AbortSignal.timeout(1000)).catch(() => {});
      await sleep(100);
    });
    await waitForEventWithResult('failed');

    expect(door.simulator.openCount).toBe(0);
  });
});

it('finishes an open request in progress before the server shuts down', async () => {
  const instance = await server.startOtherInstance();
  await door.simulator.setBehavior('slow');
  const response = tapOverHttp(instance);
  await waitUntil(() => door.simulator.openCount);

  await instance.close();

  expect(await (await response).json()).toEqual({ result: 'ok' });
});
