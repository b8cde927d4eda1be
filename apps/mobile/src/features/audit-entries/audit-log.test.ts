import { ADDRESS, buildStaffBinding, generateId, TIMESTAMP } from '@homeward/test/app/builders';
import { createPhone, tapControl } from '@homeward/test/app/phone';
import { buildPage } from '@homeward/test/app/stub-api';
import { screen } from '@testing-library/react-native';

const LIST_ROUTE = 'GET /compounds/:id/audit-entries';
const ENTRY = {
  id: generateId(),
  action: 'receiptRefunded',
  occurredAt: TIMESTAMP,
  actorName: 'Qian',
  subjectName: 'Parking',
  subjectAddress: ADDRESS,
  amountMinor: 12_050,
  staffRoles: null,
};

async function openAuditLog(entryOverrides = {}) {
  const phone = createPhone({ bindings: [buildStaffBinding('admin')] });
  phone.api.stubRoute(LIST_ROUTE, buildPage([{ ...ENTRY, ...entryOverrides }]));
  await phone.launchApp('/audit-log');
  return phone;
}

it.each([
  ['the subject and amount', {}, /Parking · .*1203 · ¥120\.50/],
  ['a deleted actor', { actorName: null }, 'A former staff member refunded a payment'],
  ['an unknown action', { action: 'newerAction' }, /Qian made a change/],
])('describes %s in words', async (_description, entryOverrides, expectedText) => {
  await openAuditLog(entryOverrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('requests the chosen category', async () => {
  const phone = await openAuditLog();
  await tapControl('Category');

  await tapControl(/Doors and devices/, 'radio');

  expect(phone.api.getRequests(LIST_ROUTE).at(-1).query).toMatchObject({ category: 'devices' });
});
