import { MAX_SPREADSHEET_ROW_COUNT } from '@homeward/contracts/imports';
import { CsvError, type Options, parse } from 'csv-parse/sync';
import { FileError } from './file-error';
import {
  cleanCell,
  hasContent,
  HEADER_SEARCH_ROW_COUNT,
  MAX_COLUMN_COUNT,
  type Sheet,
  type SheetRow,
} from './sheet';

const DELIMITERS = [',', ';', '\t', '|', '，'];
/** Leaves room for title rows and for an empty line after each row. */
const MAX_LINE_COUNT = 3 * MAX_SPREADSHEET_ROW_COUNT;
const OVERLONG_LINE_PATTERN = /^.{50000}/m;

function parseRecords(text: string, options: Options): string[][] {
  return parse(text, {
    ...options,
    record_delimiter: ['\r\n', '\n', '\r'],
    // Allows a space between a delimiter and an opening quote.
    ltrim: options.delimiter !== '\t',
    // Further columns stay in the last cell, which bounds a record's memory.
    ignore_last_delimiters: MAX_COLUMN_COUNT,
    relax_column_count: true,
    relax_quotes: true,
  });
}

function toRows(records: string[][]): SheetRow[] {
  return records
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map(cleanCell),
    }))
    .filter(hasContent);
}

/** A stray opening quote turns the following rows into one cell, up to the next quote. */
function containsRows(cell: string, delimiter: string): boolean {
  const [, ...laterLines] = cell.split(/[\r\n]/);
  return laterLines.some((line) => /\d/.test(line) && line.split(delimiter).length > 3);
}

function readAllRows(text: string, delimiter: string): SheetRow[] {
  try {
    const records = parseRecords(text, { delimiter, to: MAX_LINE_COUNT });
    if (records.length === MAX_LINE_COUNT) throw new FileError({ cause: 'tooManyRows' });

    const index = records.findIndex((cells) => cells.some((cell) => containsRows(cell, delimiter)));
    if (index >= 0) throw new FileError({ cause: 'unclosedQuote', rowNumber: index + 1 });
    return toRows(records);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new FileError({ cause: 'unclosedQuote', rowNumber: Number(error.records) + 1 });
  }
}

/** Returns one sheet per delimiter. Only the right delimiter gives a header row. */
export function listTextSheets(text: string): Sheet[] {
  if (OVERLONG_LINE_PATTERN.test(text)) throw new FileError({ cause: 'unreadableFile' });
  return DELIMITERS.map((delimiter) => ({
    firstRows: toRows(
      parseRecords(text, { delimiter, to: HEADER_SEARCH_ROW_COUNT, skip_records_with_error: true }),
    ),
    readAllRows: () => readAllRows(text, delimiter),
  }));
}
