import {
  createCompound,
  createResident,
  createSimulatedDoor,
  createStaff,
  getOwnBinding,
  listAuditActions,
} from '@homeward/test/server/factories';
import { connectApp } from '@homeward/test/server/realtime-client';
import { startTestServer } from '@homeward/test/server/test-server';

const server = await startTestServer();
const endDate = '2060-12-31';
const permissions = { canPay: true, canInviteVisitors: false };
let compound;
let reviewer;

beforeEach(async () => {
  compound = await createCompound(server);
  reviewer = await createStaff(compound, 'customerService');
});

function createApplicant(role = 'owner') {
  return createResident(compound, { role, status: 'pending' });
}

function getApplicationPath(applicant) {
  return `${compound.path}/applications/${applicant.bindingId}`;
}

function approveApplication(applicant, body = {}) {
  return reviewer.post(`${getApplicationPath(applicant)}/approve`, body);
}

function rejectApplication(applicant, reason = '房号与登记不符') {
  return reviewer.post(`${getApplicationPath(applicant)}/reject`, { reason });
}

describe('the queue', () => {
  it('pages through applications, oldest first', async () => {
    const applicants = [await createApplicant(), await createApplicant(), await createApplicant()];
    const firstPage = await reviewer.get(`${compound.path}/applications?limit=2`);

    const secondPage = await reviewer.get(
      `${compound.path}/applications?cursor=${firstPage.body.nextCursor}`,
    );

    expect(secondPage.body).toMatchObject({
      items: [{ id: applicants[2].bindingId }],
      nextCursor: null,
    });
  });

  it('counts only pending bindings', async () => {
    await createApplicant();
    await createResident(compound);

    expect((await reviewer.get(`${compound.path}/applications/count`)).body).toEqual({ count: 1 });
  });

  it('flags a room that the roster lacks', async () => {
    const response = await reviewer.get(getApplicationPath(await createApplicant()));

    expect(response.body).toMatchObject({
      isRoomOnRoster: false,
      isPhoneNumberOnRoster: false,
      residenceHasOwner: false,
    });
  });

  it('reports a roster match for a co-owner', async () => {
    const { residenceId } = await createResident(compound);
    const applicant = await createApplicant();
    const rosterOwner = { residenceId, name: '王芳', phoneNumber: `+86${applicant.phoneNumber}` };
    await server.database.insertInto('rosterOwners').values(rosterOwner).execute();

    const response = await reviewer.get(getApplicationPath(applicant));

    expect(response.body).toMatchObject({
      isRoomOnRoster: true,
      isPhoneNumberOnRoster: true,
      residenceHasOwner: true,
    });
  });

  it.each(['guard', 'finance'])('is closed to staff role %s', async (staffRole) => {
    const staff = await createStaff(compound, staffRole);

    expect((await staff.get(`${compound.path}/applications`)).status).toBe(403);
  });
});

describe('an approval', () => {
  it("grants the unit's default doors only", async () => {
    await createSimulatedDoor(compound);
    const applicant = await createApplicant();

    await approveApplication(applicant);

    expect((await applicant.get(`${applicant.path}/doors`)).body.items).toMatchObject([
      { id: compound.door.id },
    ]);
  });

  it("reaches the applicant's app on another instance", async () => {
    const applicant = await createApplicant();
    const app = await connectApp(await server.startOtherInstance(), applicant);

    await approveApplication(applicant);

    expect((await app.waitForEvent('notification')).notification.type).toBe('bindingApproved');
  });

  it('is audited', async () => {
    await approveApplication(await createApplicant());

    expect(await listAuditActions(compound)).toEqual(['applicationApproved']);
  });

  it('and a concurrent rejection have one winner', async () => {
    const applicant = await createApplicant();

    const responses = await Promise.all([
      approveApplication(applicant),
      rejectApplication(applicant),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([204, 409]);
  });

  it('of a tenant requires an end date', async () => {
    const response = await approveApplication(await createApplicant('tenant'));

    expect(response.body.code).toBe('endDateRequired');
  });

  it("of a tenant notifies the residence's owner", async () => {
    const app = await connectApp(server, await createResident(compound));

    await approveApplication(await createApplicant('tenant'), { endDate });

    expect((await app.waitForEvent('notification')).notification.type).toBe('tenantLinked');
  });

  it('sets the permissions of a tenant whose residence has no owner', async () => {
    const tenant = await createApplicant('tenant');

    await approveApplication(tenant, { endDate, permissions });

    expect(await getOwnBinding(tenant)).toMatchObject({
      status: 'active',
      endDate,
      ...permissions,
    });
  });

  it('cannot set the permissions of a tenant whose residence has an owner', async () => {
    await createResident(compound);

    const response = await approveApplication(await createApplicant('tenant'), {
      endDate,
      permissions,
    });

    expect(response.body.code).toBe('permissionsSetByOwner');
  });
});

describe('a rejection', () => {
  it('shows its reason to the applicant', async () => {
    const applicant = await createApplicant();

    await rejectApplication(applicant, '请核对房号');

    expect(await getOwnBinding(applicant)).toMatchObject({
      status: 'rejected',
      rejectionReason: '请核对房号',
    });
  });

  it('requires a reason', async () => {
    expect((await rejectApplication(await createApplicant(), ' ')).status).toBe(400);
  });
});
