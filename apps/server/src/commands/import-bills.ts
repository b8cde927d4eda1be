import { billImporter } from '../features/bills/importer';
import { createImportCommand } from './support/import-command';

export const importBillsCommand = createImportCommand(billImporter).description(
  'Issue the bills in a spreadsheet.',
);
