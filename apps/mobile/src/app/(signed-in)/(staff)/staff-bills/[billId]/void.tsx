export { VoidBillScreen as default } from '../../../../../features/finance/bill-action-screens';
