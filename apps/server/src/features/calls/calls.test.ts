import { randomUUID } from 'node:crypto';
import { runSequentially } from '@homeward/test/repetition';
import { createGateUnit } from '@homeward/test/server/credential-factories';
import {
  buildImage,
  createCompound,
  createResident,
  createStaff,
} from '@homeward/test/server/factories';
import { connectApp } from '@homeward/test/server/realtime-client';
import { startTestServer } from '@homeward/test/server/test-server';
import { advanceLiveCalls } from './lifecycle-service';

const server = await startTestServer();
let compound;
let owner;
let family;
let admin;
let gateUnit;

beforeEach(async () => {
  compound = await createCompound(server);
  owner = await createResident(compound);
  family = await createResident(compound, { role: 'family', ownerBindingId: owner.bindingId });
  admin = await createStaff(compound);
  gateUnit = await createGateUnit(compound, admin);
});

async function startCall(roomNumber = '1203') {
  return (
    await gateUnit.post('/gate-unit/calls', { residence: { unitId: compound.unitId, roomNumber } })
  ).body;
}

async function isRinging(user) {
  return (await user.get('/calls')).body.items.some(
    (call) => call.status === 'ringing' && !call.hasDeclined,
  );
}

function sendAction(user, call, action) {
  return user.post(`/calls/${call.id}/${action}`, { peerId: user.userId });
}

function openDoorInCall(user, call) {
  return user.post(`/doors/${compound.door.id}/open`, {
    bindingId: user.bindingId,
    requestId: randomUUID(),
    callId: call.id,
  });
}

async function advanceSeconds(seconds) {
  server.clock.advanceBy({ seconds });
  await advanceLiveCalls(server.context);
}

describe('ringing', () => {
  it('reaches the members who live in the residence', async () => {
    await owner.put(`${owner.path}/occupancy`, { livesInResidence: false });
    const expiredTenant = await createResident(compound, { role: 'tenant', endDate: '2060-01-07' });

    await startCall();

    expect(await Promise.all([family, owner, expiredTenant, admin].map(isRinging))).toEqual([
      true,
      false,
      false,
      false,
    ]);
  });

  it('reaches the guards after 30 s', async () => {
    await startCall();

    await advanceSeconds(30);

    expect(await Promise.all([owner, admin].map(isRinging))).toEqual([true, true]);
  });

  it('reaches the guards at once for a room without residents', async () => {
    await startCall('9999');

    expect(await isRinging(admin)).toBe(true);
  });

  it('continues on other phones after one Decline', async () => {
    await sendAction(owner, await startCall(), 'leave');

    expect(await Promise.all([owner, family].map(isRinging))).toEqual([false, true]);
  });

  it('is won by one of two concurrent answers', async () => {
    const call = await startCall();

    const [first, second] = await Promise.all(
      [owner, family].map((user) => sendAction(user, call, 'answer')),
    );

    expect(first.body).toMatchObject({
      status: 'connected',
      answeredByPeerId: second.body.answeredByPeerId,
    });
  });

  it('is refused for the seventh call to a residence in five minutes', async () => {
    const calls = await runSequentially(7, () => startCall());

    expect(calls.at(-1).code).toBe('tooManyRequests');
  });
});

describe('the email to a closed app', () => {
  function listSubjects() {
    return server.emailSender.getEmailsTo(owner.phoneNumber).map((email) => email.subject);
  }

  it('is sent after a second', async () => {
    await startCall();
    await advanceSeconds(1);

    await server.runDueJobs();

    expect(listSubjects()).toEqual(['【归家】南门有人呼叫']);
  });

  it('is not retried after the call has ended', async () => {
    await startCall();
    server.emailSender.isAvailable = false;
    await advanceSeconds(1);
    await server.runDueJobs();
    server.emailSender.isAvailable = true;

    await advanceSeconds(60);
    await server.runDueJobs();

    expect(listSubjects()).toEqual([]);
  });
});

describe('Open', () => {
  it('works while ringing, with the method video', async () => {
    await openDoorInCall(owner, await startCall());

    expect((await owner.get(`${owner.path}/open-events`)).body.items).toMatchObject([
      { method: 'video', result: 'ok' },
    ]);
  });

  it.each([
    ['the visitor hangs up', (call) => gateUnit.post(`/gate-unit/calls/${call.id}/end`)],
    ['the call expires', () => server.clock.advanceBy({ seconds: 60 })],
    ['another member answers', (call) => sendAction(family, call, 'answer')],
  ])('is refused after %s', async (_description, endParticipation) => {
    const call = await startCall();
    await endParticipation(call);

    const response = await openDoorInCall(owner, call);

    expect([response.body.code, compound.door.simulator.openCount]).toEqual(['callEnded', 0]);
  });

  it('is refused to someone outside the call', async () => {
    expect((await openDoorInCall(admin, await startCall())).status).toBe(403);
  });
});

describe('signaling', () => {
  function buildSignal(call, bindingId) {
    return {
      type: 'callSignal',
      callId: call.id,
      bindingId,
      peerId: 'test-peer',
      signal: { type: 'offer', sdp: 'v=0\r\n'.repeat(2_000) },
    };
  }

  it('passes between a gate unit and a phone on different instances', async () => {
    const gateSocket = await connectApp(await server.startOtherInstance(), {
      sessionToken: gateUnit.gateUnitKey,
    });
    const ownerSocket = await connectApp(server, owner);
    const signal = buildSignal(await startCall(), owner.bindingId);

    ownerSocket.sendMessage(signal);
    gateSocket.sendMessage(await gateSocket.waitForEvent('callSignal'));

    expect(await ownerSocket.waitForEvent('callSignal')).toEqual(signal);
  });

  it('drops the signals of someone outside the call', async () => {
    const [gateSocket, adminSocket, familySocket] = await Promise.all(
      [{ sessionToken: gateUnit.gateUnitKey }, admin, family].map((caller) =>
        connectApp(server, caller),
      ),
    );
    const call = await startCall();

    adminSocket.sendMessage(buildSignal(call, admin.bindingId));
    adminSocket.sendMessage(buildSignal(call, owner.bindingId));
    await adminSocket.flushEvents();
    familySocket.sendMessage(buildSignal(call, family.bindingId));
    await gateSocket.waitForEvent('callSignal');
    await gateSocket.flushEvents();

    expect(gateSocket.getEvents('callSignal')).toMatchObject([{ bindingId: family.bindingId }]);
  });
});

describe('a missed call', () => {
  let call;

  beforeEach(async () => {
    call = await startCall();
    await gateUnit.uploadFile(
      `/gate-unit/calls/${call.id}/snapshot`,
      await buildImage().jpeg().toBuffer(),
    );
    await gateUnit.post(`/gate-unit/calls/${call.id}/end`);
  });

  it('is listed with its snapshot', async () => {
    expect((await owner.get(`${owner.path}/calls`)).body.items).toMatchObject([
      { outcome: 'missed', hasSnapshot: true },
    ]);
  });

  it('shows its snapshot only to the people it rang', async () => {
    const responses = await Promise.all(
      [owner, admin].map((user) => user.get(`/calls/${call.id}/snapshot`)),
    );

    expect(responses.map((response) => response.status)).toEqual([200, 404]);
  });
});
