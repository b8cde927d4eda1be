export { OrderListScreen as default } from '../../../../features/shop/order-screens';
