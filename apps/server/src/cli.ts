import { Command } from 'commander';
import { importBillsCommand } from './commands/import-bills';
import { importStatementCommand } from './commands/import-statement';
import { inspectStatementCommand } from './commands/inspect-statement';
import { printTerminalKeyCommand } from './commands/print-terminal-key';
import { writeTemplateCommand } from './commands/write-template';

const program = new Command('npm run --silent cli --')
  .description('Operator commands for Homeward.')
  .addCommand(importBillsCommand)
  .addCommand(importStatementCommand)
  .addCommand(inspectStatementCommand)
  .addCommand(printTerminalKeyCommand)
  .addCommand(writeTemplateCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exitCode = 1;
}
