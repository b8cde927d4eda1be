import { runConcurrently } from '@homeward/test/repetition';
import { EVENT_CONTENT, publishPost } from '@homeward/test/server/content-factories';
import { deliverEmailsTo } from '@homeward/test/server/emails';
import {
  createCompound,
  createResident,
  createStaff,
  uploadPhoto,
} from '@homeward/test/server/factories';
import { fetchAllPages } from '@homeward/test/server/pages';
import { startTestServer } from '@homeward/test/server/test-server';
import { removeExpiredAttendees } from './attendance-service';

const server = await startTestServer();

let compound;
let organizer;
let owner;

beforeEach(async () => {
  compound = await createCompound(server);
  organizer = await createStaff(compound, 'customerService');
  owner = await createResident(compound);
});

async function createPost(overrides = {}) {
  const { id } = (await publishPost(compound, organizer, overrides)).body;
  return { id, path: `${owner.path}/posts/${id}`, staffPath: `${compound.path}/posts/${id}` };
}

function joinEvent(resident, event) {
  return resident.put(`${resident.path}/posts/${event.id}/attendance`);
}

async function createJoinedEvent(overrides = {}) {
  const event = await createPost(overrides);
  await joinEvent(owner, event);
  return event;
}

describe('joining', () => {
  it('gives 10 attendees for 50 concurrent joins with capacity 10', async () => {
    const event = await createPost({ capacity: 10 });
    const residents = await runConcurrently(50, (index) =>
      createResident(compound, { roomNumber: String(index + 1) }),
    );

    const responses = await Promise.all(residents.map((resident) => joinEvent(resident, event)));

    expect(responses.filter(({ body }) => body.code === 'eventFull')).toHaveLength(40);
    expect((await organizer.get(`${event.staffPath}/attendees`)).body.items).toHaveLength(10);
  });

  it("counts one resident's concurrent joins once", async () => {
    const event = await createPost({ capacity: 1 });

    const responses = await runConcurrently(3, () => joinEvent(owner, event));

    expect(responses.map(({ status }) => status)).toEqual([204, 204, 204]);
    expect((await owner.get(event.path)).body.event).toMatchObject({
      attendeeCount: 1,
      hasJoined: true,
    });
  });

  it('succeeds after an attendee has left a full event', async () => {
    const event = await createJoinedEvent({ capacity: 1 });

    await owner.delete(`${event.path}/attendance`);

    expect((await joinEvent(await createResident(compound), event)).status).toBe(204);
  });

  it("succeeds after an attendee's lease has ended", async () => {
    const event = await createPost({ capacity: 1 });
    const tenant = await createResident(compound, { role: 'tenant', endDate: '2060-01-08' });
    await joinEvent(tenant, event);
    server.clock.setTime('2060-01-09T00:00:00+08:00');
    await removeExpiredAttendees(server.context);

    const response = await joinEvent(owner, event);

    expect(response.status).toBe(204);
  });

  it('is refused once the event has ended', async () => {
    const event = await createPost();
    server.clock.setTime(EVENT_CONTENT.endsAt);

    expect((await joinEvent(owner, event)).body.code).toBe('eventEnded');
  });

  it("is refused for another compound's resident", async () => {
    const outsider = await createResident(await createCompound(server));

    expect((await joinEvent(outsider, await createPost())).status).toBe(404);
  });
});

describe('publishing', () => {
  it('lists only the requested kind', async () => {
    await createPost({ kind: 'news' });
    await createPost({ kind: 'service', phoneNumber: '0571-0000 3101' });

    expect((await owner.get(`${owner.path}/posts?kind=service`)).body.items).toMatchObject([
      { phoneNumber: '0571-0000 3101', event: null },
    ]);
  });

  it('lists upcoming events before past ones', async () => {
    await createPost();
    await createPost({ startsAt: '2060-01-01T02:00:00Z', endsAt: '2060-01-01T04:00:00Z' });

    const items = await fetchAllPages(owner, `${owner.path}/posts?kind=event`, 1);

    expect(items.map(({ event }) => event.hasEnded)).toEqual([false, true]);
  });

  it.each([
    ['endBeforeStart', { endsAt: EVENT_CONTENT.startsAt }],
    ['invalidCapacity', { capacity: 0 }],
    ['invalidDialableNumber', { kind: 'service', phoneNumber: '' }],
  ])('reports %s', async (expectedCode, overrides) => {
    expect((await publishPost(compound, organizer, overrides)).body.message).toContain(
      expectedCode,
    );
  });

  it('serves its cover but no other photo', async () => {
    const [coverPhotoId, otherPhotoId] = await runConcurrently(2, () => uploadPhoto(organizer));

    const post = await createPost({ coverPhotoId });

    expect((await owner.get(`${post.path}/photos/${coverPhotoId}?size=thumbnail`)).status).toBe(
      200,
    );
    expect((await owner.get(`${post.path}/photos/${otherPhotoId}`)).status).toBe(404);
  });
});

describe('editing', () => {
  it('deletes the file of a replaced cover', async () => {
    const coverPhotoId = await uploadPhoto(organizer);
    const post = await createPost({ coverPhotoId });

    await organizer.put(post.staffPath, {
      ...EVENT_CONTENT,
      coverPhotoId: await uploadPhoto(organizer),
    });
    await server.runDueJobs();

    await expect(server.context.fileStorage.readFile(coverPhotoId)).rejects.toThrow('ENOENT');
  });

  it('refuses a capacity below the attendee count', async () => {
    const event = await createJoinedEvent();
    await joinEvent(await createResident(compound), event);

    const response = await organizer.put(event.staffPath, { ...EVENT_CONTENT, capacity: 1 });

    expect(response.body.code).toBe('capacityBelowAttendeeCount');
  });

  it.each([
    [1, { venue: '会所' }],
    [1, { startsAt: '2060-01-10T03:00:00Z' }],
    [0, { body: '球拍可以现场借用。' }],
  ])('sends an attendee %i emails after the change %j', async (expectedCount, changes) => {
    const event = await createJoinedEvent();

    await organizer.put(event.staffPath, { ...EVENT_CONTENT, ...changes });

    expect(await deliverEmailsTo(server, owner)).toHaveLength(expectedCount);
  });
});

describe('withdrawing', () => {
  it('hides the post from residents but not from staff', async () => {
    const post = await createPost();

    await organizer.post(`${post.staffPath}/withdraw`);

    expect((await owner.get(post.path)).status).toBe(404);
    expect((await organizer.get(`${organizer.path}/posts/${post.id}`)).body.isWithdrawn).toBe(true);
  });

  it('tells the attendees', async () => {
    await organizer.post(`${(await createJoinedEvent()).staffPath}/withdraw`);

    expect(await deliverEmailsTo(server, owner)).toMatchObject([{ subject: '【归家】活动已取消' }]);
  });
});
