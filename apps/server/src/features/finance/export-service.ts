import type { Language } from '@homeward/contracts/common';
import type { ExportSelection } from '@homeward/contracts/finance';
import type { Context } from '../../context';
import type { Database } from '../../database/database';
import type { Actor } from '../../http/authorization';
import type { ExportedCell } from '../../spreadsheets/write-workbook';
import { recordAuditEntry } from '../audit-log/service';
import { BILL_COLUMNS, type Column, CREDIT_COLUMNS, RECEIPT_COLUMNS } from './export-columns';
import { type ExportScope, fetchBills, fetchCredits, fetchReceipts } from './export-repository';

type CellBatches = AsyncIterable<ExportedCell[][]>;

async function* toCells<Row>(
  batches: AsyncIterable<Row[]>,
  columns: Column<Row>[],
  language: Language,
): CellBatches {
  yield [columns.map(([name]) => name[language])];
  for await (const rows of batches)
    yield rows.map((row) => columns.map(([, getCell]) => getCell(row, language)));
}

function fetchCells(database: Database, scope: ExportScope, language: Language): CellBatches {
  switch (scope.kind) {
    case 'bills':
    case 'arrears':
      return toCells(fetchBills(database, scope), BILL_COLUMNS, language);
    case 'receipts':
      return toCells(fetchReceipts(database, scope), RECEIPT_COLUMNS, language);
    case 'credits':
      return toCells(fetchCredits(database, scope), CREDIT_COLUMNS, language);
  }
}

export async function exportWorkbook(
  context: Context<'database' | 'clock' | 'spreadsheetWorker'>,
  staff: Actor,
  { language, ...selection }: ExportSelection & { language: Language },
): Promise<Buffer> {
  const { database, clock, spreadsheetWorker } = context;
  const scope = { ...selection, compoundId: staff.compoundId, now: clock.now() };
  const workbook = await spreadsheetWorker.writeWorkbook(fetchCells(database, scope, language));
  await recordAuditEntry(context, staff, {
    action: 'financeDataExported',
    subjectId: staff.compoundId,
    details: selection,
  });
  return workbook;
}
