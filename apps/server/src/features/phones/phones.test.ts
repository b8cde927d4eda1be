import { randomUUID } from 'node:crypto';
import { createCompound, createResident, createStaff } from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';

const ENTRY = { category: 'utilities', label: '供电抢修', phoneNumber: '95598' };

const server = await startTestServer();

let compound;
let editor;

beforeEach(async () => {
  compound = await createCompound(server);
  editor = await createStaff(compound, 'customerService');
});

function addEntry(overrides = {}, user = editor) {
  return user.post(`${compound.path}/phone-entries`, {
    ...ENTRY,
    requestId: randomUUID(),
    ...overrides,
  });
}

async function readDirectory() {
  const resident = await createResident(compound);
  return (await resident.get(`${resident.path}/phone-entries`)).body.items;
}

it('groups the entries by category', async () => {
  await addEntry({ category: 'services' });
  await addEntry({ category: 'property' });
  await addEntry({ category: 'services' });

  expect((await readDirectory()).map((entry) => entry.category)).toEqual([
    'property',
    'services',
    'services',
  ]);
});

it.each([
  ['９５５９８', '95598'],
  ['(0571) 0000-1001', '(0571) 0000-1001'],
  ['\u202d+86 138 0000 0001\u202c', '+86 138 0000 0001'],
])('stores %s as %s', async (phoneNumber, expectedNumber) => {
  await addEntry({ phoneNumber });

  expect(await readDirectory()).toMatchObject([{ phoneNumber: expectedNumber }]);
});

it.each(['', '12', '找门卫', '*21*123#'])('refuses the number "%s"', async (phoneNumber) => {
  expect((await addEntry({ phoneNumber })).body.message).toContain('invalidDialableNumber');
});

it('edits an entry', async () => {
  const { id } = (await addEntry()).body;

  await editor.put(`${compound.path}/phone-entries/${id}`, { ...ENTRY, label: '供电热线' });

  expect(await readDirectory()).toMatchObject([{ id, label: '供电热线' }]);
});

it('deletes an entry', async () => {
  const { id } = (await addEntry()).body;

  await editor.delete(`${compound.path}/phone-entries/${id}`);

  expect(await readDirectory()).toEqual([]);
});

it("does not delete another compound's entry", async () => {
  const { id } = (await addEntry()).body;
  const otherCompound = await createCompound(server);
  const otherAdmin = await createStaff(otherCompound);

  expect((await otherAdmin.delete(`${otherCompound.path}/phone-entries/${id}`)).status).toBe(404);
});

it('forbids a guard to add an entry', async () => {
  expect((await addEntry({}, await createStaff(compound, 'guard'))).status).toBe(403);
});
