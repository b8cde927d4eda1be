import { FileError } from './file-error';
import type { Sheet, SheetRow } from './sheet';
import type { TableFormat } from './table-format';

type Format = TableFormat<string, unknown>;

export interface Header extends SheetRow {
  sheet: Sheet;
  /** The indexes of each field's columns, in the order of the format's names. */
  columnIndexes: Map<string, number[]>;
}

/** Ignores case, width, spacing, a unit of money or area, and a translation in square brackets. */
function normalizeColumnName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_*:]/g, '')
    .replace(/\((元|人民币|¥|cny|rmb|yuan|m2|sqm|平方米|平米)\)$|\[[^[]*\]$/, '');
}

function listColumnNames(format: Format, field: string): string[] {
  return Object.values(format.columnNames[field] ?? {})
    .flat()
    .map(normalizeColumnName);
}

function toHeader(format: Format, sheet: Sheet, row: SheetRow): Header {
  const names = row.cells.map(normalizeColumnName);
  const columnIndexes = new Map<string, number[]>();
  for (const field of Object.keys(format.columnNames)) {
    const indexes = listColumnNames(format, field).map((name) => names.indexOf(name));
    columnIndexes.set(
      field,
      indexes.filter((index) => index >= 0),
    );
  }
  return { ...row, sheet, columnIndexes };
}

function listMissingColumns(format: Format, header?: Header): string[] {
  return format.requiredFields
    .filter((fields) => !fields.some((field) => header?.columnIndexes.get(field)?.length))
    .map(([field]) => `${format.columnNames[field]?.zh[0]} / ${format.columnNames[field]?.en[0]}`);
}

function requireDistinctColumns({ rowNumber, cells, columnIndexes }: Header): void {
  const names = cells.map(normalizeColumnName);
  for (const index of [...columnIndexes.values()].flat()) {
    if (names.lastIndexOf(names[index] ?? '') !== index)
      throw new FileError({ cause: 'duplicateColumn', rowNumber, columnName: cells[index] });
  }
}

/** Returns the first row that has every required column, or reports what the closest row lacks. */
export function findHeader(format: Format, sheets: Sheet[]): Header {
  const candidates = sheets
    .flatMap((sheet) => sheet.firstRows.map((row) => toHeader(format, sheet, row)))
    .map((header) => ({ header, missingColumns: listMissingColumns(format, header) }))
    .sort((first, second) => first.missingColumns.length - second.missingColumns.length);
  const { header, missingColumns = listMissingColumns(format) } = candidates[0] ?? {};

  if (!header || missingColumns.length > 0) {
    throw new FileError(
      ...missingColumns.map((columnName) => ({ cause: 'missingColumn' as const, columnName })),
    );
  }
  if (
    candidates.some(
      (other) => other.missingColumns.length === 0 && other.header.sheet !== header.sheet,
    )
  )
    throw new FileError({ cause: 'multipleSheets' });
  requireDistinctColumns(header);
  return header;
}
