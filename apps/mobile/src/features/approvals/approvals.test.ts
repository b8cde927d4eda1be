import { ADDRESS, buildStaffBinding, generateId, TIMESTAMP } from '@homeward/test/app/builders';
import { createPhone, tapControl } from '@homeward/test/app/phone';
import { buildPage } from '@homeward/test/app/stub-api';
import { screen } from '@testing-library/react-native';

const APPLICATION = {
  id: generateId(),
  role: 'owner',
  displayName: 'Wang Fang',
  phoneNumber: '+8613800000001',
  address: ADDRESS,
  createdAt: TIMESTAMP,
};

it('approves the roster matches that are listed', async () => {
  const phone = createPhone({ bindings: [buildStaffBinding('customerService')] });
  phone.api.stubRoute('GET .*/roster-matches', buildPage([APPLICATION]));
  phone.api.stubRoute('POST .*/roster-matches/approve', { count: 1 });
  await phone.launchApp('/roster-matches');

  await tapControl('Approve 1 owner');
  await screen.findByText('1 approved');

  expect(phone.api.getRequests('POST .*/approve')).toMatchObject([
    { body: { bindingIds: [APPLICATION.id] } },
  ]);
});

it('links only to the queues that have waiting items', async () => {
  const phone = createPhone({ bindings: [buildStaffBinding('customerService')] });
  phone.api.stubRoute('GET .*/face-reviews/count', { count: 2 });
  phone.api.stubRoute('GET .*/card-verifications/count', { count: 0 });

  await phone.launchApp('/console?section=approvals');

  expect(await screen.findByText('Face photo review')).toBeOnTheScreen();
  expect(screen.queryByText('ID cards to verify')).toBeNull();
});
