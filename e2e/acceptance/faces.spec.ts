import { expect } from '@playwright/test';
import { DEMO_ACCOUNTS } from '../../dev/seed/demo-accounts';
import { blockPerson } from '../../test/server/credential-factories';
import { enrollFace, uploadPortrait } from '../../test/server/face-factories';
import {
  connectToFaceCompound,
  giveFaceConsent,
  selectFaceCompound,
  syncTerminalsNow,
} from '../support/faces';
import { test } from '../support/fixtures';
import { openGateUnit } from '../support/gate-unit';

const TERMINAL_DOOR_NAME = '正门';
/** The shirt of the drawing in front of the gate unit's camera. */
const VISITOR_COLOR = '#2F8A70';

async function getUserNumber({ database }, { bindingId }) {
  const facePhotos = database.selectFrom('facePhotos').select('userNumber');
  return (await facePhotos.where('bindingId', '=', bindingId).executeTakeFirst()).userNumber;
}

test('acceptance 13: a resident enrolls, staff approve, and the face opens the door', async ({
  openPhone,
  backend,
}) => {
  const owner = await connectToFaceCompound(backend, 'owner');
  const terminal = backend.getDoor(TERMINAL_DOOR_NAME).simulator;
  const resident = await openPhone('owner', { path: '/settings/face-photos' });
  await resident.tapButton('faceEnrollments.title');
  await resident.tapButton('faceEnrollments.setUp');
  await giveFaceConsent(resident);
  await resident.tapButton('faces.capture.shutter');
  await resident.tapButton('faceEnrollments.submit');
  await resident.waitForText('faceEnrollments.stages.pending.title');
  const userNumber = await getUserNumber(backend, owner);
  expect(await terminal.reportFace(userNumber)).toBe('failed');

  const admin = await openPhone('admin');
  await selectFaceCompound(admin);
  await admin.tapButton('faceEnrollments.review.title');
  await admin.tapButton(DEMO_ACCOUNTS.owner.displayName);
  await admin.tapButton('approvals.approve');
  await expect.poll(() => terminal.users.userNumbers, { timeout: 20_000 }).toContain(userNumber);
  await resident.waitForText('faceEnrollments.stages.enrolled.title');

  expect(await terminal.reportFace(userNumber)).toBe('success');
  const [openEvent] = (await owner.get(`${owner.path}/open-events`)).body.items;
  expect(openEvent).toMatchObject({ doorName: TERMINAL_DOOR_NAME, method: 'face', result: 'ok' });
});

const ACCESS_ENDINGS = {
  blocking: ({ admin }) =>
    blockPerson({ path: admin.compoundPath }, admin, {
      phoneNumber: DEMO_ACCOUNTS.tenant.phoneNumber,
    }),
  expiry: ({ admin, tenant, doorIds }) =>
    admin.put(`${admin.compoundPath}/residents/${tenant.bindingId}`, {
      doorIds,
      endDate: '2020-01-01',
    }),
  withdrawal: ({ tenant }) => tenant.delete(`${tenant.path}/face-photo`),
  'account deletion': ({ tenant }) => tenant.delete('/account'),
};

async function enrollTenant(backend) {
  const owner = await connectToFaceCompound(backend, 'owner');
  const admin = await connectToFaceCompound(backend, 'admin');
  const doorIds = [backend.getDoor(TERMINAL_DOOR_NAME).id];
  await owner.post(`${owner.path}/members`, {
    ...DEMO_ACCOUNTS.tenant,
    role: 'tenant',
    endDate: '2099-01-01',
    doorIds,
    canPay: false,
    canInviteVisitors: false,
  });
  const tenant = await connectToFaceCompound(backend, 'tenant');
  await enrollFace({ path: admin.compoundPath }, tenant, admin);
  await syncTerminalsNow(backend);
  return { admin, tenant, doorIds, userNumber: await getUserNumber(backend, tenant) };
}

for (const [cause, endAccess] of Object.entries(ACCESS_ENDINGS)) {
  test(`acceptance 13: ${cause} during an outage denies and removes the face`, async ({
    backend,
  }) => {
    const terminal = backend.getDoor(TERMINAL_DOOR_NAME).simulator;
    const { userNumber, ...enrollment } = await enrollTenant(backend);
    await expect.poll(() => terminal.users.userNumbers, { timeout: 20_000 }).toContain(userNumber);

    await backend.setDoorBehavior(TERMINAL_DOOR_NAME, 'offline');
    await endAccess(enrollment);
    await syncTerminalsNow(backend);
    await backend.setDoorBehavior(TERMINAL_DOOR_NAME, 'normal');

    expect(await terminal.reportFace(userNumber)).toBe('failed');
    await syncTerminalsNow(backend);
    expect(terminal.users.userNumbers).not.toContain(userNumber);
  });
}

test('a blocked person at the gate unit alerts the guards', async ({
  openPhone,
  backend,
  page,
}) => {
  const admin = await backend.connectAs('admin');
  const photoId = await uploadPortrait(admin, VISITOR_COLOR);
  await blockPerson({ path: admin.compoundPath }, admin, { photoId });
  await admin.put(`${admin.compoundPath}/snapshot-matching`, { matchesSnapshots: true });
  const guard = await openPhone('guard', { path: '/face-alerts' });
  await guard.waitForText('faceAlerts.empty.title');
  const gateUnit = await openGateUnit(page, backend);
  await expect(page.getByRole('note')).toContainText('face check');

  await gateUnit.tapButton('Password');

  await guard.tapButton('测试人员');
  await expect(guard.page.getByRole('img', { name: 'At the gate' })).toHaveJSProperty(
    'naturalWidth',
    640,
  );
});
