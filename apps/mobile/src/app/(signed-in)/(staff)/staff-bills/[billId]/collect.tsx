export { CounterPaymentScreen as default } from '../../../../../features/finance/counter-payment-screen';
