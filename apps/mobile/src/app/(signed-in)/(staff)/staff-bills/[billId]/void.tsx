export { VoidBillScreen as default } from '../../../../../features/finance/void-bill-screen';
