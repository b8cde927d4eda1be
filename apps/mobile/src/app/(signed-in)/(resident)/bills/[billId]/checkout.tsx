export { CheckoutScreen as default } from '../../../../../features/bills/checkout-screen';
