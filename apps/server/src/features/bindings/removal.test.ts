import { runSequentially } from '@homeward/test/repetition';
import { publishPost, submitTicket } from '@homeward/test/server/content-factories';
import { enrollIdCard, getPasswordCredential } from '@homeward/test/server/credential-factories';
import { createCompound, createResident, createStaff } from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';

const server = await startTestServer();
let compound;
let admin;
let owner;

beforeEach(async () => {
  compound = await createCompound(server);
  admin = await createStaff(compound);
  owner = await createResident(compound);
});

async function joinNewEvent() {
  const { id } = (await publishPost(compound, admin)).body;
  await owner.put(`${owner.path}/posts/${id}/attendance`);
  return id;
}

it("stops counting a removed resident among an event's attendees", async () => {
  const postId = await joinNewEvent();

  await owner.delete(owner.path);

  expect((await admin.get(`${admin.path}/posts/${postId}`)).body.event.attendeeCount).toBe(0);
});

it('keeps an attendee who has another home in the compound', async () => {
  const postId = await joinNewEvent();
  await createResident(compound, { userId: owner.userId, roomNumber: '801' });

  await owner.delete(owner.path);

  expect((await admin.get(`${compound.path}/posts/${postId}/attendees`)).body.items).toMatchObject([
    { address: { roomNumber: '801' } },
  ]);
});

it("takes the care note off a removed resident's tickets", async () => {
  await admin.put(`${compound.path}/care-flags/${owner.bindingId}`, { note: '行动不便' });
  await owner.put(`${owner.path}/care/consent`, { isGranted: true });
  const { id } = (await submitTicket(owner)).body;

  await owner.delete(owner.path);

  expect((await admin.get(`${compound.path}/tickets/${id}`)).body.careNote).toBeNull();
});

it.each([
  ['cards', enrollIdCard],
  ['doorPasswords', getPasswordCredential],
])("deletes a removed resident's %s", async (table, createCredential) => {
  await createCredential(compound, owner);

  await owner.delete(owner.path);

  const rows = server.database
    .selectFrom(table)
    .selectAll()
    .where('bindingId', '=', owner.bindingId);
  expect(await rows.execute()).toEqual([]);
});

it('does not deadlock when a resident leaves while staff review their card', async () => {
  const responses = await runSequentially(10, async () => {
    const resident = await createResident(compound);
    const card = await enrollIdCard(compound, resident);
    return Promise.all([
      admin.post(`${compound.path}/cards/${card.id}/review`, { decision: 'approve' }),
      resident.delete(resident.path),
    ]);
  });

  expect(responses.flat().filter(({ status }) => status >= 500)).toEqual([]);
});
