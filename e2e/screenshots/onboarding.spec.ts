import { test } from '../support/fixtures';
import { fillAddress, requestSignInCode } from '../support/flows';

test('sign-in', async ({ openPhone, backend }) => {
  const phone = await openPhone(null);
  await phone.captureScreen('sign-in', 'sessions.signIn.title');
  await phone.tapButton('sessions.signIn.requestCode');
  await phone.captureScreen('sign-in-invalid', 'validation.invalidPhoneNumber');
  await phone.getControl('link', 'sessions.signIn.privacyLink').click();
  await phone.captureScreen('privacy-policy', 'privacy.summaryTitle');
  await phone.tapButton('common.back');

  await requestSignInCode(phone, '13912345678');
  await phone.fillField('verificationCodes.label', '482');
  await phone.captureScreen('sign-in-code');
  await phone.fillField('verificationCodes.label', '482917');
  await phone.captureScreen('sign-in-code-wrong', 'errors.verificationCodeInvalid');
  await phone.fillField('verificationCodes.label', await backend.waitForCode('13912345678'));
  await phone.captureScreen('profile-setup', 'accounts.setup.title');

  await phone.fillField('accounts.name', '方新');
  await phone.tapButton('accounts.setup.submit');
  await phone.captureScreen('compound-search', '桂语兰庭');
  await phone.fillField('compounds.search', '阳光');
  await phone.captureScreen('compound-search-empty', 'compounds.empty.title');
});

test('application', async ({ openPhone }) => {
  const phone = await openPhone('elder', { path: '/compounds' });
  await phone.tapButton('滨江云邸');
  await phone.tapButton('bindings.application.submit');
  await phone.captureScreen('application-invalid', 'validation.invalidRoomNumber');
  await fillAddress(phone);
  await phone.tapButton('faces.capture.open');
  await phone.captureScreen('face-permission', 'faces.capture.permissionReason');
  await phone.tapButton('common.permissions.continue');
  await phone.captureScreen('face-capture', 'faces.capture.guidance');
  await phone.tapButton('faces.capture.shutter');
  await phone.getControl('checkbox', 'faces.consent.agreement').click();
  await phone.captureScreen('application-filled');
  await phone.tapButton('common.back');
  await phone.captureScreen('form-discard', 'common.discard.title');
  await phone.tapButton('common.discard.confirm');
  await phone.captureScreen('compound-search-add', '桂花路');
});

test('camera denied', async ({ openPhone }) => {
  const phone = await openPhone('elder', {
    path: '/compounds',
    previewSettings: { permissionStatuses: { camera: 'denied' } },
  });
  await phone.tapButton('滨江云邸');
  await phone.tapButton('faces.capture.open');
  await phone.captureScreen('face-permission-denied', 'common.permissions.camera.denied');
});

for (const status of ['pending', 'rejected', 'suspended', 'expired'] as const) {
  test(`${status} binding`, async ({ openPhone }) => {
    const phone = await openPhone(status);
    await phone.captureScreen(`binding-${status}`, `bindings.statusTitles.${status}`);
  });
}
