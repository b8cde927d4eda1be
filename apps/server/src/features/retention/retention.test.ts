import { readdir } from 'node:fs/promises';
import { createGateUnit } from '@homeward/test/server/credential-factories';
import { enrollFace } from '@homeward/test/server/face-factories';
import {
  buildImage,
  createCompound,
  createResident,
  createStaff,
  tapDoor,
} from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';
import { addDays } from 'date-fns';
import { setDoorOnline } from '../doors/controller-repository';
import { refreshEntryCounts } from '../overview/service';
import { deleteExpiredRecords } from './service';

const server = await startTestServer();
let compound;
let admin;

beforeEach(async () => {
  compound = await createCompound(server);
  admin = await createStaff(compound);
});

/** A record's age comes from its ID, which PostgreSQL generates from the real time. */
function deleteRecordsAfterDays(dayCount) {
  return deleteExpiredRecords({
    ...server.context,
    clock: { now: () => addDays(new Date(), dayCount) },
  });
}

/** For records whose age comes from the server's clock. */
function deleteRecordsAfterClockDays(days) {
  server.clock.advanceBy({ days });
  return deleteExpiredRecords(server.context);
}

function listRows(table, filter) {
  return server.database
    .selectFrom(table)
    .selectAll()
    .where((eb) => eb.and(filter))
    .execute();
}

it.each([
  [399, 1],
  [401, 0],
])('after %i days leaves %i open events', async (dayCount, expectedEventCount) => {
  await tapDoor(admin, compound.door);

  await deleteRecordsAfterDays(dayCount);

  expect((await admin.get(`${compound.path}/open-events`)).body.items).toHaveLength(
    expectedEventCount,
  );
});

it("deletes a call's snapshot after 30 days, and keeps the call", async () => {
  const gateUnit = await createGateUnit(compound, admin);
  const callPath = `/gate-unit/calls/${(await gateUnit.post('/gate-unit/calls', {})).body.id}`;
  await gateUnit.uploadFile(`${callPath}/snapshot`, await buildImage().jpeg().toBuffer());
  await gateUnit.post(`${callPath}/end`);

  await deleteRecordsAfterDays(31);
  await server.runDueJobs();

  const entries = await readdir(server.fileDirectory, { recursive: true, withFileTypes: true });
  expect(entries.filter((entry) => entry.isFile())).toEqual([]);
  expect((await admin.get(`${admin.path}/calls`)).body.items).toMatchObject([
    { hasSnapshot: false },
  ]);
});

it.each([
  [30, 1],
  [32, 0],
])(
  '%i days after the last day of a lease leaves %i face photos',
  async (dayCount, expectedCount) => {
    const tenant = await createResident(compound, { role: 'tenant', endDate: '2060-01-08' });
    const { photoId } = await enrollFace(compound, tenant, admin);

    await deleteRecordsAfterClockDays(dayCount);

    expect(await listRows('photos', { id: photoId })).toHaveLength(expectedCount);
  },
);

it.each([
  [0, 1],
  [1, 0],
])('%i days after its last day leaves %i health codes', async (dayCount, expectedCount) => {
  const { bindingId, userId } = await createResident(compound);
  await admin.put(`${compound.path}/residents/${bindingId}/health-code`, {
    status: 'red',
    endDate: '2060-01-08',
  });

  await deleteRecordsAfterClockDays(dayCount);

  expect(await listRows('healthCodes', { userId })).toHaveLength(expectedCount);
});

it.each([
  [399, 1],
  [401, 0],
])('after %i days leaves %i door outages', async (dayCount, expectedCount) => {
  const doorId = compound.door.id;
  await setDoorOnline(server.database, doorId, { online: false, now: server.clock.now() });
  await setDoorOnline(server.database, doorId, { online: true, now: server.clock.now() });

  await deleteRecordsAfterClockDays(dayCount);

  expect(await listRows('doorOutages', { doorId })).toHaveLength(expectedCount);
});

it.each([
  [399, 1],
  [402, 0],
])("after %i days leaves %i rows of a day's entry count", async (dayCount, expectedCount) => {
  await refreshEntryCounts(server.context);

  await deleteRecordsAfterClockDays(dayCount);

  const filter = { compoundId: compound.compoundId, date: '2060-01-08' };
  expect(await listRows('dailyEntryCounts', filter)).toHaveLength(expectedCount);
});
