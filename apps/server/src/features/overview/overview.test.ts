import { raiseAlarm } from '@homeward/test/server/alarm-factories';
import { submitTicket } from '@homeward/test/server/content-factories';
import {
  createCompound,
  createResident,
  createSimulatedDoor,
  createStaff,
  tapDoor,
} from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';
import { differenceInSeconds } from 'date-fns';
import { getEndsAt } from '../compounds/calendar';
import { setDoorOnline } from '../doors/controller-repository';
import { refreshEntryCounts } from './service';

const server = await startTestServer();
let compound;
let admin;
let owner;

beforeEach(async () => {
  compound = await createCompound(server);
  admin = await createStaff(compound);
  owner = await createResident(compound);
});

async function getOverview() {
  return (await admin.get(`${compound.path}/overview`)).body;
}

async function advanceToMidnight() {
  const midnight = getEndsAt((await getOverview()).days.at(-1).date, 'Asia/Shanghai');
  server.clock.advanceBy({ seconds: differenceInSeconds(midnight, server.clock.now()) });
}

function setOnlineAfter(hours: number, online: boolean) {
  server.clock.advanceBy({ hours });
  return setDoorOnline(server.database, compound.door.id, { online, now: server.clock.now() });
}

it('has no availability for the days before the first door', async () => {
  expect((await getOverview()).days[0]).toMatchObject({ availability: null, entryCount: 0 });
});

it("counts successful entries by the compound's days", async () => {
  await tapDoor(owner, compound.door);
  await advanceToMidnight();
  await tapDoor(owner, compound.door);
  await tapDoor(owner, await createSimulatedDoor(compound));

  await refreshEntryCounts(server.context);

  expect((await getOverview()).days.map((day) => day.entryCount)).toEqual([0, 0, 0, 0, 0, 1, 1]);
});

it('splits an outage at midnight', async () => {
  await advanceToMidnight();
  await setOnlineAfter(18, false);
  await setOnlineAfter(9, true);
  server.clock.advanceBy({ hours: 3 });

  const { days, outages } = await getOverview();

  expect(days.slice(-2)).toMatchObject([{ availability: 0.75 }, { availability: 0.5 }]);
  expect(outages).toMatchObject([{ name: '南门', offlineSeconds: 9 * 3600 }]);
});

it('includes an outage that has not ended', async () => {
  await setOnlineAfter(1, false);
  server.clock.advanceBy({ minutes: 10 });

  expect((await getOverview()).outages).toMatchObject([{ offlineSeconds: 600 }]);
});

it('measures the time until an alarm is accepted', async () => {
  const alarm = await raiseAlarm(owner);
  await raiseAlarm(owner);
  server.clock.advanceBy({ seconds: 40 });

  await admin.post(`${compound.path}/alarms/${alarm.id}/accept`);

  expect((await getOverview()).alarms).toEqual({
    medianResponseSeconds: 40,
    counts: { within30Seconds: 0, within60Seconds: 1, later: 0, unanswered: 1 },
  });
});

it('groups unfinished tickets by age', async () => {
  await submitTicket(owner);
  server.clock.advanceBy({ days: 8 });
  await submitTicket(owner);

  expect((await getOverview()).ticketCounts).toEqual({
    within1Day: 1,
    within3Days: 0,
    within7Days: 0,
    older: 1,
  });
});
