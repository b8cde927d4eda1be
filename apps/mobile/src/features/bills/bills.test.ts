import {
  ADDRESS,
  buildStaffBinding,
  COMPOUND,
  generateId,
  TIMESTAMP,
} from '@homeward/test/app/builders';
import { advanceTime, createPhone, fillField, tapControl } from '@homeward/test/app/phone';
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

describe('finance staff', () => {
  const IMPORT_ROUTE = 'POST /compounds/:id/imports/statement';
  const REPORT = {
    isApplied: false,
    problemCount: 0,
    problems: [],
    outcomes: [{ outcome: 'settled', rowCount: 1, totalMinor: 30_000 }],
    firstRows: [],
  };

  async function launchFinance(path) {
    const phone = createPhone({ bindings: [buildStaffBinding('finance')] });
    phone.api.stubRoute('GET /compounds/:id', { ...COMPOUND, buildings: [] });
    await phone.launchApp(path);
    return phone;
  }

  it('preview a statement before they apply it', async () => {
    const phone = await launchFinance('/credits/import');
    phone.api.stubRoute(IMPORT_ROUTE, ({ query }) => ({
      ...REPORT,
      isApplied: query.mode === 'apply',
    }));

    await tapControl('Choose a file');
    await tapControl('Import');

    expect(await screen.findByText('Import complete')).toBeOnTheScreen();
    expect(phone.api.getRequests(IMPORT_ROUTE).map(({ query }) => query.mode)).toEqual([
      'preview',
      'apply',
    ]);
  });

  it('cannot apply a file that has a problem', async () => {
    const phone = await launchFinance('/credits/import');
    const problems = [{ cause: 'invalidAmount', rowNumber: 4, columnName: 'Credit', value: 'ten' }];
    phone.api.stubRoute(IMPORT_ROUTE, { ...REPORT, problemCount: 1, problems });

    await tapControl('Choose a file');

    expect(await screen.findByText('Row 4 · Credit')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  });

  it('see the total of a batch, whose typed rate is sent in fen', async () => {
    const phone = await launchFinance('/staff-bills/new');
    phone.api.stubRoute('POST /compounds/:id/bill-batches/preview', ({ body }) => ({
      billCount: 2,
      totalMinor: body.pricing.rateMinor * 600,
    }));
    await tapControl('Property fee');
    await fillField('Period', '2027 Q1');
    await tapControl('End of this month');
    await tapControl('All homes', 'radio');
    await tapControl('By floor area', 'radio');

    await fillField('Rate per m² per month', '２.85');
    await advanceTime(1000);

    expect(await screen.findByText('¥1,710.00')).toBeOnTheScreen();
  });

  it('share an export as an XLSX file', async () => {
    const phone = await launchFinance('/finance-export');
    phone.api.stubRoute('GET /compounds/:id/finance-export', () => new Response('workbook'));

    await tapControl('Export to Excel');
    await advanceTime(100);

    expect(phone.documents.shareDocument.mock.calls).toMatchObject([
      [{ name: expect.stringMatching(/^Bills .+\.xlsx$/) }],
    ]);
  });
});

it('shows a buyer the new total after the price has changed', async () => {
  const product = {
    id: generateId(),
    title: 'Rice',
    priceMinor: 6800,
    stock: 9,
    isListed: true,
    photoIds: [],
    vendor: { name: 'Grocer', isApproved: true },
  };
  const phone = createPhone();
  phone.api.stubRoute('GET /bindings/:id/products/:id', product);
  await phone.launchApp(`/products/${product.id}/order`);
  await screen.findByText('Rice');
  phone.api.stubRoute('GET /bindings/:id/products/:id', { ...product, priceMinor: 7000 });
  phone.api.stubRoute('POST /bindings/:id/orders', buildErrorResponse('priceChanged'));

  await tapControl('Place order · ¥68.00');

  expect(await screen.findByRole('button', { name: 'Place order · ¥70.00' })).toBeOnTheScreen();
});
