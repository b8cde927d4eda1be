import { randomUUID } from 'node:crypto';
import { runConcurrently } from '@homeward/test/repetition';
import {
  blockPerson,
  createGateUnit,
  createPass,
  getQrCredential,
} from '@homeward/test/server/credential-factories';
import {
  createCompound,
  createResident,
  createSimulatedDoor,
  createStaff,
  tapDoor,
} from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';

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

describe('a QR code', () => {
  it.each([
    [-1, 'unknownCredential'],
    [119, 'ok'],
    [120, 'unknownCredential'],
  ])('gives, %i s after its window began, %s', async (seconds, expectedResult) => {
    const credential = await getQrCredential(owner);
    server.clock.advanceBy({ seconds });

    expect(await gateUnit.scanCredential(credential)).toBe(expectedResult);
  });

  function alterCharacter(token, index) {
    const replacement = { R: 'H', V: 'P', 0: '1' }[token[index]] ?? '0';
    return token.slice(0, index) + replacement + token.slice(index + 1);
  }

  it.each([
    ['resident', () => getQrCredential(owner)],
    ['visitor', async () => (await createPass(compound, owner)).qrCredential],
  ])('of a %s is denied when any character is altered', async (_holder, getCredential) => {
    const { token } = await getCredential();

    const results = await runConcurrently(token.length, (index) =>
      gateUnit.scanCredential({ kind: 'qr', token: alterCharacter(token, index) }),
    );

    expect(new Set(results)).toEqual(new Set(['unknownCredential']));
  });

  it('stops working when a session is revoked', async () => {
    const credential = await getQrCredential(owner);

    await owner.delete('/sessions/current');

    expect(await gateUnit.scanCredential(credential)).toBe('unknownCredential');
  });
});

describe('a gate unit', () => {
  it('cannot tell a blocked person from one without the door', async () => {
    await blockPerson(compound, admin, { phoneNumber: owner.phoneNumber });

    const response = await gateUnit.post('/gate-unit/scans', {
      requestId: randomUUID(),
      credential: await getQrCredential(owner),
    });

    expect(response.body).toEqual({ result: 'denied', denialReason: 'doorNotGranted' });
  });

  it.each([
    { kind: 'qr', token: '' },
    { kind: 'qr', token: 'x'.repeat(201) },
    { kind: 'card', cardNumber: "1' or '1" },
    { kind: 'password', unitId: randomUUID(), roomNumber: '1203', password: '12345' },
    { kind: 'tap' },
  ])('gets invalidRequest for %j', async (credential) => {
    expect(await gateUnit.scanCredential(credential)).toBe('invalidRequest');
  });

  it('gets unknownCredential for an unrelated QR code', async () => {
    expect(await gateUnit.scanCredential({ kind: 'qr', token: 'https://shop.example/\0' })).toBe(
      'unknownCredential',
    );
  });
});

describe("a guard's scan", () => {
  function submitScan(credential, door = compound.door) {
    return admin.post(`${compound.path}/scans`, {
      requestId: randomUUID(),
      doorId: door.id,
      credential,
    });
  }

  it('names the visitor and the host', async () => {
    const response = await submitScan((await createPass(compound, owner)).qrCredential);

    expect(response.body).toMatchObject({
      result: 'ok',
      visitorName: '测试访客',
      personName: '测试住户',
      address: { roomNumber: '1203' },
    });
  });

  it('uses one entry', async () => {
    const pass = await createPass(compound, owner);

    await submitScan(pass.passwordCredential);

    expect((await pass.getDetails()).usedCount).toBe(1);
  });

  it('cannot claim a card', async () => {
    expect((await submitScan({ kind: 'card', cardNumber: '0004821937' })).status).toBe(400);
  });

  it("cannot open another compound's door", async () => {
    const otherCompound = await createCompound(server);

    const response = await submitScan(
      await getQrCredential(await createResident(otherCompound)),
      otherCompound.door,
    );

    expect([response.status, otherCompound.door.simulator.openCount]).toEqual([404, 0]);
  });
});

describe('open events', () => {
  it("show a host the visitors' entries but not a member's", async () => {
    await tapDoor(
      await createResident(compound, { role: 'family', ownerBindingId: owner.bindingId }),
      compound.door,
    );
    await gateUnit.scanCredential((await createPass(compound, owner)).qrCredential);

    const response = await owner.get(`${owner.path}/open-events`);

    expect(response.body.items).toMatchObject([{ visitorName: '测试访客' }]);
  });

  it.each([
    ['method=qr', ['南门']],
    ['result=denied', ['东门']],
    ['untilDate=2020-01-01', []],
    ['untilDate=2099-01-01', ['南门', '东门']],
  ])('can be filtered by %s', async (query, expectedDoorNames) => {
    await tapDoor(owner, await createSimulatedDoor(compound));
    await gateUnit.scanCredential(await getQrCredential(owner));

    const response = await admin.get(`${compound.path}/open-events?${query}`);

    expect(response.body.items.map((event) => event.doorName)).toEqual(expectedDoorNames);
  });
});
