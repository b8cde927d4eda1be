import { runConcurrently } from '@homeward/test/repetition';
import { createOffice } from '@homeward/test/server/money-factories';
import { startTestServer } from '@homeward/test/server/test-server';
import { waitUntil } from '@homeward/test/wait-until';

const server = await startTestServer();

let office;
let bill;

beforeEach(async () => {
  office = await createOffice(server);
  bill = await office.createProcessingBill();
});

async function importCredit(line) {
  await office.importStatement([line]);
  return (await office.listReviewQueue())[0];
}

describe('a statement', () => {
  it('settles a payment whose reference is typed in lower case with spaces', async () => {
    await office.importStatement([
      `300.00,张三,车位 ${bill.paymentRef.toLowerCase().replace(/\d{5}/g, ' $&')}`,
    ]);

    expect(await office.getBill(bill)).toMatchObject({
      status: 'paid',
      receipts: [{ method: 'transfer' }],
    });
  });

  it('settles the bill of a cancelled payment', async () => {
    await office.owner.delete(`${bill.path}/payment`);
    await office.owner.put(`${bill.path}/payment`);

    await office.importStatement([`300,张三,${bill.paymentRef}`]);

    expect(await office.getBill(bill)).toMatchObject({ status: 'paid', payment: null });
  });

  it.each([
    ['partial', '299.99,张三,REF'],
    ['excess', '300.01,张三,REF'],
    ['unreferenced', '300.00,张三,车位费'],
  ])('sends a credit to review as %s', async (reviewReason, line) => {
    const credit = await importCredit(line.replace('REF', bill.paymentRef));

    expect([credit.reviewReason, (await office.getBill(bill)).status]).toEqual([
      reviewReason,
      'processing',
    ]);
  });

  it('sends the second of two identical transfers to review', async () => {
    await office.importStatement(Array(2).fill(`300,张三,${bill.paymentRef}`));

    expect(await office.listReviewQueue()).toMatchObject([{ reviewReason: 'duplicate' }]);
  });

  it('sends a transfer for a void bill to review', async () => {
    await office.postAsAdmin(`/bills/${bill.id}/void`, { reason: '重复出账' });

    expect((await importCredit(`300,张三,${bill.paymentRef}`)).reviewReason).toBe('billVoid');
  });

  it('counts each credit of concurrent, overlapping files once', async () => {
    await runConcurrently(3, (index) => office.importStatement(Array(index + 1).fill('50,李四,')));

    expect(await office.listReviewQueue()).toHaveLength(3);
  });

  it('reports its progress over several batches', async () => {
    await office.importStatement(Array(1500).fill('1,李四,'), 'preview');

    await expect(
      waitUntil(
        async () => (await office.admin.get('/import-progress')).body.processedRowCount === 1500,
      ),
    ).resolves.toBe(true);
  });
});

describe('the review queue', () => {
  it.each([
    ['reference', '100,张三,REF'],
    ['address', '100,张三,交6栋2单元1203室车位费'],
    ['payerName', '100,测试住户,'],
    ['amount', '300,张三,'],
  ])('suggests a bill by %s', async (matchKind, line) => {
    const { id } = await importCredit(line.replace('REF', bill.paymentRef));

    expect((await office.getAsAdmin(`/credits/${id}`)).suggestions).toMatchObject([
      { id: bill.id, matchKind },
    ]);
  });

  it.each([
    [100, 20_000, []],
    [350, 0, [{ unappliedMinor: 5000 }]],
  ])(
    'applies ¥%i once, leaving %i fen due and %j in review',
    async (yuan, dueMinor, expectedQueue) => {
      const { id } = await importCredit(`${yuan},张三,`);

      await runConcurrently(3, () =>
        office.postAsAdmin(`/credits/${id}/apply`, { billId: bill.id }),
      );

      expect(await office.getBill(bill)).toMatchObject({ dueMinor, payment: null });
      expect(await office.listReviewQueue()).toMatchObject(expectedQueue);
    },
  );

  it('refuses a refund of an amount that has since changed', async () => {
    const { id } = await importCredit('350,张三,');
    await office.postAsAdmin(`/credits/${id}/apply`, { billId: bill.id });

    const { body } = await office.postAsAdmin(`/credits/${id}/refund`, {
      reason: '转错',
      amountMinor: 35_000,
    });

    expect(body.code).toBe('creditChanged');
  });

  it('lists an archived credit separately', async () => {
    const { id } = await importCredit('1.23,,结息');

    await office.admin.patch(`${office.compound.path}/credits/${id}`, { isArchived: true });

    expect(await office.getAsAdmin('/credits/count')).toEqual({ count: 0 });
    expect((await office.getAsAdmin('/credits?filter=archived')).items).toMatchObject([
      { unappliedMinor: 123 },
    ]);
  });
});
