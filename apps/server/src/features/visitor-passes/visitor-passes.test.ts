import { randomUUID } from 'node:crypto';
import { runConcurrently } from '@homeward/test/repetition';
import {
  blockPerson,
  buildPassRequest,
  createGateUnit,
  createPass,
} from '@homeward/test/server/credential-factories';
import {
  createCompound,
  createResident,
  createSimulatedDoor,
  createStaff,
} from '@homeward/test/server/factories';
import { connectApp } from '@homeward/test/server/realtime-client';
import { startTestServer } from '@homeward/test/server/test-server';
import { checkDoorHealth } from '../doors/health-service';
import { notifyHostsOfEntries } from './entry-notifications';

const server = await startTestServer();
let compound;
let owner;
let admin;
let gateUnit;

beforeEach(async () => {
  compound = await createCompound(server);
  owner = await createResident(compound);
  admin = await createStaff(compound);
  gateUnit = await createGateUnit(compound, admin);
});

function requestPass(overrides = {}, host = owner) {
  return host.post(`${host.path}/visitor-passes`, buildPassRequest(compound, overrides));
}

describe('creating a pass', () => {
  it.each([
    [{ maxUseCount: 0 }, 'invalidRequest'],
    [{ maxUseCount: 11 }, 'invalidRequest'],
    [{ visitorName: ' ' }, 'invalidRequest'],
    [{ doorIds: [] }, 'invalidRequest'],
    [{ endsAt: 'tomorrow' }, 'invalidRequest'],
    [{ endsAt: '2060-01-10T02:00:01Z' }, 'invalidRequest'],
    [{ startsAt: '2060-01-07T00:00:00Z', endsAt: '2060-01-08T00:00:00Z' }, 'passPeriodInvalid'],
  ])('refuses %j with %s', async (overrides, expectedCode) => {
    expect((await requestPass(overrides)).body.code).toBe(expectedCode);
  });

  it('refuses a door that the host lacks', async () => {
    const response = await requestPass({ doorIds: [(await createSimulatedDoor(compound)).id] });

    expect(response.body.code).toBe('doorNotGranted');
  });

  it('refuses a member without canInviteVisitors', async () => {
    const member = await createResident(compound, {
      role: 'family',
      ownerBindingId: owner.bindingId,
    });

    expect((await requestPass({}, member)).body.code).toBe('forbidden');
  });

  it('refuses a blocked host', async () => {
    await blockPerson(compound, admin, { phoneNumber: owner.phoneNumber });

    expect((await requestPass()).body.code).toBe('personBlocked');
  });

  it('creates one pass for a repeated requestId', async () => {
    const requestId = randomUUID();

    await runConcurrently(5, () => requestPass({ requestId }));

    expect((await owner.get(`${owner.path}/visitor-passes`)).body.items).toHaveLength(1);
  });

  it('allows 20 active passes', async () => {
    const responses = await runConcurrently(22, () => requestPass());

    expect(responses.filter((response) => response.status === 200)).toHaveLength(20);
  });
});

describe('using a pass', () => {
  let pass;

  beforeEach(async () => {
    pass = await createPass(compound, owner);
  });

  it('opens exactly twice for 50 concurrent scans', async () => {
    await runConcurrently(50, () => gateUnit.scanCredential(pass.qrCredential));

    expect(compound.door.simulator.openCount).toBe(2);
    expect(await pass.getDetails()).toMatchObject({
      status: 'used',
      usedCount: 2,
      credentials: null,
    });
  });

  it('uses one entry for a repeated requestId', async () => {
    const requestId = randomUUID();

    await runConcurrently(5, () => gateUnit.scanCredential(pass.qrCredential, requestId));

    expect((await pass.getDetails()).usedCount).toBe(1);
  });

  it('uses no entry at an offline door', async () => {
    await compound.door.simulator.setBehavior('offline');
    await checkDoorHealth(server.context);

    const result = await gateUnit.scanCredential(pass.qrCredential);

    expect([result, (await pass.getDetails()).usedCount]).toEqual(['doorOffline', 0]);
  });

  it.each([
    ['rejecting', 0],
    ['silent', 1],
  ])('at a %s controller leaves usedCount %i', async (behavior, expectedUsedCount) => {
    await compound.door.simulator.setBehavior(behavior);

    await gateUnit.scanCredential(pass.qrCredential);

    expect((await pass.getDetails()).usedCount).toBe(expectedUsedCount);
  });

  it.each([
    [{ seconds: -1 }, 'passNotStarted'],
    [{ hours: 2, seconds: -1 }, 'ok'],
    [{ hours: 2, seconds: 1 }, 'passExpired'],
  ])('at %j from its start gives %s', async (duration, expectedResult) => {
    server.clock.advanceBy(duration);

    expect(await gateUnit.scanCredential(pass.qrCredential)).toBe(expectedResult);
  });

  it('is denied after a revocation', async () => {
    await owner.post(`${pass.path}/revoke`);

    expect(await gateUnit.scanCredential(pass.qrCredential)).toBe('passRevoked');
  });

  it('notifies the host once', async () => {
    const hostApp = await connectApp(server, owner);
    await gateUnit.scanCredential(pass.qrCredential);

    await runConcurrently(2, () => notifyHostsOfEntries(server.context));
    await hostApp.flushEvents();

    expect(hostApp.getEvents('notification')).toMatchObject([
      { notification: { path: `/visitors/${pass.id}` } },
    ]);
  });

  it.each([
    ['get', ''],
    ['post', '/revoke'],
  ])("answers a neighbor's %s %s with 404", async (method, subpath) => {
    const neighbor = await createResident(compound, { roomNumber: '1204' });

    expect(
      (await neighbor[method](`${neighbor.path}/visitor-passes/${pass.id}${subpath}`)).status,
    ).toBe(404);
  });
});

describe('the pass page', () => {
  function fetchPage(url, language = 'en-GB') {
    return fetch(server.url + new URL(url).pathname, { headers: { 'accept-language': language } });
  }

  it.each([
    ['en-GB', 'Building 6, Unit 2, 1203'],
    ['zh-CN', '6栋 2单元 1203'],
  ])('shows the address in %s', async (language, expectedAddress) => {
    const response = await fetchPage((await createPass(compound, owner)).url, language);

    expect(await response.text()).toContain(expectedAddress);
  });

  it('is neither cached nor indexed', async () => {
    const response = await fetchPage((await createPass(compound, owner)).url);

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
    });
  });

  it('keeps markup in a name as text', async () => {
    const response = await fetchPage(
      (await createPass(compound, owner, { visitorName: '<script>alert(1)</script>' })).url,
    );

    expect(await response.text()).toContain('&lt;script&gt;alert(1)');
  });

  it('shows only the status of a revoked pass', async () => {
    const pass = await createPass(compound, owner);
    await owner.post(`${pass.path}/revoke`);

    const page = await (await fetchPage(pass.url)).text();

    expect(page).toContain('This pass was revoked');
    expect(page).not.toMatch(/测试|1203|Entry QR code/);
  });

  it('does not open with the token of the QR code', async () => {
    const { qrCredential } = await createPass(compound, owner);

    expect((await fetchPage(`${server.url}/pass/${qrCredential.token}`)).status).toBe(404);
  });
});
