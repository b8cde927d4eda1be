import { blockPerson } from '@homeward/test/server/credential-factories';
import { createResident, tapDoor } from '@homeward/test/server/factories';
import { createOffice } from '@homeward/test/server/money-factories';
import { importRoster } from '@homeward/test/server/roster-factories';
import { startTestServer } from '@homeward/test/server/test-server';

const server = await startTestServer();

/** Creates an applicant whom the roster lists as the owner of room 101. */
async function createApplicant(office, options = {}) {
  const applicant = await createResident(office.compound, {
    status: 'pending',
    roomNumber: '101',
    ...options,
  });
  await importRoster(office, ['房屋,业主,手机号', `6-2-101,王芳,${applicant.phoneNumber}`]);
  return applicant;
}

async function approveMatch(office, { bindingId }) {
  return (await office.postAsAdmin('/roster-matches/approve', { bindingIds: [bindingId] })).body
    .count;
}

it('gives an approved match the default door', async () => {
  const office = await createOffice(server);
  const applicant = await createApplicant(office);

  await approveMatch(office, applicant);

  expect((await tapDoor(applicant, office.compound.door)).body.result).toBe('ok');
});

it('approves a match once under concurrent requests', async () => {
  const office = await createOffice(server);
  const applicant = await createApplicant(office);

  const counts = await Promise.all([
    approveMatch(office, applicant),
    approveMatch(office, applicant),
  ]);

  expect(counts.sort()).toEqual([0, 1]);
});

it.each([
  ['a tenant', {}, { role: 'tenant' }],
  ['an applicant for another room', {}, { roomNumber: '102' }],
  ['an applicant who must be verified in person', { requiresFace: true }, {}],
])('does not approve %s', async (_description, compoundOverrides, options) => {
  const office = await createOffice(server, compoundOverrides);

  expect(await approveMatch(office, await createApplicant(office, options))).toBe(0);
});

it('does not approve a blocked owner', async () => {
  const office = await createOffice(server);
  const applicant = await createApplicant(office);
  await blockPerson(office.compound, office.admin, { phoneNumber: applicant.phoneNumber });

  expect(await approveMatch(office, applicant)).toBe(0);
});

it('does not approve an owner whom staff removed from the residence', async () => {
  const office = await createOffice(server);
  const applicant = await createApplicant(office);
  await approveMatch(office, applicant);
  await office.postAsAdmin(`/residents/${applicant.bindingId}/status-changes`, {
    action: 'remove',
  });

  const { body } = await applicant.post('/bindings', {
    unitId: office.compound.unitId,
    roomNumber: '101',
    role: 'owner',
  });

  expect(await approveMatch(office, { bindingId: body.id })).toBe(0);
});
