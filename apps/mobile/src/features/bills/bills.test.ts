import { ADDRESS, generateId, TIMESTAMP } from '@homeward/test/app/builders';
import { createPhone, tapControl } from '@homeward/test/app/phone';
import { buildErrorResponse, NO_RESPONSE } from '@homeward/test/app/stub-api';
import { fireEvent, screen } from '@testing-library/react-native';

const BILL_ROUTE = 'GET /bindings/:id/bills/:id';
const PAYMENT_ROUTE = 'PUT /bindings/:id/bills/:id/payment';

const BILL = {
  id: generateId(),
  item: 'Parking',
  period: '2027-01',
  amountMinor: 30_000,
  dueMinor: 30_000,
  dueDate: '2027-01-31',
  overdueDayCount: 0,
  status: 'unpaid',
  address: ADDRESS,
  issuedAt: TIMESTAMP,
  closedAt: null,
  orderId: null,
  hasBankAccount: true,
  payment: null,
  receipts: [],
  voidRecord: null,
};
const PROCESSING_BILL = {
  ...BILL,
  status: 'processing',
  payment: {
    paymentRef: 'HW0123456789',
    checkoutPath: '/checkout/token',
    bankAccount: { accountName: 'Office', bankName: 'Bank', accountNumber: '0000' },
  },
};
const PAID_BILL = {
  ...BILL,
  status: 'paid',
  dueMinor: 0,
  receipts: [
    {
      id: generateId(),
      receiptNumber: 7,
      amountMinor: 30_000,
      method: 'transfer',
      url: 'https://homeward.example/receipt/token',
      createdAt: TIMESTAMP,
      refundReason: null,
    },
  ],
};

describe('a bill', () => {
  async function openBill(bill, subpath = '') {
    const phone = createPhone();
    phone.api.stubRoute(BILL_ROUTE, bill);
    await phone.launchApp(`/bills/${bill.id}${subpath}`);
    return phone;
  }

  it('sends one request for a double tap on Pay', async () => {
    const phone = await openBill(BILL);
    phone.api.stubRoute(PAYMENT_ROUTE, NO_RESPONSE);

    await tapControl('Pay ¥300.00');
    await tapControl('Pay ¥300.00');

    expect(phone.api.getRequests(PAYMENT_ROUTE)).toHaveLength(1);
  });

  it('stays unpaid and shows an error when the gateway is unreachable', async () => {
    const phone = await openBill(BILL);
    phone.api.stubRoute(PAYMENT_ROUTE, buildErrorResponse('paymentGatewayUnavailable'));

    await tapControl('Pay ¥300.00');

    expect(await screen.findByText(/can’t reach the payment service/)).toBeOnTheScreen();
    expect(screen.getByText('Unpaid')).toBeOnTheScreen();
  });

  it('says that the compound has no bank account, instead of offering Pay', async () => {
    await openBill({ ...BILL, hasBankAccount: false });

    expect(await screen.findByText(/no bank account/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull();
  });

  it('turns from checkout into a receipt when the server reports the payment', async () => {
    const phone = await openBill(PROCESSING_BILL, '/checkout');
    await screen.findByLabelText('Checkout');
    phone.api.stubRoute(BILL_ROUTE, PAID_BILL);

    await phone.receiveEvent({ type: 'dataChanged', topics: ['bills'] });

    expect(await screen.findByText('00000007')).toBeOnTheScreen();
  });

  it('offers Retry when the checkout page fails to load', async () => {
    await openBill(PROCESSING_BILL, '/checkout');

    await fireEvent(await screen.findByLabelText('Checkout'), 'error');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it("copies the transfer's reference", async () => {
    const phone = await openBill(PROCESSING_BILL, '/checkout');
    await tapControl('Copy transfer details');

    await tapControl('Copy Reference');

    expect(phone.clipboard.copyText).toHaveBeenCalledWith('HW0123456789');
  });

  it("shares the receipt's link", async () => {
    const phone = await openBill(PAID_BILL);

    await tapControl('Share receipt');

    expect(phone.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('/receipt/token'));
  });
});
