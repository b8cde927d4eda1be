import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { callFromGate, expectDecodedFrames, trackPeerConnections } from '../support/video';

test('acceptance 11: a resident accepts a video call and opens the door', async ({
  openPhone,
  backend,
  page,
}) => {
  const phone = await openPhone('owner', { path: '/me' });
  await phone.waitForText('My homes');
  const gateUnit = await callFromGate(page, backend);
  await phone.waitForText('calls.privacyHint');
  await expectDecodedFrames(phone.page);

  await phone.tapButton('Accept');
  await phone.tapButton('Camera on');
  await expectDecodedFrames(page);
  await phone.tapButton('Open 南门');

  await expect(gateUnit.verdict).toContainText('The door is open');
  const owner = await backend.connectAs('owner');
  expect((await owner.get(`${owner.path}/open-events`)).body.items[0]).toMatchObject({
    method: 'video',
    result: 'ok',
  });
  expect(backend.getDoor('南门').simulator.openCount).toBe(1);
});

test('audio is negotiated only after Accept', async ({ openPhone, backend, page }) => {
  const phone = await openPhone('owner');
  const { getAudioDirection } = await trackPeerConnections(page);
  await callFromGate(page, backend);
  await expect.poll(getAudioDirection).toBe('inactive');

  await phone.tapButton('Accept');

  await expect.poll(getAudioDirection).toBe('sendrecv');
});

test('an app that opens during a call rings too, until another phone answers', async ({
  openPhone,
  backend,
  page,
}) => {
  const ownerPhone = await openPhone('owner');
  await callFromGate(page, backend);
  const familyPhone = await openPhone('family');
  await expectDecodedFrames(familyPhone.page);

  await ownerPhone.tapButton('Accept');

  await familyPhone.waitForText('calls.answeredElsewhere');
});

test('the Camera Wall plays only its visible tiles', async ({ openPhone }) => {
  const phone = await openPhone('guard', { path: '/me' });
  await phone.page.setViewportSize({ width: 390, height: 560 });

  await phone.openPath('/console?section=cameras');

  await expectDecodedFrames(phone.page);
  await expect(phone.page.locator('video')).toHaveCount(3);
});
