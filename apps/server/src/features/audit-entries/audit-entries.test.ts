import { removeDoor } from '@homeward/test/server/door-settings-requests';
import { createCompound, createResident, createStaff } from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';

const server = await startTestServer();
let compound;
let admin;
let clerk;
let owner;

beforeEach(async () => {
  compound = await createCompound(server);
  admin = await createStaff(compound);
  clerk = await createStaff(compound, 'customerService', { displayName: '孙悦' });
  owner = await createResident(compound, { user: { displayName: '王芳' } });
  await clerk.post(`${compound.path}/residents/${owner.bindingId}/status-changes`, {
    action: 'suspend',
  });
  await removeDoor(compound, admin, compound.door);
});

async function listEntries(query = '') {
  return (await admin.get(`${compound.path}/audit-entries?${query}`)).body.items;
}

it('names the actor and the subject, newest first', async () => {
  expect(await listEntries()).toMatchObject([
    { action: 'doorRemoved', subjectName: '南门', subjectAddress: null },
    { actorName: '孙悦', subjectName: '王芳', subjectAddress: { roomNumber: '1203' } },
  ]);
});

it.each([
  ['category', () => 'category=residents'],
  ['staff member', () => `staffBindingId=${clerk.bindingId}`],
])('filters by %s', async (_description, getQuery) => {
  expect(await listEntries(getQuery())).toMatchObject([{ action: 'residentSuspended' }]);
});

it.each([
  ['2059-03-01', 0],
  ['2059-03-02', 2],
])("finds on %s in the compound's time zone %i entries", async (date, expectedCount) => {
  await server.database
    .updateTable('auditEntries')
    .set({ occurredAt: new Date('2059-03-01T16:30:00Z') })
    .execute();

  expect(await listEntries(`date=${date}`)).toHaveLength(expectedCount);
});

it('identifies no deleted account', async () => {
  await owner.delete('/account');
  await clerk.delete('/account');

  expect(await listEntries('category=residents')).toMatchObject([
    { actorName: null, subjectName: null, subjectAddress: null },
  ]);
});
