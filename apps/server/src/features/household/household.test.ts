import { createApiClient } from '@homeward/test/server/api-client';
import {
  blockPerson,
  createGateUnit,
  createPass,
} from '@homeward/test/server/credential-factories';
import {
  createCompound,
  createResident,
  createSimulatedDoor,
  createStaff,
  createUser,
  generatePhoneNumber,
  getOwnBinding,
  tapDoor,
} from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';

const server = await startTestServer();
let compound;
let owner;
let admin;

beforeEach(async () => {
  compound = await createCompound(server);
  owner = await createResident(compound);
  admin = await createStaff(compound);
});

function buildTerms(overrides = {}) {
  return {
    displayName: '小王',
    doorIds: [compound.door.id],
    canPay: false,
    canInviteVisitors: true,
    ...overrides,
  };
}

function requestMember(overrides = {}, grantor = owner) {
  return grantor.post(
    `${grantor.path}/members`,
    buildTerms({ phoneNumber: generatePhoneNumber(), role: 'family', ...overrides }),
  );
}

async function addMember(overrides = {}) {
  const user = await createUser(server, { displayName: '账号姓名' });
  const { id } = (await requestMember({ phoneNumber: user.phoneNumber, ...overrides })).body;
  return {
    ...user,
    bindingId: id,
    path: `/bindings/${id}`,
    managementPath: `${owner.path}/members/${id}`,
  };
}

function changeStatusAsStaff(resident, action) {
  return admin.post(`${compound.path}/residents/${resident.bindingId}/status-changes`, { action });
}

describe('adding a member', () => {
  it('gives a new number its binding at the first sign-in', async () => {
    const phoneNumber = generatePhoneNumber();
    await requestMember({ phoneNumber });
    await server.anonymous.post('/sign-in-codes', { phoneNumber });

    const session = await server.anonymous.post('/sessions', {
      phoneNumber,
      signInCode: server.emailSender.getLatestCode(phoneNumber),
    });

    const bindings = await createApiClient(server, session.body.sessionToken).get('/bindings');
    expect(bindings.body.items).toMatchObject([{ role: 'family', status: 'active' }]);
  });

  it("does not reveal the account's name", async () => {
    const member = await addMember();

    const responses = [
      await owner.get(`${owner.path}/members`),
      await owner.get(member.managementPath),
    ];

    expect(JSON.stringify(responses)).not.toContain('账号姓名');
  });

  it("replaces the person's pending application", async () => {
    const applicant = await createResident(compound, { status: 'pending' });

    await requestMember({ phoneNumber: applicant.phoneNumber });

    expect((await applicant.get('/bindings')).body.items).toMatchObject([
      { role: 'family', status: 'active' },
    ]);
  });

  it.each([
    ['endDateRequired', () => requestMember({ role: 'tenant' })],
    ['invalidRequest', () => requestMember({ role: 'owner' })],
    ['bindingAlreadyExists', () => requestMember({ phoneNumber: owner.phoneNumber })],
    [
      'doorNotGranted',
      async () => requestMember({ doorIds: [(await createSimulatedDoor(compound)).id] }),
    ],
    ['forbidden', async () => requestMember({}, await addMember())],
    [
      'personBlocked',
      () =>
        blockPerson(compound, admin, { phoneNumber: owner.phoneNumber }).then(() =>
          requestMember(),
        ),
    ],
  ])('can fail with %s', async (expectedCode, sendRequest) => {
    expect((await sendRequest()).body.code).toBe(expectedCode);
  });
});

describe('managing a member', () => {
  it('applies a renewal at once', async () => {
    const tenant = await addMember({ role: 'tenant', endDate: '2060-01-07' });

    await owner.put(tenant.managementPath, buildTerms({ endDate: '2060-06-30' }));

    expect((await tapDoor(tenant, compound.door)).body).toEqual({ result: 'ok' });
  });

  it('resumes a member whom the owner suspended', async () => {
    const member = await addMember();
    await owner.post(`${member.managementPath}/status-changes`, { action: 'suspend' });

    await owner.post(`${member.managementPath}/status-changes`, { action: 'resume' });

    expect((await getOwnBinding(member)).status).toBe('active');
  });

  it.each(['resume', 'remove'])('cannot %s a member whom staff suspended', async (action) => {
    const member = await addMember();
    await changeStatusAsStaff(member, 'suspend');

    const response = await owner.post(`${member.managementPath}/status-changes`, { action });

    expect(response.body.code).toBe('suspendedByStaff');
  });

  it('cannot add a member again who left while suspended by staff', async () => {
    const member = await addMember();
    await changeStatusAsStaff(member, 'suspend');
    await member.delete(member.path);

    const response = await requestMember({ phoneNumber: member.phoneNumber });

    expect(response.body.code).toBe('suspendedByStaff');
  });

  it('adds a member again who left after staff lifted the suspension', async () => {
    const member = await addMember();
    await changeStatusAsStaff(member, 'suspend');
    await changeStatusAsStaff(member, 'resume');
    await member.delete(member.path);

    const response = await requestMember({ phoneNumber: member.phoneNumber });

    expect(response.status).toBe(200);
  });

  it.each([
    ['the member', (member) => member],
    ['a neighbor', () => createResident(compound, { roomNumber: '1204' })],
  ])('is forbidden to %s', async (_description, getCaller) => {
    const member = await addMember();
    const caller = await getCaller(member);

    const response = await caller.put(
      `${caller.path}/members/${member.bindingId}`,
      buildTerms({ canPay: true }),
    );

    expect(response.status).toBe(403);
  });
});

describe("a member's access", () => {
  let member;
  let scanMemberPass;

  beforeEach(async () => {
    member = await addMember();
    const gateUnit = await createGateUnit(compound, admin);
    const pass = await createPass(compound, member);
    scanMemberPass = () => gateUnit.scanCredential(pass.qrCredential);
  });

  it('is suspended, with its passes, when the owner is removed', async () => {
    await changeStatusAsStaff(owner, 'remove');

    expect([(await getOwnBinding(member)).status, await scanMemberPass()]).toEqual([
      'suspended',
      'passRevoked',
    ]);
  });

  it("narrows, with its passes, when the owner's doors do", async () => {
    await admin.put(`${compound.path}/residents/${owner.bindingId}`, { doorIds: [] });

    expect([(await tapDoor(member, compound.door)).body.code, await scanMemberPass()]).toEqual([
      'doorNotGranted',
      'doorNotGranted',
    ]);
  });

  it('loses its passes with canInviteVisitors', async () => {
    await owner.put(member.managementPath, buildTerms({ canInviteVisitors: false }));

    expect(await scanMemberPass()).toBe('passRevoked');
  });

  it('is hidden from the next owner', async () => {
    await changeStatusAsStaff(owner, 'remove');
    const nextOwner = await createResident(compound);

    const response = await nextOwner.get(`${nextOwner.path}/members`);

    expect(response.body.items).toMatchObject([{ id: nextOwner.bindingId }]);
  });
});
