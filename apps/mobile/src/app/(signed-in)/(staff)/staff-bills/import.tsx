export { BillImportScreen as default } from '../../../../features/finance/issue-screens';
