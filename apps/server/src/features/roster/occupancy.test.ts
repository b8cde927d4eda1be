import { createGateUnit, createPass } from '@homeward/test/server/credential-factories';
import { createResident, createUser, tapDoor } from '@homeward/test/server/factories';
import { createOffice } from '@homeward/test/server/money-factories';
import { startTestServer } from '@homeward/test/server/test-server';

const server = await startTestServer();
let office;
let compound;
let owner;
let path;

beforeEach(async () => {
  office = await createOffice(server);
  ({ compound, owner } = office);
  path = `/roster/residences/${owner.residenceId}`;
});

function addResident(overrides = {}) {
  const resident = { displayName: '王秀兰', phoneNumber: '13700000001', role: 'family' };
  return office.postAsAdmin(`${path}/members`, { ...resident, ...overrides });
}

function createFamilyMember() {
  return createResident(compound, { role: 'family', ownerBindingId: owner.bindingId });
}

function recordSale(newOwners = []) {
  return office.postAsAdmin(`${path}/sales`, { newOwners });
}

it('opens the default door for the fob of a resident whom an admin added', async () => {
  const gateUnit = await createGateUnit(compound, office.admin);
  const { body } = await addResident();

  await office.postAsAdmin(`/residents/${body.id}/cards`, { cardNumber: '12345678' });

  expect(await gateUnit.scanCredential({ kind: 'card', cardNumber: '12345678' })).toBe('ok');
});

it('requires an end date for a tenant', async () => {
  expect((await addResident({ role: 'tenant' })).body.code).toBe('endDateRequired');
});

it('refuses to add a current member', async () => {
  const response = await addResident({ phoneNumber: owner.phoneNumber });

  expect(response.body.code).toBe('bindingAlreadyExists');
});

it('removes only the members who move out', async () => {
  const member = await createFamilyMember();

  await office.postAsAdmin(`${path}/move-outs`, { bindingIds: [member.bindingId] });

  expect((await office.getAsAdmin(path)).members).toMatchObject([{ id: owner.bindingId }]);
});

it("does not move out another residence's member", async () => {
  const neighbor = await createResident(compound, { roomNumber: '1204' });

  await office.postAsAdmin(`${path}/move-outs`, { bindingIds: [neighbor.bindingId] });

  expect((await tapDoor(neighbor, compound.door)).body.result).toBe('ok');
});

it('replaces the owners and removes every member in a sale', async () => {
  await createFamilyMember();

  await recordSale([{ name: '李强', phoneNumber: '13700000002' }]);

  expect(await office.getAsAdmin(path)).toMatchObject({ owners: [{ name: '李强' }], members: [] });
});

it("denies the seller's next tap", async () => {
  await recordSale();

  expect((await tapDoor(owner, compound.door)).status).toBe(403);
});

it("denies the seller's visitor pass", async () => {
  const gateUnit = await createGateUnit(compound, office.admin);
  const pass = await createPass(compound, owner);
  await recordSale();

  await gateUnit.scanCredential(pass.qrCredential);

  expect(compound.door.simulator.openCount).toBe(0);
});

it("shows the buyer the unpaid bills, but not the seller's paid ones", async () => {
  await office.payAtCounter(await office.issueBill());
  const unpaidBill = await office.issueBill({ period: '2060-02' });
  const buyer = await createUser(server);
  server.clock.advanceBy({ minutes: 1 });
  await recordSale();

  const { body } = await addResident({ phoneNumber: buyer.phoneNumber, role: 'owner' });

  const response = await buyer.get(`/bindings/${body.id}/bills?filter=all`);
  expect(response.body.items).toMatchObject([{ id: unpaidBill.id }]);
});
