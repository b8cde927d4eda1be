import { createDeviceDoor, syncTerminals } from '@homeward/test/server/device-factories';
import {
  addDoor,
  editDoor,
  getDoorSettings,
  removeDoor,
} from '@homeward/test/server/door-settings-requests';
import { enrollFace } from '@homeward/test/server/face-factories';
import {
  createCompound,
  createResident,
  createStaff,
  listAuditActions,
  tapDoor,
} from '@homeward/test/server/factories';
import { startSimulator } from '@homeward/test/server/simulators';
import { startTestServer } from '@homeward/test/server/test-server';

const WRONG_CREDENTIALS = { username: 'admin', password: 'wrong' };

const server = await startTestServer();
let compound;
let door;
let admin;

beforeEach(async () => {
  compound = await createCompound(server);
  door = await createDeviceDoor(compound, 'faceTerminal');
  admin = await createStaff(compound);
});

async function startDevice(device) {
  const simulator = await startSimulator(device);
  server.addCleanup(() => simulator.stop());
  return simulator;
}

async function testConnection(body: object) {
  return (await admin.post(`${compound.path}/connection-tests`, body)).body;
}

function testStoredPassword(connection = door.simulator.connection) {
  const credentials = { username: 'admin', password: '' };
  return testConnection({
    doorId: door.id,
    keepsPassword: true,
    connection: { ...connection, credentials },
  });
}

describe('a connection test', () => {
  it.each([
    ['httpRelay', 'reachable'],
    ['weigeng', 'accepted'],
    ['hikvisionDoor', 'accepted'],
    ['dahua', 'accepted'],
  ])('finds %s %s without opening the door', async (device, expectedHealth) => {
    const simulator = await startDevice(device);

    const { health } = await testConnection({ connection: simulator.connection });

    expect([health, simulator.openCount]).toEqual([expectedHealth, 0]);
  });

  it('names a wrong password', async () => {
    const connection = { ...door.simulator.connection, credentials: WRONG_CREDENTIALS };

    expect(await testConnection({ connection })).toEqual({ health: 'authenticationFailed' });
  });

  it('uses the stored password', async () => {
    expect(await testStoredPassword()).toEqual({ health: 'accepted' });
  });

  it('does not send the stored password to another address', async () => {
    const { connection } = await startDevice('faceTerminal');

    expect((await testStoredPassword(connection)).code).toBe('devicePasswordRequired');
  });
});

it.each([
  ['a test', () => testStoredPassword()],
  ['an edit', async () => (await editDoor(compound, admin, door, {})).body],
])('refuses %s of an address outside the device subnets', async (_description, sendRequest) => {
  await server.database
    .updateTable('compounds')
    .set({ deviceSubnets: [] })
    .where('id', '=', compound.compoundId)
    .execute();

  expect((await sendRequest()).code).toBe('addressOutsideDeviceSubnets');
});

describe('a stored password', () => {
  it('is in no response', async () => {
    const list = await admin.get(`${compound.path}/door-settings`);
    const settings = await getDoorSettings(compound, admin, door);

    expect(settings.connection.credentials).toEqual({ username: 'admin', password: '' });
    expect(list.body.items).toContainEqual(settings);
  });

  it('survives a rename', async () => {
    await editDoor(compound, admin, door, { name: '西门', keepsPassword: true });

    expect((await tapDoor(admin, door)).body).toEqual({ result: 'ok' });
  });

  it('is not saved for another address', async () => {
    const { connection } = await startDevice('faceTerminal');

    const response = await editDoor(compound, admin, door, { connection, keepsPassword: true });

    expect(response.body.code).toBe('devicePasswordRequired');
  });
});

describe('after two tests of a wrong stored password', () => {
  beforeEach(async () => {
    const connection = { ...door.simulator.connection, credentials: WRONG_CREDENTIALS };
    await editDoor(compound, admin, door, { connection });
    await testStoredPassword();
    await testStoredPassword();
  });

  it('marks the credentials as rejected', async () => {
    expect(await getDoorSettings(compound, admin, door)).toMatchObject({
      hasRejectedCredentials: true,
    });
  });

  it('opens again once the right password is saved', async () => {
    await editDoor(compound, admin, door, { connection: door.simulator.connection });

    expect((await tapDoor(admin, door)).body).toEqual({ result: 'ok' });
  });
});

describe('a face terminal', () => {
  beforeEach(async () => {
    await enrollFace(compound, await createResident(compound), admin);
    await syncTerminals(server);
  });

  it('keeps its faces when the door is renamed', async () => {
    await editDoor(compound, admin, door, { name: '西门', keepsPassword: true });

    expect(door.simulator.users.userNumbers).toHaveLength(1);
  });

  it('loses its faces when the door is removed', async () => {
    await removeDoor(compound, admin, door);

    expect(door.simulator.users.userNumbers).toEqual([]);
  });

  it('loses its faces to the terminal that replaces it', async () => {
    const newTerminal = await startDevice('faceTerminal');

    await editDoor(compound, admin, door, { connection: newTerminal.connection });
    await syncTerminals(server);

    expect(door.simulator.users.userNumbers).toEqual([]);
    expect(newTerminal.users.userNumbers).toHaveLength(1);
  });

  it('cannot be removed while it is unreachable', async () => {
    await door.simulator.setBehavior('offline');

    expect((await removeDoor(compound, admin, door)).body.code).toBe('facesLeftOnTerminal');
  });

  it('is abandoned with an audit entry when the admin confirms', async () => {
    await door.simulator.setBehavior('offline');

    await removeDoor(compound, admin, door, { mayAbandonFaces: true });

    expect((await listAuditActions(compound)).slice(-2)).toEqual([
      'terminalFacesAbandoned',
      'doorRemoved',
    ]);
  });

  it('cannot serve a second door', async () => {
    const response = await addDoor(compound, admin, door.simulator.connection);

    expect(response.body.code).toBe('terminalAlreadyUsed');
  });
});
