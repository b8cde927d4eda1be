import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { fillAddress, registerAccount } from '../support/flows';

const NEW_USER = { phoneNumber: '13912345678', displayName: '方新' };

test('acceptance 01: a new account is pending, with disabled door tiles, until staff approve it', async ({
  openPhone,
  backend,
}) => {
  const resident = await openPhone(null);
  const admin = await openPhone('admin');
  await registerAccount(resident, backend, NEW_USER);
  await resident.fillField('compounds.search', '桂语');
  await resident.tapButton('桂语兰庭');
  await fillAddress(resident);
  await resident.tapButton('bindings.application.submit');

  await resident.waitForText('bindings.statusTitles.pending');
  await expect(resident.getControl('button', 'access.title')).toBeDisabled();

  await admin.tapButton(NEW_USER.displayName);
  await admin.tapButton('approvals.approve');

  await resident.waitForText('You’re approved');
  await expect(resident.getControl('button', 'Open 2栋1单元门')).toBeEnabled();
});

test('staff see the face photo that an applicant took', async ({ openPhone, backend }) => {
  const resident = await openPhone(null);
  await registerAccount(resident, backend, NEW_USER);
  await resident.tapButton('滨江云邸');
  await fillAddress(resident);
  await resident.tapButton('faces.capture.open');
  await resident.tapButton('common.permissions.continue');
  await resident.tapButton('faces.capture.shutter');
  await resident.getControl('checkbox', 'faces.consent.agreement').click();
  const admin = await openPhone('admin');
  await admin.waitForText('doors online');

  await resident.tapButton('bindings.application.submit');
  await admin.tapButton('New application');

  await expect(admin.page.getByRole('img', { name: 'Submitted photo' })).toHaveJSProperty(
    'naturalWidth',
    600,
  );
});
