export { CreditRefundScreen as default } from '../../../../../features/reconciliation/credit-refund-screen';
