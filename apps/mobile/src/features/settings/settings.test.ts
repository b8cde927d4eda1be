import { buildBinding } from '@homeward/test/app/builders';
import { advanceTime, createPhone, tapControl } from '@homeward/test/app/phone';
import { buildErrorResponse } from '@homeward/test/app/stub-api';
import { screen, userEvent } from '@testing-library/react-native';
import { privacyMessages } from '../privacy/messages';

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

it('toggles a switch when its row is tapped', async () => {
  const phone = createPhone();
  await phone.launchApp('/settings');

  await userEvent.press(await screen.findByText('Bigger words and buttons'));

  expect(JSON.parse(phone.storage.values.get('preferences')).isLargeText).toBe(true);
});

it.each(Object.values(privacyMessages.sections))(
  'shows the privacy policy section $title.en',
  async ({ body }) => {
    await createPhone().launchApp('/privacy-policy');

    expect(screen.getByText(body.en)).toBeOnTheScreen();
  },
);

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
