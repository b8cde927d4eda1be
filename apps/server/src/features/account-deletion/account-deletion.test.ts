import { raiseAlarm } from '@homeward/test/server/alarm-factories';
import {
  publishNotice,
  publishPost,
  sendReply,
  submitTicket,
} from '@homeward/test/server/content-factories';
import {
  buildPassRequest,
  createGateUnit,
  ID_CARD_NUMBER,
} from '@homeward/test/server/credential-factories';
import { findFilesContaining, findTablesContaining } from '@homeward/test/server/data-scan';
import {
  buildImage,
  createCompound,
  createResident,
  createStaff,
  getOwnBinding,
  tapDoor,
} from '@homeward/test/server/factories';
import { connectOffice } from '@homeward/test/server/money-factories';
import { connectApp } from '@homeward/test/server/realtime-client';
import { startTestServer } from '@homeward/test/server/test-server';
import { addFacePhoto } from '../faces/service';

const server = await startTestServer();

let compound;
let admin;

beforeEach(async () => {
  compound = await createCompound(server);
  admin = await createStaff(compound);
});

describe('an owner who has used every feature', () => {
  const NAME = '欧阳文静';
  const EMAIL = 'wenjing@mail.example';

  /** Each feature that stores personal data adds an entry, which returns its last response. */
  const FEATURE_SETUPS = [
    (owner) => server.anonymous.post('/sign-in-codes', { phoneNumber: owner.phoneNumber }),
    (owner) => tapDoor(owner, compound.door),
    (owner) => owner.get(`${owner.path}/password`),
    (owner) => owner.put(`${owner.path}/id-card`, { cardNumber: ID_CARD_NUMBER }),
    (owner) =>
      owner.post(
        `${owner.path}/visitor-passes`,
        buildPassRequest(compound, { visitorName: `${NAME}的朋友` }),
      ),
    async (owner) => {
      const { id } = await raiseAlarm(owner);
      await admin.post(`${compound.path}/alarms/${id}/accept`);
      return admin.post(`${compound.path}/alarms/${id}/close`, { outcome: 'resolved' });
    },
    async () =>
      (await createGateUnit(compound, admin)).post('/gate-unit/calls', {
        residence: { unitId: compound.unitId, roomNumber: '1203' },
      }),
    async (owner) => {
      const text = `我是${NAME}，电话${owner.phoneNumber}，邮箱${EMAIL}`;
      const { id } = (await submitTicket(owner, { text, photoIds: [await uploadPortrait(owner)] }))
        .body;
      await sendReply(owner, `${owner.path}/tickets/${id}`, { text });
      return sendReply(admin, `${compound.path}/tickets/${id}`, { text: `${NAME}您好` });
    },
    async (owner) =>
      owner.put(`${owner.path}/notices/${(await publishNotice(compound, admin)).body.id}/read`),
    async (owner) =>
      owner.put(`${owner.path}/posts/${(await publishPost(compound, admin)).body.id}/attendance`),
    async (owner) => {
      const office = connectOffice(compound, admin, owner);
      await createResident(compound, { role: 'family', canPay: true });
      const bill = await office.issueBill({ item: `${NAME}的车位费` });
      await office.payAtCounter(bill);
      const [{ id }] = (await office.getBill(bill)).receipts;
      return office.postAsAdmin(`/receipts/${id}/refund`, {
        reason: `退给${NAME}`,
        shouldVoidBill: true,
      });
    },
    async (owner) => {
      const office = connectOffice(compound, admin, owner);
      return office.placeOrder(await office.createProduct(), {
        note: `${NAME} ${owner.phoneNumber}`,
      });
    },
  ];

  async function uploadPortrait(user) {
    const portrait = await buildImage({ width: 30, height: 40 }).jpeg().toBuffer();
    return (await user.uploadFile('/photos', portrait)).body.id;
  }

  async function createOwner() {
    const owner = await createResident(compound, { user: { displayName: NAME, email: EMAIL } });
    const { userId, bindingId, residenceId, phoneNumber } = owner;
    await server.database
      .insertInto('rosterOwners')
      .values({ residenceId, name: NAME, phoneNumber: `+86${phoneNumber}` })
      .execute();
    await addFacePhoto(server.context, userId, {
      bindingId,
      photoId: await uploadPortrait(owner),
      consenter: 'self',
    });
    // This upload stays unattached.
    await uploadPortrait(owner);
    for (const setUpFeature of FEATURE_SETUPS)
      expect((await setUpFeature(owner)).status).toBeLessThan(300);
    return { ...owner, facePhoto: (await owner.get(`${owner.path}/face-photo`)).body };
  }

  it("remains in no table or job but the property's roster", async () => {
    const owner = await createOwner();

    await owner.delete('/account');

    expect(await findTablesContaining(server, owner.phoneNumber)).toEqual(['roster_owners']);
    expect(await findTablesContaining(server, NAME)).toEqual(['roster_owners']);
    expect(await findTablesContaining(server, EMAIL)).toEqual([]);
    expect(await findTablesContaining(server, owner.userId)).toEqual([]);
  });

  it('remains in no file', async () => {
    const owner = await createOwner();
    expect(await findFilesContaining(server, owner.facePhoto)).not.toEqual([]);

    await owner.delete('/account');
    await server.runDueJobs();

    expect(await findFilesContaining(server, owner.facePhoto)).toEqual([]);
    expect(await findFilesContaining(server, owner.phoneNumber)).toEqual([]);
    expect(await findFilesContaining(server, NAME)).toEqual([]);
  });
});

it.each([
  ['王芳', '我是王芳，水管漏水', '我是*，水管漏水'],
  ['Li', 'The light is out. Ask for li.', 'The light is out. Ask for *.'],
  ['a.(b', 'a.(b, not ax(b', '*, not ax(b'],
  ['王芳', '请打 137 0000-0001', '请打 *'],
])('keeps the ticket of %s and redacts "%s"', async (displayName, text, expectedText) => {
  const author = await createResident(compound, {
    user: { displayName, phoneNumber: '+8613700000001' },
  });
  await submitTicket(author, { text });

  await author.delete('/account');

  expect((await admin.get(`${compound.path}/tickets`)).body.items).toMatchObject([
    { text: expectedText, author: null },
  ]);
});

it("keeps a paid order's bill and receipt, without the buyer's address", async () => {
  const office = connectOffice(compound, admin, await createResident(compound));
  await office.placeOrder(await office.createProduct());
  const [bill] = (await office.getAsAdmin('/bills')).items;
  await office.payAtCounter(bill, { amountMinor: bill.amountMinor });

  await office.owner.delete('/account');

  expect(await office.getBill(bill)).toMatchObject({
    status: 'paid',
    address: null,
    receipts: [{ receiptNumber: 1 }],
  });
});

it('suspends the linked members', async () => {
  const owner = await createResident(compound);
  const member = await createResident(compound, {
    role: 'family',
    ownerBindingId: owner.bindingId,
  });
  await createResident(compound, {
    role: 'family',
    ownerBindingId: owner.bindingId,
    status: 'removed',
  });

  await owner.delete('/account');

  expect((await getOwnBinding(member)).status).toBe('suspended');
});

it('ends the session and closes its WebSocket', async () => {
  const owner = await createResident(compound);
  const app = await connectApp(server, owner);

  await owner.delete('/account');

  expect([(await owner.get('/account')).status, await app.closeCode]).toEqual([401, 4401]);
});

it("lowers an event's attendee count", async () => {
  const owner = await createResident(compound);
  const { id } = (await publishPost(compound, admin)).body;
  await owner.put(`${owner.path}/posts/${id}/attendance`);

  await owner.delete('/account');

  expect((await admin.get(`${admin.path}/posts/${id}`)).body.event.attendeeCount).toBe(0);
});

describe('a staff member', () => {
  async function createAssignee(displayName) {
    const assignee = await createStaff(compound, 'customerService', { displayName });
    const ticketPath = `${compound.path}/tickets/${(await submitTicket(await createResident(compound))).body.id}`;
    await admin.put(`${ticketPath}/assignee`, { assigneeBindingId: assignee.bindingId });
    await sendReply(assignee, ticketPath, { text: `我是${displayName}` });
    return { ...assignee, ticketPath };
  }

  it('is named in no table afterwards', async () => {
    const assignee = await createAssignee('司马青');

    await assignee.delete('/account');

    expect(await findTablesContaining(server, '司马青')).toEqual([]);
  });

  it('is named in no table after accepting an alarm', async () => {
    const guard = await createStaff(compound, 'guard', { displayName: '上官勇' });
    const { id } = await raiseAlarm(await createResident(compound));
    await guard.post(`${compound.path}/alarms/${id}/accept`);
    expect(await findTablesContaining(server, '上官勇')).toContain('notifications');

    await guard.delete('/account');

    expect(await findTablesContaining(server, '上官勇')).toEqual([]);
  });

  it('returns assigned tickets to the queue', async () => {
    const assignee = await createAssignee('孙悦');

    await assignee.delete('/account');

    expect((await admin.get(assignee.ticketPath)).body).toMatchObject({
      status: 'open',
      assignee: null,
    });
  });

  it('is refused as the last admin', async () => {
    expect((await admin.delete('/account')).body.code).toBe('lastAdminAccount');
  });

  it('leaves one admin when the last two delete their accounts at once', async () => {
    const admins = [admin, await createStaff(compound)];

    const responses = await Promise.all(admins.map((user) => user.delete('/account')));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });
});
