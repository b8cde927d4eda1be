import { ADDRESS, buildStaffBinding, generateId } from '@homeward/test/app/builders';
import { createPhone, tapControl } from '@homeward/test/app/phone';
import { buildPage } from '@homeward/test/app/stub-api';
import { screen } from '@testing-library/react-native';

const REVIEW_ROUTE = 'POST /compounds/:id/cards/:id/review';
const CARD = { id: generateId(), displayName: 'Lin', address: ADDRESS, lastFourCharacters: '0028' };

async function openVerifications() {
  const phone = createPhone({ bindings: [buildStaffBinding('customerService')] });
  phone.api.stubRoute('GET /compounds/:id/card-verifications', buildPage([CARD]));
  phone.api.stubRoute(REVIEW_ROUTE);
  await phone.launchApp('/card-verifications');
  return phone;
}

it('approves an ID card with one tap', async () => {
  const phone = await openVerifications();

  await tapControl('Approve');

  expect(phone.api.getRequests(REVIEW_ROUTE)).toMatchObject([{ body: { decision: 'approve' } }]);
});

it('asks before it declines an ID card', async () => {
  const phone = await openVerifications();

  await tapControl('Decline');

  expect(await screen.findByText('Decline Lin’s ID card?')).toBeOnTheScreen();
  expect(phone.api.getRequests(REVIEW_ROUTE)).toEqual([]);
});
