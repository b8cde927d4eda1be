import type {
  ImportKind,
  ImportMode,
  ImportProgress,
  ImportReport,
} from '@homeward/contracts/imports';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import type { Actor } from '../../http/authorization';
import type { BatchedTable, RecordBatch } from '../../spreadsheets/spreadsheet-worker';
import { recordAuditEntry } from '../audit-log/service';
import type { Importer } from './importer';
import { summarizeImport } from './rules';

interface ImportRequest {
  staff: Actor;
  file: Buffer;
  mode: ImportMode;
  onProgress: (progress: ImportProgress) => void;
}

/** Rolls the transaction back, and carries its report out. */
class ImportRollback extends Error {
  readonly report: ImportReport;

  constructor(report: ImportReport) {
    super('The import was rolled back');
    this.report = report;
  }
}

function* trackProgress<Kind extends ImportKind>(
  { batches, recordCount }: BatchedTable<Kind>,
  onProgress: ImportRequest['onProgress'],
): Iterable<RecordBatch<Kind>> {
  let processedRowCount = 0;
  for (const batch of batches) {
    yield batch;
    processedRowCount += batch.length;
    onProgress({ processedRowCount, rowCount: recordCount });
  }
}

/** A preview is the same import, rolled back, so the two cannot disagree. */
export async function runImport<Kind extends ImportKind>(
  context: Context<'database' | 'clock' | 'realtimeBus' | 'spreadsheetWorker'>,
  importer: Importer<Kind>,
  { staff, file, mode, onProgress }: ImportRequest,
): Promise<ImportReport> {
  const table = await context.spreadsheetWorker.readTable(importer.kind, file);
  const batches = trackProgress(table, onProgress);

  try {
    return await runTransaction(context, async (transaction) => {
      const result = await importer.importTable(transaction, staff, { ...table, batches });
      const summary = summarizeImport(table, result);
      if (mode === 'preview' || summary.problemCount > 0)
        throw new ImportRollback({ isApplied: false, ...summary });

      await recordAuditEntry(transaction, staff, {
        action: importer.auditAction,
        subjectId: staff.compoundId,
        details: { outcomes: summary.outcomes },
      });
      return { isApplied: true, ...summary };
    });
  } catch (error) {
    if (error instanceof ImportRollback) return error.report;
    throw error;
  }
}
