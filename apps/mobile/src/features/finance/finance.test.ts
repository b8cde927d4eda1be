import { buildStaffBinding, COMPOUND } from '@homeward/test/app/builders';
import { advanceTime, createPhone, fillField, tapControl } from '@homeward/test/app/phone';
import { screen } from '@testing-library/react-native';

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
