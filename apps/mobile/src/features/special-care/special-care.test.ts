import { ADDRESS, buildStaffBinding, generateId, TIMESTAMP } from '@homeward/test/app/builders';
import { advanceTime, createPhone, fillField, tapControl } from '@homeward/test/app/phone';
import { buildPage } from '@homeward/test/app/stub-api';
import { screen } from '@testing-library/react-native';

const PERSON = {
  id: generateId(),
  displayName: 'Wang Xiulan',
  phoneNumber: '+8613800000004',
  address: ADDRESS,
  role: 'owner',
};

async function launchLargeTextHome(status) {
  const phone = createPhone();
  phone.storage.values.set('preferences', '{"isLargeText":true}');
  phone.api.stubRoute('GET /bindings/:id/care', {
    careFlag: {
      ...PERSON,
      status,
      note: 'Lives alone',
      checkPeriodHours: 24,
      lastCheckInAt: null,
      pausedUntil: null,
    },
  });
  phone.api.stubRoute('(POST|PUT) /bindings/:id/care/.*');
  await phone.launchApp();
  return phone;
}

it('opens the favorite door with one tap on the large-text Home', async () => {
  const phone = await launchLargeTextHome('active');
  phone.api.stubRoute('POST /doors/:id/open', { result: 'ok' });

  await tapControl('Open South gate');

  expect(await screen.findByRole('button', { name: 'South gate opened' })).toBeOnTheScreen();
});

it('checks in with one tap', async () => {
  await launchLargeTextHome('active');

  await tapControl('I’m OK');

  expect(await screen.findByText('Got it. Have a good day.')).toBeOnTheScreen();
});

it('says that a check-in failed without a connection', async () => {
  const phone = await launchLargeTextHome('active');
  await screen.findByText('How are you today?');
  await phone.setConnected(false);

  await tapControl('I’m OK');

  expect(
    await screen.findByText('No connection. Check your network and try again.'),
  ).toBeOnTheScreen();
});

it.each([
  ['I agree', true],
  ['No, thanks', false],
])('answers the offer with "%s"', async (label, isGranted) => {
  const phone = await launchLargeTextHome('requested');
  await tapControl(/You’re offered special care/);

  await tapControl(label);
  await advanceTime(100);

  expect(phone.api.getRequests('PUT .*/consent')).toMatchObject([{ body: { isGranted } }]);
});

it('pauses the checks for the chosen number of days', async () => {
  const phone = await launchLargeTextHome('active');
  await tapControl(/How are you today/);
  await tapControl(/Pause while away/);

  await tapControl('Pause for 7 days');
  await advanceTime(100);

  expect(phone.api.getRequests('PUT .*/pause')).toMatchObject([{ body: { dayCount: 7 } }]);
});

it('lets staff close a welfare check from the Console with a note', async () => {
  const check = { ...PERSON, careNote: 'Lives alone', lastActivityAt: null, createdAt: TIMESTAMP };
  const phone = createPhone({ bindings: [buildStaffBinding('customerService')] });
  phone.api.stubRoute('GET /compounds/:id/welfare-checks/:id', check);
  phone.api.stubRoute('GET /compounds/:id/welfare-checks/open', buildPage([check]));
  phone.api.stubRoute('POST .*/close');
  await phone.launchApp('/console');
  await tapControl('View');
  await tapControl('Record visit');
  await fillField('What you found', 'All is well');

  await tapControl('Close welfare check');
  await screen.findByText('Visit recorded');

  expect(phone.api.getRequests('POST .*/close')).toMatchObject([{ body: { note: 'All is well' } }]);
});
