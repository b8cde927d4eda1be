import { readdir } from 'node:fs/promises';
import { createGateUnit } from '@homeward/test/server/credential-factories';
import { buildImage, createCompound, createStaff, tapDoor } from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';
import { addDays } from 'date-fns';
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
