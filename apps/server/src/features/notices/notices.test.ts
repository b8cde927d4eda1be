import { randomUUID } from 'node:crypto';
import { runConcurrently, runSequentially } from '@homeward/test/repetition';
import { NOTICE_CONTENT, publishNotice } from '@homeward/test/server/content-factories';
import { deliverEmailsTo } from '@homeward/test/server/emails';
import { createCompound, createResident, createStaff } from '@homeward/test/server/factories';
import { createBuilding } from '@homeward/test/server/building-factory';
import { fetchAllPages } from '@homeward/test/server/pages';
import { connectApp } from '@homeward/test/server/realtime-client';
import { startTestServer } from '@homeward/test/server/test-server';
import fc from 'fast-check';

const server = await startTestServer();

let compound;
let publisher;
let reader;

async function setUpCompound() {
  compound = await createCompound(server);
  publisher = await createStaff(compound, 'customerService');
  reader = await createResident(compound);
}

beforeEach(setUpCompound);

async function createNotice(overrides = {}) {
  const { id } = (await publishNotice(compound, publisher, overrides)).body;
  return {
    ...overrides,
    id,
    path: `${reader.path}/notices/${id}`,
    staffPath: `${compound.path}/notices/${id}`,
  };
}

function editNotice(notice, changes) {
  return publisher.put(notice.staffPath, {
    ...NOTICE_CONTENT,
    shouldNotifyAgain: false,
    ...changes,
  });
}

async function getUnreadCount() {
  return (await reader.get(`${reader.path}/notices/unread-count`)).body.count;
}

describe('delivery', () => {
  it('reaches an open app live', async () => {
    const app = await connectApp(server, reader);

    const { id } = await createNotice();

    expect((await app.waitForEvent('notification')).notification).toMatchObject({
      path: `/notices/${id}`,
      topics: ['notices'],
    });
  });

  it('reaches a closed app by email', async () => {
    await createNotice();

    expect(await deliverEmailsTo(server, reader)).toMatchObject([
      { subject: '【归家】停水通知', text: expect.stringContaining(NOTICE_CONTENT.body) },
    ]);
  });

  it('loses neither the notice nor the email in an SMTP outage', async () => {
    server.emailSender.isAvailable = false;
    const notice = await createNotice();
    await deliverEmailsTo(server, reader);
    expect((await reader.get(notice.path)).body.body).toBe(NOTICE_CONTENT.body);

    server.emailSender.isAvailable = true;

    expect(await deliverEmailsTo(server, reader)).toHaveLength(1);
  });

  it('sends one email for a repeated request', async () => {
    const requestId = randomUUID();

    await runConcurrently(2, () => createNotice({ requestId }));

    expect(await deliverEmailsTo(server, reader)).toHaveLength(1);
  });

  it.each([
    ['an applicant', { status: 'pending' }],
    ['an expired tenant', { role: 'tenant', endDate: '2060-01-01' }],
  ])('skips %s', async (_description, options) => {
    const outsider = await createResident(compound, options);

    await createNotice();

    expect(await deliverEmailsTo(server, outsider)).toEqual([]);
  });
});

describe('an audience of chosen buildings', () => {
  it('includes their residents', async () => {
    const building = await createBuilding(compound, '7');
    const neighbor = await createResident(building);

    const { id } = await createNotice({ buildingIds: [building.buildingId] });

    expect((await neighbor.get(`${neighbor.path}/notices`)).body.items).toMatchObject([
      { id, buildingNames: ['7'] },
    ]);
  });

  it('excludes the other residents', async () => {
    const { buildingId } = await createBuilding(compound, '7');

    const notice = await createNotice({ buildingIds: [buildingId] });

    expect((await reader.get(notice.path)).status).toBe(404);
    expect(await deliverEmailsTo(server, reader)).toEqual([]);
  });

  it("refuses another compound's building", async () => {
    const { buildingId } = await createBuilding(await createCompound(server), '7');

    expect((await publishNotice(compound, publisher, { buildingIds: [buildingId] })).status).toBe(
      400,
    );
  });

  it('is retracted from the residents whom an edit removes', async () => {
    const { buildingId } = await createBuilding(compound, '7');

    await editNotice(await createNotice(), { buildingIds: [buildingId] });

    expect((await reader.get('/notifications')).body.items).toEqual([]);
  });

  it('notifies only the added residents when it grows', async () => {
    const building = await createBuilding(compound, '7');
    const neighbor = await createResident(building);
    const notice = await createNotice({ buildingIds: [building.buildingId] });

    await editNotice(notice, { buildingIds: [] });

    expect(await deliverEmailsTo(server, reader)).toHaveLength(1);
    expect(await deliverEmailsTo(server, neighbor)).toHaveLength(1);
  });
});

describe('reading', () => {
  it('lowers the unread count', async () => {
    const [notice] = await runSequentially(2, () => createNotice());

    await reader.put(`${notice.path}/read`);

    expect(await getUnreadCount()).toBe(1);
  });

  it('counts each reader once for staff', async () => {
    await createResident(compound, { roomNumber: '801' });
    const notice = await createNotice();

    await runConcurrently(3, () => reader.put(`${notice.path}/read`));

    expect((await publisher.get(notice.staffPath)).body).toMatchObject({
      readCount: 1,
      audienceCount: 2,
    });
  });

  it('lists pinned notices first and then the newest, for any page size', async () => {
    const property = fc.asyncProperty(
      fc.array(fc.boolean(), { minLength: 3, maxLength: 7 }),
      fc.integer({ min: 1, max: 4 }),
      async (pinStates, limit) => {
        await setUpCompound();
        const notices = await runSequentially(pinStates.length, (index) =>
          createNotice({ isPinned: pinStates[index] }),
        );
        const expectedNotices = notices
          .toReversed()
          .toSorted((first, second) => second.isPinned - first.isPinned);

        const items = await fetchAllPages(reader, `${reader.path}/notices`, limit);

        expect(items.map(({ id }) => id)).toEqual(expectedNotices.map(({ id }) => id));
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 5 });
  });
});

describe('changing', () => {
  it('corrects an email that has not been sent yet', async () => {
    await editNotice(await createNotice(), { title: '周日停水' });

    expect(await deliverEmailsTo(server, reader)).toMatchObject([{ subject: '【归家】周日停水' }]);
  });

  it('makes a notice unread with shouldNotifyAgain', async () => {
    const notice = await createNotice();
    await reader.put(`${notice.path}/read`);

    await editNotice(notice, { shouldNotifyAgain: true });

    expect(await getUnreadCount()).toBe(1);
  });

  it('hides a withdrawn notice and cancels its unsent emails', async () => {
    const notice = await createNotice();

    await publisher.post(`${notice.staffPath}/withdraw`);

    expect((await reader.get(notice.path)).status).toBe(404);
    expect(await deliverEmailsTo(server, reader)).toEqual([]);
  });
});
