export { OrderScreen as default } from '../../../../features/shop/order-screens';
