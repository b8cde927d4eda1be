import { readFile } from 'node:fs/promises';
import { Command } from 'commander';
import { findTransferReferences } from '../crypto/transfer-references';
import { statementFormat } from '../spreadsheets/formats/statement';
import { readTable } from '../spreadsheets/read-table';
import { printJson, requireNoProblems } from './support/output';

export const inspectStatementCommand = new Command('inspect-statement')
  .description('Print the credits of a bank statement as JSON. Needs no database.')
  .argument('<file>', 'an XLSX, XLS or CSV file')
  .action(async (filePath: string) => {
    const { records, problems } = readTable(statementFormat, await readFile(filePath));
    requireNoProblems(problems);
    printJson({
      creditCount: records.length,
      creditTotalMinor: records.reduce((total, credit) => total + credit.amountMinor, 0),
      credits: records.map(({ rowNumber, occurrenceIndex, rowKey, bankMemo, ...credit }) => ({
        ...credit,
        paymentRefs: findTransferReferences(credit.memo),
      })),
    });
  });
