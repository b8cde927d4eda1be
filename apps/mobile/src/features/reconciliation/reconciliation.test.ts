import { ADDRESS, buildStaffBinding, generateId } from '@homeward/test/app/builders';
import { createPhone, tapControl } from '@homeward/test/app/phone';
import { screen } from '@testing-library/react-native';

const BILL = {
  id: generateId(),
  item: 'Parking',
  period: '2027-01',
  status: 'unpaid',
  amountMinor: 30_000,
  dueMinor: 30_000,
  dueDate: '2099-01-31',
  address: ADDRESS,
  orderId: null,
  matchKind: 'reference',
};

async function selectSuggestion(amountMinor: number) {
  const id = generateId();
  const phone = createPhone({ bindings: [buildStaffBinding('finance')] });
  phone.api.stubRoute(`GET /compounds/:id/credits/${id}`, {
    id,
    amountMinor,
    unappliedMinor: amountMinor,
    method: 'transfer',
    payerName: 'Liu Yang',
    memo: '',
    receivedDate: '2027-01-07',
    reviewReason: 'unreferenced',
    isArchived: false,
    suggestions: [BILL],
  });
  phone.api.stubRoute('POST /compounds/:id/credits/:id/apply');
  await phone.launchApp(`/credits/${id}`);
  await tapControl(/Parking/);
  return phone;
}

it.each([
  [10_000, '¥200.00 will still be due.'],
  [30_000, /the resident gets a receipt/],
  [45_000, /¥150\.00 stays in the queue/],
])(
  'says what applying %d fen to a bill of 30000 would leave',
  async (amountMinor, expectedText) => {
    await selectSuggestion(amountMinor);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('applies a credit to the selected bill', async () => {
  const phone = await selectSuggestion(30_000);

  await tapControl('Apply');

  expect(phone.api.getRequests('POST .*/apply')).toMatchObject([{ body: { billId: BILL.id } }]);
});
