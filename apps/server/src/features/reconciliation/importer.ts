import type { ImportedRow } from '@homeward/contracts/imports';
import { findTransferReferences } from '../../crypto/transfer-references';
import type { Importer } from '../imports/importer';
import { announceReceipts } from '../ledger/allocation-service';
import { receiveCredits } from './matching-service';

export const statementImporter: Importer<'statement'> = {
  kind: 'statement',
  requiredRole: 'finance',
  auditAction: 'statementImported',

  async importTable(transaction, { compoundId }, { batches }) {
    const rows: ImportedRow[] = [];
    const billIds: string[] = [];

    for (const records of batches) {
      const { outcomes, settledBillIds } = await receiveCredits(
        transaction,
        compoundId,
        records.map(({ rowKey, date, amountMinor, payerName, memo }) => ({
          idempotencyKey: rowKey,
          method: 'transfer',
          receivedDate: date,
          amountMinor,
          payerName,
          memo,
          paymentRefs: findTransferReferences(memo),
        })),
      );
      billIds.push(...settledBillIds);
      for (const { rowNumber, rowKey, date, amountMinor, payerName, memo } of records) {
        const outcome = outcomes.get(rowKey) ?? 'unchanged';
        rows.push({ rowNumber, outcome, title: payerName || date, description: memo, amountMinor });
      }
    }

    await announceReceipts(transaction, compoundId, billIds);
    return { rows, problems: [] };
  },
};
