import { runConcurrently } from '@homeward/test/repetition';
import {
  buildPosition,
  createMappedCompound,
  raiseAlarm,
} from '@homeward/test/server/alarm-factories';
import { createCompound, createResident, createStaff } from '@homeward/test/server/factories';
import { connectApp } from '@homeward/test/server/realtime-client';
import { startTestServer } from '@homeward/test/server/test-server';

const REQUESTS_PER_MINUTE = 20;
const server = await startTestServer({}, { REQUESTS_PER_MINUTE: String(REQUESTS_PER_MINUTE) });

let compound;
let guard;
let resident;

beforeEach(async () => {
  compound = await createMappedCompound(server);
  guard = await createStaff(compound, 'guard');
  resident = await createResident(compound);
});

async function listOpenAlarms() {
  return (await guard.get('/alarms/open')).body.items;
}

it('stores the address when there is no position', async () => {
  await raiseAlarm(resident);

  expect(await listOpenAlarms()).toMatchObject([
    {
      address: { buildingName: '6', unitName: '2', roomNumber: '1203' },
      position: null,
      insideFence: null,
    },
  ]);
});

it.each([
  [true, '20 m inside the fence', buildPosition(180, 50)],
  [false, '20 m outside the fence', buildPosition(220, 50)],
  [true, '20 m inside a concave corner', buildPosition(80, 80)],
  [false, '20 m outside a concave corner', buildPosition(120, 120)],
])('sets insideFence to %s for a position %s', async (insideFence, _description, position) => {
  expect(await raiseAlarm(resident, { position })).toMatchObject({ position, insideFence });
});

it('leaves insideFence null in a compound without a fence', async () => {
  const sender = await createResident(await createCompound(server));
  const position = buildPosition(10, 10);

  expect(await raiseAlarm(sender, { position })).toMatchObject({ position, insideFence: null });
});

it('applies a late position', async () => {
  const { id } = await raiseAlarm(resident, { type: 'fire' });

  await resident.patch(`/alarms/${id}`, { position: buildPosition(160, 40) });

  expect(await listOpenAlarms()).toMatchObject([
    { type: 'fire', insideFence: true, buildingName: '7' },
  ]);
});

it('keeps the position when the type changes', async () => {
  const position = buildPosition(10, 10);
  const { id } = await raiseAlarm(resident, { position });

  await resident.patch(`/alarms/${id}`, { type: 'medical' });

  expect(await listOpenAlarms()).toMatchObject([{ type: 'medical', position }]);
});

it('returns one alarm to concurrent requests with the same requestId', async () => {
  const alarms = await runConcurrently(4, () =>
    raiseAlarm(resident, { requestId: 'same-request' }),
  );

  const [openAlarm] = await listOpenAlarms();
  expect(alarms.map((alarm) => alarm.id)).toEqual(Array(4).fill(openAlarm.id));
});

it('adds an alarm for a new requestId while an earlier one is open', async () => {
  await raiseAlarm(resident);

  await raiseAlarm(resident);

  expect(await listOpenAlarms()).toHaveLength(2);
});

it('accepts an alarm after other requests have exhausted the rate limit', async () => {
  await runConcurrently(REQUESTS_PER_MINUTE + 1, () => resident.get('/bindings'));

  expect(await raiseAlarm(resident)).toMatchObject({ status: 'raised' });
});

it('notifies only the other guards of an alarm that a guard sends', async () => {
  const sender = await createStaff(compound, 'guard');

  expect(await raiseAlarm(sender)).toMatchObject({
    address: null,
    isOwn: true,
    notifiedStaffCount: 1,
  });
});

it('refuses an applicant', async () => {
  const applicant = await createResident(compound, { status: 'pending' });

  expect((await raiseAlarm(applicant)).code).toBe('forbidden');
});

it('keeps an alarm open after a mistake report', async () => {
  const { id } = await raiseAlarm(resident);

  await resident.post(`/alarms/${id}/mistake-report`);

  expect(await listOpenAlarms()).toMatchObject([
    { status: 'raised', mistakeReportedAt: expect.any(String) },
  ]);
});

it("reaches a guard's WebSocket on another instance", async () => {
  const app = await connectApp(await server.startOtherInstance(), guard);

  const { id } = await raiseAlarm(resident);

  expect((await app.waitForEvent('notification')).notification.path).toBe(`/alarms/${id}`);
});

it('emails a guard whose app is closed, with no delay', async () => {
  await raiseAlarm(resident, { type: 'fire' });

  await server.runDueJobs();

  expect(server.emailSender.getEmailsTo(guard.phoneNumber)).toMatchObject([
    { subject: '【归家】火情报警 · 6栋 2单元 1203' },
  ]);
});
