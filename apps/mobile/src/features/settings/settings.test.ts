import { buildBinding, COMPOUND, generateId, TIMESTAMP } from '@homeward/test/app/builders';
import { advanceTime, createPhone, tapControl } from '@homeward/test/app/phone';
import { buildErrorResponse, buildPage } from '@homeward/test/app/stub-api';
import { fireEvent, screen } from '@testing-library/react-native';

/** The native switch names its value `on` on Android, and `value` on iOS. */
function getSwitchValue(label: string) {
  const { on, value } = screen.getByLabelText(label).props;
  return on ?? value;
}

describe('a notification from another compound', () => {
  const compound = { ...COMPOUND, id: generateId(), propertyPhoneNumber: '0571-00006600' };
  const text = { title: 'New numbers', body: 'See the directory.' };
  const notification = {
    id: generateId(),
    type: 'example',
    text: { zh: text, en: text },
    audience: 'resident',
    compoundId: compound.id,
    path: '/phones',
    isUnread: true,
    createdAt: TIMESTAMP,
  };

  async function launchAt(path: string) {
    const phone = createPhone({ bindings: [buildBinding(), buildBinding({ compound })] });
    phone.api.stubRoute('GET /notifications', buildPage([notification]));
    phone.api.stubRoute(`GET /notifications/${notification.id}`, notification);
    phone.api.stubRoute('POST /notifications/read');
    await phone.launchApp(path);
    return phone;
  }

  it("opens its subject through that compound's binding from an emailed link", async () => {
    await launchAt(`/notifications/${notification.id}`);

    expect(await screen.findByText(compound.propertyPhoneNumber)).toBeOnTheScreen();
  });

  it('opens its subject from the list, and becomes read', async () => {
    const phone = await launchAt('/notifications');

    await tapControl(/New numbers/);

    expect(await screen.findByText(compound.propertyPhoneNumber)).toBeOnTheScreen();
    expect(phone.api.getRequests('POST /notifications/read')).toMatchObject([
      { body: { path: '/phones' } },
    ]);
  });
});

it('restores a preference and says why when saving it fails', async () => {
  const phone = createPhone();
  phone.api.stubRoute(
    'GET /notification-preferences',
    buildPage([{ category: 'calls', isEmailEnabled: true, isLocked: false }]),
  );
  phone.api.stubRoute('PUT /notification-preferences/calls', buildErrorResponse('internalError'));
  await phone.launchApp('/settings/notifications');

  await fireEvent(await screen.findByLabelText('Gate calls'), 'valueChange', false);
  await advanceTime(500);

  expect(screen.getByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(getSwitchValue('Gate calls')).toBe(true);
});

it('withdraws a face photo', async () => {
  const binding = buildBinding({ hasFacePhoto: true });
  const phone = createPhone({ bindings: [binding] });
  phone.api.stubRoute(
    `DELETE /bindings/${binding.id}/face-photo`,
    () => void (binding.hasFacePhoto = false),
  );
  await phone.launchApp('/settings/face-photos');

  await tapControl('Withdraw and delete');
  await tapControl('Withdraw and delete');

  expect(await screen.findByText('No face photo stored')).toBeOnTheScreen();
});

describe('deleting the account', () => {
  async function confirmDeletion(response?: unknown) {
    const phone = createPhone();
    phone.api.stubRoute('DELETE /account', response);
    await phone.launchApp('/settings/delete-account');
    await advanceTime(2_000);
    await tapControl('Delete account');
    await tapControl('Delete for good');
    await advanceTime(2_000);
    return phone;
  }

  it('leaves no token or cached response on the phone', async () => {
    const { secureStorage, storage } = await confirmDeletion();

    expect(secureStorage.values.get('credentials')).not.toContain('test-token');
    expect([...storage.values.values()].join()).not.toContain('Test Resident');
  });

  it('tells the last admin what to do first', async () => {
    await confirmDeletion(buildErrorResponse('lastAdminAccount'));

    expect(screen.getByText(/Add another admin/)).toBeOnTheScreen();
  });
});
