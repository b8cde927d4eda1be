import { EMPTY_PAGE, test } from '../support/fixtures';
import { saveScreenshot } from '../support/screenshots';
import { callFromGate, expectDecodedFrames } from '../support/video';

test('calls', async ({ openPhone, backend, page }) => {
  const phone = await openPhone('owner', { path: '/calls' });
  await phone.captureScreen('call-history', 'calls.outcomes.missed');
  await page.setViewportSize({ width: 600, height: 1024 });
  const gateUnit = await callFromGate(page, backend);
  await expectDecodedFrames(phone.page);
  await phone.captureScreen('call-ringing');
  await saveScreenshot(page, 'gate-calling');
  await phone.tapButton('calls.accept');
  await phone.tapButton('calls.startCamera');
  await expectDecodedFrames(page);
  await phone.captureScreen('call-connected');
  await saveScreenshot(page, 'gate-connected');
  await phone.tapButton('access.actionLabels.idle', { doorName: '南门' });
  await phone.captureScreen('call-door-opened', 'calls.doorOpened');

  await gateUnit.tapButton('Call a guard');
  const guardPhone = await openPhone('guard', {
    path: '/staff-calls',
    previewSettings: { permissionAnswer: 'denied' },
  });
  await guardPhone.tapButton('calls.accept');
  await guardPhone.captureScreen('call-permission-denied', 'calls.denied.audio');
  await gateUnit.tapButton('Hang up');
  await guardPhone.captureScreen('call-ended', 'calls.ended');
  await guardPhone.getText('calls.ended').waitFor({ state: 'hidden' });
  await guardPhone.captureScreen('staff-call-history', 'calls.outcomes.answered');

  await page.evaluate(() => delete window.RTCPeerConnection);
  await gateUnit.tapButton('Call a guard');
  await guardPhone.getText('calls.unavailable').waitFor();
  await guardPhone.captureScreen('call-unavailable');
});

test('no calls', async ({ openPhone }) => {
  const phone = await openPhone('guard');
  await phone.overrideApi('calls', EMPTY_PAGE);
  await phone.openPath('/staff-calls');
  await phone.captureScreen('call-history-empty', 'calls.history.emptyTitle');
});

test('cameras', async ({ openPhone }) => {
  const phone = await openPhone('admin', { path: '/console?section=cameras' });
  await phone.waitForText('cameras.live');
  await expectDecodedFrames(phone.page);
  await phone.captureScreen('camera-wall');
  await phone.getControl('button', '会所').scrollIntoViewIfNeeded();
  await phone.captureScreen('camera-wall-no-signal', 'cameras.noSignal');
  await phone.page.reload();
  await phone.tapButton('南门');
  await phone.captureScreen('camera', 'cameras.live');
  await phone.tapButton('cameras.rotate');
  await phone.captureScreen('camera-full-screen', 'cameras.live');
  await phone.tapButton('cameras.edit');
  await phone.waitForText('cameras.streamUrl');
  await phone.captureScreen('camera-edit', 'cameras.live');
  await phone.overrideApi('cameras', EMPTY_PAGE);
  await phone.openPath('/console?section=cameras');
  await phone.captureScreen('camera-wall-empty', 'cameras.empty.title');
  await phone.tapButton('cameras.add');
  await phone.tapButton('cameras.saveAndTest');
  await phone.captureScreen('camera-form-invalid', 'validation.invalidStreamUrl');
});
