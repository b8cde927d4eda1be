import {
  createCompound,
  createResident,
  createSimulatedDoor,
  createStaff,
  getOwnBinding,
  listAuditActions,
  tapDoor,
} from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';

const server = await startTestServer();
let compound;
let staff;
let owner;

beforeEach(async () => {
  compound = await createCompound(server);
  staff = await createStaff(compound, 'customerService');
  owner = await createResident(compound, { user: { displayName: '王芳' } });
});

function updateResident(resident, body) {
  return staff.put(`${compound.path}/residents/${resident.bindingId}`, body);
}

function changeStatus(resident, action) {
  return staff.post(`${compound.path}/residents/${resident.bindingId}/status-changes`, { action });
}

it('lists neither applicants nor staff', async () => {
  await createResident(compound, { status: 'pending' });

  const response = await staff.get(`${compound.path}/residents`);

  expect(response.body.items).toMatchObject([{ id: owner.bindingId }]);
});

it.each([
  ['part of the name', () => '芳'],
  ['room number', () => '1203室'],
  ['address', () => '6-2-1203'],
  ['phone number', () => owner.phoneNumber],
  ['last four digits', () => owner.phoneNumber.slice(-4)],
])('finds a resident by %s', async (_description, getSearch) => {
  await createResident(compound, { roomNumber: '801' });

  const response = await staff.get(
    `${compound.path}/residents?search=${encodeURIComponent(getSearch())}`,
  );

  expect(response.body.items).toMatchObject([{ id: owner.bindingId }]);
});

it('grants another door', async () => {
  const eastGate = await createSimulatedDoor(compound);

  await updateResident(owner, { doorIds: [eastGate.id] });

  expect((await tapDoor(owner, eastGate)).body).toEqual({ result: 'ok' });
});

it("refuses another compound's door, and keeps the granted ones", async () => {
  const otherCompound = await createCompound(server);

  await updateResident(owner, { doorIds: [otherCompound.door.id] });

  const response = await staff.get(`${compound.path}/residents/${owner.bindingId}`);
  expect(response.body.doorIds).toEqual([compound.door.id]);
});

it("narrows a member's doors with the owner's", async () => {
  const member = await createResident(compound, {
    role: 'family',
    ownerBindingId: owner.bindingId,
  });

  await updateResident(owner, { doorIds: [] });

  expect((await tapDoor(member, compound.door)).body.code).toBe('doorNotGranted');
});

it('renews an expired tenant immediately', async () => {
  const tenant = await createResident(compound, { role: 'tenant', endDate: '2060-01-01' });

  await updateResident(tenant, { doorIds: [compound.door.id], endDate: '2060-12-31' });

  expect((await tapDoor(tenant, compound.door)).body).toEqual({ result: 'ok' });
});

it('applies a suspension to the next open request', async () => {
  await changeStatus(owner, 'suspend');

  expect((await tapDoor(owner, compound.door)).body.code).toBe('bindingSuspended');
});

it('restores access when a binding is resumed', async () => {
  await changeStatus(owner, 'suspend');

  await changeStatus(owner, 'resume');

  expect((await tapDoor(owner, compound.door)).body).toEqual({ result: 'ok' });
});

it('suspends the linked members when an owner is removed', async () => {
  const member = await createResident(compound, {
    role: 'family',
    ownerBindingId: owner.bindingId,
  });

  await changeStatus(owner, 'remove');

  expect((await getOwnBinding(member)).status).toBe('suspended');
});

it('does not edit an applicant', async () => {
  const applicant = await createResident(compound, { status: 'pending' });

  expect((await updateResident(applicant, { doorIds: [] })).body.code).toBe('bindingStatusChanged');
});

it('audits each change', async () => {
  await updateResident(owner, { doorIds: [] });
  await changeStatus(owner, 'remove');

  expect(await listAuditActions(compound)).toEqual(['residentUpdated', 'residentRemoved']);
});
