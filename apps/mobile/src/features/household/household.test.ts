import { ADDRESS, buildBinding, generateId } from '@homeward/test/app/builders';
import { createPhone, fillField, tapControl } from '@homeward/test/app/phone';
import { buildPage } from '@homeward/test/app/stub-api';
import { screen } from '@testing-library/react-native';

describe('Household', () => {
  const OWNER = {
    id: generateId(),
    displayName: 'Test Owner',
    role: 'owner',
    status: 'active',
    endDate: null,
    canManage: false,
  };

  async function fillTenantForm() {
    const phone = createPhone();
    phone.api.stubRoute('GET /bindings/:id/members/:id', {
      ...OWNER,
      address: ADDRESS,
      doors: [],
      livesInResidence: true,
    });
    await phone.launchApp('/household/new');
    await tapControl('Tenant', 'radio');
    await fillField('Name', 'Test Tenant');
    await fillField('Phone number', '139 0000 0001');
    return phone;
  }

  it('requires an end date for a tenant', async () => {
    await fillTenantForm();

    await tapControl('Add');

    expect(await screen.findByText('Please choose a date')).toBeOnTheScreen();
  });

  it('sends whether the owner lives with a tenant', async () => {
    const phone = await fillTenantForm();
    await tapControl('6 months');

    await tapControl('Add');

    expect(phone.api.getRequests('POST /bindings/:id/members')[0].body).toMatchObject({
      phoneNumber: '+8613900000001',
      ownerLivesInResidence: true,
    });
  });

  it('is offered to an owner who has nobody to choose as an emergency contact', async () => {
    const phone = createPhone();
    phone.api.stubRoute('GET /bindings/:id/emergency-contacts', buildPage());

    await phone.launchApp('/emergency-contacts');

    expect(await screen.findByRole('button', { name: 'Add member' })).toBeOnTheScreen();
  });

  it('is read-only for a member', async () => {
    const phone = createPhone({ bindings: [buildBinding({ role: 'family' })] });
    phone.api.stubRoute('GET /bindings/:id/members', buildPage([OWNER]));

    await phone.launchApp('/household');

    expect(await screen.findByText('Test Owner')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add member|Test Owner/ })).toBeNull();
  });
});
