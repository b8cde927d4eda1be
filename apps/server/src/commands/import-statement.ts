import { statementImporter } from '../features/reconciliation/importer';
import { createImportCommand } from './support/import-command';

export const importStatementCommand = createImportCommand(statementImporter).description(
  'Record the credits of a bank statement, and settle the bills that they match.',
);
