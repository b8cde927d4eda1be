export { CounterPaymentScreen as default } from '../../../../../features/finance/bill-action-screens';
