import {
  ADDRESS,
  buildBinding,
  buildDoor,
  buildStaffBinding,
  generateId,
} from '@homeward/test/app/builders';
import { createPhone, fillField, tapControl } from '@homeward/test/app/phone';
import { buildPage } from '@homeward/test/app/stub-api';
import { screen } from '@testing-library/react-native';

describe('Visitors', () => {
  const CREATE_ROUTE = 'POST /bindings/:id/visitor-passes';
  const PASS = {
    id: generateId(),
    visitorName: 'Courier',
    status: 'active',
    usedCount: 0,
    maxUseCount: 2,
    startsAt: '2020-01-01T00:00:00Z',
    endsAt: '2099-01-01T00:00:00Z',
    doorNames: ['South gate'],
    credentials: {
      qrToken: 'token',
      password: '482917',
      url: 'https://homeward.example/pass/link',
    },
    entries: [],
  };

  it('fills in a delivery from its preset, without vehicle gates', async () => {
    const gate = buildDoor();
    const phone = createPhone({
      doors: [gate, buildDoor({ name: 'Garage', kind: 'vehicleGate' })],
    });
    await phone.launchApp('/visitors/new');
    await tapControl('Delivery', 'radio');

    await tapControl('Create pass');

    expect(phone.api.getRequests(CREATE_ROUTE)[0].body).toMatchObject({
      visitorName: 'Delivery',
      maxUseCount: 3,
      doorIds: [gate.id],
    });
  });

  it('repeats the requestId when a failed submission is retried', async () => {
    const phone = createPhone();
    await phone.launchApp('/visitors/new');
    await tapControl('Create pass');

    await tapControl('Create pass');

    const [firstRequest, secondRequest] = phone.api.getRequests(CREATE_ROUTE);
    expect(secondRequest.body.requestId).toBe(firstRequest.body.requestId);
  });

  it('shares the link through the share sheet', async () => {
    const phone = createPhone();
    phone.api.stubRoute('GET /bindings/:id/visitor-passes/:id', PASS);
    await phone.launchApp(`/visitors/${PASS.id}`);

    await tapControl('Share');

    expect(phone.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining(PASS.credentials.url),
    );
  });

  it('disables Add, with the reason, for a member without the permission', async () => {
    const phone = createPhone({
      bindings: [buildBinding({ role: 'family', canInviteVisitors: false })],
    });
    phone.api.stubRoute('GET /bindings/:id/visitor-passes', buildPage());

    await phone.launchApp('/visitors');

    expect(await screen.findByText(/hasn’t allowed you to invite/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add visitor' })).toBeDisabled();
  });
});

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

  it('is read-only for a member', async () => {
    const phone = createPhone({ bindings: [buildBinding({ role: 'family' })] });
    phone.api.stubRoute('GET /bindings/:id/members', buildPage([OWNER]));

    await phone.launchApp('/household');

    expect(await screen.findByText('Test Owner')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add member|Test Owner/ })).toBeNull();
  });
});

it('refuses a block-list entry with only a name', async () => {
  await createPhone({ bindings: [buildStaffBinding('guard')] }).launchApp('/people/block');
  await fillField('Name', 'Test Person');
  await fillField('Reason', 'Tailgating');

  await tapControl('Block a person');

  expect(await screen.findByRole('alert', { name: /Give a phone number/ })).toBeOnTheScreen();
});
