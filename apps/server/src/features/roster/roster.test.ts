import {
  createCompound,
  createResident,
  createStaff,
  getOwnBinding,
  listAuditActions,
} from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';

const server = await startTestServer();
let compound;
let admin;
let path;

beforeEach(async () => {
  compound = await createCompound(server);
  admin = await createStaff(compound);
  path = `${compound.path}/roster`;
});

function buildResidence(roomNumber, overrides = {}) {
  return {
    unitId: compound.unitId,
    roomNumber,
    floorAreaHundredths: null,
    owners: [],
    ...overrides,
  };
}

function addResidence(roomNumber, overrides = {}) {
  return admin.post(`${path}/residences`, buildResidence(roomNumber, overrides));
}

async function listBuildings() {
  return (await admin.get(`${path}/buildings`)).body.items;
}

it('pages through residences in the numeric order of their rooms', async () => {
  await Promise.all(['1001', '901', '201'].map((roomNumber) => addResidence(roomNumber)));

  const first = (await admin.get(`${path}/residences?limit=2`)).body;
  const second = (await admin.get(`${path}/residences?cursor=${first.nextCursor}`)).body;

  const roomNumbers = [...first.items, ...second.items].map(({ address }) => address.roomNumber);
  expect(roomNumbers).toEqual(['201', '901', '1001']);
});

it.each(['6栋2单元101室', '101', '芳', '13700000001', '0001'])(
  'finds a residence by %j',
  async (search) => {
    await addResidence('101', { owners: [{ name: '王芳', phoneNumber: '13700000001' }] });
    await addResidence('102');

    const response = await admin.get(`${path}/residences?search=${search}`);

    expect(response.body.items).toMatchObject([{ address: { roomNumber: '101' } }]);
  },
);

it('adds a room once when two spellings arrive concurrently', async () => {
  const responses = await Promise.all([addResidence('101'), addResidence('0101室')]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('moves the members along with a renumbered residence', async () => {
  const owner = await createResident(compound);

  await admin.put(`${path}/residences/${owner.residenceId}`, buildResidence('1205'));

  expect((await getOwnBinding(owner)).address.roomNumber).toBe('1205');
});

it('adds a building with numbered units', async () => {
  await admin.post(`${path}/buildings`, { name: '10号楼', unitCount: 2 });

  expect(await listBuildings()).toMatchObject([
    { name: '6' },
    { name: '10', units: [{ name: '1' }, { name: '2' }] },
  ]);
});

it('refuses to give a unit the name of another', async () => {
  const [building] = await listBuildings();
  await admin.post(`${path}/buildings/${building.id}/units`, { name: '3' });

  const response = await admin.put(`${path}/units/${compound.unitId}`, { name: '3单元' });

  expect(response.body.code).toBe('addressAlreadyExists');
});

it('deletes a building with its unused residences', async () => {
  await addResidence('101');
  const [building] = await listBuildings();

  await admin.delete(`${path}/buildings/${building.id}`);

  expect(await listBuildings()).toEqual([]);
});

it('refuses to delete a unit that has a resident', async () => {
  await createResident(compound);

  const response = await admin.delete(`${path}/units/${compound.unitId}`);

  expect(response.body.code).toBe('addressInUse');
});

it('audits each change', async () => {
  const { body } = await addResidence('101');

  await admin.delete(`${path}/residences/${body.id}`);

  expect(await listAuditActions(compound)).toEqual(['residenceSaved', 'residenceRemoved']);
});

it("does not add a residence to another compound's unit", async () => {
  const { unitId } = await createCompound(server);

  expect((await addResidence('101', { unitId })).status).toBe(404);
});

it.each([
  ['get', 'residences/{residenceId}', undefined],
  ['delete', 'residences/{residenceId}', undefined],
  ['post', 'residences/{residenceId}/sales', { newOwners: [] }],
  ['put', 'units/{unitId}', { name: '9' }],
  ['delete', 'units/{unitId}', undefined],
])("answers %s %s with 404 for another compound's record", async (method, route, body) => {
  const otherCompound = await createCompound(server);
  const { residenceId } = await createResident(otherCompound);
  const recordPath = route
    .replace('{residenceId}', residenceId)
    .replace('{unitId}', otherCompound.unitId);

  expect((await admin[method](`${path}/${recordPath}`, body)).status).toBe(404);
});

it('forbids the roster to customer service', async () => {
  const staff = await createStaff(compound, 'customerService');

  expect((await staff.get(`${path}/residences`)).status).toBe(403);
});
