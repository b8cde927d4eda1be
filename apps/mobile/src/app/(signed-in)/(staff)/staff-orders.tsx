export { StaffOrderListScreen as default } from '../../../features/shop/staff-order-list-screen';
