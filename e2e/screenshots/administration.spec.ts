import { upsertUser } from '@homeward/server/features/accounts/repository';
import { syncFaceTerminals } from '@homeward/server/features/face-terminals/sync-service';
import { expect } from '@playwright/test';
import { addHours } from 'date-fns';
import { DEMO_ACCOUNTS } from '../../dev/seed/demo-accounts';
import { insertCompound, insertStaff } from '../../dev/seed/records';
import { getMapPage, locatePhone } from '../support/alarm-flows';
import { addRelayDoor } from '../support/door-flows';
import { test } from '../support/fixtures';

const TABLET_VIEWPORT = { width: 1024, height: 768 };

async function captureScrolled(phone, name: string, text: string) {
  await phone.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await phone.captureScreen(name);
}

/** Each point is a pair of fractions of the map's width and height. */
async function tapMap(phone, ...points: [number, number][]) {
  const map = getMapPage(phone).locator('.leaflet-container');
  for (const [x, y] of points) {
    const { width, height } = await map.boundingBox();
    await map.click({ position: { x: x * width, y: y * height } });
  }
}

test('doors', async ({ openPhone, backend }) => {
  const phone = await openPhone('admin', { path: '/door-settings' });
  await phone.captureScreen('door-settings', '南门');
  await phone.tapButton('南门');
  await phone.captureScreen('door-edit', 'doorSettings.preset');
  await phone.tapButton('doorSettings.test');
  await captureScrolled(phone, 'door-test-passed', 'doorSettings.health.reachable');
  await backend.setDoorBehavior('南门', 'offline');
  await phone.tapButton('doorSettings.test');
  await captureScrolled(phone, 'door-test-failed', 'doorSettings.health.unreachable');
  await phone.tapButton('common.delete');
  await phone.captureScreen('door-remove', 'doorSettings.remove.message');
  await phone.tapButton('common.delete');
  await phone.waitForText('common.deleted');

  await addRelayDoor(phone, {
    name: '北门',
    port: backend.getDoor('东门').simulator.connection.port,
  });
  await phone.openPath('/door-settings/new');
  await phone.getControl('radio', 'doorSettings.drivers.hikvision').click();
  await phone.getControl('radio', 'doorSettings.deviceKinds.faceTerminal').click();
  await phone.tapButton('common.save');
  await captureScrolled(phone, 'door-new-face-terminal', 'doorSettings.takeover.title');
  await captureScrolled(phone, 'door-new-units', 'doorSettings.grantToStaff');
  await phone.tapButton('common.save');
  await expect(phone.getText('validation.required')).toBeInViewport();
  await phone.captureScreen('door-new-first-error');
});

test('an unreachable face terminal', async ({ openPhone, backend }) => {
  const admin = await backend.connectAs('admin');
  // Leaves the admin only the compound that has face terminals.
  await backend.database
    .updateTable('bindings')
    .set({ status: 'removed' })
    .where('id', '=', admin.bindingId)
    .execute();
  await syncFaceTerminals(backend.context);
  await backend.setDoorBehavior('正门', 'offline');
  const phone = await openPhone('admin', { path: '/door-settings' });
  await phone.captureScreen('door-settings-offline', 'doors.offline');
  await phone.tapButton('正门');
  await phone.tapButton('common.delete');
  await phone.waitForText('doorSettings.remove.message');
  await phone.tapButton('common.delete');
  await phone.captureScreen('door-faces-left', 'errors.facesLeftOnTerminal');
});

test('default doors', async ({ openPhone }) => {
  const phone = await openPhone('admin', { path: '/default-doors' });
  await phone.captureScreen('default-doors', 'defaultDoors.intro');
  await phone.getText('1栋1单元门').click();
  await phone.captureScreen('default-doors-unit', 'defaultDoors.hint');
  await phone.openPath('/default-doors/bulk');
  await phone.getControl('checkbox', 'defaultDoors.allUnits').click();
  await phone.captureScreen('default-doors-bulk');
});

test('staff', async ({ openPhone }) => {
  const phone = await openPhone('admin', { path: '/staff' });
  await phone.captureScreen('staff', '赵国强');
  await phone.getText('李明华').click();
  await phone.captureScreen('staff-edit', 'staff.allDoors');
  await phone.tapButton('staff.remove.action');
  await phone.waitForText('staff.remove.title');
  await phone.tapButton('staff.remove.action');
  await phone.captureScreen('staff-last-admin', 'errors.lastAdmin');
  await phone.openPath('/staff/new');
  await phone.tapButton('common.save');
  await phone.captureScreen('staff-new-invalid', 'common.checkFields');
});

test('audit log and overview', async ({ openPhone }) => {
  const phone = await openPhone('admin', { path: '/audit-log' });
  await phone.captureScreen('audit-log', ' · ');
  await phone.tapButton('auditLog.category');
  await phone.getControl('radio', 'auditLog.categories.viewing').click();
  await phone.captureScreen('audit-log-no-match', 'auditLog.noMatch.title');

  await phone.openPath('/overview');
  await phone.captureScreen('overview', 'overview.collections.title');
  await captureScrolled(phone, 'overview-scrolled', 'overview.tickets.title');
  await phone.page.setViewportSize(TABLET_VIEWPORT);
  await captureScrolled(phone, 'overview-tablet', 'overview.entriesToday');
});

test('map editor', async ({ openPhone }) => {
  const phone = await openPhone('admin', { path: '/map-editor', ...locatePhone() });
  await getMapPage(phone).getByText('南门').waitFor({ state: 'attached' });
  await phone.captureScreen('map-editor', 'mapEditor.markOwnPosition');
  const vertices = getMapPage(phone).locator('.vertex');
  await vertices.nth(2).dragTo(vertices.nth(6), { targetPosition: { x: 4, y: 4 }, steps: 5 });
  await phone.captureScreen('map-editor-crossed', 'validation.fenceCrossesItself');
  await phone.tapButton('mapEditor.undo');
  await phone.getText('validation.fenceCrossesItself').waitFor({ state: 'hidden' });
  await phone.tapButton('mapEditor.tiles.title');
  await phone.captureScreen('map-editor-tiles', 'mapEditor.tiles.message');
  await phone.tapButton('common.back');
  await phone.getControl('tab', 'mapEditor.layers.gates').click();
  await phone.getControl('tab', '东门').click();
  await phone.captureScreen('map-editor-gates', 'mapEditor.removeLandmark');
  await phone.page.setViewportSize(TABLET_VIEWPORT);
  await phone.captureScreen('map-editor-tablet');
});

test('loading, failed and offline administration screens', async ({ openPhone }) => {
  const phone = await openPhone('admin', { path: '/overview' });
  await phone.waitForText('overview.collections.title');
  await phone.page.context().setOffline(true);
  await phone.captureScreen('overview-offline', 'common.offline');
  await phone.page.context().setOffline(false);

  await phone.overrideApi('cameras', 'pending');
  await phone.openPath('/console?section=cameras');
  await phone.getControl('progressbar', 'common.loading').waitFor();
  await phone.captureScreen('camera-wall-loading', 'console.title');
  await phone.overrideApi('door-settings', 'failing');
  await phone.openPath('/door-settings');
  await phone.captureScreen('door-settings-failed', 'common.loadFailed');
});

test('an expired pairing code', async ({ openPhone }) => {
  const phone = await openPhone('admin', { path: '/gate-units/new' });
  await phone.getControl('radio', '东门').click();
  await phone.tapButton('gateUnits.createCode');
  await phone.waitForText('gateUnits.waiting');
  await phone.page.clock.setFixedTime(addHours(Date.now(), 1));
  await phone.captureScreen('gate-unit-code-expired', 'gateUnits.expired.title');
});

test('an empty compound', async ({ openPhone, backend }) => {
  const { context, database } = backend;
  const userId = await upsertUser(database, {
    phoneNumber: `+86${DEMO_ACCOUNTS.admin.phoneNumber}`,
  });
  await database
    .updateTable('bindings')
    .set({ status: 'removed' })
    .where('userId', '=', userId)
    .execute();
  const compoundId = await insertCompound(context, {
    name: '演示新苑',
    streetAddress: '演示市新苑路 1 号',
    propertyPhoneNumber: '0571-0000 1100',
  });
  await insertStaff(context, { compoundId, userId, staffRoles: ['admin'] });

  const phone = await openPhone('admin', { path: '/door-settings' });
  await phone.captureScreen('door-settings-empty', 'doorSettings.empty.title');
  await phone.openPath('/default-doors');
  await phone.captureScreen('default-doors-empty', 'defaultDoors.noUnits.title');
  await phone.openPath('/audit-log');
  await phone.captureScreen('audit-log-empty', 'auditLog.empty.title');
  await phone.openPath('/overview');
  await phone.captureScreen('overview-empty', 'overview.collections.empty');
  await phone.openPath('/map-editor');
  await phone.captureScreen('map-editor-start', 'mapEditor.start.title');
  await phone.fillField('mapEditor.start.coordinates', '120.1, 30.28');
  await phone.tapButton('mapEditor.start.confirm');
  await phone.captureScreen('map-editor-blank', 'mapEditor.fenceHint');
  await tapMap(phone, [0.2, 0.2], [0.7, 0.25], [0.65, 0.8], [0.25, 0.7]);
  await phone.tapButton('common.save');
  await phone.captureScreen('map-editor-saved', 'common.saved');
});
