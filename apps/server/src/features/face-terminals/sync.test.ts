import { blockPerson } from '@homeward/test/server/credential-factories';
import { createDeviceDoor, syncTerminals } from '@homeward/test/server/device-factories';
import { createCompound, createResident, createStaff } from '@homeward/test/server/factories';
import {
  enrollFace,
  getFaceEnrollment,
  submitFacePhoto,
} from '@homeward/test/server/face-factories';
import { startTestServer } from '@homeward/test/server/test-server';

const server = await startTestServer();
let compound;
let terminal;
let tenant;
let admin;

beforeEach(async () => {
  compound = await createCompound(server);
  terminal = (await createDeviceDoor(compound, 'faceTerminal')).simulator;
  tenant = await createResident(compound, { role: 'tenant', endDate: '2060-01-08' });
  admin = await createStaff(compound);
});

/** Resolves with the tenant's user number on the terminal. */
async function enrollTenant() {
  await enrollFace(compound, tenant, admin);
  await syncTerminals(server);
  return terminal.users.userNumbers[0];
}

async function getSummary() {
  return (await admin.get(`${compound.path}/face-terminals`)).body.items[0];
}

async function countWarnings() {
  const { items } = (await admin.get('/notifications')).body;
  return items.filter(({ type }) => type === 'faceTerminalMisconfigured').length;
}

it('sends an approved face, and reports it to the resident and to staff', async () => {
  await enrollTenant();

  expect((await getFaceEnrollment(tenant)).doors).toMatchObject([{ status: 'enrolled' }]);
  expect(await getSummary()).toMatchObject({
    status: 'ready',
    enrolledCount: 1,
    syncedAt: server.clock.now().toISOString(),
  });
});

it('sends no photo that staff have not approved', async () => {
  await submitFacePhoto(tenant);

  await syncTerminals(server);

  expect(terminal.users.userNumbers).toEqual([]);
});

it('replaces the face when a new photo is approved', async () => {
  const oldUserNumber = await enrollTenant();

  const newUserNumber = await enrollTenant();

  expect(terminal.users.userNumbers).toEqual([newUserNumber]);
  expect(await terminal.reportFace(oldUserNumber)).toBe('failed');
});

describe.each([
  ['blocking', () => blockPerson(compound, admin, { phoneNumber: tenant.phoneNumber })],
  ['expiry', () => server.clock.advanceBy({ days: 1 })],
  ['withdrawal', () => tenant.delete(`${tenant.path}/face-photo`)],
  ['account deletion', () => tenant.delete('/account')],
  [
    'losing the door',
    () =>
      admin.put(`${compound.path}/residents/${tenant.bindingId}`, {
        doorIds: [],
        endDate: '2060-01-08',
      }),
  ],
])('after %s', (_cause, endAccess) => {
  let userNumber;

  beforeEach(async () => {
    userNumber = await enrollTenant();
  });

  it('denies the face before any synchronization', async () => {
    await endAccess();

    expect(await terminal.reportFace(userNumber)).toBe('failed');
  });

  it('removes the face from a terminal that was offline at the time', async () => {
    await terminal.setBehavior('offline');
    await endAccess();
    await syncTerminals(server);
    expect(await getSummary()).toMatchObject({ status: 'unreachable', pendingRemovalCount: 1 });

    await terminal.setBehavior('normal');
    await syncTerminals(server);

    expect(terminal.users.userNumbers).toEqual([]);
  });
});

it('restores the faces of a terminal that was reset', async () => {
  const userNumber = await enrollTenant();
  terminal.users.photosByUserNumber.clear();

  await syncTerminals(server);

  expect(terminal.users.userNumbers).toEqual([userNumber]);
});

it("deletes several pages of an earlier system's users", async () => {
  Array.from({ length: 70 }, (_, index) => terminal.users.photosByUserNumber.set(`${index}`, null));

  await syncTerminals(server);

  expect(terminal.users.userNumbers).toEqual([]);
});

it('finds a swapped user in the hourly audit', async () => {
  const userNumber = await enrollTenant();
  terminal.users.photosByUserNumber.set('1', null).delete(userNumber);
  server.clock.advanceBy({ hours: 1 });

  await syncTerminals(server);

  expect(terminal.users.userNumbers).toEqual([userNumber]);
});

it('tells the resident when the terminal refuses the photo', async () => {
  terminal.users.refusesPhotos = true;

  await enrollTenant();

  expect(terminal.users.userNumbers).toEqual([]);
  expect((await getFaceEnrollment(tenant)).doors).toMatchObject([{ status: 'refused' }]);
});

describe.each([
  { remoteCheckDoorEnabled: false },
  { remoteCheckVerifyMode: 0b1101 },
  { offlineDevCheckOpenDoorEnabled: true },
])('a terminal that keeps %j', (fixedSettings) => {
  it('gets no faces, and staff are told once', async () => {
    terminal.fixedSettings = fixedSettings;

    await enrollTenant();
    await syncTerminals(server);

    expect(terminal.users.userNumbers).toEqual([]);
    expect([(await getSummary()).status, await countWarnings()]).toEqual(['remoteCheckIgnored', 1]);
  });

  it('loses the faces that it already has', async () => {
    await enrollTenant();
    terminal.fixedSettings = fixedSettings;

    await syncTerminals(server);

    expect(terminal.users.userNumbers).toEqual([]);
  });
});

it('omits QR codes on firmware that refuses them, and keeps unrelated settings', async () => {
  terminal.maxVerifyMode = 7;

  await syncTerminals(server);

  expect(terminal.accessSettings).toMatchObject({ remoteCheckVerifyMode: 7, voicePrompt: true });
});

it('changes nothing on a terminal that reports to another platform', async () => {
  const receiversXml = terminal.receiversXml.replace('0.0.0.0', '192.0.2.1');
  terminal.receiversXml = receiversXml;
  terminal.users.photosByUserNumber.set('1', null);

  await enrollTenant();

  expect([terminal.receiversXml, terminal.users.userNumbers]).toEqual([receiversXml, ['1']]);
  expect([(await getSummary()).status, await countWarnings()]).toEqual(['receiverInUse', 1]);
});
