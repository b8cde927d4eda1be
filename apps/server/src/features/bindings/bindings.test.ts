import { runConcurrently } from '@homeward/test/repetition';
import { deliverEmailsTo } from '@homeward/test/server/emails';
import {
  createCompound,
  createResident,
  createStaff,
  createUser,
  getOwnBinding,
} from '@homeward/test/server/factories';
import { connectApp } from '@homeward/test/server/realtime-client';
import { startTestServer } from '@homeward/test/server/test-server';
import { sendExpiryReminders } from './expiry-reminders';

const server = await startTestServer();
let compound;

beforeEach(async () => {
  compound = await createCompound(server);
});

function submitApplication(user, overrides = {}) {
  return user.post('/bindings', {
    unitId: compound.unitId,
    roomNumber: '1203',
    role: 'owner',
    ...overrides,
  });
}

describe('an application', () => {
  it('creates a pending binding with a normalized room number', async () => {
    const user = await createUser(server);

    await submitApplication(user, { roomNumber: '０８０１室' });

    expect((await user.get('/bindings')).body.items).toMatchObject([
      { status: 'pending', address: { buildingName: '6', unitName: '2', roomNumber: '801' } },
    ]);
  });

  it.each(['staff', 'family'])('cannot ask for role %s', async (role) => {
    const response = await submitApplication(await createUser(server), { role });

    expect(response.status).toBe(400);
  });

  it('is created once by concurrent requests for one room', async () => {
    const user = await createUser(server);

    const responses = await runConcurrently(3, () => submitApplication(user));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409, 409]);
  });

  it('is refused after ten in a day', async () => {
    const user = await createUser(server);
    await runConcurrently(10, (index) => submitApplication(user, { roomNumber: `10${index}` }));

    expect((await submitApplication(user)).body.code).toBe('tooManyApplications');
  });

  it('notifies customer service staff', async () => {
    const app = await connectApp(server, await createStaff(compound, 'customerService'));

    await submitApplication(await createUser(server));

    expect((await app.waitForEvent('notification')).notification.type).toBe('applicationSubmitted');
  });

  it('can be withdrawn', async () => {
    const applicant = await createResident(compound, { status: 'pending' });

    await applicant.delete(applicant.path);

    expect((await applicant.get('/bindings')).body.items).toEqual([]);
  });

  it('replaces a rejected one', async () => {
    const applicant = await createResident(compound, {
      status: 'rejected',
      rejectionReason: '房号有误',
    });

    await submitApplication(applicant);

    expect((await applicant.get('/bindings')).body.items).toMatchObject([{ status: 'pending' }]);
  });
});

describe('a tenancy', () => {
  async function countReminders(user) {
    await sendExpiryReminders(server.context);
    return (await deliverEmailsTo(server, user)).length;
  }

  it.each([
    ['active', '2060-01-08T23:59:59+08:00'],
    ['expired', '2060-01-09T00:00:00+08:00'],
  ])('with endDate 2060-01-08 is %s at %s', async (expectedStatus, time) => {
    const tenant = await createResident(compound, { role: 'tenant', endDate: '2060-01-08' });

    server.clock.setTime(time);

    expect((await getOwnBinding(tenant)).status).toBe(expectedStatus);
  });

  it('reminds the tenant and the owner once, 7 days before its end date', async () => {
    const owner = await createResident(compound);
    const tenant = await createResident(compound, {
      role: 'tenant',
      endDate: '2060-01-15',
      ownerBindingId: owner.bindingId,
    });

    expect([await countReminders(tenant), await countReminders(owner)]).toEqual([1, 1]);
  });

  it('sends no reminder 8 days before its end date', async () => {
    const tenant = await createResident(compound, { role: 'tenant', endDate: '2060-01-16' });

    expect(await countReminders(tenant)).toBe(0);
  });
});

it('does not let staff delete their own staff binding', async () => {
  const admin = await createStaff(compound);

  await admin.delete(admin.path);

  expect((await getOwnBinding(admin)).status).toBe('active');
});
