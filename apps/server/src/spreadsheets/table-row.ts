import type { ImportProblem, ProblemCause } from '@homeward/contracts/imports';
import type { Header } from './header';
import type { SheetRow } from './sheet';

const MAX_QUOTED_LENGTH = 60;

export function truncateText(text: string, maxCodePointCount: number): string {
  return text.length > maxCodePointCount
    ? Array.from(text).slice(0, maxCodePointCount).join('')
    : text;
}

/** Reads a row's cells by field, and collects its problems. */
export class TableRow<Field extends string> {
  readonly problems: ImportProblem[] = [];
  private readonly header: Header;
  private readonly row: SheetRow;

  constructor(header: Header, row: SheetRow) {
    this.header = header;
    this.row = row;
  }

  hasColumn(field: Field): boolean {
    return this.getTexts(field).length > 0;
  }

  /** Returns the cell of each column that matches `field`. */
  getTexts(field: Field): string[] {
    return this.selectCells(this.row, field);
  }

  getText(field: Field): string {
    return this.getTexts(field)[0] ?? '';
  }

  /** Returns the cells of the columns that match no field. */
  getUnnamedTexts(): string[] {
    const namedIndexes = [...this.header.columnIndexes.values()].flat();
    return this.row.cells.filter((_, index) => !namedIndexes.includes(index));
  }

  /** Reports an empty cell, or `cause` when `parseText` returns null. */
  readValue<Value>(
    field: Field,
    parseText: (text: string) => Value | null,
    cause: ProblemCause,
  ): Value | null {
    const text = this.getText(field);
    if (text === '') return this.reportProblem(field, 'missingValue');
    return parseText(text) ?? this.reportProblem(field, cause);
  }

  reportProblem(field: Field, cause: ProblemCause): null {
    this.problems.push({
      cause,
      rowNumber: this.row.rowNumber,
      columnName: this.selectCells(this.header, field)[0],
      value: truncateText(this.getText(field), MAX_QUOTED_LENGTH),
    });
    return null;
  }

  private selectCells({ cells }: SheetRow, field: Field): string[] {
    return this.header.columnIndexes.get(field)?.map((index) => cells[index] ?? '') ?? [];
  }
}
