import { randomUUID } from 'node:crypto';
import { runConcurrently, runSequentially } from '@homeward/test/repetition';
import { sendReply, submitTicket } from '@homeward/test/server/content-factories';
import { deliverEmailsTo } from '@homeward/test/server/emails';
import {
  createCompound,
  createResident,
  createStaff,
  uploadPhoto,
} from '@homeward/test/server/factories';
import { fetchAllPages } from '@homeward/test/server/pages';
import { startTestServer } from '@homeward/test/server/test-server';

const server = await startTestServer();

let compound;
let staff;
let resident;

beforeEach(async () => {
  compound = await createCompound(server);
  resident = await createResident(compound);
  staff = await createStaff(compound, 'customerService');
});

async function createTicket(overrides = {}) {
  const { id } = (await submitTicket(resident, overrides)).body;
  return {
    id,
    path: `${resident.path}/tickets/${id}`,
    staffPath: `${compound.path}/tickets/${id}`,
  };
}

function changeStatus(ticket, action) {
  return staff.post(`${ticket.staffPath}/status-changes`, { action });
}

function assignTicket(ticket, assignee) {
  return staff.put(`${ticket.staffPath}/assignee`, { assigneeBindingId: assignee.bindingId });
}

async function createDoneTicket() {
  const ticket = await createTicket();
  await changeStatus(ticket, 'finish');
  return ticket;
}

describe('submitting', () => {
  it('keeps six photos in their order', async () => {
    const photoIds = (await runSequentially(6, () => uploadPhoto(resident))).reverse();

    const ticket = await createTicket({ photoIds });

    expect((await resident.get(ticket.path)).body.photoIds).toEqual(photoIds);
  });

  it('refuses a seventh photo', async () => {
    const photoIds = await runConcurrently(7, () => uploadPhoto(resident));

    const response = await submitTicket(resident, { photoIds });

    expect(response.body).toEqual({
      code: 'invalidRequest',
      message: expect.stringContaining('tooManyPhotos'),
    });
  });

  it.each([
    [500, 200],
    [501, 400],
  ])('answers %i code points with status %i', async (codePointCount, expectedStatus) => {
    const response = await submitTicket(resident, { text: '𠮷'.repeat(codePointCount) });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['blank text', { text: '  ' }],
    ['a NUL character', { text: 'a\u0000' }],
    ['an anonymous repair', { isAnonymous: true }],
    ['the year 0', { preferredAt: '0000-01-01T00:00:00Z' }],
  ])('refuses %s', async (_description, overrides) => {
    expect((await submitTicket(resident, overrides)).body.code).toBe('invalidRequest');
  });

  it('creates one ticket for concurrent retries', async () => {
    const request = { requestId: randomUUID(), photoIds: [await uploadPhoto(resident)] };

    const responses = await runConcurrently(5, () => submitTicket(resident, request));

    const { items } = (await resident.get(`${resident.path}/tickets`)).body;
    expect(items).toHaveLength(1);
    expect(responses.map((response) => response.body.id)).toEqual(Array(5).fill(items[0].id));
  });

  it('reports a retry whose content differs from the stored ticket', async () => {
    const requestId = randomUUID();
    await submitTicket(resident, { requestId });

    const response = await submitTicket(resident, { requestId, text: '改过的内容' });

    expect(response.body.code).toBe('alreadySubmitted');
  });

  it('accepts a corrected retry of a refused request', async () => {
    const requestId = randomUUID();
    await submitTicket(resident, { requestId, photoIds: [randomUUID()] });

    expect((await submitTicket(resident, { requestId })).status).toBe(200);
  });

  it("refuses another user's photo", async () => {
    const response = await submitTicket(resident, { photoIds: [await uploadPhoto(staff)] });

    expect(response.body.code).toBe('photoInvalid');
  });
});

describe('handling', () => {
  it('records each step in the timeline', async () => {
    const ticket = await createTicket();
    const photoIds = [await uploadPhoto(staff)];

    await assignTicket(ticket, staff);
    await changeStatus(ticket, 'start');
    await sendReply(staff, ticket.staffPath, { photoIds });
    await changeStatus(ticket, 'finish');

    expect((await resident.get(ticket.path)).body).toMatchObject({
      status: 'done',
      updates: [
        { type: 'assign', staffName: '测试员工' },
        { type: 'start' },
        { type: 'reply', text: '下午上门', photoIds },
        { type: 'finish' },
      ],
    });
  });

  it('emails the resident when the status changes', async () => {
    await createDoneTicket();

    expect(await deliverEmailsTo(server, resident)).toMatchObject([
      { subject: '【归家】您的报修已处理完成' },
    ]);
  });

  it('does not assign a ticket to staff who cannot open it', async () => {
    const response = await assignTicket(await createTicket(), await createStaff(compound, 'guard'));

    expect(response.status).toBe(404);
  });

  it('does not let a resident mark a ticket done', async () => {
    const ticket = await createTicket();

    expect(
      (await resident.post(`${ticket.path}/status-changes`, { action: 'finish' })).status,
    ).toBe(400);
  });

  it('reopens a done ticket that the resident reports as unsolved', async () => {
    const ticket = await createDoneTicket();

    await resident.post(`${ticket.path}/status-changes`, { action: 'reopen' });

    expect((await staff.get(ticket.staffPath)).body.status).toBe('inProgress');
  });

  it('takes no reply after it is closed', async () => {
    const ticket = await createTicket();
    await changeStatus(ticket, 'close');

    expect((await sendReply(resident, ticket.path)).body.code).toBe('ticketStatusChanged');
  });
});

describe('rating', () => {
  it('is refused before the ticket is done', async () => {
    const ticket = await createTicket();

    expect((await resident.post(`${ticket.path}/rating`, { rating: 5 })).body.code).toBe(
      'ticketStatusChanged',
    );
  });

  it('succeeds for one of several concurrent requests', async () => {
    const ticket = await createDoneTicket();

    const responses = await runConcurrently(3, (index) =>
      resident.post(`${ticket.path}/rating`, { rating: index + 1 }),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([204, 409, 409]);
  });

  it('cannot be prevented by closing a done ticket', async () => {
    expect((await changeStatus(await createDoneTicket(), 'close')).status).toBe(409);
  });
});

describe('the staff queue', () => {
  it('pages through the tickets from the longest wait', async () => {
    const tickets = await runSequentially(5, () => createTicket());

    const items = await fetchAllPages(staff, `${compound.path}/tickets`, 2);

    expect(items.map(({ id }) => id)).toEqual(tickets.map(({ id }) => id));
  });

  it('lists the ticket of a resident under special care first', async () => {
    const { body: olderTicket } = await submitTicket(await createResident(compound));
    await staff.put(`${compound.path}/care-flags/${resident.bindingId}`, { note: '独居' });
    await resident.put(`${resident.path}/care/consent`, { isGranted: true });
    const careTicket = await createTicket();

    const items = await fetchAllPages(staff, `${compound.path}/tickets`, 1);

    expect(items.map(({ id }) => id)).toEqual([careTicket.id, olderTicket.id]);
  });

  it.each([
    ['filter=unfinished', ['new', 'assigned']],
    ['filter=unassigned', ['new']],
    ['filter=assignedToMe', ['assigned']],
    ['filter=finished', ['closed', 'done']],
    ['group=complaints', ['assigned']],
  ])('applies %s', async (query, expectedTexts) => {
    await createTicket({ text: 'new' });
    await assignTicket(await createTicket({ text: 'assigned', kind: 'suggestion' }), staff);
    await changeStatus(await createTicket({ text: 'done' }), 'finish');
    await changeStatus(await createTicket({ text: 'closed' }), 'close');

    const items = await fetchAllPages(staff, `${compound.path}/tickets?${query}`, 1);

    expect(items.map(({ text }) => text)).toEqual(expectedTexts);
  });
});

describe.each(['', '/photos/{photoId}'])('reading tickets/{ticketId}%s', (subpath) => {
  it.each([
    ['the author', 200, async () => resident],
    ['a family member', 404, () => createResident(compound, { role: 'family' })],
    ["a guard's own binding", 403, () => createStaff(compound, 'guard')],
    [
      "another compound's admin",
      404,
      async () => {
        const otherCompound = await createCompound(server);
        return { ...(await createStaff(otherCompound)), path: otherCompound.path };
      },
    ],
  ])('answers %s with status %i', async (_description, expectedStatus, createReader) => {
    const photoId = await uploadPhoto(resident);
    const ticket = await createTicket({ photoIds: [photoId] });
    const reader = await createReader();

    const response = await reader.get(
      `${reader.path}/tickets/${ticket.id}${subpath.replace('{photoId}', photoId)}`,
    );

    expect(response.status).toBe(expectedStatus);
  });
});
