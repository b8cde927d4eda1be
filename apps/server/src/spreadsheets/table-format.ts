import type { Localized } from '@homeward/contracts/common';
import type { TableRow } from './table-row';

/** Describes one kind of imported table. Its functions run in the worker thread. */
export interface TableFormat<Field extends string, Values> {
  /** The header names of each field. Where a file has several, the first in the list counts. */
  columnNames: Record<Field, Localized<string[]>>;
  /** The header needs at least one field of each group. */
  requiredFields: [Field, ...Field[]][];
  /** False for a note or a repeated header. */
  isDataRow(row: TableRow<Field>): boolean;
  /** Returns null for a row that the import ignores, and after reporting a problem on `row`. */
  parseRow(row: TableRow<Field>): Values | null;
  /** The values that make two rows the same. */
  getIdentity(values: Values): unknown[];
  template: Localized<{ instructions: string; header: string[] }>;
}
