import { Command } from 'commander';
import { findTerminalKey } from '../features/reconciliation/signatures';
import { rotateTerminalKey } from '../features/reconciliation/terminal-key-repository';
import { requireFound } from '../http/api-error';
import { createCompoundOption } from './support/options';
import { runWithServerContext } from './support/server-context';

export const printTerminalKeyCommand = new Command('print-terminal-key')
  .description('Print the key with which the payment terminals of a compound sign confirmations.')
  .addOption(createCompoundOption())
  .option('--rotate', 'replace the key first, which revokes the current one')
  .action(({ compoundId, rotate }: { compoundId: string; rotate?: boolean }) =>
    runWithServerContext(async (context) => {
      if (rotate) await rotateTerminalKey(context.database, compoundId);
      console.log(requireFound(await findTerminalKey(context, compoundId), { compoundId }));
    }),
  );
