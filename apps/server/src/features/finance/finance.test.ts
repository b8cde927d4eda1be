import { read, utils } from '@e965/xlsx';
import { runSequentially } from '@homeward/test/repetition';
import { createResident } from '@homeward/test/server/factories';
import { createOffice } from '@homeward/test/server/money-factories';
import { startTestServer } from '@homeward/test/server/test-server';

const server = await startTestServer();

describe('arrears', () => {
  let office;

  beforeEach(async () => {
    office = await createOffice(server);
    await createResident(office.compound, { roomNumber: '101', role: 'family' });
    await office.issueBatch({ item: '=1+1', target: { kind: 'compound' }, dueDate: '2060-01-07' });
    await office.payAtCounter((await office.getAsAdmin('/bills?search=1203')).items[0], {
      amountMinor: 10_050,
    });
  });

  it('are reported by building', async () => {
    expect((await office.getAsAdmin('/collection-report')).buildings).toMatchObject([
      {
        name: '6',
        billedMinor: 60_000,
        paidMinor: 10_050,
        overdueMinor: 49_950,
        overdueResidenceCount: 2,
      },
    ]);
  });

  it('cause one reminder a day', async () => {
    const responses = await runSequentially(2, () => office.postAsAdmin('/bill-reminders'));

    expect(responses.map(({ body }) => body)).toEqual([
      { remindedCount: 1, unreachableCount: 1 },
      { remindedCount: 0, unreachableCount: 1 },
    ]);
  });

  it.each([
    ['bills', { Room: '1203', Item: '=1+1', Amount: 300 }],
    ['arrears', { Room: '1203', Outstanding: 199.5 }],
    ['receipts', { 'Receipt no.': '00000001', Confirmed: '2060-01-08 10:00', Amount: 100.5 }],
    ['credits', { Applied: 100.5, Unapplied: 0 }],
  ])('appear in the export of %s, with text as text', async (kind, expectedRow) => {
    const file = await office.getAsAdmin(
      `/finance-export?kind=${kind}&startDate=2060-01-01&endDate=2060-01-08&language=en`,
    );

    expect(utils.sheet_to_json(read(file).Sheets.Sheet1)).toContainEqual(
      expect.objectContaining(expectedRow),
    );
  });
});
