export { StatementImportScreen as default } from '../../../../features/reconciliation/statement-import-screen';
