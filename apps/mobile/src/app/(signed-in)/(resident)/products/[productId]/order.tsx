export { OrderFormScreen as default } from '../../../../../features/shop/order-form-screen';
