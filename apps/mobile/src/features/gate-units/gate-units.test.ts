import { buildDoor, buildStaffBinding, generateId } from '@homeward/test/app/builders';
import { advanceTime, createPhone, tapControl } from '@homeward/test/app/phone';
import { buildPage } from '@homeward/test/app/stub-api';
import { screen } from '@testing-library/react-native';

const CODE_LIFETIME_MS = 5_000;

async function openPairingForm(doors = [buildDoor()]) {
  const phone = createPhone({ bindings: [buildStaffBinding('admin')] });
  const pairingCodes = ['111222333', '444555666'];
  phone.api.stubRoute('GET /compounds/:id/doors', buildPage(doors));
  phone.api.stubRoute('POST /compounds/:id/gate-units', () => ({
    gateUnitId: generateId(),
    pairingCode: pairingCodes.shift(),
    pageUrl: 'https://homeward.example/gate/',
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MS).toISOString(),
  }));
  await phone.launchApp('/gate-units/new');
  return phone;
}

it('replaces an expired pairing code', async () => {
  await openPairingForm();
  await tapControl(/South gate/, 'radio');
  await tapControl('Get a pairing code');
  await advanceTime(2 * CODE_LIFETIME_MS);

  await tapControl('Get a new code');

  expect(await screen.findByText('444 555 666')).toBeOnTheScreen();
});

it('leads to the door settings in a compound without doors', async () => {
  await openPairingForm([]);

  expect(await screen.findByRole('button', { name: 'Door settings' })).toBeOnTheScreen();
});
