import { runConcurrently } from '@homeward/test/repetition';
import { raiseAlarm, selectContact } from '@homeward/test/server/alarm-factories';
import { deliverEmailsTo } from '@homeward/test/server/emails';
import {
  createCompound,
  createResident,
  createStaff,
  listAuditActions,
  tapDoor,
} from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';
import { createDueWelfareChecks } from './welfare-check-service';

const server = await startTestServer();
const NOTE = '独居，行动不便';

let compound;
let admin;
let resident;

function saveFlag(overrides = {}, { bindingId } = resident) {
  return admin.put(`${compound.path}/care-flags/${bindingId}`, { note: NOTE, ...overrides });
}

function removeFlag() {
  return admin.delete(`${compound.path}/care-flags/${resident.bindingId}`);
}

function setConsent(isGranted) {
  return resident.put(`${resident.path}/care/consent`, { isGranted });
}

function sendCheckIn() {
  return resident.post(`${resident.path}/care/check-ins`);
}

function pauseChecks(dayCount) {
  return resident.put(`${resident.path}/care/pause`, { dayCount });
}

function closeCheck({ id }) {
  return admin.post(`${compound.path}/welfare-checks/${id}/close`, { note: '一切都好' });
}

async function listChecksAfter(hours) {
  server.clock.advanceBy({ hours });
  await createDueWelfareChecks(server.context);
  return (await admin.get(`${compound.path}/welfare-checks/open`)).body.items;
}

beforeEach(async () => {
  compound = await createCompound(server);
  admin = await createStaff(compound);
  resident = await createResident(compound, { user: { displayName: '王秀兰' } });
  await saveFlag();
});

it('audits saving and removing a flag', async () => {
  await removeFlag();

  expect(await listAuditActions(compound)).toEqual(['careFlagSaved', 'careFlagRemoved']);
});

it("does not flag another compound's resident", async () => {
  const otherResident = await createResident(await createCompound(server));

  expect((await saveFlag({}, otherResident)).status).toBe(404);
});

it.each([
  ['active', true],
  ['requested', false],
])('leaves an edited flag %s when isGranted was %s', async (status, isGranted) => {
  await setConsent(isGranted);

  await saveFlag({ note: '听力不好' });

  expect((await admin.get(`${compound.path}/care-flags`)).body.items).toMatchObject([
    { status, note: '听力不好' },
  ]);
});

describe('without consent', () => {
  it('creates no welfare check', async () => {
    expect(await listChecksAfter(48)).toEqual([]);
  });

  it('adds no note to an alarm', async () => {
    expect((await raiseAlarm(resident)).careNote).toBeNull();
  });

  it('refuses a check-in', async () => {
    expect((await sendCheckIn()).body.code).toBe('careConsentRequired');
  });
});

describe('with consent', () => {
  beforeEach(() => setConsent(true));

  it('sorts the alarm first, with the note', async () => {
    await raiseAlarm(await createResident(compound, { roomNumber: '801' }));

    await raiseAlarm(resident);

    expect((await admin.get('/alarms/open')).body.items).toMatchObject([
      { careNote: NOTE },
      { careNote: null },
    ]);
  });

  it('creates one welfare check after 24 h, under concurrent sweeps', async () => {
    server.clock.advanceBy({ hours: 24 });

    await runConcurrently(3, () => createDueWelfareChecks(server.context));

    expect(await listChecksAfter(0)).toMatchObject([{ displayName: '王秀兰', careNote: NOTE }]);
  });

  it.each([
    ['a check-in', sendCheckIn],
    ['a door use', () => tapDoor(resident, compound.door)],
    ['a pause', () => pauseChecks(3)],
    ['a longer period', () => saveFlag({ checkPeriodHours: 48 })],
    ['a withdrawal', () => setConsent(false)],
    ['the removal of the flag', removeFlag],
    ['the resident has left', () => resident.delete(resident.path)],
  ])('creates no welfare check after %s', async (_description, applyChange) => {
    server.clock.advanceBy({ hours: 12 });

    await applyChange();

    expect(await listChecksAfter(23)).toEqual([]);
  });

  it.each([
    [0, 23],
    [1, 24],
  ])('has %i checks %i h after a pause ends', async (expectedCount, hours) => {
    await pauseChecks(3);

    expect(await listChecksAfter(3 * 24 + hours)).toHaveLength(expectedCount);
  });

  it('resumes the checks when a pause is ended early', async () => {
    await pauseChecks(30);

    await pauseChecks(0);

    expect(await listChecksAfter(24)).toHaveLength(1);
  });

  it('starts a new period when a check is closed', async () => {
    const [check] = await listChecksAfter(24);

    await closeCheck(check);

    expect(await listChecksAfter(23)).toEqual([]);
  });

  it('closes a check once under concurrent requests', async () => {
    const [check] = await listChecksAfter(24);

    const responses = await runConcurrently(2, () => closeCheck(check));

    expect(responses.map((response) => response.status).sort()).toEqual([204, 409]);
  });

  it('tells an emergency contact of the missed check-in and of the next one', async () => {
    const contact = await createResident(compound, { role: 'family' });
    await selectContact(resident, contact);
    await listChecksAfter(24);

    await sendCheckIn();
    await sendCheckIn();

    expect(await deliverEmailsTo(server, contact)).toMatchObject([
      { subject: '【归家】王秀兰还没有报平安' },
      { subject: '【归家】王秀兰已报平安' },
    ]);
  });

  it("leaves no flag or check after the user's data is erased", async () => {
    await listChecksAfter(24);

    await resident.delete('/account');

    expect(await listChecksAfter(24)).toEqual([]);
  });
});
