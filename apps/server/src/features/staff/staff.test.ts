import { raiseAlarm } from '@homeward/test/server/alarm-factories';
import { submitTicket } from '@homeward/test/server/content-factories';
import {
  createCompound,
  createResident,
  createStaff,
  createUser,
  generatePhoneNumber,
  tapDoor,
} from '@homeward/test/server/factories';
import { connectApp } from '@homeward/test/server/realtime-client';
import { startTestServer } from '@homeward/test/server/test-server';
import { listStaffUserIds } from '../bindings/actor-repository';

const server = await startTestServer();
let compound;
let admin;

beforeEach(async () => {
  compound = await createCompound(server);
  admin = await createStaff(compound);
});

function addGuard(phoneNumber: string) {
  return admin.post(`${compound.path}/staff`, {
    phoneNumber,
    name: '老赵',
    staffRoles: ['guard'],
    doorIds: [compound.door.id],
  });
}

function moveToFinance(caller, { bindingId }) {
  return caller.put(`${compound.path}/staff/${bindingId}`, {
    name: '老赵',
    staffRoles: ['finance'],
    doorIds: [],
  });
}

function removeMember(caller, { bindingId }) {
  return caller.delete(`${compound.path}/staff/${bindingId}`);
}

it('gives a new staff member the chosen doors', async () => {
  const user = await createUser(server);

  const { body } = await addGuard(user.phoneNumber);

  expect((await tapDoor({ ...user, bindingId: body.id }, compound.door)).body).toEqual({
    result: 'ok',
  });
});

it("lists the entered name instead of the account's", async () => {
  await addGuard((await createUser(server)).phoneNumber);

  expect((await admin.get(`${compound.path}/staff`)).body.items[1].name).toBe('老赵');
});

it('refuses a number that is already staff', async () => {
  expect((await addGuard(admin.phoneNumber)).body.code).toBe('alreadyStaff');
});

it('adds a removed staff member again', async () => {
  const phoneNumber = generatePhoneNumber();
  await removeMember(admin, { bindingId: (await addGuard(phoneNumber)).body.id });

  expect((await addGuard(phoneNumber)).status).toBe(200);
});

it("takes residents' alarms off the notification list of a removed guard only", async () => {
  const guard = await createStaff(compound, 'guard');
  await raiseAlarm(await createResident(compound));

  await removeMember(admin, guard);

  expect((await guard.get('/notifications')).body.items).toEqual([]);
  expect((await admin.get('/notifications')).body.items).toHaveLength(1);
});

it.each(['staff', 'door-settings', 'default-doors', 'audit-entries', 'overview'])(
  'forbids %s to staff who are not admins',
  async (route) => {
    const guard = await createStaff(compound, 'guard');

    expect((await guard.get(`${compound.path}/${route}`)).status).toBe(403);
  },
);

describe.each([
  ['a role change', moveToFinance],
  ['a removal', removeMember],
])('%s', (_description, revokeRole) => {
  it('is refused for the last admin', async () => {
    expect((await revokeRole(admin, admin)).body.code).toBe('lastAdmin');
  });

  it('leaves one admin when two apply it to each other at once', async () => {
    const otherAdmin = await createStaff(compound);

    await Promise.all([revokeRole(admin, otherAdmin), revokeRole(otherAdmin, admin)]);

    expect(await listStaffUserIds(server.database, compound.compoundId, ['admin'])).toHaveLength(1);
  });

  it('leaves one admin when the other deletes their account at once', async () => {
    const otherAdmin = await createStaff(compound);

    await Promise.all([revokeRole(admin, admin), otherAdmin.delete('/account')]);

    expect(await listStaffUserIds(server.database, compound.compoundId, ['admin'])).toHaveLength(1);
  });

  it("does not find a resident's binding", async () => {
    expect((await revokeRole(admin, await createResident(compound))).status).toBe(404);
  });

  it('returns a ticket in progress to the queue', async () => {
    const assignee = await createStaff(compound, 'customerService');
    const { id } = (await submitTicket(await createResident(compound))).body;
    const ticketPath = `${compound.path}/tickets/${id}`;
    await admin.put(`${ticketPath}/assignee`, { assigneeBindingId: assignee.bindingId });
    await assignee.post(`${ticketPath}/status-changes`, { action: 'start' });

    await revokeRole(admin, assignee);

    expect((await admin.get(ticketPath)).body).toMatchObject({ status: 'open', assignee: null });
  });

  it('applies to the next request', async () => {
    const guard = await createStaff(compound, 'guard');

    await revokeRole(admin, guard);

    expect((await guard.get(`${compound.path}/open-events`)).status).toBe(403);
  });

  it('refreshes an open app, which then receives no alarm', async () => {
    const guard = await createStaff(compound, 'guard');
    const guardApp = await connectApp(server, guard);
    const adminApp = await connectApp(server, admin);
    await revokeRole(admin, guard);

    await raiseAlarm(await createResident(compound));

    await adminApp.waitForEvent('notification');
    await guardApp.flushEvents();
    expect(guardApp.getEvents('notification')).toEqual([]);
    expect(guardApp.getEvents('dataChanged')).toMatchObject([{ topics: ['bindings', 'doors'] }]);
  });
});
