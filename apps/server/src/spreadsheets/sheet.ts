export interface SheetRow {
  /** As a spreadsheet program shows it, from 1. */
  rowNumber: number;
  cells: string[];
}

/** A worksheet, or a text file split at one of the possible delimiters. */
export interface Sheet {
  /** The rows among which the header is expected. */
  firstRows: SheetRow[];
  readAllRows: () => SheetRow[];
}

export const HEADER_SEARCH_ROW_COUNT = 100;
export const MAX_COLUMN_COUNT = 100;
/** Longer than any stored value. It bounds the time that a pattern spends on one cell. */
const MAX_CELL_LENGTH = 1_000;

/** Removes padding, invisible characters and the `="…"` or `'` with which exports mark text. */
export function cleanCell(text: string): string {
  return text
    .trim()
    .slice(0, MAX_CELL_LENGTH)
    .replace(/[\p{Cf}\p{Cs}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^="(.*)"$|^'(\d.*)$/, '$1$2');
}

export function hasContent({ cells }: SheetRow): boolean {
  return cells.some((cell) => cell !== '');
}
