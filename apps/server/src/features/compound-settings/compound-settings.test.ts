import { blockPerson } from '@homeward/test/server/credential-factories';
import {
  createCompound,
  createResident,
  createStaff,
  getOwnBinding,
  listAuditActions,
} from '@homeward/test/server/factories';
import { BANK_ACCOUNT } from '@homeward/test/server/money-factories';
import { startTestServer } from '@homeward/test/server/test-server';

const server = await startTestServer();
let compound;
let admin;

beforeEach(async () => {
  compound = await createCompound(server);
  admin = await createStaff(compound);
});

async function getSettings() {
  return (await admin.get(`${compound.path}/settings`)).body;
}

async function changeSettings(changes, staff = admin) {
  return staff.put(`${compound.path}/settings`, { ...(await getSettings()), ...changes });
}

async function getSetupStatus() {
  return (await admin.get(`${compound.path}/setup-status`)).body;
}

it('stores changed settings', async () => {
  const changes = { name: '云栖花园', usesHealthCodes: true, bankAccount: BANK_ACCOUNT };

  await changeSettings(changes);

  expect(await getSettings()).toMatchObject(changes);
});

it('audits a repeated change once', async () => {
  await changeSettings({ bankAccount: BANK_ACCOUNT });

  await changeSettings({ bankAccount: BANK_ACCOUNT });

  expect(await listAuditActions(compound)).toEqual(['compoundSettingsChanged']);
});

it('does not let an admin change deviceSubnets', async () => {
  await changeSettings({ name: '云栖花园', deviceSubnets: ['10.0.0.0/8'] });

  expect((await getSettings()).deviceSubnets).toEqual(['127.0.0.1/32']);
});

it('forbids finance staff to change the bank account', async () => {
  const staff = await createStaff(compound, 'finance');

  expect((await changeSettings({ bankAccount: BANK_ACCOUNT }, staff)).status).toBe(403);
});

it.each(['Asia/Beijing', '+08:00', 'Factory'])('rejects the time zone %j', async (timeZone) => {
  expect((await changeSettings({ timeZone })).status).toBe(400);
});

it.each([
  ['2060-01-08T17:59:59Z', 'active'],
  ['2060-01-08T18:00:00Z', 'expired'],
])(
  'ends a lease at midnight in the new time zone: at %s it is %s',
  async (time, expectedStatus) => {
    const tenant = await createResident(compound, { role: 'tenant', endDate: '2060-01-08' });

    await changeSettings({ timeZone: 'Asia/Urumqi' });
    server.clock.setTime(time);

    expect((await getOwnBinding(tenant)).status).toBe(expectedStatus);
  },
);

it('ends a block at midnight in the new time zone', async () => {
  const { body } = await blockPerson(compound, admin, {
    phoneNumber: '13700000001',
    endDate: '2060-01-08',
  });

  await changeSettings({ timeZone: 'Asia/Urumqi' });
  server.clock.setTime('2060-01-08T17:59:59Z');

  expect((await admin.get(`${compound.path}/person-entries/${body.id}`)).body.isExpired).toBe(
    false,
  );
});

it("derives the set-up status from the compound's own records", async () => {
  await createResident(await createCompound(server));

  expect(await getSetupStatus()).toEqual({
    roster: false,
    doors: true,
    defaultDoors: true,
    map: false,
    staff: false,
    bankAccount: false,
    gateUnits: false,
  });
});

it('reopens the default doors step for a unit that has none', async () => {
  await admin.post(`${compound.path}/roster/buildings`, { name: '7', unitCount: 1 });

  expect((await getSetupStatus()).defaultDoors).toBe(false);
});
