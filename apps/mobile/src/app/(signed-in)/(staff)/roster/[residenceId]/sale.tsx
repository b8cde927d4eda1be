export { SaleScreen as default } from '../../../../../features/roster/sale-screen';
