import { Command } from 'commander';
import { listServiceChecks } from './adapters/service-checks';
import { createCheckConfigCommand } from './commands/check-config';
import { createCompoundCommand } from './commands/create-compound';
import { importBillsCommand } from './commands/import-bills';
import { importRosterCommand } from './commands/import-roster';
import { importStatementCommand } from './commands/import-statement';
import { inspectStatementCommand } from './commands/inspect-statement';
import { listCompoundsCommand } from './commands/list-compounds';
import { migrateDatabaseCommand } from './commands/migrate-database';
import { printTerminalKeyCommand } from './commands/print-terminal-key';
import { setDeviceSubnetsCommand } from './commands/set-device-subnets';
import { describeError } from './commands/support/output';
import { writeTemplateCommand } from './commands/write-template';

const program = new Command('npm run --silent cli --')
  .description('Operator commands for Homeward.')
  .addCommand(createCheckConfigCommand(listServiceChecks))
  .addCommand(migrateDatabaseCommand)
  .addCommand(createCompoundCommand)
  .addCommand(listCompoundsCommand)
  .addCommand(setDeviceSubnetsCommand)
  .addCommand(importRosterCommand)
  .addCommand(importBillsCommand)
  .addCommand(importStatementCommand)
  .addCommand(inspectStatementCommand)
  .addCommand(printTerminalKeyCommand)
  .addCommand(writeTemplateCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
