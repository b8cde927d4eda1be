import { sendReply, submitTicket } from '@homeward/test/server/content-factories';
import { deliverEmailsTo } from '@homeward/test/server/emails';
import {
  buildImage,
  createCompound,
  createResident,
  createStaff,
} from '@homeward/test/server/factories';
import { connectApp } from '@homeward/test/server/realtime-client';
import { startTestServer } from '@homeward/test/server/test-server';

const AUTHOR_NAME = 'Wang Fang';
const ROOM_NUMBER = 'ROOM1203';

const server = await startTestServer();

async function uploadSignedPhoto(author) {
  const image = buildImage()
    .withExif({ IFD0: { Artist: AUTHOR_NAME } })
    .jpeg();
  return (await author.uploadFile('/photos', await image.toBuffer(), `${AUTHOR_NAME}.jpg`)).body.id;
}

/** Takes a complaint through every step, and returns all responses, events and emails of staff. */
async function collectStaffOutput({ isAnonymous }) {
  const compound = await createCompound(server);
  const author = await createResident(compound, {
    roomNumber: ROOM_NUMBER,
    user: { displayName: AUTHOR_NAME },
  });
  const admin = await createStaff(compound);
  const app = await connectApp(server, admin);
  const [ticketPhotoId, replyPhotoId] = [
    await uploadSignedPhoto(author),
    await uploadSignedPhoto(author),
  ];

  const { id } = (
    await submitTicket(author, { kind: 'complaint', isAnonymous, photoIds: [ticketPhotoId] })
  ).body;
  const [ownPath, staffPath] = [`${author.path}/tickets/${id}`, `${compound.path}/tickets/${id}`];
  const responses = [
    await admin.get(`${compound.path}/tickets`),
    await sendReply(admin, staffPath),
  ];
  await sendReply(author, ownPath, { photoIds: [replyPhotoId] });
  await admin.post(`${staffPath}/status-changes`, { action: 'finish' });
  await author.post(`${ownPath}/status-changes`, { action: 'reopen' });
  await author.post(`${ownPath}/status-changes`, { action: 'close' });
  responses.push(
    await admin.get(staffPath),
    await admin.get(`${compound.path}/tickets?filter=finished`),
    await admin.get('/notifications'),
  );

  const photos = [
    await admin.get(`${staffPath}/photos/${ticketPhotoId}`),
    await admin.get(`${staffPath}/photos/${replyPhotoId}`),
  ];
  const emails = await deliverEmailsTo(server, admin);
  await app.flushEvents();
  const text = JSON.stringify([
    responses,
    app.events,
    emails,
    photos.map(({ headers, body }) => [headers, body.toString('latin1')]),
  ]);
  const identifiers = [
    AUTHOR_NAME,
    ROOM_NUMBER,
    author.phoneNumber,
    author.userId,
    author.bindingId,
    author.residenceId,
  ];
  return {
    statuses: new Set([...responses, ...photos].map((response) => response.status)),
    eventCount: app.getEvents('notification').length,
    emailCount: emails.length,
    disclosedIdentifiers: identifiers.filter((identifier) => text.includes(identifier)),
  };
}

it('identifies an anonymous author in no staff response, photo, event or email', async () => {
  expect(await collectStaffOutput({ isAnonymous: true })).toEqual({
    statuses: new Set([200]),
    eventCount: 4,
    emailCount: 4,
    disclosedIdentifiers: [],
  });
});

it('shows the name, room and phone number of an author who is not anonymous', async () => {
  const { disclosedIdentifiers } = await collectStaffOutput({ isAnonymous: false });

  expect(disclosedIdentifiers).toEqual([
    AUTHOR_NAME,
    ROOM_NUMBER,
    expect.stringMatching(/^\d{11}$/),
  ]);
});
