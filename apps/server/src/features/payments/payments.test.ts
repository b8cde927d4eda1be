import { runConcurrently } from '@homeward/test/repetition';
import { createResident } from '@homeward/test/server/factories';
import { createOffice, FakePaymentGateway } from '@homeward/test/server/money-factories';
import { startTestServer } from '@homeward/test/server/test-server';
import { recheckPayments } from '../reconciliation/confirmation-service';
import { rotateTerminalKey } from '../reconciliation/terminal-key-repository';

const gateway = new FakePaymentGateway();
const server = await startTestServer({ paymentGateway: gateway });

let office;
let bill;

beforeEach(async () => {
  Object.assign(gateway, { isReachable: true, createdPaymentCount: 0 });
  office = await createOffice(server);
});

async function getStatus() {
  return (await office.getBill(bill)).status;
}

async function fetchPageText(url) {
  return (await fetch(server.url + new URL(url, server.url).pathname)).text();
}

describe('Pay', () => {
  beforeEach(async () => {
    bill = await office.issueBill({ item: '<b>水费</b>' });
  });

  it('creates one payment for 50 concurrent requests', async () => {
    const responses = await runConcurrently(50, () => office.owner.put(`${bill.path}/payment`));

    expect(new Set(responses.map(({ body }) => body.payment.paymentRef)).size).toBe(1);
    expect(gateway.createdPaymentCount).toBe(1);
  });

  it('leaves the bill unpaid when the gateway is unreachable', async () => {
    gateway.isReachable = false;

    const { body } = await office.owner.put(`${bill.path}/payment`);

    expect([body.code, await getStatus()]).toEqual(['paymentGatewayUnavailable', 'unpaid']);
  });

  it('is refused in a compound without a bank account', async () => {
    const { owner, issueBill } = await createOffice(server, { bankAccount: null });

    const { body } = await owner.put(`${(await issueBill()).path}/payment`);

    expect(body.code).toBe('bankAccountMissing');
  });

  it('is refused for a paid bill', async () => {
    await office.payAtCounter(bill);

    expect((await office.owner.put(`${bill.path}/payment`)).body.code).toBe('billClosed');
  });

  it.each([
    ['a member without canPay', { role: 'family' }, 404],
    ['a neighbor', { roomNumber: '101' }, 404],
    ['a member with canPay', { role: 'family', canPay: true }, 200],
  ])('answers %s (%j) with %i', async (_description, options, expectedStatus) => {
    const resident = await createResident(office.compound, options);

    expect((await resident.put(`${resident.path}/bills/${bill.id}/payment`)).status).toBe(
      expectedStatus,
    );
  });

  it('gives a checkout page that shows the item as text', async () => {
    const { payment } = (await office.owner.put(`${bill.path}/payment`)).body;

    expect(await fetchPageText(payment.checkoutPath)).toContain('&lt;b&gt;水费');
  });
});

it('keeps markup in an item as text on the receipt', async () => {
  bill = await office.issueBill({ item: '<b>水费</b>' });
  await office.payAtCounter(bill);
  const [receipt] = (await office.getBill(bill)).receipts;

  expect(await fetchPageText(receipt.url)).toContain('&lt;b&gt;水费');
});

describe('a processing payment', () => {
  beforeEach(async () => {
    bill = await office.createProcessingBill();
  });

  async function recheckAfter(duration) {
    server.clock.advanceBy(duration);
    await recheckPayments(server.context);
  }

  it('has no checkout page under an altered token', async () => {
    expect((await fetch(`${server.url}${bill.checkoutPath.slice(0, -1)}x`)).status).toBe(404);
  });

  it('gives a receipt page after a signed confirmation', async () => {
    await office.confirmPayment(bill.paymentRef);

    const [receipt] = (await office.getBill(bill)).receipts;
    expect(await fetchPageText(receipt.url)).toMatch(/¥300\.00.*00000001/s);
  });

  it('counts a repeated confirmation once', async () => {
    await runConcurrently(10, () => office.confirmPayment(bill.paymentRef));

    expect(await office.getBill(bill)).toMatchObject({
      status: 'paid',
      receipts: [{ receiptNumber: 1 }],
    });
    expect(await office.listReviewQueue()).toEqual([]);
  });

  it('refuses a repeated transactionId with another amount', async () => {
    await office.confirmPayment(bill.paymentRef, { amountMinor: 1 });

    const { status } = await office.confirmPayment(bill.paymentRef);

    expect([status, await getStatus()]).toEqual([409, 'processing']);
  });

  it.each([
    ['paid', 'failed'],
    ['failed', 'paid'],
  ])('ends as paid after the confirmations %s and %s', async (firstStatus, secondStatus) => {
    await office.confirmPayment(bill.paymentRef, { status: firstStatus });
    await office.confirmPayment(bill.paymentRef, { status: secondStatus });

    expect(await getStatus()).toBe('paid');
  });

  it("is not failed by a repeat of the previous payment's failure", async () => {
    await office.confirmPayment(bill.paymentRef, { status: 'failed' });
    await office.owner.put(`${bill.path}/payment`);

    await office.confirmPayment(bill.paymentRef, { status: 'failed' });

    expect(await getStatus()).toBe('processing');
  });

  it.each([29_999, 30_001])('sends a confirmation of %i fen to review', async (amountMinor) => {
    await office.confirmPayment(bill.paymentRef, { amountMinor });

    expect(await getStatus()).toBe('processing');
    expect(await office.listReviewQueue()).toMatchObject([{ unappliedMinor: amountMinor }]);
  });

  it.each([
    ['no signature', ({ body }) => ({ body })],
    [
      'an altered body',
      ({ body, signature }) => ({ body: { ...body, status: 'failed' }, signature }),
    ],
  ])('refuses a confirmation with %s', async (_description, alterRequest) => {
    const request = alterRequest(await office.buildSignedConfirmation(bill.paymentRef));

    const { status } = await office.postConfirmation(request);

    expect([status, await getStatus()]).toEqual([401, 'processing']);
  });

  it('refuses a signature from before a key rotation', async () => {
    const request = await office.buildSignedConfirmation(bill.paymentRef);
    await rotateTerminalKey(server.database, office.compound.compoundId);

    expect((await office.postConfirmation(request)).status).toBe(401);
  });

  it("is not settled by another compound's terminal", async () => {
    await (await createOffice(server)).confirmPayment(bill.paymentRef);

    expect(await getStatus()).toBe('processing');
  });

  it.each([
    [14, 'paid', 'processing'],
    [15, 'paid', 'paid'],
    [15, 'failed', 'failed'],
  ])(
    'after %i minutes, with the gateway status %s, is %s',
    async (minutes, status, expectedStatus) => {
      gateway.completePayment(bill.paymentRef, { status, amountMinor: 30_000 });

      await recheckAfter({ minutes });

      expect(await getStatus()).toBe(expectedStatus);
    },
  );

  it.each([true, false])(
    'survives a recheck while pending, with isReachable %s',
    async (isReachable) => {
      gateway.isReachable = isReachable;

      await recheckAfter({ days: 6 });

      expect(await getStatus()).toBe('processing');
    },
  );

  it('expires after 7 days', async () => {
    await recheckAfter({ days: 7 });

    expect(await getStatus()).toBe('unpaid');
  });

  it('can be cancelled', async () => {
    await office.owner.delete(`${bill.path}/payment`);

    expect(await office.getBill(bill)).toMatchObject({ status: 'unpaid', payment: null });
  });
});
