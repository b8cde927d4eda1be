import { deflateRawSync } from 'node:zlib';
import { utils, write } from '@e965/xlsx';
import iconv from 'iconv-lite';
import { billFormat } from './formats/bills';
import { statementFormat } from './formats/statement';
import { readTable } from './read-table';

const HEADER = ['交易日期', '交易时间', '收入', '支出', '对方户名', '附言'];
const CREDIT = ['2027-01-08', '09:30:00', '1234.50', '', '王芳', '物业费'];
const DEBIT = ['2027-01-09', '10:00:00', '', '80.00', '保洁公司', ''];
const ROWS = [HEADER, CREDIT, DEBIT];

function buildCsv(
  rows,
  { delimiter = ',', newline = '\n', encoding = 'utf8', addBOM = false } = {},
) {
  return iconv.encode(rows.map((row) => row.join(delimiter)).join(newline), encoding, { addBOM });
}

function buildWorkbook(bookType, ...sheets) {
  const workbook = utils.book_new();
  for (const rows of sheets) utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows));
  return write(workbook, { type: 'buffer', bookType, compression: true });
}

function replaceCell(columnName, value) {
  return [HEADER, CREDIT.with(HEADER.indexOf(columnName), value), DEBIT];
}

/** A workbook whose first entry inflates to 65 MB, although it declares a small size. */
function buildZipBomb() {
  const workbook = buildWorkbook('xlsx', ROWS);
  const localHeader = workbook.subarray(0, 30 + workbook.readUInt16LE(26));
  const headerOffsetField = workbook.indexOf('PK\x01\x02') + 42;
  workbook.writeUInt32LE(workbook.length, headerOffsetField);
  return Buffer.concat([workbook, localHeader, deflateRawSync(Buffer.alloc(65 * 1024 * 1024))]);
}

function readCredits(file) {
  const { records, problems } = readTable(statementFormat, file);
  return { problems, credits: records.map(({ rowNumber, ...credit }) => credit) };
}

describe('a statement', () => {
  it('keeps its keys when staff add a notes column', () => {
    const { credits } = readCredits(
      buildCsv([
        [...HEADER, '备注'],
        [...CREDIT, '已核对'],
      ]),
    );

    expect(credits[0].rowKey).toBe(readCredits(buildCsv(ROWS)).credits[0].rowKey);
  });

  it('gives its credits', () => {
    expect(readCredits(buildCsv(ROWS)).credits).toMatchObject([
      {
        date: '2027-01-08',
        time: '09:30:00',
        amountMinor: 123_450,
        payerName: '王芳',
        memo: '物业费',
      },
    ]);
  });

  it.each([
    ['GB18030', buildCsv(ROWS, { encoding: 'gb18030' })],
    ['UTF-8 with a BOM', buildCsv(ROWS, { addBOM: true, newline: '\r\n' })],
    ['UTF-16 with tabs', buildCsv(ROWS, { encoding: 'utf16le', addBOM: true, delimiter: '\t' })],
    ['semicolons', buildCsv(ROWS, { delimiter: ';' })],
    ['padded, quoted cells', buildCsv(ROWS.map((row) => row.map((cell) => ` "${cell}  \t"`)))],
    ['reversed columns', buildCsv(ROWS.map((row) => row.toReversed()))],
    [
      'English names',
      buildCsv([['Date', 'TIME', 'Credit (CNY)', 'Debit', 'Payer', 'Memo'], CREDIT]),
    ],
    ['title rows', buildCsv([['账户明细'], [], ['账号', '0000'], ...ROWS])],
    [
      'a total, a note and a repeated header',
      buildCsv([...ROWS, HEADER, [], ['合计', '', '1234.50'], ['仅供参考']]),
    ],
    ...['20270108', '2027/1/8', '2027年1月8日', '２０２７．０１．０８'].map((date) => [
      date,
      buildCsv(replaceCell('交易日期', date)),
    ]),
    ['a time without its leading zero', buildCsv(replaceCell('交易时间', '93000'))],
    ['a date as a day count', buildCsv(replaceCell('交易日期', '46395'))],
    ['a formatted amount', buildCsv(replaceCell('收入', '"¥1,234.50"'))],
    ['XLS', buildWorkbook('biff8', replaceCell('收入', 1234.5))],
    ['HTML', buildWorkbook('html', ROWS)],
    [
      'a date cell',
      buildWorkbook('xlsx', replaceCell('交易日期', { t: 'n', v: 46_395, z: 'm/d/yy' })),
    ],
    [
      'a time cell',
      buildWorkbook('xlsx', replaceCell('交易时间', { t: 'n', v: 9.5 / 24, z: 'h:mm' })),
    ],
  ])('gives the same credits and keys with %s', (_description, file) => {
    expect(readCredits(file)).toEqual(readCredits(buildCsv(ROWS)));
  });

  it.each([
    [
      'signed amounts and short rows',
      '日期,交易金额,附言\n20270108,+5.00\n20270108,-9.00\n20270109,+0.00,结息',
    ],
    ['a direction column', '日期,借贷,金额\n20270108,贷 Cr,5\n20270108,借 Dr,9'],
    ['an unnamed direction', '日期,类别,金额\n20270108,来账,5\n20270108,往账,9'],
    [
      'two income columns',
      '日期,交易金额(收入),记账金额(收入),余额\n20270108,-,5,***\n20270108,-,,***',
    ],
    [
      'wallet rows',
      '交易时间,交易对方,收/支,金额(元)\n2027-01-08 09:00:00,小"王"家,收入,¥5\n2027-01-08 10:00:00,"提现"\t,/,¥9',
    ],
  ])('finds the one credit among %s', (_description, text) => {
    expect(readCredits(Buffer.from(text))).toMatchObject({
      problems: [],
      credits: [{ amountMinor: 500 }],
    });
  });

  it.each([
    ['交易日期', '01/08/2027', 'invalidDate'],
    ['交易日期', '2027-02-30', 'invalidDate'],
    ['交易日期', '', 'missingValue'],
    ['交易时间', '25:00', 'invalidTime'],
    ['收入', '1.234', 'invalidAmount'],
    ['收入', '99999999', 'amountOutOfRange'],
  ])('reports %s "%s" as %s', (columnName, value, cause) => {
    expect(readCredits(buildCsv(replaceCell(columnName, value))).problems).toEqual([
      { rowNumber: 2, columnName, value, cause },
    ]);
  });

  it.each([
    ['missingColumn', () => buildCsv(ROWS.map((row) => row.slice(2)))],
    ['duplicateColumn', () => buildCsv([[...HEADER, '收入'], CREDIT])],
    ['extraCells', () => buildCsv(replaceCell('收入', '1,234.50'))],
    ['unclosedQuote', () => buildCsv(replaceCell('附言', '"物业费'))],
    ['foreignCurrency', () => Buffer.from('日期,收入,币种\n20270108,5,美元')],
    ['invalidAmount', () => Buffer.from('日期;收入;余额\n20270108;5;110,00')],
    ['multipleSheets', () => buildWorkbook('xlsx', ROWS, ROWS)],
    ['unreadableFile', () => buildWorkbook('xlsx', ROWS).subarray(0, 500)],
    ['tooManyRows', () => Buffer.from(`Date,Credit${'\n1,1'.repeat(50_001)}`)],
    ['fileTooLarge', buildZipBomb],
  ])('reports %s', (cause, buildFile) => {
    expect(readCredits(buildFile())).toMatchObject({ problems: [{ cause }], credits: [] });
  });
});

describe('a bill sheet', () => {
  const BILL_HEADER = ['楼栋', '单元', '房号', '项目', '账期', '金额', '截止日期'];

  it.each([
    ['2027年1月', '2027-01'],
    ['Jan-27', '2027-01'],
    [{ t: 'n', v: 46_388, z: 'mmm-yy' }, '2027-01'],
    ['2027-01-01 至 2027-03-31', '2027-01-01 至 2027-03-31'],
  ])('reads separate address columns, and the period %j as %s', (cell, period) => {
    const file = buildWorkbook('xlsx', [
      BILL_HEADER,
      ['6幢', 2, '0801室', '水费', cell, 0.1 + 0.2, 20270131],
    ]);

    expect(readTable(billFormat, file).records).toMatchObject([
      { address: { buildingName: '6', unitName: '2', roomNumber: '801' }, period, amountMinor: 30 },
    ]);
  });

  it('reports a row that has no amount', () => {
    const file = buildCsv([BILL_HEADER, ['', '', 'A-1-801', '水费', '2027-01', '', '20270131']]);

    expect(readTable(billFormat, file).problems).toMatchObject([
      { columnName: '金额', cause: 'missingValue' },
    ]);
  });
});
