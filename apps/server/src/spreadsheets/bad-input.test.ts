import { utils, write } from '@e965/xlsx';
import { importReportSchema } from '@homeward/contracts/imports';
import { hostileValue } from '@homeward/test/server/arbitraries';
import { jest } from '@jest/globals';
import fc from 'fast-check';
import { TABLE_FORMATS } from './formats';
import { readTable } from './read-table';

const OPTIONS = { seed: 1, numRuns: 150 };

const cellText = fc.oneof(
  hostileValue.map(String),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'0129０-/.,:"¥ 栋单元室年月日、\n') }),
);

// jschardet warns about a file that is in none of the accepted encodings.
jest.spyOn(console, 'warn').mockReturnValue();

function buildCsv(rows) {
  const quoteCell = (cell) => `"${cell.replaceAll('"', '""')}"`;
  return Buffer.from(rows.map((row) => row.map(quoteCell).join(',')).join('\n'));
}

function buildWorkbook(rows, bookType = 'xlsx') {
  return write(utils.book_new(utils.aoa_to_sheet(rows)), { type: 'buffer', bookType });
}

describe.each([
  ['roster', ['6-2-1203', '89.5', '王芳', '13700000001']],
  ['bills', ['6-2-1203', '水费', '2027-01', '86.50', '2027-01-31']],
  ['statement', ['2027-01-08', '09:30:00', '300.00', '王芳', '物业费', '5300.00']],
])('a %s file', (kind, validRow) => {
  const format = TABLE_FORMATS[kind];
  const { header } = format.template.zh;
  const columnIndex = fc.nat(validRow.length - 1);

  /** PostgreSQL refuses NUL and unpaired surrogates, which JSON.stringify escapes. */
  function isReadSafely(file) {
    const { records, problems } = readTable(format, file);
    return (
      importReportSchema.shape.problems.safeParse(problems).success &&
      !/\\u(0000|d[89a-f])/.test(JSON.stringify(records))
    );
  }

  it('gives records or problems for any text in a cell', () => {
    fc.assert(
      fc.property(columnIndex, cellText, (index, text) => {
        expect(isReadSafely(buildCsv([header, validRow.with(index, text)]))).toBe(true);
      }),
      OPTIONS,
    );
  });

  it('gives records or problems for any number or date in a cell', () => {
    const numericCell = fc.record({
      t: fc.constant('n'),
      v: fc.oneof(fc.double(), fc.integer()),
      z: fc.constantFrom('General', 'm/d/yy', 'h:mm'),
    });

    fc.assert(
      fc.property(columnIndex, numericCell, (index, cell) => {
        expect(isReadSafely(buildWorkbook([header, validRow.with(index, cell)]))).toBe(true);
      }),
      { ...OPTIONS, numRuns: 40 },
    );
  });

  it.each(['csv', 'xlsx', 'html'])('gives records or problems for corrupted %s', (bookType) => {
    const file = buildWorkbook([header, validRow], bookType);

    fc.assert(
      fc.property(fc.nat(file.length - 1), fc.nat(255), (offset, byte) => {
        expect(isReadSafely(Buffer.from(file).fill(byte, offset, offset + 1))).toBe(true);
      }),
      { ...OPTIONS, numRuns: 40 },
    );
  });
});

it('reads only the start of an overlong cell', () => {
  const file = buildCsv([
    ['房屋', '业主'],
    [`6-2-1203${'室'.repeat(1_000)}?`, '王芳'],
  ]);

  expect(readTable(TABLE_FORMATS.roster, file).records).toMatchObject([
    { address: { roomNumber: '1203' } },
  ]);
});

it('refuses a line with a million cells', () => {
  const file = Buffer.from(`房屋,业主\n6-2-1203${','.repeat(1_000_000)}`);

  expect(readTable(TABLE_FORMATS.roster, file).problems).toEqual([{ cause: 'unreadableFile' }]);
});

it('reads rows that end in hundreds of empty cells', () => {
  const lines = ['房屋,业主', '6-2-1203,王芳', ','].map((line) => line + ','.repeat(300));

  expect(readTable(TABLE_FORMATS.roster, Buffer.from(lines.join('\n')))).toMatchObject({
    problems: [],
    records: [{ owners: [{ name: '王芳' }] }],
  });
});
