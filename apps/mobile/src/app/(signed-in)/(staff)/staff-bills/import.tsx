export { BillImportScreen as default } from '../../../../features/finance/bill-import-screen';
