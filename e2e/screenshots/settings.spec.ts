import { test } from '../support/fixtures';

test('settings', async ({ openPhone, backend }) => {
  await backend.createSessionToken('owner', 'iPad Air');
  const phone = await openPhone('owner', { path: '/me' });
  await phone.captureScreen('me', 'bindings.add');
  await phone.tapButton('桂语兰庭');
  await phone.captureScreen('binding-detail', 'bindings.detail');
  await phone.tapButton('common.back');
  await phone.tapButton('accounts.profile');
  await phone.captureScreen('profile', 'accounts.nameHint');
  await phone.tapButton('common.back');
  await phone.tapButton('sessions.list.title');
  await phone.captureScreen('sessions', 'iPad Air');
  await phone.tapButton('common.back');

  await phone.tapButton('accounts.email.title');
  await phone.fillField('accounts.email.address', 'siyuan@mail.example');
  await phone.tapButton('accounts.email.requestCode');
  await phone.captureScreen('email-code', 'accounts.email.codeTitle');
  await phone.fillField(
    'verificationCodes.label',
    await backend.waitForCode('siyuan@mail.example'),
  );
  await phone.tapButton('accounts.email.confirmed');
  await phone.tapButton('accounts.email.title');
  await phone.captureScreen('email', 'siyuan@mail.example');
  await phone.tapButton('common.back');

  await phone.tapButton('settings.language');
  await phone.captureScreen('language', 'settings.languages.zh');
  await phone.getControl('radio', 'settings.languages.system').click();
  await phone.tapButton('sessions.signOut.action');
  await phone.captureScreen('sign-out', 'sessions.signOut.message');
});

test('settings of an applicant', async ({ openPhone }) => {
  const phone = await openPhone('pending', { path: '/settings' });
  await phone.captureScreen('settings', 'bindings.add');
});
