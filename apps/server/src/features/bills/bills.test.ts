import { runConcurrently, runSequentially } from '@homeward/test/repetition';
import { createBuilding } from '@homeward/test/server/building-factory';
import { deliverEmailsTo } from '@homeward/test/server/emails';
import { createResident, createStaff, listAuditActions } from '@homeward/test/server/factories';
import { createOffice } from '@homeward/test/server/money-factories';
import { startTestServer } from '@homeward/test/server/test-server';
import { calculateFeeMinor } from './rules';

const server = await startTestServer();

let office;
let compound;
let owner;

beforeEach(async () => {
  office = await createOffice(server);
  ({ compound, owner } = office);
});

async function listBills(query = 'filter=all') {
  return (await office.getAsAdmin(`/bills?${query}`)).items;
}

async function listOwnItems(resident) {
  const { body } = await resident.get(`${resident.path}/bills?filter=all`);
  return body.items.map((bill) => bill.item);
}

describe('issuing', () => {
  it.each([
    [10_960, 300, 3, 98_640],
    [8950, 285, 1, 25_508],
    [8950, 285, 3, 76_523],
    [10_049, 1, 1, 100],
  ])(
    'prices area %i at rate %i for %i months as %i fen',
    (area, rateMinor, monthCount, expectedMinor) => {
      expect(calculateFeeMinor({ kind: 'area', rateMinor, monthCount }, area)).toBe(expectedMinor);
    },
  );

  it('previews a fee by area, and counts the residences without one', async () => {
    await createResident(compound, { roomNumber: '101' });
    await server.database
      .updateTable('residences')
      .set({ floorAreaHundredths: 10_960 })
      .where('id', '=', owner.residenceId)
      .execute();

    const { body } = await office.issueBatch(
      { target: { kind: 'compound' }, pricing: { kind: 'area', rateMinor: 300, monthCount: 3 } },
      '/bill-batches/preview',
    );

    expect(body).toEqual({
      billCount: 1,
      totalMinor: 98_640,
      alreadyBilledCount: 0,
      missingAreaCount: 1,
    });
  });

  it('bills only the chosen buildings', async () => {
    const building = await createBuilding(compound, '7');
    await createResident(building);

    await office.issueBatch({ target: { kind: 'buildings', buildingIds: [building.buildingId] } });

    expect(await listBills()).toMatchObject([{ address: { buildingName: '7' } }]);
  });

  it('issues one bill for concurrent requests that spell the month differently', async () => {
    await Promise.all(
      ['2060-01', '2060年1月', '2060/1'].map((period) => office.issueBatch({ period })),
    );

    expect(await listBills()).toHaveLength(1);
  });

  it('emails the amount to the owner', async () => {
    await office.issueBill();

    expect(await deliverEmailsTo(server, owner)).toMatchObject([
      { text: expect.stringContaining('¥300.00') },
    ]);
  });

  it.each([
    ['guard', 403],
    ['customerService', 403],
    ['finance', 200],
  ])('answers the role %s with %i', async (role, expectedStatus) => {
    const staff = await createStaff(compound, role);

    expect((await staff.get(`${compound.path}/bills`)).status).toBe(expectedStatus);
  });

  it.each([
    ['6栋2单元1203', 1],
    ['1203', 1],
    ['车位', 1],
    ['%', 0],
  ])('finds for the search "%s" %i bills', async (search, expectedCount) => {
    await office.issueBill();

    expect(await listBills(`search=${encodeURIComponent(search)}`)).toHaveLength(expectedCount);
  });
});

describe('visibility', () => {
  it('shows nothing of a bill to a member without canPay', async () => {
    const member = await createResident(compound, { role: 'family' });

    const { id } = await office.issueBill();

    expect(await listOwnItems(member)).toEqual([]);
    expect((await member.get(`${member.path}/bills/${id}`)).status).toBe(404);
    expect((await member.get(`${member.path}/bill-summary`)).body.dueMinor).toBe(0);
    expect(await deliverEmailsTo(server, member)).toEqual([]);
  });

  it("shows a new owner the unpaid bills, but not the previous owner's payments", async () => {
    await office.payAtCounter(await office.issueBill({ item: '电费' }));
    const bill = await office.issueBill({ item: '水费' });
    await office.payAtCounter(bill, { amountMinor: 100 });
    server.clock.advanceBy({ days: 1 });

    const newOwner = await createResident(compound);

    expect(await listOwnItems(newOwner)).toEqual(['水费']);
    expect((await newOwner.get(`${newOwner.path}/bills/${bill.id}`)).body.receipts).toEqual([]);
  });

  it.each([
    ['2060-01-31T15:59:00Z', 0],
    ['2060-01-31T16:00:00Z', 1],
  ])("at %s counts %i overdue days in the compound's time zone", async (time, overdueDayCount) => {
    await office.issueBill();
    server.clock.setTime(time);

    expect(await listBills()).toMatchObject([{ overdueDayCount }]);
  });

  it('summarizes what is due, and six local months of payments', async () => {
    const bill = await office.issueBill();
    server.clock.setTime('2060-01-31T16:00:00Z');
    await office.payAtCounter(bill, { amountMinor: 10_000 });

    const { body } = await owner.get(`${owner.path}/bill-summary`);

    expect(body).toMatchObject({ dueMinor: 20_000, billCount: 1, overdueCount: 1 });
    expect(body.paidByMonth.slice(4)).toEqual([
      { month: '2060-01', totalMinor: 0 },
      { month: '2060-02', totalMinor: 10_000 },
    ]);
  });
});

describe('the counter', () => {
  it('numbers concurrent receipts from 1 without a gap', async () => {
    const bills = await runSequentially(4, (index) => office.issueBill({ item: `费用${index}` }));

    await Promise.all(bills.map((bill) => office.payAtCounter(bill)));

    const details = await Promise.all(bills.map(office.getBill));
    expect(details.map(({ receipts }) => receipts[0].receiptNumber).sort()).toEqual([1, 2, 3, 4]);
  });

  it('records a repeated request once', async () => {
    const bill = await office.issueBill();

    await runConcurrently(3, () =>
      office.payAtCounter(bill, { requestId: 'same-request', amountMinor: 100 }),
    );

    expect((await office.getBill(bill)).dueMinor).toBe(29_900);
  });

  it('refuses more than is due', async () => {
    const { body } = await office.payAtCounter(await office.issueBill(), { amountMinor: 30_001 });

    expect(body.code).toBe('amountExceedsDue');
  });

  it("does not find another compound's bill", async () => {
    const otherBill = await (await createOffice(server)).issueBill();

    expect((await office.payAtCounter(otherBill)).status).toBe(404);
  });

  it('voids a batch, except its bills that have received money', async () => {
    await runSequentially(2, (index) => createResident(compound, { roomNumber: `10${index}` }));
    await office.issueBatch({ target: { kind: 'compound' } });
    const [partlyPaidBill, bill] = await listBills();
    await office.payAtCounter(partlyPaidBill, { amountMinor: 1 });

    await office.postAsAdmin(`/bills/${bill.id}/void`, { reason: '金额有误', includesBatch: true });

    expect((await listBills()).map(({ status }) => status)).toEqual(['unpaid', 'void', 'void']);
  });

  it.each([
    [false, 'unpaid'],
    [true, 'void'],
  ])(
    'refunds a receipt once, and with shouldVoidBill %s leaves the bill %s',
    async (shouldVoidBill, status) => {
      const bill = await office.issueBill();
      await office.payAtCounter(bill);
      const [{ id }] = (await office.getBill(bill)).receipts;

      await runConcurrently(3, () =>
        office.postAsAdmin(`/receipts/${id}/refund`, { reason: '收错', shouldVoidBill }),
      );

      expect(await office.getBill(bill)).toMatchObject({
        status,
        receipts: [{ refundReason: '收错' }],
      });
      expect(await listAuditActions(compound)).toEqual([
        'billsIssued',
        'counterPaymentRecorded',
        'receiptRefunded',
      ]);
    },
  );
});

describe('importing', () => {
  const WATER_LINE = '6-2-1203,水费,2060-01,86.50,2060-01-31';

  it('changes nothing in a preview', async () => {
    const { body } = await office.importBills([WATER_LINE], 'preview');

    expect(body.outcomes).toEqual([{ outcome: 'added', rowCount: 1, totalMinor: 8650 }]);
    expect([await listBills(), await deliverEmailsTo(server, owner)]).toEqual([[], []]);
  });

  it('changes nothing when the same bill comes again in another spelling', async () => {
    await office.importBills([WATER_LINE]);

    const { body } = await office.importBills([
      '6号楼2单元１２０３室, 水费 ,2060年1月,¥86.5,20600131',
    ]);

    expect(body.outcomes).toMatchObject([{ outcome: 'unchanged' }]);
    expect(await listBills()).toMatchObject([{ amountMinor: 8650 }]);
  });

  it('reports each problem, and applies no row', async () => {
    await office.issueBill();

    const { body } = await office.importBills([
      WATER_LINE,
      '9-1-101,水费,2060-01,10,2060-01-31',
      '6-2-1203,电费,2060-01,十元,2060-01-31',
      WATER_LINE,
      '6-2-1203,车位管理费,2060-01,250,2060-01-31',
    ]);

    expect(body.problems).toMatchObject([
      { rowNumber: 3, columnName: '房屋', cause: 'unknownResidence' },
      { rowNumber: 4, columnName: '金额', cause: 'invalidAmount' },
      { rowNumber: 5, columnName: '房屋', cause: 'duplicateRow' },
      { rowNumber: 6, columnName: '金额', cause: 'conflictingBill' },
    ]);
    expect(await listBills()).toHaveLength(1);
  });

  it.each([
    ['bills', 'zh'],
    ['bills', 'en'],
    ['statement', 'zh'],
    ['statement', 'en'],
  ])('accepts the %s template in %s', async (kind, language) => {
    const template = await office.getAsAdmin(`/imports/${kind}/template?language=${language}`);

    const { body } = await office.admin.uploadFile(`${compound.path}/imports/${kind}`, template);

    expect(body).toMatchObject({ problems: [], outcomes: [] });
  });

  it('refuses a file above 20 MB', async () => {
    const { body } = await office.admin.uploadFile(
      `${compound.path}/imports/bills`,
      Buffer.alloc(21 * 1024 * 1024),
    );

    expect(body.code).toBe('spreadsheetTooLarge');
  });
});
