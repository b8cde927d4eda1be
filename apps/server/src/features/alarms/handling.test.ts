import { raiseAlarm } from '@homeward/test/server/alarm-factories';
import { createApiClient } from '@homeward/test/server/api-client';
import { createCompound, createResident, createStaff } from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';
import { waitUntil } from '@homeward/test/wait-until';
import { createServer } from '../../server';
import { escalateUnacceptedAlarms } from './staff-service';

const server = await startTestServer();

let compound;
let guard;
let financeStaff;
let resident;
let alarm;

beforeEach(async () => {
  compound = await createCompound(server);
  guard = await createStaff(compound, 'guard', { displayName: '赵国强' });
  financeStaff = await createStaff(compound, 'finance');
  resident = await createResident(compound);
  alarm = await raiseAlarm(resident);
});

function acceptAlarm(staff, { path } = compound) {
  return staff.post(`${path}/alarms/${alarm.id}/accept`);
}

function closeAlarm(user, closure = { outcome: 'resolved' }) {
  return user.post(`${compound.path}/alarms/${alarm.id}/close`, closure);
}

async function readAlarm(user, { id } = alarm) {
  return (await user.get(`/alarms/${id}`)).body;
}

async function runEscalationAfter(seconds) {
  server.clock.advanceBy({ seconds });
  await escalateUnacceptedAlarms(server.context);
}

describe('accepting', () => {
  it('lets one of two concurrent guards win, and shows the other who', async () => {
    const guards = [guard, await createStaff(compound, 'guard', { displayName: '钱卫东' })];

    const responses = await Promise.all(guards.map((staff) => acceptAlarm(staff)));

    const statuses = responses.map((response) => response.status);
    expect(statuses.toSorted()).toEqual([204, 409]);
    expect((await readAlarm(guards[statuses.indexOf(409)])).acceptedByName).toBe(
      ['赵国强', '钱卫东'][statuses.indexOf(204)],
    );
  });

  it('succeeds again for the same guard', async () => {
    await acceptAlarm(guard);

    expect((await acceptAlarm(guard)).status).toBe(204);
  });

  it('is hidden from other staff before the escalation', async () => {
    expect((await acceptAlarm(financeStaff)).status).toBe(404);
  });

  it("is hidden from another compound's guard", async () => {
    const otherCompound = await createCompound(server);

    const response = await acceptAlarm(await createStaff(otherCompound, 'guard'), otherCompound);

    expect(response.status).toBe(404);
  });
});

describe('closing', () => {
  it("shows the outcome in the sender's history", async () => {
    await closeAlarm(guard, { outcome: 'falseAlarm' });

    expect((await resident.get(`${resident.path}/alarms`)).body.items).toMatchObject([
      { status: 'closed', outcome: 'falseAlarm' },
    ]);
  });

  it("adds only that alarm to the guards' history", async () => {
    await raiseAlarm(resident);

    await closeAlarm(guard);

    expect((await guard.get(`${compound.path}/alarms/closed`)).body.items).toMatchObject([
      { id: alarm.id },
    ]);
  });

  it('requires an outcome', async () => {
    expect((await closeAlarm(guard, {})).status).toBe(400);
  });

  it('is forbidden to the resident', async () => {
    expect((await closeAlarm(resident)).status).toBe(403);
  });

  it('prevents a later acceptance', async () => {
    await closeAlarm(guard);

    expect((await acceptAlarm(guard)).body.code).toBe('alarmClosed');
  });
});

describe('escalation', () => {
  it('does not happen before 60 s', async () => {
    await runEscalationAfter(59);

    expect((await readAlarm(resident)).escalatedAt).toBeNull();
  });

  it('does not happen to an accepted alarm', async () => {
    await acceptAlarm(guard);

    await runEscalationAfter(60);

    expect((await readAlarm(resident)).escalatedAt).toBeNull();
  });

  it.each([
    ['all staff', () => financeStaff, '无人接警'],
    ['the sender a prompt to call', () => resident, '请直接打电话'],
  ])('emails %s once', async (_description, getRecipient, expectedText) => {
    await runEscalationAfter(60);
    await runEscalationAfter(60);

    await server.runDueJobs();

    expect(server.emailSender.getEmailsTo(getRecipient().phoneNumber)).toMatchObject([
      { subject: expect.stringContaining(expectedText) },
    ]);
  });

  it('lets staff of any role accept', async () => {
    await runEscalationAfter(60);

    expect((await acceptAlarm(financeStaff)).status).toBe(204);
  });

  it('survives a restart of the instance that received the alarm', async () => {
    const firstInstance = await createServer(server.context);
    const client = createApiClient({ url: await firstInstance.listen() }, resident.sessionToken);
    const waitingAlarm = await raiseAlarm({ ...resident, ...client });
    await firstInstance.close();
    server.clock.advanceBy({ seconds: 60 });

    (await server.startOtherInstance()).startWorkers();

    const escalatedAt = await waitUntil(
      async () => (await readAlarm(resident, waitingAlarm)).escalatedAt,
    );
    expect(escalatedAt).toBe(server.clock.now().toISOString());
  });
});
