export { ReceiptRefundScreen as default } from '../../../../../features/finance/bill-action-screens';
