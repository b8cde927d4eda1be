import { createDueWelfareChecks } from '@homeward/server/features/special-care/welfare-check-service';
import { expect } from '@playwright/test';
import { subDays, subSeconds } from 'date-fns';
import { buildPosition, raiseAlarm } from '../../test/server/alarm-factories';
import { getMapPage, holdAlarmButton, locatePhone, pressAlarmButton } from '../support/alarm-flows';
import { test } from '../support/fixtures';

function waitForMap(phone) {
  return getMapPage(phone).getByText('南门').waitFor({ state: 'attached' });
}

async function captureMap(phone, name: string, text: string) {
  await waitForMap(phone);
  await phone.captureScreen(name, text);
}

test('sending an alarm', async ({ openPhone, backend }) => {
  const phone = await openPhone('owner', { path: '/alarm', ...locatePhone() });
  await phone.getControl('radio', 'alarms.types.medical').click();
  await phone.captureScreen('alarm', 'alarms.location.ready');
  await pressAlarmButton(phone, `SOS ${phone.t('alarms.hold.prompt')}`);
  await phone.captureScreen('alarm-holding', 'alarms.hold.keepHolding');
  await phone.waitForText('alarms.headlines.raised');
  await phone.page.mouse.up();
  await captureMap(phone, 'alarm-sent', 'alarms.headlines.raised');

  const { id } = await backend.database
    .updateTable('alarms')
    .set({ createdAt: subSeconds(new Date(), 60) })
    .where('status', '=', 'raised')
    .returning('id')
    .executeTakeFirst();
  await phone.captureScreen('alarm-unanswered', 'alarms.headlines.unanswered');
  const guard = await backend.connectAs('guard');
  await guard.post(`${guard.compoundPath}/alarms/${id}/accept`);
  await phone.captureScreen('alarm-accepted', 'alarms.headlines.accepted');
  await phone.tapButton('alarms.mistake.action');
  await phone.captureScreen('alarm-mistake', 'alarms.mistake.title');

  await phone.openPath('/alarm-history');
  await phone.captureScreen('alarm-history', 'alarms.outcomes.falseAlarm');
  await phone.openPath('/emergency-contacts');
  await phone.captureScreen('emergency-contacts', 'emergencyContacts.intro.title');
  await phone.openPath('/');
  await phone.captureScreen('home-open-alarm', 'alarms.ownOpen');
});

test('alarm failures', async ({ openPhone }) => {
  const phone = await openPhone('tenant');
  await phone.overrideApi('alarms', 'pending');
  await pressAlarmButton(phone);
  await phone.captureScreen('alarm-holding-fixed-button', 'alarms.hold.releaseToCancel');
  await phone.captureScreen('alarm-unconfirmed', 'alarms.sendStates.unconfirmed.title');
  await phone.page.mouse.up();

  await phone.openPath('/alarm');
  await phone.captureScreen('alarm-no-location', 'alarms.location.off');
  await phone.tapButton('common.back');
  await phone.setOffline(true);
  await holdAlarmButton(phone, 'alarms.sendStates.noConnection.title');
  await phone.captureScreen('alarm-not-sent');
});

test('handling an alarm', async ({ openPhone, backend, isLargeText }) => {
  const phone = await openPhone('guard', locatePhone());
  await phone.captureScreen('staff-alarms-none', 'alarms.noneOpen');
  await raiseAlarm(await backend.connectAs('owner'), { type: 'fire' });
  const { id } = await raiseAlarm(await backend.connectAs('elder'), {
    type: 'medical',
    position: buildPosition(-60, 60),
  });
  await phone.page.reload();
  // With large text, the card has no map.
  if (!isLargeText) await waitForMap(phone);
  await phone.captureScreen('staff-alarms', 'alarms.position.inside');
  await expect(phone.getControl('button', 'alarms.accept').first()).toBeInViewport({ ratio: 1 });
  await phone.getControl('tab', 'navigation.tabs.staff-map').click();
  await captureMap(phone, 'staff-map', 'alarms.statuses.raised');
  await phone.openPath(`/alarms/${id}`);
  await captureMap(phone, 'staff-alarm', 'alarms.steps.sent');
  await phone.tapButton('alarms.accept');
  await phone.tapButton('alarms.closure.title');
  await phone.getControl('radio', 'alarms.outcomes.resolved').click();
  await phone.captureScreen('staff-alarm-closure');
  await phone.tapButton('alarms.closure.submit');
  await phone.captureScreen('staff-alarm-closed', 'alarms.headlines.closed');
});

test('map', async ({ openPhone, backend }) => {
  await raiseAlarm(await backend.connectAs('elder'), { type: 'medical' });
  const phone = await openPhone('tenant', { path: '/map' });
  await phone.tapButton('maps.ownPosition');
  await phone.captureScreen('map-permission', 'maps.permissionReason');
  await phone.tapButton('maps.enableLocation');
  await getMapPage(phone).getByTitle(phone.t('maps.ownPosition')).waitFor();
  await captureMap(phone, 'map', 'alarms.typeTitles.other');
  await getMapPage(phone)
    .locator('body')
    .evaluate(() => window.dispatchEvent(new Event('error')));
  await phone.captureScreen('map-failed', 'maps.loadFailed');
  await phone.overrideApi('map', { fence: null, buildings: [], gates: [], tiles: null });
  await phone.tapButton('common.retry');
  await phone.captureScreen('map-not-drawn', 'maps.notDrawn');
});

test('special care for residents', async ({ openPhone }) => {
  const phone = await openPhone('elder');
  await phone.captureScreen('home-check-in', 'specialCare.checkIn.question');
  await phone.tapButton('specialCare.checkIn.question');
  await phone.captureScreen('care', 'specialCare.pause.title');
  await phone.tapButton('specialCare.pause.title');
  await phone.captureScreen('care-pause', 'specialCare.pause.message');
  await phone.openPath('/more');
  await phone.captureScreen('home-more', 'specialCare.checkIn.question');
});

test('special care for staff', async ({ openPhone, backend }) => {
  const twoDaysAgo = subDays(new Date(), 2);
  await backend.database.updateTable('careFlags').set({ lastCheckInAt: twoDaysAgo }).execute();
  await createDueWelfareChecks(backend.context);
  const resident = await openPhone('tenant', { path: '/care' });
  await resident.captureScreen('care-none', 'specialCare.none.title');

  const phone = await openPhone('customerService');
  await phone.captureScreen('console-welfare-check', 'specialCare.checks.waiting', {
    checkCount: 1,
  });
  await phone.tapButton('specialCare.checks.view');
  await phone.captureScreen('staff-care', 'specialCare.checks.due');
  await phone.tapButton('specialCare.checks.record');
  await phone.captureScreen('staff-welfare-check', 'specialCare.checks.note');
  await phone.openPath('/special-care?tab=checks');
  await phone.captureScreen('staff-care-visits', '孙悦');
  await phone.tapButton('specialCare.flags.add');
  await phone.captureScreen('staff-care-picker', '周子航');
  await phone.tapButton('周子航');
  await phone.fillField('specialCare.note', '腿部骨折，近两个月行动不便。');
  await phone.captureScreen('staff-care-form');
  await phone.tapButton('specialCare.flags.request');
  await resident.captureScreen('care-offer', 'specialCare.terms.priority');
});
