import {
  buildPosition,
  createMappedCompound,
  raiseAlarm,
  selectContact,
  toCoordinates,
} from '@homeward/test/server/alarm-factories';
import { createResident, createStaff } from '@homeward/test/server/factories';
import { connectApp } from '@homeward/test/server/realtime-client';
import { startTestServer } from '@homeward/test/server/test-server';

const server = await startTestServer();
const MEDICAL_ALARM = { type: 'medical', position: buildPosition(61, 43) };

let compound;
let sender;
let tenant;
let neighbor;

beforeEach(async () => {
  compound = await createMappedCompound(server);
  sender = await createResident(compound, { user: { displayName: '王秀兰' } });
  tenant = await createResident(compound, {
    role: 'tenant',
    endDate: '2060-01-09',
    ownerBindingId: sender.bindingId,
  });
  neighbor = await createResident(compound, { roomNumber: '801' });
});

describe('a neighbor', () => {
  it('sees a marker on the building, with no name, room, position or medical type', async () => {
    const { id, createdAt } = await raiseAlarm(sender, MEDICAL_ALARM);

    const response = await neighbor.get(`${neighbor.path}/alarm-markers`);

    expect(response.body.items).toEqual([
      {
        id,
        createdAt,
        type: 'other',
        status: 'raised',
        address: null,
        buildingName: '6',
        coordinates: toCoordinates([50, 50]),
        hasDetails: false,
      },
    ]);
  });

  it('cannot read the alarm', async () => {
    const { id } = await raiseAlarm(sender, MEDICAL_ALARM);

    expect((await neighbor.get(`/alarms/${id}`)).status).toBe(404);
  });

  it('has no open alarm listed', async () => {
    await raiseAlarm(sender, MEDICAL_ALARM);

    expect((await neighbor.get('/alarms/open')).body.items).toEqual([]);
  });

  it('receives no WebSocket event from the raise to the closure', async () => {
    const guard = await createStaff(compound, 'guard');
    const app = await connectApp(server, neighbor);

    const { id } = await raiseAlarm(sender, MEDICAL_ALARM);
    await guard.post(`${compound.path}/alarms/${id}/accept`);
    await guard.post(`${compound.path}/alarms/${id}/close`, { outcome: 'resolved' });

    await app.flushEvents();
    expect(app.events).toEqual([{ type: 'ready' }, { type: 'pong' }]);
  });

  it('cannot be chosen as an emergency contact', async () => {
    expect((await selectContact(sender, neighbor)).status).toBe(404);
  });
});

describe('a household member', () => {
  it("is offered as a contact without their account's name", async () => {
    await server.database
      .updateTable('bindings')
      .set({ memberName: '小王' })
      .where('id', '=', tenant.bindingId)
      .execute();

    const response = await sender.get(`${sender.path}/emergency-contacts`);

    expect(response.body.items).toMatchObject([
      { id: tenant.bindingId, name: '小王', isSelected: false },
    ]);
  });

  it('sees the details as an emergency contact', async () => {
    await selectContact(sender, tenant);

    await raiseAlarm(sender, MEDICAL_ALARM);

    expect((await tenant.get('/alarms/open')).body.items).toMatchObject([
      { ...MEDICAL_ALARM, senderName: '王秀兰', canHandle: false },
    ]);
  });

  it('is emailed as an emergency contact', async () => {
    await selectContact(sender, tenant);
    await raiseAlarm(sender);

    await server.runDueJobs();

    expect(server.emailSender.getEmailsTo(tenant.phoneNumber)).toHaveLength(1);
  });

  it('cannot change the alarm as an emergency contact', async () => {
    await selectContact(sender, tenant);
    const { id } = await raiseAlarm(sender);

    expect((await tenant.patch(`/alarms/${id}`, { type: 'fire' })).status).toBe(403);
  });

  it.each([
    ['being deselected', () => selectContact(sender, tenant, false)],
    ['the tenancy has expired', () => server.clock.advanceBy({ days: 2 })],
  ])('cannot read the alarm after %s', async (_description, endContact) => {
    await selectContact(sender, tenant);
    const { id } = await raiseAlarm(sender);

    await endContact();

    expect((await tenant.get(`/alarms/${id}`)).status).toBe(404);
  });

  it("cannot read the alarm after the sender's account is deleted", async () => {
    const guard = await createStaff(compound, 'guard');
    await selectContact(sender, tenant);
    const { id } = await raiseAlarm(sender);
    await guard.post(`${compound.path}/alarms/${id}/accept`);
    await guard.post(`${compound.path}/alarms/${id}/close`, { outcome: 'resolved' });

    await sender.delete('/account');

    expect((await tenant.get(`/alarms/${id}`)).status).toBe(404);
  });
});

describe("deleting the sender's account", () => {
  it('is refused while a recent alarm is open', async () => {
    await raiseAlarm(sender);

    expect((await sender.delete('/account')).body.code).toBe('alarmStillOpen');
  });

  it('keeps the alarm without identifying its sender', async () => {
    const guard = await createStaff(compound, 'guard');
    const { id } = await raiseAlarm(sender, MEDICAL_ALARM);
    server.clock.advanceBy({ days: 1 });

    await sender.delete('/account');

    expect((await guard.get(`/alarms/${id}`)).body).toMatchObject({
      type: 'medical',
      senderName: null,
      senderPhoneNumber: null,
      address: null,
      position: null,
    });
  });

  it('deletes the notifications that name the sender', async () => {
    const guard = await createStaff(compound, 'guard');
    await raiseAlarm(sender);
    server.clock.advanceBy({ days: 1 });

    await sender.delete('/account');

    const deliveries = server.database
      .selectFrom('notificationRecipients')
      .selectAll()
      .where('userId', '=', guard.userId);
    expect(await deliveries.execute()).toEqual([]);
  });
});
