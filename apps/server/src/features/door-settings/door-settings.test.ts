import { runConcurrently } from '@homeward/test/repetition';
import { createGateUnit } from '@homeward/test/server/credential-factories';
import { addDoor, editDoor, removeDoor } from '@homeward/test/server/door-settings-requests';
import {
  createCompound,
  createResident,
  createSimulatedDoor,
  createStaff,
  listAuditActions,
  tapDoor,
} from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';
import { checkDoorHealth } from '../doors/health-service';

const server = await startTestServer();
let compound;
let admin;
let owner;
let connection;

beforeEach(async () => {
  compound = await createCompound(server);
  admin = await createStaff(compound);
  owner = await createResident(compound);
  connection = compound.door.simulator.connection;
});

async function listDoorNames(person) {
  return (await person.get(`${person.path}/doors`)).body.items.map((door) => door.name);
}

function createMember() {
  return createResident(compound, { role: 'family', ownerBindingId: owner.bindingId });
}

describe('a new door', () => {
  it.each([
    ['an owner', () => owner],
    ['a family member', createMember],
    ['a guard', () => createStaff(compound, 'guard')],
  ])('opens for %s', async (_description, getPerson) => {
    const person = await getPerson();

    const { body: door } = await addDoor(compound, admin, connection);

    expect((await tapDoor(person, door)).body).toEqual({ result: 'ok' });
  });

  it('reaches nobody when no unit and no staff are selected', async () => {
    await addDoor(compound, admin, connection, { unitIds: [], isGrantedToStaff: false });

    expect([await listDoorNames(owner), await listDoorNames(admin)]).toEqual([['南门'], ['南门']]);
  });

  it('does not reach a member from whom a default door was withheld', async () => {
    const member = await createMember();
    await admin.put(`${compound.path}/residents/${member.bindingId}`, { doorIds: [] });

    await addDoor(compound, admin, connection);

    expect(await listDoorNames(member)).toEqual([]);
  });

  it('reaches an applicant who is approved at the same moment', async () => {
    const applicant = await createResident(compound, { status: 'pending', roomNumber: '801' });

    await Promise.all([
      addDoor(compound, admin, connection),
      admin.post(`${compound.path}/applications/${applicant.bindingId}/approve`, {}),
    ]);

    expect(await listDoorNames(applicant)).toEqual(['南门', '北门']);
  });

  it('is created once by repeated requests', async () => {
    await runConcurrently(4, () => addDoor(compound, admin, connection));

    expect(await listAuditActions(compound)).toEqual(['doorAdded']);
  });

  it("is refused with another compound's unit", async () => {
    const { unitId } = await createCompound(server);

    const response = await addDoor(compound, admin, connection, { unitIds: [unitId] });

    expect([response.status, await listDoorNames(admin)]).toEqual([404, ['南门']]);
  });

  it('is refused with a password in its path', async () => {
    const response = await addDoor(compound, admin, {
      ...connection,
      pathTemplate: '/open?Password=abc',
    });

    expect(response.body.message).toContain('passwordInPath');
  });
});

it('revokes a door from a unit that an edit deselects', async () => {
  await editDoor(compound, admin, compound.door, { unitIds: [] });

  expect((await tapDoor(owner, compound.door)).body.code).toBe('doorNotGranted');
});

it('does not remove the door of another compound', async () => {
  const { door } = await createCompound(server);

  expect((await removeDoor(compound, admin, door)).status).toBe(404);
});

describe('a removed door', () => {
  it('receives no open command', async () => {
    await removeDoor(compound, admin, compound.door);

    const response = await tapDoor(owner, compound.door);

    expect([response.body.result, compound.door.simulator.openCount]).toEqual([undefined, 0]);
  });

  it('keeps its name in the open events', async () => {
    await tapDoor(owner, compound.door);

    await removeDoor(compound, admin, compound.door);

    expect((await admin.get(`${compound.path}/open-events`)).body.items).toMatchObject([
      { doorName: '南门' },
    ]);
  });

  it('loses its gate units', async () => {
    await createGateUnit(compound, admin);

    await removeDoor(compound, admin, compound.door);

    expect((await admin.get(`${compound.path}/gate-units`)).body.items).toEqual([]);
  });

  it('is not reported as offline', async () => {
    await compound.door.simulator.setBehavior('offline');
    await checkDoorHealth(server.context);
    await removeDoor(compound, admin, compound.door);
    server.clock.advanceBy({ minutes: 2 });

    await checkDoorHealth(server.context);

    expect((await admin.get('/notifications')).body.items).toEqual([]);
  });
});

describe('default doors', () => {
  function changeDefaultDoors(change: object) {
    return admin.post(`${compound.path}/default-doors/changes`, {
      unitIds: [compound.unitId],
      addedDoorIds: [],
      removedDoorIds: [],
      ...change,
    });
  }

  it('apply to current residents', async () => {
    const eastGate = await createSimulatedDoor(compound);

    await changeDefaultDoors({ addedDoorIds: [eastGate.id], removedDoorIds: [compound.door.id] });

    expect(await listDoorNames(owner)).toEqual(['东门']);
  });

  it('do not restore a door that staff revoked from one resident', async () => {
    await admin.put(`${compound.path}/residents/${owner.bindingId}`, { doorIds: [] });

    await changeDefaultDoors({ addedDoorIds: [compound.door.id] });

    expect(await listDoorNames(owner)).toEqual([]);
  });

  it('are listed per unit', async () => {
    const response = await admin.get(`${compound.path}/default-doors`);

    expect(response.body.items).toMatchObject([
      { buildingName: '6', unitName: '2', doors: [{ name: '南门' }] },
    ]);
  });
});
