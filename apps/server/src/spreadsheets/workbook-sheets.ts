import { type CellObject, read, type WorkSheet } from '@e965/xlsx';
import {
  cleanCell,
  hasContent,
  HEADER_SEARCH_ROW_COUNT,
  MAX_COLUMN_COUNT,
  type Sheet,
  type SheetRow,
} from './sheet';

/** What Excel keeps. Further digits are the error of binary floating point. */
const SIGNIFICANT_DIGIT_COUNT = 15;
/** A cell that holds only a time has a date at the start of the workbook's calendar. */
const LAST_EPOCH_YEAR = 1904;

/** SheetJS puts a cell's wall-clock time into the UTC fields of `date`. */
function formatDateCell(date: Date): string {
  const text = new Date(Math.round(date.getTime() / 1000) * 1000).toISOString();
  const time = text.slice(11, 19);
  return date.getUTCFullYear() > LAST_EPOCH_YEAR ? `${text.slice(0, 10)} ${time}` : time;
}

function getCellText(cell: CellObject | undefined): string {
  // The value of an error cell, such as #DIV/0!, is a numeric code.
  if (cell?.t === 'e') return '#ERROR';
  const value = cell?.v ?? '';
  if (value instanceof Date) return formatDateCell(value);
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  return cleanCell(String(value));
}

function readRows(worksheet: WorkSheet | undefined): SheetRow[] {
  const cellRows = worksheet?.['!data'] ?? [];
  const columnCount = cellRows.reduce((count, cells) => Math.max(count, cells.length), 0);
  const length = Math.min(columnCount, MAX_COLUMN_COUNT);
  return cellRows
    .map((cells, rowIndex) => ({
      rowNumber: rowIndex + 1,
      cells: Array.from({ length }, (_, columnIndex) => getCellText(cells[columnIndex])),
    }))
    .filter(hasContent);
}

/** Returns the visible sheets. `content` is a string for HTML or XML. */
export function listWorkbookSheets(content: Buffer | string): Sheet[] {
  const workbook = read(content, {
    type: typeof content === 'string' ? 'string' : 'buffer',
    dense: true,
    raw: true,
    cellDates: true,
    cellFormula: false,
    cellHTML: false,
    cellText: false,
  });
  const visibleNames = workbook.SheetNames.filter(
    (_, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden,
  );
  return visibleNames.map((name) => {
    const rows = readRows(workbook.Sheets[name]);
    return { firstRows: rows.slice(0, HEADER_SEARCH_ROW_COUNT), readAllRows: () => rows };
  });
}
