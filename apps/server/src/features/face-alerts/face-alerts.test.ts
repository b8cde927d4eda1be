import { runConcurrently } from '@homeward/test/repetition';
import { blockPerson, createGateUnit } from '@homeward/test/server/credential-factories';
import {
  createCompound,
  createResident,
  createStaff,
  listAuditActions,
  tapDoor,
} from '@homeward/test/server/factories';
import { buildPortrait, enrollFace, uploadPortrait } from '@homeward/test/server/face-factories';
import { connectApp } from '@homeward/test/server/realtime-client';
import { startTestServer } from '@homeward/test/server/test-server';
import { deleteObsoleteAlerts } from './review-service';

const BLOCKED_COLOR = 'teal';

const server = await startTestServer();
let compound;
let admin;
let guard;
let gateUnit;
let entryPath;
let entryPhotoPath;

beforeEach(async () => {
  compound = await createCompound(server, { matchesSnapshots: true });
  admin = await createStaff(compound);
  guard = await createStaff(compound, 'guard');
  gateUnit = await createGateUnit(compound, admin);
  const photoId = await uploadPortrait(guard, BLOCKED_COLOR);
  const { body } = await blockPerson(compound, guard, { photoId });
  entryPath = `${compound.path}/person-entries/${body.id}`;
  entryPhotoPath = `${entryPath}/photos/${photoId}`;
});

async function sendSnapshot(color = BLOCKED_COLOR) {
  return gateUnit.uploadFile('/gate-unit/snapshots', await buildPortrait(color));
}

async function listAlerts() {
  return (await guard.get(`${compound.path}/face-alerts`)).body.items;
}

/** Resolves with the alert's path. */
async function raiseAlert() {
  await sendSnapshot();
  return `${compound.path}/face-alerts/${(await listAlerts())[0].id}`;
}

async function countPhotos() {
  return (await server.database.selectFrom('photos').select('id').execute()).length;
}

it('alerts the guards to a matching snapshot, and opens no door', async () => {
  const app = await connectApp(server, guard);

  await sendSnapshot();

  expect((await app.waitForEvent('notification')).notification.type).toBe('faceAlertRaised');
  expect(await listAlerts()).toMatchObject([{ doorName: '南门', match: { name: '测试人员' } }]);
  expect(compound.door.simulator.openCount).toBe(0);
});

it('stores no snapshot of another person', async () => {
  const photoCount = await countPhotos();

  await sendSnapshot('red');

  expect([await listAlerts(), await countPhotos()]).toEqual([[], photoCount]);
});

it('raises one alert per five minutes for concurrent snapshots', async () => {
  await runConcurrently(3, () => sendSnapshot());
  server.clock.advanceBy({ minutes: 5 });
  await runConcurrently(3, () => sendSnapshot());

  expect((await guard.get(`${compound.path}/face-alerts/count`)).body.count).toBe(2);
});

describe('the compound setting', () => {
  it('is off by default', async () => {
    const newCompound = await createCompound(server);
    const newGateUnit = await createGateUnit(newCompound, await createStaff(newCompound));

    expect((await newGateUnit.get('/gate-unit/site')).body.matchesSnapshots).toBe(false);
  });

  it('stops the matching when it is turned off', async () => {
    await admin.put(`${compound.path}/snapshot-matching`, { matchesSnapshots: false });

    await sendSnapshot();

    expect(await listAlerts()).toEqual([]);
  });
});

it("audits a guard's view of each picture", async () => {
  const alertPath = await raiseAlert();

  await guard.get(`${alertPath}/snapshot`);
  await guard.get(entryPhotoPath);

  expect((await listAuditActions(compound)).slice(-2)).toEqual(Array(2).fill('facePhotoViewed'));
});

it('hides the alert and both pictures from a resident', async () => {
  const alertPath = await raiseAlert();
  const resident = await createResident(compound);

  const responses = await Promise.all(
    [alertPath, `${alertPath}/snapshot`, entryPhotoPath].map(resident.get),
  );

  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
});

it('keeps the first verdict', async () => {
  const alertPath = await raiseAlert();
  await guard.post(`${alertPath}/review`, { verdict: 'confirmed' });

  const response = await admin.post(`${alertPath}/review`, { verdict: 'dismissed' });

  expect(response.body.code).toBe('faceAlertAlreadyReviewed');
});

it.each([
  [
    'the snapshot of a dismissed alert',
    1,
    (path) => guard.post(`${path}/review`, { verdict: 'dismissed' }),
  ],
  ['the snapshot after 30 days', 1, () => server.clock.advanceBy({ days: 31 })],
  ['both pictures of a removed entry', 2, () => guard.delete(entryPath)],
])('deletes %s', async (_description, expectedCount, applyCause) => {
  const alertPath = await raiseAlert();
  const [{ id, match }] = await listAlerts();
  const { snapshotPhotoId } = await server.database
    .selectFrom('faceAlerts')
    .select('snapshotPhotoId')
    .where('id', '=', id)
    .executeTakeFirst();

  await applyCause(alertPath);
  await deleteObsoleteAlerts(server.context);

  const photos = server.database.selectFrom('photos').select('id');
  const remainingPhotos = await photos
    .where('id', 'in', [snapshotPhotoId, match.photoId])
    .execute();
  expect(remainingPhotos).toHaveLength(2 - expectedCount);
});

describe('a person-list photo', () => {
  it('locks no door for the resident whom it shows', async () => {
    const resident = await createResident(compound);
    await enrollFace(compound, resident, admin);

    expect((await tapDoor(resident, compound.door)).body.result).toBe('ok');
  });

  it('needs a face on the block list', async () => {
    const response = await blockPerson(compound, guard, {
      photoId: await uploadPortrait(guard, 'gray'),
    });

    expect(response.body.code).toBe('faceNotFound');
  });

  it('survives an update of its allow-list entry', async () => {
    const photoId = await uploadPortrait(guard);
    const period = { startDate: '2060-01-01', endDate: '2060-02-01' };
    const entry = {
      ...period,
      name: '测试护工',
      note: '照护',
      doorIds: [compound.door.id],
      photoId,
    };
    const { id } = (await guard.post(`${compound.path}/allow-list`, entry)).body;

    const update = await admin.put(`${compound.path}/allow-list/${id}`, entry);

    const photo = await guard.get(`${compound.path}/person-entries/${id}/photos/${photoId}`);
    expect([update.status, photo.status]).toEqual([200, 200]);
  });
});
