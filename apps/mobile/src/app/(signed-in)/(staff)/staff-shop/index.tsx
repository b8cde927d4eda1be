export { StaffShopScreen as default } from '../../../../features/shop/staff-shop-screen';
