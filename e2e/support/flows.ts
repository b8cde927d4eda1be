import type { Backend } from './backend';

export async function requestSignInCode(phone, phoneNumber: string) {
  await phone.fillField('common.phoneNumber', phoneNumber);
  await phone.getControl('checkbox', 'sessions.signIn.privacyConsent').click();
  await phone.tapButton('sessions.signIn.requestCode');
}

export async function registerAccount(phone, backend: Backend, { phoneNumber, displayName }) {
  await requestSignInCode(phone, phoneNumber);
  await phone.fillField('verificationCodes.label', await backend.waitForCode(phoneNumber));
  await phone.fillField('accounts.name', displayName);
  await phone.tapButton('accounts.setup.submit');
}

/** Chooses building 2, unit 1 and room 1501 in the application form. */
export async function fillAddress(phone) {
  await phone.page.getByRole('radio', { name: /^(2栋|Building 2)$/ }).click();
  await phone.page.getByRole('radio', { name: /^(1单元|Unit 1)$/ }).click();
  await phone.fillField('bindings.application.room', '1501');
}
