import type { AuditAction } from '@homeward/contracts/audit-entries';
import type { StaffRole } from '@homeward/contracts/bindings';
import type { ImportedRow, ImportKind, ImportProblem } from '@homeward/contracts/imports';
import type { Context } from '../../context';
import type { Actor } from '../../http/authorization';
import type { BatchedTable } from '../../spreadsheets/spreadsheet-worker';

export interface ImportResult {
  rows: ImportedRow[];
  problems: ImportProblem[];
}

export interface Importer<Kind extends ImportKind> {
  kind: Kind;
  requiredRole: StaffRole;
  auditAction: AuditAction;
  /** Writes the valid rows. The transaction rolls back for a preview, and after any problem. */
  importTable: (
    transaction: Context<'database' | 'clock' | 'realtimeBus'>,
    staff: Actor,
    table: Pick<BatchedTable<Kind>, 'batches' | 'columnNames'>,
  ) => Promise<ImportResult>;
}
