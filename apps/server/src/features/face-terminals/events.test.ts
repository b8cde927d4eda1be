import { runConcurrently } from '@homeward/test/repetition';
import { createApiClient } from '@homeward/test/server/api-client';
import {
  createGateUnit,
  createPass,
  enrollIdCard,
  getQrCredential,
  ID_CARD_NUMBER,
} from '@homeward/test/server/credential-factories';
import { createDeviceDoor, syncTerminals } from '@homeward/test/server/device-factories';
import { createCompound, createResident, createStaff } from '@homeward/test/server/factories';
import { enrollFace } from '@homeward/test/server/face-factories';
import { startTestServer } from '@homeward/test/server/test-server';
import { subHours } from 'date-fns';

const FOB_NUMBER = '0004821937';

const server = await startTestServer();
let compound;
let terminal;
let owner;
let admin;
let userNumber;

beforeEach(async () => {
  compound = await createCompound(server);
  compound.door = await createDeviceDoor(compound, 'faceTerminal');
  terminal = compound.door.simulator;
  owner = await createResident(compound);
  admin = await createStaff(compound);
  await enrollFace(compound, owner, admin);
  await syncTerminals(server);
  [userNumber] = terminal.users.userNumbers;
});

async function listOpenEvents() {
  return (await admin.get(`${compound.path}/open-events`)).body.items;
}

function getEventPath() {
  return terminal.receiversXml.match(/<url>\/api\/v1(.*)<\/url>/)[1];
}

function buildQrEvent({ token }, details = {}) {
  return terminal.buildEvent('QRCodeEvent', { QRCodeInfo: token, ...details });
}

async function buildFobEvent() {
  await admin.post(`${compound.path}/residents/${owner.bindingId}/cards`, {
    cardNumber: FOB_NUMBER,
  });
  return terminal.buildEvent('AccessControllerEvent', { subEventType: 9, cardNo: FOB_NUMBER });
}

async function buildIdCardEvent() {
  await enrollIdCard(compound, owner, admin);
  return terminal.buildEvent('IDCardInfoEvent', { IDCardInfo: { IDCardNo: ID_CARD_NUMBER } });
}

it.each([
  ['a face', 'face', () => terminal.buildFaceEvent(userNumber)],
  ['a key fob', 'idCard', buildFobEvent],
  ['an ID card', 'idCard', buildIdCardEvent],
  ['a QR code', 'qr', async () => buildQrEvent(await getQrCredential(owner))],
])('opens once for %s, and logs the method %s', async (_description, method, buildEvent) => {
  const checkResult = await terminal.sendEvent(await buildEvent());

  expect([checkResult, terminal.openCount]).toEqual(['success', 1]);
  expect(await listOpenEvents()).toMatchObject([{ method, result: 'ok', personName: '测试住户' }]);
});

it('denies and logs a face that failed the liveness check', async () => {
  const event = terminal.buildFaceEvent(userNumber, { subEventType: 104 });

  expect(await terminal.sendEvent(event)).toBe('failed');
  expect(await listOpenEvents()).toMatchObject([{ denialReason: 'unknownCredential' }]);
});

it('returns the stored decision for a resent event, and uses one visitor entry', async () => {
  const pass = await createPass(compound, owner, { maxUseCount: 2 });
  const event = buildQrEvent(pass.qrCredential);

  const checkResults = await runConcurrently(4, () => terminal.sendEvent(event));

  expect(checkResults).toEqual(Array(4).fill('success'));
  expect((await pass.getDetails()).usedCount).toBe(1);
});

it('decides again when a serial number returns at another time', async () => {
  await terminal.sendEvent(terminal.buildFaceEvent(userNumber, { serialNo: 1 }, new Date(0)));

  const checkResult = await terminal.sendEvent(terminal.buildFaceEvent('2', { serialNo: 1 }));

  expect(checkResult).toBe('failed');
});

describe('a stored offline event', () => {
  it('is logged, opens nothing and uses no visitor entry', async () => {
    const pass = await createPass(compound, owner);

    await terminal.sendEvent(buildQrEvent(pass.qrCredential, { currentEvent: false }));

    expect([terminal.openCount, (await pass.getDetails()).usedCount]).toEqual([0, 0]);
    expect(await listOpenEvents()).toMatchObject([{ method: 'qr', denialReason: 'doorOffline' }]);
  });

  it("is logged once, with the terminal's time and outcome", async () => {
    const occurredAt = subHours(server.clock.now(), 2);
    const details = { currentEvent: false, remoteCheck: false };
    const event = terminal.buildFaceEvent(userNumber, details, occurredAt);

    await runConcurrently(2, () => terminal.sendEvent(event));

    expect(await listOpenEvents()).toMatchObject([
      { result: 'ok', occurredAt: occurredAt.toISOString() },
    ]);
  });
});

it('answers a plain JSON event with its serial number', async () => {
  const event = terminal.buildFaceEvent(userNumber, { serialNo: 42 });

  const { body } = await server.anonymous.post(getEventPath(), event);

  expect(body).toEqual({ RemoteCheck: { serialNo: 42, checkResult: 'success' } });
});

it.each([
  ['application/json', '{"eventType":"heartBeat"}'],
  ['application/json', '{"incomplete'],
  ['application/xml', '<EventNotificationAlert/>'],
  ['multipart/form-data; boundary=part', '--part\r\nincomplete'],
])('answers 200 to a body of type %s that holds no event', async (contentType, body) => {
  const request = { method: 'POST', headers: { 'content-type': contentType }, body };

  const response = await fetch(`${server.url}/api/v1${getEventPath()}`, request);

  expect([response.status, await response.json()]).toEqual([200, {}]);
});

it('refuses an event with a wrong secret', async () => {
  const response = await server.anonymous.post(
    `${getEventPath()}0`,
    terminal.buildFaceEvent(userNumber),
  );

  expect(response.status).toBe(401);
});

it('refuses an event that the proxy received from another address', async () => {
  const client = createApiClient(server, undefined, { 'x-forwarded-for': '192.0.2.1' });

  expect((await client.post(getEventPath(), terminal.buildFaceEvent(userNumber))).status).toBe(401);
});

it('accepts no face from a gate unit', async () => {
  const gateUnit = await createGateUnit(compound, admin);

  expect(await gateUnit.scanCredential({ kind: 'face', userNumber })).toBe('invalidRequest');
});
