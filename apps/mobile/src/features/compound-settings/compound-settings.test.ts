import { buildStaffBinding } from '@homeward/test/app/builders';
import { advanceTime, createPhone, fillField, tapControl } from '@homeward/test/app/phone';
import { fireEvent, screen } from '@testing-library/react-native';

const SETTINGS = {
  name: 'Laurel Court',
  streetAddress: '18 Osmanthus Road',
  timeZone: 'Asia/Shanghai',
  propertyPhoneNumber: '0571-00008800',
  bankAccount: null,
  requiresFace: false,
  usesHealthCodes: false,
};
const SETUP_STATUS = {
  roster: true,
  doors: true,
  defaultDoors: true,
  map: true,
  staff: true,
  bankAccount: false,
  gateUnits: false,
};

async function launchAsAdmin(path, setupStatus = SETUP_STATUS) {
  const phone = createPhone({ bindings: [buildStaffBinding('admin')] });
  phone.api.stubRoute('GET .*/setup-status', setupStatus);
  phone.api.stubRoute('GET .*/settings', { ...SETTINGS, deviceSubnets: ['10.20.0.0/24'] });
  phone.api.stubRoute('PUT .*/settings');
  await phone.launchApp(path);
  return phone;
}

it('opens the Console on the checklist while a required step is incomplete', async () => {
  await launchAsAdmin('/console', { ...SETUP_STATUS, map: false });

  expect(await screen.findByText('1 step left before you invite residents')).toBeOnTheScreen();
});

it('hides the checklist when only optional steps remain', async () => {
  await launchAsAdmin('/console');
  await screen.findByRole('tab', { name: 'Approvals' });
  await advanceTime(100);

  expect(screen.queryByRole('tab', { name: 'Set-up' })).not.toBeOnTheScreen();
});

it('saves no bank account while transfers are off', async () => {
  const phone = await launchAsAdmin('/compound-settings');
  await fillField('Compound name', 'Cloud Garden');

  await tapControl('Save');
  await screen.findByText('Saved');

  expect(phone.api.getRequests('PUT .*/settings')[0].body).toEqual({
    ...SETTINGS,
    name: 'Cloud Garden',
  });
});

it('requires an account number while transfers are on', async () => {
  await launchAsAdmin('/compound-settings');
  await fireEvent(
    await screen.findByRole('switch', { name: /^Accept bank transfers/ }),
    'valueChange',
    true,
  );

  await tapControl('Save');

  expect(await screen.findByText('Enter 8 to 32 digits')).toBeOnTheScreen();
});
