import { ADDRESS, buildStaffBinding, generateId, TIMESTAMP } from '@homeward/test/app/builders';
import { createPhone, fillField, tapControl } from '@homeward/test/app/phone';
import { buildPage } from '@homeward/test/app/stub-api';
import { screen } from '@testing-library/react-native';

describe('the Staff Console', () => {
  const APPLICATION = {
    id: generateId(),
    role: 'owner',
    displayName: 'Test Applicant',
    phoneNumber: '+8613800000011',
    address: ADDRESS,
    isRoomOnRoster: true,
    isPhoneNumberOnRoster: true,
    residenceHasOwner: false,
    hasFacePhoto: false,
    needsInPersonVerification: false,
    createdAt: TIMESTAMP,
  };

  it('approves an application', async () => {
    const phone = createPhone({ bindings: [buildStaffBinding('customerService')] });
    phone.api.stubRoute('GET /compounds/:id/applications', buildPage([APPLICATION]));
    phone.api.stubRoute(`GET /compounds/:id/applications/${APPLICATION.id}`, APPLICATION);
    phone.api.stubRoute('POST /compounds/:id/applications/:id/approve');
    await phone.launchApp('/console?section=approvals');
    await tapControl(/Test Applicant/);

    await tapControl('Approve');

    expect(await screen.findByText('Approved. The resident has been told.')).toBeOnTheScreen();
  });

  it('hides Approvals from a guard', async () => {
    const phone = createPhone({ bindings: [buildStaffBinding('guard')] });

    await phone.launchApp('/console');

    expect(await screen.findByText('Staff Console')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: /Approvals/ })).toBeNull();
  });

  it('refuses a staff screen to a resident', async () => {
    const phone = createPhone();

    await phone.launchApp(`/applications/${APPLICATION.id}`);

    expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
  });

  it('refuses a block-list entry with only a name', async () => {
    await createPhone({ bindings: [buildStaffBinding('guard')] }).launchApp('/people/block');
    await fillField('Name', 'Test Person');
    await fillField('Reason', 'Tailgating');

    await tapControl('Block a person');

    expect(await screen.findByRole('alert', { name: /Give a phone number/ })).toBeOnTheScreen();
  });
});
