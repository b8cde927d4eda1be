export { ReceiptRefundScreen as default } from '../../../../../features/finance/receipt-refund-screen';
