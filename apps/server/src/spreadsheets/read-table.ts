import { createHash } from 'node:crypto';
import { type ImportProblem, MAX_SPREADSHEET_ROW_COUNT } from '@homeward/contracts/imports';
import { FileError } from './file-error';
import { findHeader, type Header } from './header';
import { listSheets } from './list-sheets';
import type { SheetRow } from './sheet';
import type { TableFormat } from './table-format';
import { TableRow } from './table-row';

const TOTAL_LABEL_PATTERN =
  /[合总小累共] ?计|汇总|总额|笔数|期[初末]|\b((sub)?totals?|sum|balance)\b/i;
const DATED_TOTAL_PATTERN = /^本[日月年期页][合小累]计$/;

export type TableRecord<Values> = Values & {
  rowNumber: number;
  /** The number of earlier rows that have the same identity. */
  occurrenceIndex: number;
  /** A hash of the identity and `occurrenceIndex`, which is the same in an overlapping file. */
  rowKey: string;
};

export interface Table<Values> {
  records: TableRecord<Values>[];
  problems: ImportProblem[];
  /** The file's own name for each field that it has. */
  columnNames: Partial<Record<string, string>>;
}

function hasTotalLabel({ cells }: SheetRow): boolean {
  return TOTAL_LABEL_PATTERN.test(cells.find((cell) => cell !== '') ?? '');
}

function readRow<Values>(
  format: TableFormat<string, Values>,
  header: Header,
  sheetRow: SheetRow,
): { values?: Values | null; problems?: ImportProblem[] } {
  const { rowNumber, cells } = sheetRow;
  const row = new TableRow(header, sheetRow);
  if (!format.isDataRow(row) || cells.some((cell) => DATED_TOTAL_PATTERN.test(cell))) return {};
  if (cells.slice(header.cells.length).some((cell) => cell !== ''))
    return { problems: [{ cause: 'extraCells', rowNumber }] };

  const values = format.parseRow(row);
  if (row.problems.length === 0) return { values };
  return hasTotalLabel(sheetRow) ? {} : { problems: row.problems };
}

function readRows<Values>(format: TableFormat<string, Values>, header: Header): Table<Values> {
  const rows = header.sheet.readAllRows().filter((row) => row.rowNumber > header.rowNumber);
  if (rows.length > MAX_SPREADSHEET_ROW_COUNT) throw new FileError({ cause: 'tooManyRows' });

  const table: Table<Values> = { records: [], problems: [], columnNames: {} };
  for (const [field, [index]] of header.columnIndexes) {
    if (index !== undefined) table.columnNames[field] = header.cells[index];
  }

  const occurrenceCounts = new Map<string, number>();
  for (const row of rows) {
    const { values, problems = [] } = readRow(format, header, row);
    table.problems.push(...problems);
    if (!values) continue;

    const identity = JSON.stringify(format.getIdentity(values));
    const occurrenceIndex = occurrenceCounts.get(identity) ?? 0;
    occurrenceCounts.set(identity, occurrenceIndex + 1);
    const rowKey = createHash('sha256').update(`${identity}${occurrenceIndex}`).digest('base64url');
    table.records.push({ rowNumber: row.rowNumber, ...values, occurrenceIndex, rowKey });
  }
  return table;
}

/** Blocks until the whole file is read. The server calls it through `SpreadsheetWorker`. */
export function readTable<Values>(
  format: TableFormat<string, Values>,
  file: Buffer,
): Table<Values> {
  try {
    return readRows(format, findHeader(format, listSheets(file)));
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    return { records: [], problems: error.problems, columnNames: {} };
  }
}
