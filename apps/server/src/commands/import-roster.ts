import { rosterImporter } from '../features/roster/importer';
import { createImportCommand } from './support/import-command';

export const importRosterCommand = createImportCommand(rosterImporter).description(
  'Import residences, floor areas and owners from a spreadsheet.',
);
