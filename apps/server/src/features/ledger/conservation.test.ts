import { runSequentially } from '@homeward/test/repetition';
import { createOffice } from '@homeward/test/server/money-factories';
import { startTestServer } from '@homeward/test/server/test-server';
import fc from 'fast-check';

const PROPERTY_TIMEOUT_MS = 60_000;

const server = await startTestServer();

/** Each action records in `received` the money that it sends, under a key that a repeat shares. */
const ACTIONS = {
  importStatement({ office, bill, received }, { amountMinor, variant }) {
    const line = `${amountMinor / 100},张三,${bill.paymentRef}`;
    const lines = Array(variant + 1).fill(line);
    lines.forEach((_, index) => received.set(`${line}:${index}`, amountMinor));
    return office.importStatement(lines);
  },
  confirmSuccess({ office, bill, received }, { amountMinor, variant }) {
    const transactionId = `${bill.paymentRef}-${amountMinor}-${variant}`;
    received.set(transactionId, amountMinor);
    return office.confirmPayment(bill.paymentRef, { transactionId, amountMinor });
  },
  confirmFailure: ({ office, bill }) =>
    office.confirmPayment(bill.paymentRef, { status: 'failed' }),
  cancelPayment: ({ office, bill }) => office.owner.delete(`${bill.path}/payment`),
  restartPayment: ({ office, bill }) => office.owner.put(`${bill.path}/payment`),
  async refundReceipt({ office, bill }, { variant }) {
    const receipt = (await office.getBill(bill)).receipts.at(-1);
    const body = { reason: '退款', shouldVoidBill: variant === 1 };
    return receipt && office.postAsAdmin(`/receipts/${receipt.id}/refund`, body);
  },
  async applyCredit({ office, bill }) {
    const [credit] = await office.listReviewQueue();
    return credit && office.postAsAdmin(`/credits/${credit.id}/apply`, { billId: bill.id });
  },
  async refundCredit({ office }) {
    const [credit] = await office.listReviewQueue();
    const body = { reason: '退款', amountMinor: credit?.unappliedMinor };
    return credit && office.postAsAdmin(`/credits/${credit.id}/refund`, body);
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  billIndex: fc.nat(1),
  amountMinor: fc.constantFrom(30_000, 10_000, 20_000, 30_001),
  variant: fc.nat(1),
});

function sumAmounts(amounts) {
  return [...amounts].reduce((total, amount) => total + amount, 0);
}

/** Runs the groups in order, and the steps of each group concurrently. */
async function runSteps(stepGroups) {
  const office = await createOffice(server);
  const bills = await runSequentially(2, (index) =>
    office.createProcessingBill({ item: `费用${index}` }),
  );
  const received = new Map();
  const responses = await runSequentially(stepGroups.length, (index) =>
    Promise.all(
      stepGroups[index].map((step) =>
        ACTIONS[step.action]({ office, bill: bills[step.billIndex], received }, step),
      ),
    ),
  );

  const details = await Promise.all(bills.map(office.getBill));
  const liveBills = details.filter((bill) => bill.status !== 'void');
  const receipts = details
    .flatMap((bill) => bill.receipts)
    .filter((receipt) => !receipt.refundedAt);
  const refunds = await server.database
    .selectFrom('refunds')
    .innerJoin('credits', 'credits.id', 'creditId')
    .select('refunds.amountMinor')
    .where('compoundId', '=', office.compound.compoundId)
    .execute();
  return {
    statuses: responses.flat().map((response) => response?.status),
    receivedMinor: sumAmounts(received.values()),
    appliedMinor: sumAmounts(liveBills.map((bill) => bill.amountMinor - bill.dueMinor)),
    receiptedMinor: sumAmounts(receipts.map((receipt) => receipt.amountMinor)),
    inReviewMinor: sumAmounts(
      (await office.listReviewQueue()).map((credit) => credit.unappliedMinor),
    ),
    refundedMinor: sumAmounts(refunds.map((refund) => refund.amountMinor)),
  };
}

it(
  'keeps each fen received applied, in review or refunded, exactly once',
  async () => {
    const stepGroup = fc.array(stepArbitrary, { minLength: 1, maxLength: 2 });

    await fc.assert(
      fc.asyncProperty(fc.array(stepGroup, { minLength: 6, maxLength: 12 }), async (stepGroups) => {
        const totals = await runSteps(stepGroups);

        expect(totals.statuses).not.toContain(500);
        expect(totals.appliedMinor + totals.inReviewMinor + totals.refundedMinor).toBe(
          totals.receivedMinor,
        );
        expect(totals.receiptedMinor).toBe(totals.appliedMinor);
      }),
      { seed: 1, numRuns: 20 },
    );
  },
  PROPERTY_TIMEOUT_MS,
);
